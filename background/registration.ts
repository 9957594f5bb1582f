import {BackgroundTaskStatus, getStatusAsync, registerTaskAsync, unregisterTaskAsync} from 'expo-background-task';
import {isTaskRegisteredAsync} from 'expo-task-manager';
import pLimit from 'p-limit';
import {create} from 'zustand';

import {TASK_NAME} from 'background/task';
import {storeBackgroundEnabled} from 'store/settings';
import {useStore} from 'store/state';

const INTERVAL_MINUTES = 12 * 60;

/** `restricted`: a browser, Expo Go or the iOS simulator. `refused`: the system did not do as the toggle says. */
export type Registration = 'unknown' | 'in_step' | 'restricted' | 'refused';

export const useRegistration = create<Registration>(() => 'unknown');

const changing = pLimit(1);

const matchToggle = async (): Promise<Registration> => {
  if ((await getStatusAsync()) === BackgroundTaskStatus.Restricted) {
    return 'restricted';
  }
  const {backgroundEnabled} = useStore.getState().settings;
  if ((await isTaskRegisteredAsync(TASK_NAME)) !== backgroundEnabled) {
    await (backgroundEnabled ? registerTaskAsync(TASK_NAME, {minimumInterval: INTERVAL_MINUTES}) : unregisterTaskAsync(TASK_NAME));
  }
  // Registering can resolve without having done anything.
  return (await isTaskRegisteredAsync(TASK_NAME)) === backgroundEnabled ? 'in_step' : 'refused';
};

/** Registers or unregisters the task to match the stored toggle. Call it only once the store has loaded. */
export const reconcileRegistration = (): Promise<void> => changing(async () => useRegistration.setState(await matchToggle().catch(() => 'refused' as const), true));

export const setBackgroundChecks = async (isEnabled: boolean): Promise<void> => {
  await storeBackgroundEnabled(isEnabled);
  await reconcileRegistration();
};
