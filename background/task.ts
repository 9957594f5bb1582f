import {BackgroundTaskResult} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

import {refresh} from 'store/refresh';
import {recordBackgroundRun} from 'store/settings';
import {useStore} from 'store/state';
import {loadStore} from 'store/storage';
import {Watchpoint} from 'types/records';

export const TASK_NAME = 'river-discharge-check';
export const MAX_PER_RUN = 20;

// iOS allows about 30 s, and its expiration listener never fires.
const STOP_FETCHING_MS = 22_000;
const DEADLINE_MS = 25_000;

const chooseForRun = (queue: Watchpoint[]): Watchpoint[] => [...queue.filter(({marker}) => marker?.notify), ...queue.filter(({marker}) => !marker?.notify)].slice(0, MAX_PER_RUN);

const check = async (signal: AbortSignal): Promise<BackgroundTaskResult> => {
  if (!(await loadStore())) {
    return BackgroundTaskResult.Failed;
  }
  if (!useStore.getState().settings.backgroundEnabled) {
    return BackgroundTaskResult.Success;
  }
  const chosen = await refresh(chooseForRun, {priority: 'bulk', signal});
  const failures = chosen.flatMap(({id}) => useStore.getState().series.get(id)?.lastError ?? []);
  await recordBackgroundRun({refreshed: chosen.length - failures.length, missed: failures.length, failure: failures[0] ?? null});
  return failures.length === 0 ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
};

const checkBeforeDeadline = (): Promise<BackgroundTaskResult> =>
  new Promise(resolve => {
    const controller = new AbortController();
    const timers = [setTimeout(() => controller.abort(), STOP_FETCHING_MS), setTimeout(() => resolve(BackgroundTaskResult.Failed), DEADLINE_MS)];
    void check(controller.signal)
      .then(resolve, () => resolve(BackgroundTaskResult.Failed))
      .finally(() => timers.forEach(clearTimeout));
  });

// At module scope, because the system can start the app with no UI, and an event for an undefined task unregisters it.
defineTask(TASK_NAME, checkBeforeDeadline);
