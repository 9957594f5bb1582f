import AsyncStorage from '@react-native-async-storage/async-storage';

import {files} from 'device/files';
import {notifications} from 'device/notifications';
import {interruptRequests} from 'network/gate';
import {queryClient} from 'network/queryClient';
import {OWNED_KINDS, recordKey, splitKey} from 'store/keys';
import {NO_DATA, useStore} from 'store/state';
import {inWriteQueue, listOurKeys, sweep} from 'store/storage';
import {without} from 'store/writes';

export const deleteWatchpoint = async (id: string): Promise<void> => {
  await inWriteQueue(async ({ids, watchpoints, series, seasons, notes, damaged}) => {
    const watchpoint = watchpoints.get(id);
    if (!watchpoint) {
      return;
    }
    // Removing the record is the deletion, so a kill after it leaves only keys that the next start sweeps.
    await AsyncStorage.removeItem(recordKey('watchpoint', watchpoint));
    useStore.setState({
      ids: ids.filter(other => other !== id),
      watchpoints: without(watchpoints, id),
      series: without(series, id),
      seasons: without(seasons, id),
      notes: without(notes, id),
      damaged: damaged.filter(record => record.id !== id),
    });
    await sweep(OWNED_KINDS.map(kind => recordKey(kind, watchpoint)));
  });
  await notifications.dismiss(id).catch(() => undefined);
};

/** Removes keys, since `clear()` would drop the backup exclusion of the iOS folder. */
export const deleteAllData = async (): Promise<void> => {
  interruptRequests();
  queryClient.removeQueries();
  await inWriteQueue(async ({settings}) => {
    const keys = await listOurKeys();
    const isRecord = (key: string) => splitKey(key).kind === 'watchpoint';
    await AsyncStorage.multiRemove(keys.filter(isRecord));
    useStore.setState({...NO_DATA, settings});
    await AsyncStorage.multiRemove(keys.filter(key => !isRecord(key)));
    useStore.setState(NO_DATA);
  });
  files.emptyCache();
  await notifications.dismissAll().catch(() => undefined);
};
