import {CellReading} from 'network/flood';
import {afterReply} from 'river/watchpoint';
import {failedSeries, freshSeries} from 'store/series';
import {useStore} from 'store/state';
import {inWriteQueue, putSeries, putWatchpoint} from 'store/storage';
import {FailureKind} from 'types/failure';

export type RefreshResult = CellReading | FailureKind;

/** Stores one watchpoint's result against its present state, so an edit or a delete made during the request stands. */
export const storeResult = (id: string, result: RefreshResult): Promise<void> =>
  inWriteQueue(async ({watchpoints, series}) => {
    const watchpoint = watchpoints[id];
    if (!watchpoint) {
      return;
    }
    const failure = typeof result === 'string' ? result : result.reading ? null : 'no_river';
    try {
      if (typeof result !== 'string' && result.reading) {
        const updated = afterReply(watchpoint, result.cell, result.reading.context);
        // The marker goes first: a kill in between then costs one fetch, and never a crossing.
        if (updated !== watchpoint) {
          await putWatchpoint(updated);
        }
        await putSeries(id, freshSeries(result.reading));
      } else {
        await putSeries(id, failedSeries(series[id], failure ?? 'no_river', Date.now()));
      }
    } catch {
      // Storage is refusing writes, so this failure can only be kept in memory.
      useStore.setState({series: {...series, [id]: failedSeries(series[id], failure ?? 'not_stored', Date.now())}});
    }
  });
