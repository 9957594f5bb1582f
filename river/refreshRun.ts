import {groups, sort} from 'd3-array';

import {turnTime} from 'river/freshness';
import {cellOf} from 'river/watchpoint';
import {FailureKind, isCellFailure} from 'types/failure';
import {Series, Watchpoint} from 'types/records';
import {Point} from 'types/river';

export const CELLS_PER_REQUEST = 10;
// One more request takes at most 8 s, so a dead service costs under 30 s.
const GIVE_UP_AFTER = {failures: 8, milliseconds: 20_000};

/** One cell to ask for, and the watchpoints on it. */
export interface Stop {
  cell: Point;
  ids: string[];
  /** It may spoil a request for others. */
  isAlone: boolean;
}

export interface Run {
  waiting: Stop[];
  /** Since the last good reply. */
  failing: typeof GIVE_UP_AFTER;
  /** Why the run stops with cells still waiting. */
  endedBy: FailureKind | null;
}

const NOT_FAILING = {failures: 0, milliseconds: 0};

type SeriesById = ReadonlyMap<string, Series>;

/** Least recently served first, so whatever one run misses leads the next. */
export const inTurnOrder = (watchpoints: Watchpoint[], series: SeriesById, now: number): Watchpoint[] => sort(watchpoints, ({id}) => turnTime(series.get(id), now));

export const planRun = (queue: Watchpoint[], series: SeriesById): Run => ({
  waiting: groups(queue, ({cellLat, cellLon}) => `${cellLat},${cellLon}`).flatMap(([, sharing]) =>
    sharing.slice(0, 1).map(first => ({cell: cellOf(first), ids: sharing.map(({id}) => id), isAlone: sharing.some(({id}) => series.get(id)?.isAskedAlone)})),
  ),
  failing: NOT_FAILING,
  endedBy: null,
});

export const nextRequest = ({waiting}: Run): Stop[] => (waiting[0]?.isAlone ? waiting.slice(0, 1) : waiting.filter(stop => !stop.isAlone).slice(0, CELLS_PER_REQUEST));

const leaveOut = (waiting: Stop[], asked: Stop[]): Stop[] => waiting.filter(stop => !asked.includes(stop));

export const afterSuccess = (run: Run, asked: Stop[]): Run => ({...run, waiting: leaveOut(run.waiting, asked), failing: NOT_FAILING});

/** A failure that one cell could cause splits the request. Any other ends the run. */
export const afterFailure = (run: Run, asked: Stop[], kind: FailureKind, milliseconds: number): Run => {
  if (!isCellFailure(kind)) {
    return {...run, endedBy: kind};
  }
  const failing = {failures: run.failing.failures + 1, milliseconds: run.failing.milliseconds + milliseconds};
  const isHopeless = failing.failures >= GIVE_UP_AFTER.failures || failing.milliseconds >= GIVE_UP_AFTER.milliseconds;
  const oneByOne = asked.length > 1 ? asked.map(stop => ({...stop, isAlone: true})) : [];
  return {waiting: [...oneByOne, ...leaveOut(run.waiting, asked)], failing, endedBy: isHopeless ? kind : null};
};
