import {range} from 'd3-array';

import {flowDaysBefore} from 'river/context';
import {shiftDay} from 'river/days';
import {BAND_THRESHOLDS, reaches} from 'river/thresholds';
import {Context, DayFlow, IsoDate, Reading} from 'types/river';

export type ChangeSpan = 1 | 3;

/** The latest value against one earlier day. It says nothing of the days between. */
export type Comparison = {kind: 'missing' | 'same' | 'from_zero'} | {kind: 'changed'; percent: number};

/** What happened over the latest day and the three before it. */
export type Movement = {date: IsoDate} & (
  | {kind: 'constant'; since: IsoDate; isDry: boolean}
  /** Zero, after flow on `lastFlow`. */
  | {kind: 'dried'; lastFlow: DayFlow; isDayAfter: boolean}
  | {kind: 'compared'; dayBefore: Comparison; threeDaysBefore: Comparison}
);

const compare = (earlier: number | null, latest: number, percent: number | null): Comparison =>
  earlier === null ? {kind: 'missing'} : earlier === latest ? {kind: 'same'} : percent === null ? {kind: 'from_zero'} : {kind: 'changed', percent};

export const findMovement = ({timeline, context: {latest, latestDate: date, change1d, change3d}}: Reading): Movement | null => {
  if (latest === null || date === null) {
    return null;
  }
  // The day before comes first.
  const earlier = range(1, 4).map(days => flowDaysBefore(timeline, date, days));
  if (earlier.every(flow => flow === latest)) {
    return {date, kind: 'constant', since: shiftDay(date, -earlier.length), isDry: latest === 0};
  }
  const lastWet = earlier.findIndex(Boolean);
  if (latest === 0 && lastWet >= 0) {
    return {date, kind: 'dried', lastFlow: {date: shiftDay(date, -1 - lastWet), flow: earlier[lastWet] ?? 0}, isDayAfter: lastWet === 0};
  }
  return {date, kind: 'compared', dayBefore: compare(earlier[0] ?? null, latest, change1d), threeDaysBefore: compare(earlier[2] ?? null, latest, change3d)};
};

/** The way of the change that makes the band Changing. If both do, the latest day's. */
export const changingDirection = ({change1d, change3d}: Context): 'up' | 'down' =>
  ((reaches(Math.abs(change1d ?? 0), BAND_THRESHOLDS.changing1d) ? change1d : change3d) ?? 0) > 0 ? 'up' : 'down';
