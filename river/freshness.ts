import {millisecondsInDay, millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';

import {daysBetween, laterDay, modelDay} from 'river/days';
import {Season, Series} from 'types/records';
import {Context, IsoDate, Reading} from 'types/river';

export const STALE_AFTER_HOURS = 36;
export const CHECKS_OVERDUE_HOURS = 48;
const DUE_AFTER = 12 * millisecondsInHour;
const RETRY_AFTER = 15 * millisecondsInMinute;
const SEASON_LIFE = 365 * millisecondsInDay;
const CLOCK_DRIFT = 10 * millisecondsInMinute;
const MAX_EXPECTED_LAG_DAYS = 2;

/** The clock has been set back since, so the true age is unknown. */
export const isInFuture = (instant: number, now: number): boolean => instant - now > CLOCK_DRIFT;

export const isStale = (fetchedAt: number, now: number): boolean => now - fetchedAt > STALE_AFTER_HOURS * millisecondsInHour || isInFuture(fetchedAt, now);

export const freshContext = (cache: Omit<Reading, 'timeline'> | null | undefined, now: number): Context | null => (cache && !isStale(cache.fetchedAt, now) ? cache.context : null);

/** A time in the future counts as never, or a clock set back would starve the watchpoint. */
const unlessInFuture = (instant: number | null | undefined, now: number): number => (instant && !isInFuture(instant, now) ? instant : 0);

const retryTime = (series: Series | undefined, now: number): number => {
  const failedAt = unlessInFuture(series?.failedAloneAt, now);
  return failedAt && failedAt + RETRY_AFTER;
};

/** Its place in the queue. A cell that failed alone stands behind those served in the same run, and still moves up in time. */
export const turnTime = (series: Series | undefined, now: number): number => retryTime(series, now) || unlessInFuture(series?.cache?.fetchedAt, now);

export const isDueInFront = (series: Series | undefined, now: number): boolean => {
  const fetchedAt = unlessInFuture(series?.cache?.fetchedAt, now);
  const isOld = now - fetchedAt > DUE_AFTER || modelDay(fetchedAt) < modelDay(now);
  return (isOld || series?.status === 'failed') && now >= retryTime(series, now);
};

export const isTooSoonToRetry = (failedAt: number, now: number): boolean => now < unlessInFuture(failedAt, now) + RETRY_AFTER;

/** The provider can rerun its past years. */
export const isSeasonCurrent = ({fetchedAt}: Season, now: number): boolean => Math.abs(now - fetchedAt) < SEASON_LIFE;

export const areChecksOverdue = (workedAt: number | null, now: number): boolean => now - unlessInFuture(workedAt, now) > CHECKS_OVERDUE_HOURS * millisecondsInHour;

/** The age of the latest value in days, when it is older than the model's usual lag. */
export const overdueDays = ({timeline, context}: Reading, today: IsoDate): number | null => {
  const age = context.latestDate === null ? 0 : daysBetween(context.latestDate, laterDay(timeline.forecastStart, today));
  return age > MAX_EXPECTED_LAG_DAYS ? age : null;
};
