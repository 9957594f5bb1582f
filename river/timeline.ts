import {daysBetween, FORECAST_DAYS, HISTORY_DAYS, modelDay, shiftDay} from 'river/days';
import {DayValue, IsoDate, Timeline} from 'types/river';

type Column = (number | null)[];

/** Parallel columns, one row for each day from `start`. */
export interface DayColumns {
  start: IsoDate;
  forecastStart: IsoDate;
  discharge: Column;
  median: Column;
  p25: Column;
  p75: Column;
}

/**
 * A full reply carries the model's own "today", which beats a phone's clock. Any other splits at the day of the request,
 * unless a long reply shows that the clock is wrong: its last days are then the forecast that was asked for.
 */
export const findForecastStart = (first: IsoDate, dayCount: number, requestedAt: number): IsoDate => {
  const fullLength = HISTORY_DAYS + FORECAST_DAYS;
  const byClock = daysBetween(first, modelDay(requestedAt));
  const isClockWrong = dayCount > HISTORY_DAYS && (byClock < 0 || byClock > (dayCount > fullLength ? dayCount : HISTORY_DAYS));
  return shiftDay(first, dayCount === fullLength || isClockWrong ? dayCount - FORECAST_DAYS : byClock);
};

const readDay = (columns: DayColumns, row: number): DayValue => {
  const date = shiftDay(columns.start, row);
  const discharge = columns.discharge[row] ?? null;
  if (date < columns.forecastStart) {
    return {date, kind: 'history', discharge, median: null, p25: null, p75: null};
  }
  const p25 = columns.p25[row] ?? null;
  const p75 = columns.p75[row] ?? null;
  const range = p25 !== null && p75 !== null && p25 <= p75 ? {p25, p75} : {p25: null, p75: null};
  return {date, kind: 'forecast', discharge, median: columns.median[row] ?? null, ...range};
};

export const historyOf = ({days}: Timeline): DayValue[] => days.filter(day => day.kind === 'history');

export const forecastOf = ({days}: Timeline): DayValue[] => days.filter(day => day.kind === 'forecast');

/** At most this many days before, and after, the divider. */
export const aroundDivider = (timeline: Timeline, before: number, after: number): Timeline => ({
  ...timeline,
  days: [...historyOf(timeline).slice(-before), ...forecastOf(timeline).slice(0, after)],
});

export const timelineFromColumns = (columns: DayColumns): Timeline =>
  aroundDivider({forecastStart: columns.forecastStart, days: columns.discharge.map((_, row) => readDay(columns, row))}, HISTORY_DAYS, FORECAST_DAYS);

export const columnsFromTimeline = ({forecastStart, days}: Timeline): DayColumns => ({
  start: days[0]?.date ?? forecastStart,
  forecastStart,
  discharge: days.map(day => day.discharge),
  median: days.map(day => day.median),
  p25: days.map(day => day.p25),
  p75: days.map(day => day.p75),
});

/** History shows the control run and the forecast shows the median of all runs. Neither stands in for the other. */
export const plottedValue = (day: DayValue): number | null => (day.kind === 'history' ? day.discharge : day.median);

export const hasValue = (day: DayValue): boolean => plottedValue(day) !== null;

export const hasRange = (day: DayValue): boolean => day.p25 !== null && day.p75 !== null;

export const dayOn = ({days}: Timeline, date: IsoDate): DayValue | undefined => days.find(day => day.date === date);
