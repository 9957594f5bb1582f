import {max, quantileSorted, range} from 'd3-array';

import {daysBetween, shiftDay} from 'river/days';
import {FLOWING_FROM, reaches} from 'river/thresholds';
import {Season} from 'types/records';
import {IsoDate} from 'types/river';
import {roundTo} from 'utils/numbers';

/** The provider's reanalysis is null before these years, and gives way to archived forecasts after them. */
export const PAST_YEARS = {first: 1997, last: 2022};
export const PAST_DATES = {first: `${PAST_YEARS.first}-01-01`, last: `${PAST_YEARS.last}-12-31`};
export const PAST_DAY_COUNT = daysBetween(PAST_DATES.first, PAST_DATES.last) + 1;
export const MIN_YEARS = 20;
export const DAYS_EITHER_SIDE = 7;
export const DAYS_IN_YEAR = 365;

const YEARS = range(PAST_YEARS.first, PAST_YEARS.last + 1);
// With more days missing, the year's real peak may be among them.
const MIN_DAYS_FOR_PEAK = 300;
const COMMON_YEAR = '2001';
const RADIX = 36;

/** One value for each day from `start`. */
export interface PastFlows {
  start: IsoDate;
  flows: (number | null)[];
}

export interface UsualRange {
  p10: number;
  p25: number;
  p75: number;
  p90: number;
}

export const traceAsZero = (flow: number): number => (reaches(flow, FLOWING_FROM) ? flow : 0);

const knownFlows = ({flows}: PastFlows, from: number, to: number): number[] =>
  flows
    .slice(Math.max(from, 0), Math.max(to + 1, 0))
    .filter(flow => flow !== null)
    .map(traceAsZero);

/** `day` counts from 1 January in a year with no leap day. Null if too few years have values for most of the days around it. */
export const rangeForDay = (past: PastFlows, day: number): UsualRange | null => {
  const monthAndDay = shiftDay(`${COMMON_YEAR}-01-01`, day).slice(4);
  const windows = YEARS.map(year => daysBetween(past.start, year + monthAndDay)).map(row => knownFlows(past, row - DAYS_EITHER_SIDE, row + DAYS_EITHER_SIDE));
  if (windows.filter(flows => flows.length > DAYS_EITHER_SIDE).length < MIN_YEARS) {
    return null;
  }
  // A typed array sorts by value, and several times faster.
  const sorted = Array.from(Float64Array.from(windows.flat()).sort());
  const percentile = (share: number) => roundTo(quantileSorted(sorted, share) ?? 0, 2);
  return {p10: percentile(0.1), p25: percentile(0.25), p75: percentile(0.75), p90: percentile(0.9)};
};

export const yearlyPeaks = (past: PastFlows): number[] =>
  YEARS.map(year => knownFlows(past, daysBetween(past.start, `${year}-01-01`), daysBetween(past.start, `${year}-12-31`)))
    .filter(flows => flows.length >= MIN_DAYS_FOR_PEAK)
    .map(flows => max(flows) ?? 0);

/** Hundredths in base 36, all of one width, so that a list row reads its day without unpacking the year. Dashes mark a day with no range. */
export const packRanges = (ranges: (UsualRange | null)[]): string => {
  const digits = ranges.map(usual => usual && [usual.p10, usual.p25, usual.p75, usual.p90].map(flow => Math.round(flow * 100).toString(RADIX)));
  const width = max(digits.flat(), number => number?.length) ?? 0;
  return digits.map(day => day?.map(number => number.padStart(width, '0')).join('') ?? '-'.repeat(4 * width)).join('');
};

export const usualOn = ({packedRanges}: Season, date: IsoDate): UsualRange | null => {
  const day = daysBetween(`${COMMON_YEAR}-01-01`, COMMON_YEAR + date.slice(4).replace('-02-29', '-02-28'));
  const width = packedRanges.length / DAYS_IN_YEAR / 4;
  const packed = packedRanges.slice(day * 4 * width, (day + 1) * 4 * width);
  const read = (column: number) => parseInt(packed.slice(column * width, (column + 1) * width), RADIX) / 100;
  return Number.isInteger(width) && /^[\da-z]+$/.test(packed) ? {p10: read(0), p25: read(1), p75: read(2), p90: read(3)} : null;
};
