import AsyncStorage from '@react-native-async-storage/async-storage';

import {notifications} from 'device/notifications';
import {OWNED_KINDS, recordKey, splitKey} from 'store/records';
import {cancelRefreshes} from 'store/refresh';
import {emptyData, useStore} from 'store/state';
import {inWriteQueue, listOurKeys} from 'store/storage';

const without = <Value>(records: Record<string, Value>, id: string): Record<string, Value> => Object.fromEntries(Object.entries(records).filter(([key]) => key !== id));

export const deleteWatchpoint = async (id: string): Promise<void> => {
  await inWriteQueue(async ({watchpoints, series, notes, damaged}) => {
    // Removing the record is the deletion. Whatever a kill or a failure leaves after it is swept at the next start.
    await AsyncStorage.removeItem(recordKey('watchpoint', id));
    useStore.setState({watchpoints: without(watchpoints, id), series: without(series, id), notes: without(notes, id), damaged: damaged.filter(record => record.id !== id)});
    await AsyncStorage.multiRemove(OWNED_KINDS.map(kind => recordKey(kind, id))).catch(() => undefined);
  });
  await notifications.dismiss(id).catch(() => undefined);
};

/** Removes keys, since `clear()` would drop the backup exclusion of the iOS folder. */
export const deleteAllData = async (): Promise<void> => {
  cancelRefreshes();
  await inWriteQueue(async ({settings}) => {
    const keys = await listOurKeys();
    const records = keys.filter(key => splitKey(key).kind === 'watchpoint');
    await AsyncStorage.multiRemove(records);
    useStore.setState({...emptyData(), settings});
    await AsyncStorage.multiRemove(keys.filter(key => !records.includes(key)));
    useStore.setState(emptyData());
  });
  await notifications.dismissAll().catch(() => undefined);
};
