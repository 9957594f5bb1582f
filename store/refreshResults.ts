import {shallow} from 'zustand/shallow';

import {isSameCell} from 'river/grid';
import {Stop} from 'river/refreshRun';
import {findFlowChange} from 'river/riverCheck';
import {afterReply, cellOf} from 'river/watchpoint';
import {failedSeries, freshSeries, unpackReading} from 'store/series';
import {StoredData} from 'store/state';
import {inWriteQueue} from 'store/storage';
import {switchRiver} from 'store/watchpoints';
import {Entry, put, putWatchpoints, show, write} from 'store/writes';
import {FailureKind} from 'types/failure';
import {Watchpoint} from 'types/records';
import {Point, Reading} from 'types/river';

export interface Arrival {
  stop: Stop;
  /** The provider's own label for the cell. */
  cell: Point;
  reading: Reading;
}

/** As they are now: an edit made during the request stands, and one deleted or moved to another cell is left out. */
export const stillAt = ({cell, ids}: Stop, {watchpoints}: StoredData): Watchpoint[] =>
  ids.flatMap(id => watchpoints.get(id) ?? []).filter(watchpoint => isSameCell(cellOf(watchpoint), cell));

/** `failedAloneAt` is given when the cells themselves are to blame, which sends them to the back of the queue. */
export const storeFailure = (stops: Stop[], kind: FailureKind, failedAloneAt?: number): Promise<void> =>
  inWriteQueue(async data => {
    const entries = stops.flatMap(stop =>
      stillAt(stop, data).flatMap((watchpoint): Entry<'series'>[] => {
        const before = data.series.get(watchpoint.id);
        // A split is remembered, or a run that is always cut short after it would start with the same bad request for ever.
        const after = failedSeries(before, kind, stop.isAlone || failedAloneAt !== undefined, failedAloneAt);
        return shallow(before, after) ? [] : [[watchpoint, after]];
      }),
    );
    if (entries.length > 0) {
      // The failure must show even if storage refuses it.
      show('series', entries);
      await write('series', entries);
    }
  }).catch(() => undefined);

export const storeArrivals = (arrivals: Arrival[]): Promise<void> =>
  inWriteQueue(async data => {
    const updates: {before: Watchpoint; after: Watchpoint; reading: Reading}[] = [];
    for (const {stop, cell, reading} of arrivals) {
      for (const before of stillAt(stop, data)) {
        const cached = unpackReading(data.series.get(before.id)?.cache);
        const flowChange = cached && findFlowChange(cached.timeline, reading.timeline);
        const after = afterReply(before, cell, reading);
        if (flowChange) {
          await switchRiver({...after, riverCheck: flowChange}, reading);
        } else {
          updates.push({before, after, reading});
        }
      }
    }
    // Markers go first: a kill in between then costs one fetch, and never a crossing.
    await putWatchpoints(updates.filter(({before, after}) => after !== before).map(({after}) => after));
    await put(
      'series',
      updates.map(({after, reading}) => [after, freshSeries(reading)]),
    );
  }).catch(() =>
    storeFailure(
      arrivals.map(({stop}) => stop),
      'not_stored',
    ),
  );
