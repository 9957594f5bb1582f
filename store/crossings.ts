import pLimit from 'p-limit';

import {notifications} from 'device/notifications';
import {IS_SAMPLE} from 'network/hosts';
import {useUses24Hours} from 'store/clockStyle';
import {listWatchpoints, useStore} from 'store/state';
import {editWatchpoint} from 'store/watchpoints';
import {SAMPLE_DATA} from 'wording/limitations';
import {announceCrossing} from 'wording/marker';
import {notationFor} from 'wording/notation';

const announcing = pLimit(1);

/** The crossing that this process has sent for each watchpoint whose flag is not yet cleared, as on a full disk. */
const alreadySent = new Map<string, string>();

const announce = async (id: string): Promise<void> => {
  // Without permission the call would resolve and show nothing. The crossing is dropped, or it would surface weeks later.
  const isAllowed = (await notifications.checkPermission()) === 'granted';
  const watchpoint = useStore.getState().watchpoints.get(id);
  if (!watchpoint?.marker?.pending) {
    return;
  }
  const crossing = JSON.stringify(watchpoint.marker.pending);
  if (isAllowed && alreadySent.get(id) !== crossing) {
    const notation = notationFor({unit: useStore.getState().settings.unit, uses24Hours: useUses24Hours.getState()});
    const {title, body} = announceCrossing(watchpoint.name, watchpoint.marker, watchpoint.marker.pending, notation);
    await notifications.notify(IS_SAMPLE ? `${SAMPLE_DATA} · ${title}` : title, body, id);
    alreadySent.set(id, crossing);
  }
  await editWatchpoint(id, ({marker}) =>
    marker && JSON.stringify(marker.pending) === crossing ? {marker: {...marker, pending: null, lastNotifiedAt: isAllowed ? Date.now() : marker.lastNotifiedAt}} : null,
  );
  alreadySent.delete(id);
  if (!useStore.getState().watchpoints.has(id)) {
    await notifications.dismiss(id);
  }
};

/**
 * A crossing is stored as pending, announced, then cleared. After a kill or an error it is still pending for the next call,
 * and a repeat replaces the first notification, because both carry the watchpoint's id.
 */
export const announcePendingCrossings = (): Promise<void> =>
  announcing(async () => {
    for (const {id} of listWatchpoints(useStore.getState()).filter(({marker}) => marker?.pending)) {
      await announce(id).catch(() => undefined);
    }
  });
