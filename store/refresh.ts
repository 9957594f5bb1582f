import {sort} from 'd3-array';
import pLimit from 'p-limit';
import {create} from 'zustand';

import {fetchCells} from 'network/flood';
import {CELL_COST, quotaDelay} from 'network/quota';
import {isDueInFront, lastAttempt} from 'river/freshness';
import {distanceKm, isFarCell} from 'river/grid';
import {cellOf} from 'river/watchpoint';
import {announcePendingCrossings} from 'store/crossings';
import {RefreshResult, storeResult} from 'store/refreshResults';
import {inSavedOrder, useStore} from 'store/state';
import {loadStore} from 'store/storage';
import {FailureKind, kindOfFailure} from 'types/failure';
import {Watchpoint} from 'types/records';

const CELLS_PER_REQUEST = 10;
// With these, one bad cell may have spoiled the request for the others.
const WORTH_SPLITTING: FailureKind[] = ['rejected', 'garbled', 'no_river'];

interface Run {
  /** Ids still to fetch, in order. */
  waiting: Set<string>;
  /** Ids from a spoiled request, to be asked for one by one. */
  alone: Set<string>;
  controller: AbortController;
}

interface RefreshProgress {
  activeRuns: number;
  /** Runs that are waiting for the provider's quota. */
  pausedRuns: number;
  /** How many watchpoints the last run left out because the provider refused more. */
  unreached: number;
}

export const useRefreshProgress = create<RefreshProgress>(() => ({activeRuns: 0, pausedRuns: 0, unreached: 0}));

const runs = new Set<Run>();
const oneRequest = pLimit(1);

const nextBatch = ({waiting, alone}: Run): Watchpoint[] => {
  const {watchpoints} = useStore.getState();
  const queue = [...waiting].flatMap(id => watchpoints[id] ?? []);
  return queue.slice(0, queue[0] && alone.has(queue[0].id) ? 1 : CELLS_PER_REQUEST);
};

const requestBatch = async (batch: Watchpoint[], signal: AbortSignal): Promise<RefreshResult[] | FailureKind> => {
  const cells = batch.map(cellOf);
  try {
    const replies = await fetchCells(cells, signal);
    // Only their order ties replies to watchpoints, so a distant cell among several may be another watchpoint's river.
    const isMisplaced = batch.length > 1 && replies.some(({cell}, index) => isFarCell(distanceKm(cell, cells[index] ?? cell)));
    return isMisplaced ? 'garbled' : replies;
  } catch (error) {
    return kindOfFailure(error);
  }
};

/** Makes the run's next request and stores the reply. Returns the milliseconds to wait first, if the quota is spent. */
const takeTurn = async (run: Run): Promise<number> => {
  const {signal} = run.controller;
  const batch = nextBatch(run);
  if (batch.length === 0 || signal.aborted) {
    return 0;
  }
  const delay = quotaDelay(batch.length * CELL_COST.full);
  if (delay > 0) {
    return delay;
  }
  const results = await requestBatch(batch, signal);
  if (signal.aborted) {
    return 0;
  }
  if (batch.length > 1 && typeof results === 'string' && WORTH_SPLITTING.includes(results)) {
    batch.forEach(({id}) => run.alone.add(id));
    return 0;
  }
  for (const [index, {id}] of batch.entries()) {
    await storeResult(id, typeof results === 'string' ? results : (results[index] ?? 'garbled'));
    // Runs that overlap share the result, and ask for no cell twice.
    runs.forEach(other => other.waiting.delete(id));
  }
  if (results === 'rate_limited') {
    const unreached = new Set([...runs].flatMap(other => [...other.waiting])).size;
    cancelRefreshes();
    useRefreshProgress.setState({unreached});
  }
  return 0;
};

const pause = async (milliseconds: number, signal: AbortSignal): Promise<void> => {
  useRefreshProgress.setState(({pausedRuns}) => ({pausedRuns: pausedRuns + 1}));
  await new Promise<void>(resolve => {
    const timer = setTimeout(resolve, milliseconds);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
  useRefreshProgress.setState(({pausedRuns}) => ({pausedRuns: pausedRuns - 1}));
};

/** Least recently attempted first, so whatever one run misses leads the next. */
const inRefreshOrder = (): Watchpoint[] => {
  const {watchpoints, series} = useStore.getState();
  const now = Date.now();
  return sort(inSavedOrder(watchpoints), ({id}) => lastAttempt(series[id], now));
};

/** The one refresh path, for the screens, app start and the background task. Failures are stored with each series, not thrown. */
export const refresh = async (choose: (queue: Watchpoint[]) => Watchpoint[], controller = new AbortController()): Promise<void> => {
  if (!(await loadStore())) {
    return;
  }
  // A crossing left pending by a kill goes out before a newer one can replace it.
  await announcePendingCrossings();
  const run = {waiting: new Set(choose(inRefreshOrder()).map(({id}) => id)), alone: new Set<string>(), controller};
  if (run.waiting.size === 0) {
    return;
  }
  runs.add(run);
  useRefreshProgress.setState({activeRuns: runs.size, unreached: 0});
  try {
    while (!controller.signal.aborted && nextBatch(run).length > 0) {
      const delay = await oneRequest(() => takeTurn(run));
      await announcePendingCrossings();
      if (delay > 0 && !controller.signal.aborted) {
        await pause(delay, controller.signal);
      }
    }
  } finally {
    runs.delete(run);
    useRefreshProgress.setState({activeRuns: runs.size});
  }
};

export const refreshAll = (): Promise<void> => refresh(queue => queue);

export const refreshOne = (id: string): Promise<void> => refresh(queue => queue.filter(watchpoint => watchpoint.id === id));

export const refreshDue = (): Promise<void> => refresh(queue => queue.filter(({id}) => isDueInFront(useStore.getState().series[id], Date.now())));

export const cancelRefreshes = (): void => {
  runs.forEach(run => run.controller.abort());
  useRefreshProgress.setState({unreached: 0});
};
