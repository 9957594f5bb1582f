import {useRegistration} from 'background/registration';
import {notifications} from 'device/notifications';
import {useNow} from 'hooks/useNow';
import {areChecksOverdue} from 'river/freshness';
import {usePermission} from 'store/permission';
import {useStore} from 'store/state';
import {NotifyObstacle} from 'wording/notifying';

/** The first thing that keeps a marker with notify on from doing its job, or null. */
export const useNotifyObstacle = (): NotifyObstacle | null => {
  const permission = usePermission();
  const registration = useRegistration();
  const {backgroundEnabled, checksWorkedAt} = useStore(state => state.settings);
  const now = useNow();
  const obstacles: [NotifyObstacle, boolean][] = [
    ['unsupported', !notifications.isSupported],
    ['unasked', permission === 'unasked'],
    ['permission', permission === 'denied'],
    ['channel', permission === 'channel_blocked'],
    ['restricted', registration === 'restricted'],
    ['checks_off', !backgroundEnabled],
    ['refused', registration === 'refused'],
    ['overdue', areChecksOverdue(checksWorkedAt, now)],
  ];
  return obstacles.find(([, isInTheWay]) => isInTheWay)?.[0] ?? null;
};
