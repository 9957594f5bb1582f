import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import {onWriteElsewhere} from 'device/otherWindows';
import {decodeRecords, encodeRecord, isOurKey, recordKey, SETTINGS_KEY} from 'store/records';
import {StoredData, StoreState, useStore} from 'store/state';
import {Series, Settings, Watchpoint} from 'types/records';

const queue = pLimit(1);

// Writing from an outdated copy would undo what another browser tab has saved.
let isOutdated = false;
onWriteElsewhere(() => (isOutdated = true));

export const listOurKeys = async (): Promise<string[]> => (await AsyncStorage.getAllKeys()).filter(isOurKey);

const readEverything = async (): Promise<Partial<StoreState>> => {
  const decoded = decodeRecords(await AsyncStorage.multiGet(await listOurKeys()));
  if (decoded === 'newer_format') {
    return {load: decoded};
  }
  // If the sweep fails, the next start tries again.
  if (decoded.orphans.length > 0) {
    await AsyncStorage.multiRemove(decoded.orphans).catch(() => undefined);
  }
  return {load: 'ready', ...decoded.data};
};

const loadIfNeeded = async (): Promise<boolean> => {
  if (useStore.getState().load !== 'ready' || isOutdated) {
    isOutdated = false;
    // A locked iPhone can refuse a read, which must never pass for an empty app.
    useStore.setState(await readEverything().catch(() => ({load: 'unreadable' as const})));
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

export const putWatchpoint = async (watchpoint: Watchpoint): Promise<void> => {
  await AsyncStorage.setItem(recordKey('watchpoint', watchpoint.id), encodeRecord(watchpoint));
  useStore.setState(({watchpoints}) => ({watchpoints: {...watchpoints, [watchpoint.id]: watchpoint}}));
};

export const putSeries = async (id: string, record: Series): Promise<void> => {
  await AsyncStorage.setItem(recordKey('series', id), encodeRecord(record));
  useStore.setState(({series}) => ({series: {...series, [id]: record}}));
};

export const putSettings = async (settings: Settings): Promise<void> => {
  await AsyncStorage.setItem(SETTINGS_KEY, encodeRecord(settings));
  useStore.setState(({damaged}) => ({settings, damaged: damaged.filter(({kind}) => kind !== 'settings')}));
};
