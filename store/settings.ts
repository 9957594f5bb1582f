import AsyncStorage from '@react-native-async-storage/async-storage';

import {SETTINGS_KEY} from 'store/keys';
import {encodeRecord} from 'store/records';
import {useStore} from 'store/state';
import {inWriteQueue} from 'store/storage';
import {RunResult, Settings} from 'types/records';
import {FlowUnit} from 'types/river';

const editSettings = (change: (settings: Settings) => Partial<Settings> | null): Promise<void> =>
  inWriteQueue(async ({settings: before, damaged}) => {
    const changes = change(before);
    if (changes) {
      const settings = {...before, ...changes};
      await AsyncStorage.setItem(SETTINGS_KEY, encodeRecord('settings', settings));
      useStore.setState({settings, damaged: damaged.filter(({kind}) => kind !== 'settings')});
    }
  });

export const storeUnit = (unit: FlowUnit): Promise<void> => editSettings(() => ({unit}));

export const storeBackgroundEnabled = (backgroundEnabled: boolean): Promise<void> => editSettings(() => ({backgroundEnabled, checksWorkedAt: Date.now()}));

/** A run that ends after "Delete all data" finds the toggle off, and leaves no trace. */
export const recordBackgroundRun = (result: RunResult): Promise<void> =>
  editSettings(({backgroundEnabled}) => {
    const now = Date.now();
    const hasWorked = result.refreshed > 0 || result.missed === 0;
    return backgroundEnabled ? {lastBackgroundRun: now, lastRunResult: result, ...(hasWorked && {checksWorkedAt: now})} : null;
  });
