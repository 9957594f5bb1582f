import {Column, Divider, Text} from 'components/core';
import {useContentSize} from 'hooks/useContentSize';
import {useIsPaused} from 'network/gate';
import {CELLS_PER_REQUEST} from 'river/refreshRun';
import {useRefreshProgress} from 'store/refreshProgress';
import {StoredData, useStore} from 'store/state';
import {CARD_PADDING} from 'theme/layout';
import {describeProgress, summariseFailures} from 'wording/failures';

const summarise = ({series}: StoredData) => summariseFailures([...series.values()].flatMap(({lastError}) => lastError ?? []));

/** Under the list, where it stays in view at any scroll position and moves no row when it appears. */
export const RefreshStatus = () => {
  const summary = useStore(summarise);
  const run = useRefreshProgress(progress => progress.longest);
  const isPaused = useIsPaused();
  const variant = useContentSize().hasLargeText ? 'caption' : 'small';
  const isLong = run !== undefined && (run.total > CELLS_PER_REQUEST || isPaused);
  return (
    (isLong || summary !== null) && (
      <>
        <Divider />
        <Column fill="tint" padX={CARD_PADDING} padY={8}>
          {isLong && (
            <Text testID="refresh-progress" variant={variant}>
              {describeProgress(run.done, run.total, isPaused)}
            </Text>
          )}
          {summary !== null && (
            <Text testID="refresh-summary" accessibilityLiveRegion="polite" variant={variant}>
              {summary}
            </Text>
          )}
        </Column>
      </>
    )
  );
};
