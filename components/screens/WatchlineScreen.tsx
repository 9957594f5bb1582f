import {FlashList} from '@shopify/flash-list';
import {useCallback} from 'react';

import {EmptyState} from 'components/content/EmptyState';
import {Footnote} from 'components/content/Footnote';
import {IconButton} from 'components/content/IconButton';
import {Screen} from 'components/content/Screen';
import {Column} from 'components/core';
import {RefreshStatus} from 'components/watchline/RefreshStatus';
import {WatchlineNotices} from 'components/watchline/WatchlineNotices';
import {WatchpointRow} from 'components/watchpoint/WatchpointRow';
import {useEagerMutation} from 'hooks/useEagerMutation';
import {useNow} from 'hooks/useNow';
import {useOpen} from 'hooks/useOpen';
import {refreshAll} from 'store/refresh';
import {useRefreshProgress} from 'store/refreshProgress';
import {useStore} from 'store/state';
import {CARD_GAP} from 'theme/layout';
import {BANDS_ARE_PROMPTS} from 'wording/limitations';

// A notice that appears above the first row should push it down, and not hide above the top edge.
const NO_ANCHORING = {disabled: true};

const Footer = () => (
  <Column padY={CARD_GAP}>
    <Footnote text={BANDS_ARE_PROMPTS} />
  </Column>
);

export const WatchlineScreen = () => {
  const ids = useStore(state => state.ids);
  const now = useNow();
  const openSearch = useOpen('Search');
  const isRefreshing = useRefreshProgress(progress => progress.activeRuns > 0);
  const {start: refresh, pending: pull} = useEagerMutation<void>(refreshAll);
  const renderRow = useCallback(
    ({item}: {item: string}) => (
      <Column style={{paddingTop: CARD_GAP}}>
        <WatchpointRow testID="watchpoint-row" id={item} now={now} />
      </Column>
    ),
    [now],
  );

  if (ids.length === 0) {
    return (
      <Screen title="Watchline" isTab>
        <WatchlineNotices />
        <EmptyState
          icon="water-outline"
          headline="No watchpoints yet"
          sentence="Add a place near a river to see its modeled flow and a 30-day forecast."
          actionLabel="Add"
          onAction={openSearch}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Watchline"
      isTab
      isList
      left={<IconButton label="Refresh" icon="refresh" onPress={refresh} busy={isRefreshing} />}
      right={<IconButton label="Add" icon="add" onPress={openSearch} />}>
      <FlashList
        testID="watchline"
        keyboardShouldPersistTaps="handled"
        data={ids}
        keyExtractor={String}
        renderItem={renderRow}
        onRefresh={refresh}
        refreshing={pull !== null}
        maintainVisibleContentPosition={NO_ANCHORING}
        ListHeaderComponent={WatchlineNotices}
        ListFooterComponent={Footer}
      />
      <RefreshStatus />
    </Screen>
  );
};
