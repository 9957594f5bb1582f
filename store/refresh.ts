import {sum} from 'd3-array';
import pLimit from 'p-limit';

import {fetchKnownCells} from 'network/flood';
import {Turn} from 'network/gate';
import {isDueInFront} from 'river/freshness';
import {afterFailure, afterSuccess, inTurnOrder, nextRequest, planRun, Run, Stop} from 'river/refreshRun';
import {announcePendingCrossings} from 'store/crossings';
import {reportProgress} from 'store/refreshProgress';
import {stillAt, storeArrivals, storeFailure} from 'store/refreshResults';
import {listWatchpoints, StoredData, useStore} from 'store/state';
import {loadStore} from 'store/storage';
import {isCellFailure, kindOfFailure} from 'types/failure';
import {Watchpoint} from 'types/records';

// Runs that overlap take turns, so that each sees what the other has just fetched.
const inBulkTurn = pLimit(1);

/** Makes the run's next request, stores what comes of it, and gives the rest of the run. */
const advance = async (run: Run, turn: Turn): Promise<Run> => {
  const asked = nextRequest(run);
  if (asked.length === 0) {
    return run;
  }
  let sentAt = performance.now();
  try {
    const cells = asked.map(stop => stop.cell);
    const replies = await fetchKnownCells(cells, {...turn, onSent: () => (sentAt = performance.now())});
    const answers = asked.map((stop, index) => ({stop, cell: stop.cell, reading: null, ...replies[index]}));
    await storeArrivals(answers.flatMap(({reading, ...answer}) => (reading ? [{...answer, reading}] : [])));
    const dry = answers.filter(({reading}) => !reading).map(({stop}) => stop);
    await storeFailure(dry, 'no_river', Date.now());
    return afterSuccess(run, asked);
  } catch (error) {
    const kind = kindOfFailure(error);
    if (asked.length === 1 && isCellFailure(kind)) {
      await storeFailure(asked, kind, Date.now());
    }
    return afterFailure(run, asked, kind, performance.now() - sentAt);
  }
};

/** Leaves out the cells that nobody watches any more, or that another run has fetched since the `start`. */
const stillWanted = (run: Run, start: StoredData): Run => {
  const now = useStore.getState();
  const isWanted = (stop: Stop) => stillAt(stop, now).some(({id}) => now.series.get(id)?.cache?.fetchedAt === start.series.get(id)?.cache?.fetchedAt);
  return {...run, waiting: run.waiting.filter(isWanted)};
};

/** The one refresh path, for the screens, app start and the background task. Failures are stored with each series, not thrown. */
export const refresh = async (choose: (queue: Watchpoint[]) => Watchpoint[], turn: Turn): Promise<Watchpoint[]> => {
  if (!(await loadStore())) {
    return [];
  }
  // A crossing left pending by a kill goes out before a newer one can replace it.
  await announcePendingCrossings();
  const start = useStore.getState();
  const chosen = choose(inTurnOrder(listWatchpoints(start), start.series, Date.now()));
  const name = Symbol();
  let run = planRun(chosen, start.series);
  while (run.waiting.length > 0 && !run.endedBy) {
    reportProgress(name, {done: chosen.length - sum(run.waiting, stop => stop.ids.length), total: chosen.length});
    const takeTurn = () => advance(stillWanted(run, start), turn);
    run = await (turn.priority === 'bulk' ? inBulkTurn(takeTurn) : takeTurn());
    await announcePendingCrossings();
  }
  if (run.endedBy) {
    await storeFailure(stillWanted(run, start).waiting, run.endedBy);
  }
  reportProgress(name, null);
  return chosen;
};

export const refreshAll = () => refresh(queue => queue, {priority: 'bulk'});

export const refreshOne = (id: string) => refresh(queue => queue.filter(watchpoint => watchpoint.id === id), {priority: 'now'});

export const refreshDue = () => refresh(queue => queue.filter(({id}) => isDueInFront(useStore.getState().series.get(id), Date.now())), {priority: 'bulk'});
