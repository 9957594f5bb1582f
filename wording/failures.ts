import {millisecondsInDay} from 'date-fns/constants';

import {isInFuture, isStale, STALE_AFTER_HOURS} from 'river/freshness';
import {FailureKind} from 'types/failure';
import {fullTimeText, timeText} from 'wording/display';
import {counted} from 'wording/plural';

export const NO_RIVER = 'No modeled river here';

export const FAILURE_CAUSES: Record<FailureKind, string> = {
  offline: 'This device is offline.',
  unreachable: 'Open-Meteo could not be reached.',
  timeout: 'Open-Meteo took too long to answer.',
  rate_limited: 'Open-Meteo is limiting requests for now.',
  server: 'Open-Meteo had a server error.',
  rejected: 'Open-Meteo refused the request.',
  garbled: 'Open-Meteo sent a reply that could not be read.',
  no_river: 'Open-Meteo sent no discharge for this cell.',
  not_stored: 'The new data could not be saved on this device.',
};

export const retryMessage = (kind: FailureKind): string => `${FAILURE_CAUSES[kind]} ${kind === 'rate_limited' ? 'Try again in a minute.' : 'Try again.'}`;

export const WRITE_FAILED = 'That change could not be saved on this device. Check its free space, then try again.';

export const NO_CACHE = 'No data is saved for this watchpoint. Refresh to fetch it.';

export const NOTIFICATIONS_BLOCKED = 'Notifications are turned off for this app, so markers cannot notify you. Allow them in system settings.';

export const CHECKS_UNAVAILABLE = 'Background checks are not available in a browser, Expo Go or a simulator.';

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

/** Stale and failed can both be true, and then both are said. */
export const describeFetchState = (fetchedAt: number | null, lastError: FailureKind | null, now: number, formatTime: typeof fullTimeText = timeText): string[] => {
  const lines: string[] = [];
  if (lastError) {
    lines.push(`Refresh failed. ${FAILURE_CAUSES[lastError]}${fetchedAt === null ? '' : ` Last good data: ${formatTime(fetchedAt)}.`}`);
  }
  if (fetchedAt !== null && isStale(fetchedAt, now)) {
    const days = Math.floor((now - fetchedAt) / millisecondsInDay);
    const age = days >= 2 ? `${days} days ago` : `over ${STALE_AFTER_HOURS} hours ago`;
    const reason = isInFuture(fetchedAt, now) ? 'which is ahead of this device’s clock' : age;
    lines.push(`This data is stale: it was fetched ${formatTime(fetchedAt)}, ${reason}.`);
  }
  return lines;
};
