import {memo, PropsWithChildren} from 'react';

import {Touchable} from 'components/core';
import {WatchpointSummary} from 'components/watchpoint/WatchpointSummary';
import {useOpen} from 'hooks/useOpen';
import {useWatchpoint} from 'hooks/useWatchpoint';
import {CARD_PADDING} from 'theme/layout';

export const WatchpointRow = memo(function WatchpointRow({id, now, testID, children}: PropsWithChildren<{id: string; now: number; testID: string}>) {
  const view = useWatchpoint(id);
  const openDetail = useOpen('Detail', id);
  return (
    view && (
      <Touchable testID={testID} onPress={openDetail} fill="card" style={{padding: CARD_PADDING, gap: 8}}>
        <WatchpointSummary {...view} now={now} />
        {children}
      </Touchable>
    )
  );
});
