import {CellReading} from 'network/flood';
import {afterReply} from 'river/watchpoint';
import {failedSeries, freshSeries} from 'store/series';
import {useStore} from 'store/state';
import {inWriteQueue, putSeries, putWatchpoint} from 'store/storage';
import {FailureKind} from 'types/failure';
import {Series, Watchpoint} from 'types/records';
import {Point, Reading} from 'types/river';

export type RefreshResult = CellReading | FailureKind;

const storeReading = async (watchpoint: Watchpoint, cell: Point, reading: Reading): Promise<void> => {
  const updated = afterReply(watchpoint, cell, reading.context);
  // The marker goes first: a kill in between then costs one fetch, and never a crossing.
  if (updated !== watchpoint) {
    await putWatchpoint(updated);
  }
  await putSeries(watchpoint.id, freshSeries(reading));
};

const storeFailure = (id: string, previous: Series | undefined, kind: FailureKind): Promise<void> => {
  const failed = failedSeries(previous, kind, Date.now());
  // If storage refuses this too, the failure must still show.
  return putSeries(id, failed).catch(() => useStore.setState(({series}) => ({series: {...series, [id]: failed}})));
};

/** Stores one watchpoint's result against its present state, so an edit or a delete made during the request stands. */
export const storeResult = (id: string, result: RefreshResult): Promise<void> =>
  inWriteQueue(async ({watchpoints, series}) => {
    const watchpoint = watchpoints[id];
    if (!watchpoint) {
      return;
    }
    if (typeof result === 'string') {
      await storeFailure(id, series[id], result);
    } else if (result.reading) {
      await storeReading(watchpoint, result.cell, result.reading).catch(() => storeFailure(id, series[id], 'not_stored'));
    } else {
      await storeFailure(id, series[id], 'no_river');
    }
  });
