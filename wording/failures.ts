import {isInFuture, isStale, STALE_AFTER_HOURS} from 'river/freshness';
import {FailureKind} from 'types/failure';
import {paragraph} from 'wording/display';
import {Notation} from 'wording/notation';
import {counted} from 'wording/plural';

export const NO_RIVER = 'No modeled river here';

export const FAILURE_CAUSES: Record<FailureKind, string> = {
  offline: 'There was no connection.',
  unreachable: 'Open-Meteo could not be reached.',
  timeout: 'Open-Meteo took too long to answer.',
  interrupted: 'The request was cut short.',
  rate_limited: 'Open-Meteo had too many requests.',
  minute_limit: 'Open-Meteo’s limit for the minute was reached.',
  hour_limit: 'Open-Meteo’s limit for the hour was reached.',
  day_limit: 'Open-Meteo’s limit for the day was reached.',
  server: 'Open-Meteo had a server error.',
  rejected: 'Open-Meteo refused the request.',
  garbled: 'Open-Meteo sent a reply that could not be read.',
  no_river: 'Open-Meteo sent no discharge for this cell.',
  not_stored: 'The new data could not be saved on this device.',
};

const WHEN_TO_RETRY: Partial<Record<FailureKind, string>> = {rate_limited: ' in a minute', minute_limit: ' in a minute', hour_limit: ' in an hour', day_limit: ' tomorrow'};

export const retryMessage = (kind: FailureKind): string => `${FAILURE_CAUSES[kind]} Try again${WHEN_TO_RETRY[kind] ?? ''}.`;

/** The cause is given only when it is true of them all. */
export const summariseFailures = (kinds: FailureKind[]): string | null => {
  const [first] = kinds;
  return first ? `${counted(kinds.length, 'watchpoint')} could not be refreshed.${kinds.every(kind => kind === first) ? ` ${FAILURE_CAUSES[first]}` : ''}` : null;
};

export const WAITING_FOR_QUOTA = 'Waiting up to a minute for Open-Meteo’s limit…';

export const describeProgress = (done: number, total: number, isPaused: boolean): string => `Refreshing: ${done} of ${total} done.${isPaused ? ` ${WAITING_FOR_QUOTA}` : ''}`;

export const WRITE_FAILED = 'That change could not be saved on this device. Check its free space, then try again.';

export const NO_CACHE = 'No data is saved for this watchpoint. Refresh to fetch it.';

export const describeDamage = (kinds: ('watchpoint' | 'note' | 'settings')[]): string => {
  const count = (kind: string) => kinds.filter(other => other === kind).length;
  const skipped = ['watchpoint', 'note'].filter(count).map(kind => counted(count(kind), kind));
  return [
    skipped.length > 0 && `${skipped.join(' and ')} could not be read. The damaged data is skipped, but kept on this device.`,
    count('settings') > 0 && 'Your settings could not be read, so background checks are off.',
  ]
    .filter(Boolean)
    .join(' ');
};

export const describeFailedRefresh = (kind: FailureKind, lastGoodAt: number | null, notation: Notation): string =>
  paragraph('Refresh failed.', FAILURE_CAUSES[kind], lastGoodAt !== null && `Last good data: ${notation.time(lastGoodAt)}.`);

export const describeStaleness = (fetchedAt: number, now: number): string | null =>
  isStale(fetchedAt, now)
    ? `This data is stale: ${isInFuture(fetchedAt, now) ? 'its fetch time is ahead of this device’s clock' : `it was fetched over ${STALE_AFTER_HOURS} hours ago`}.`
    : null;
