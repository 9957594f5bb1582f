import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';

import {daysBetween, laterDay, modelDay} from 'river/days';
import {Series} from 'types/records';
import {IsoDate, Reading} from 'types/river';

export const STALE_AFTER_HOURS = 36;
const DUE_AFTER = 12 * millisecondsInHour;
const RETRY_AFTER = 15 * millisecondsInMinute;
const CLOCK_DRIFT = 10 * millisecondsInMinute;
const MAX_EXPECTED_LAG_DAYS = 2;

/** The clock has been set back since, so the true age is unknown. */
export const isInFuture = (instant: number, now: number): boolean => instant - now > CLOCK_DRIFT;

export const isStale = (fetchedAt: number, now: number): boolean => now - fetchedAt > STALE_AFTER_HOURS * millisecondsInHour || isInFuture(fetchedAt, now);

/** A time in the future counts as never, or a clock set back would starve the watchpoint. */
export const lastAttempt = (series: Series | undefined, now: number): number => (!series || isInFuture(series.attemptedAt, now) ? 0 : series.attemptedAt);

export const isDueInFront = (series: Series | undefined, now: number): boolean => {
  const fetchedAt = series?.cache?.fetchedAt ?? 0;
  const isOld = now - fetchedAt > DUE_AFTER || modelDay(fetchedAt) < modelDay(now) || isInFuture(fetchedAt, now);
  return isOld && now - lastAttempt(series, now) >= RETRY_AFTER;
};

/** The age of the latest value in days, when it is older than the model's usual lag. */
export const overdueDays = ({timeline, context}: Reading, today: IsoDate): number | null => {
  const age = context.latestDate === null ? 0 : daysBetween(context.latestDate, laterDay(timeline.forecastStart, today));
  return age > MAX_EXPECTED_LAG_DAYS ? age : null;
};
