import {useCallback} from 'react';

import {Notice} from 'components/content/Notice';
import {openSystemSettings} from 'device/links';
import {useBackgroundChecks} from 'hooks/useBackgroundChecks';
import {WRITE_FAILED} from 'wording/failures';
import {NotifyObstacle, OBSTACLES} from 'wording/notifying';

const MENDED_IN_SYSTEM_SETTINGS: NotifyObstacle[] = ['permission', 'channel', 'overdue'];

/** What keeps markers from notifying, with the way to mend it. */
export const ObstacleNotice = ({obstacle, isAlert}: {obstacle: NotifyObstacle; isAlert?: boolean}) => {
  const {setOn, hasWriteFailed} = useBackgroundChecks();
  const turnOn = useCallback(() => setOn(true), [setOn]);
  const action =
    obstacle === 'checks_off'
      ? {actionLabel: 'Turn on background checks', onAction: turnOn}
      : MENDED_IN_SYSTEM_SETTINGS.includes(obstacle) && {actionLabel: 'Open system settings', onAction: openSystemSettings};
  return (
    <>
      <Notice isAlert={isAlert} text={OBSTACLES[obstacle].long} {...action} />
      {hasWriteFailed && <Notice isAlert text={WRITE_FAILED} />}
    </>
  );
};
