import pLimit from 'p-limit';

import {notifications} from 'device/notifications';
import {IS_SAMPLE} from 'network/hosts';
import {useStore} from 'store/state';
import {editWatchpoint} from 'store/watchpoints';
import {SAMPLE_DATA} from 'wording/limitations';
import {announceCrossing} from 'wording/marker';

const announcing = pLimit(1);

const announce = async (id: string): Promise<void> => {
  // Without permission the call would resolve and show nothing. The crossing is dropped, or it would surface weeks later.
  const isAllowed = (await notifications.checkPermission()) === 'granted';
  const watchpoint = useStore.getState().watchpoints[id];
  const crossing = watchpoint?.marker?.pending;
  if (!watchpoint?.marker || !crossing) {
    return;
  }
  if (isAllowed) {
    const {title, body} = announceCrossing(watchpoint.name, watchpoint.marker, crossing);
    await notifications.notify(IS_SAMPLE ? `${SAMPLE_DATA} · ${title}` : title, body, id);
  }
  await editWatchpoint(id, ({marker}) =>
    marker?.pending === crossing ? {marker: {...marker, pending: null, lastNotifiedAt: isAllowed ? Date.now() : marker.lastNotifiedAt}} : {},
  );
  if (!useStore.getState().watchpoints[id]) {
    await notifications.dismiss(id);
  }
};

/**
 * A crossing is stored as pending, announced, then cleared. After a kill or an error it is still pending for the next call,
 * and a repeat replaces the first notification, because both carry the watchpoint's id.
 */
export const announcePendingCrossings = (): Promise<void> =>
  announcing(async () => {
    for (const {id, marker} of Object.values(useStore.getState().watchpoints)) {
      if (marker?.pending) {
        await announce(id).catch(() => undefined);
      }
    }
  });
