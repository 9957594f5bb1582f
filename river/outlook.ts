import {greatest, least} from 'd3-array';

import {isHighRelative} from 'river/context';
import {daysBetween} from 'river/days';
import {FLOWING_FROM, reaches} from 'river/thresholds';
import {forecastOf} from 'river/timeline';
import {DayFlow, IsoDate, Reading, Timeline} from 'types/river';

const COUNTED_SHARE = 0.1;
const HIGH_SIDE_FACTOR = 1.5;
const SURER_DAYS = 14;

/** Where the forecast median goes from the latest value. */
type Course =
  | {kind: 'rises'; peak: DayFlow; thenFalls: boolean}
  /** `level` is the last stretch near the latest value before the low. */
  | {kind: 'falls'; low: DayFlow; level: {until: IsoDate; followsDip: boolean} | null}
  | {kind: 'level'; until: IsoDate; isDry: boolean}
  /** There is no latest value to move from. */
  | {kind: 'unanchored'; peak: DayFlow};

export type Outlook =
  | {kind: 'ended'; on: IsoDate}
  | {kind: 'unavailable'}
  | (Course & {
      /** The highest p75 of the surer days, if it stands far above all the rest. */
      highSide: DayFlow | null;
      hasPassedDays: boolean;
      hasMissingDays: boolean;
    });

export const isMuchLessCertain = (date: IsoDate, today: IsoDate): boolean => daysBetween(today, date) > SURER_DAYS;

const isCountedRise = (from: number, to: number): boolean => reaches(to - from, Math.max(from * COUNTED_SHARE, FLOWING_FROM));

const isCountedFall = (from: number, to: number): boolean => reaches(from - to, Math.max(from * COUNTED_SHARE, FLOWING_FROM));

const coming = (timeline: Timeline, today: IsoDate, column: 'median' | 'p75'): DayFlow[] =>
  forecastOf(timeline).flatMap(({date, [column]: flow}) => (date >= today && flow !== null ? [{date, flow}] : []));

export const highestComing = (timeline: Timeline, today: IsoDate): DayFlow | undefined => greatest(coming(timeline, today, 'median'), day => day.flow);

const traceCourse = (days: DayFlow[], peak: DayFlow, latest: number | null): Course => {
  if (latest === null) {
    return {kind: 'unanchored', peak};
  }
  if (isCountedRise(latest, peak.flow)) {
    return {kind: 'rises', peak, thenFalls: days.some(({date, flow}) => date > peak.date && isCountedFall(peak.flow, flow))};
  }
  const low = least(days, day => day.flow) ?? peak;
  if (!isCountedFall(latest, low.flow)) {
    return {kind: 'level', until: (days.at(-1) ?? peak).date, isDry: latest === 0 && peak.flow === 0};
  }
  const until = days.filter(({date, flow}) => date < low.date && !isCountedFall(latest, flow)).at(-1)?.date;
  return {kind: 'falls', low, level: until ? {until, followsDip: days.some(({date, flow}) => date < until && isCountedFall(latest, flow))} : null};
};

/** The band looks only backwards, so this goes beside it. It covers the days that have not passed. */
export const findOutlook = ({timeline, context: {latest}}: Reading, today: IsoDate): Outlook => {
  const days = coming(timeline, today, 'median');
  const peak = highestComing(timeline, today);
  if (!peak) {
    const lastDay = forecastOf(timeline).at(-1)?.date;
    return lastDay && lastDay < today ? {kind: 'ended', on: lastDay} : {kind: 'unavailable'};
  }
  const surerHighs = coming(timeline, today, 'p75').filter(({date}) => !isMuchLessCertain(date, today));
  const high = greatest(surerHighs, day => day.flow);
  const rest = Math.max(latest ?? 0, peak.flow);
  const lastDate = (days.at(-1) ?? peak).date;
  return {
    ...traceCourse(days, peak, latest),
    highSide: high && reaches(high.flow, rest * HIGH_SIDE_FACTOR) && isCountedRise(rest, high.flow) ? high : null,
    hasPassedDays: timeline.forecastStart < today,
    hasMissingDays: forecastOf(timeline).some(({date, median}) => date >= today && date < lastDate && median === null),
  };
};

/** The highest coming median, if it would be high relative and the band is not. */
export const findPeakBeyondBand = ({timeline, context: {band, baselineMedian}}: Reading, today: IsoDate): DayFlow | null => {
  const peak = highestComing(timeline, today);
  return peak && band !== 'high_relative' && baselineMedian !== null && isHighRelative(peak.flow, baselineMedian) ? peak : null;
};
