import {useCallback} from 'react';

import {Notice} from 'components/content/Notice';
import {openSystemSettings} from 'device/links';
import {useBackgroundChecks} from 'hooks/useBackgroundChecks';
import {askPermission} from 'store/permission';
import {WRITE_FAILED} from 'wording/failures';
import {NotifyObstacle, OBSTACLES} from 'wording/notifying';

const IN_SETTINGS = {actionLabel: 'Open system settings', onAction: openSystemSettings};
const BY_ASKING = {actionLabel: 'Allow notifications', onAction: () => void askPermission()};

/** What keeps markers from notifying, with the way to mend it. */
export const ObstacleNotice = ({obstacle, isAlert}: {obstacle: NotifyObstacle; isAlert?: boolean}) => {
  const {setOn, hasWriteFailed} = useBackgroundChecks();
  const turnOn = useCallback(() => setOn(true), [setOn]);
  const remedies: Partial<Record<NotifyObstacle, typeof IN_SETTINGS>> = {
    unasked: BY_ASKING,
    permission: IN_SETTINGS,
    channel: IN_SETTINGS,
    checks_off: {actionLabel: 'Turn on background checks', onAction: turnOn},
    overdue: IN_SETTINGS,
  };
  return (
    <>
      <Notice isAlert={isAlert} text={OBSTACLES[obstacle].long} {...remedies[obstacle]} />
      {hasWriteFailed && <Notice isAlert text={WRITE_FAILED} />}
    </>
  );
};
