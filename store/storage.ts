import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import {onWriteElsewhere} from 'device/otherWindows';
import {isOurKey} from 'store/keys';
import {decodeRecords, NewerFormat} from 'store/records';
import {StoredData, StoreState, useStore} from 'store/state';

const queue = pLimit(1);

// Writing from an outdated copy would undo what another browser tab has saved.
let isOutdated = false;
onWriteElsewhere(() => (isOutdated = true));

export const listOurKeys = async (): Promise<string[]> => (await AsyncStorage.getAllKeys()).filter(isOurKey);

/** For keys that nothing refers to any more. If this fails, the next start sweeps them away. */
export const sweep = async (keys: string[]): Promise<void> => {
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys).catch(() => undefined);
  }
};

const readEverything = async (): Promise<Partial<StoreState>> => {
  try {
    const {data, orphans} = decodeRecords(await AsyncStorage.multiGet(await listOurKeys()));
    await sweep(orphans);
    return {load: 'ready', ...data};
  } catch (error) {
    // A locked iPhone can refuse a read, which must never pass for an empty app.
    return {load: error instanceof NewerFormat ? 'newer_format' : 'unreadable'};
  }
};

const loadIfNeeded = async (): Promise<boolean> => {
  if (useStore.getState().load !== 'ready' || isOutdated) {
    isOutdated = false;
    useStore.setState(await readEverything());
  }
  return useStore.getState().load === 'ready';
};

/** Loads once, and again after a failure or another tab's write. Says whether the data is ready. */
export const loadStore = (): Promise<boolean> => queue(loadIfNeeded);

/** Every write runs here, one at a time, after loading, and sees the data that the writes before it left. */
export const inWriteQueue = <Result>(write: (data: StoredData) => Promise<Result>): Promise<Result> =>
  queue(async () => {
    if (!(await loadIfNeeded())) {
      throw new Error('Stored data has not loaded.');
    }
    return write(useStore.getState());
  });
