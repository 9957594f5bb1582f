import {sum} from 'd3-array';
import {millisecondsInDay, millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';

/** In the order served: what the user is waiting for, then past years, then a run through the list. */
export const PRIORITIES = ['now', 'season', 'bulk'] as const;
export type Priority = (typeof PRIORITIES)[number];

// Each priority may fill only its share of a limit. Past years stop first in the long limits, so that markers are still checked.
const MINUTE = {calls: 600, milliseconds: millisecondsInMinute + 1000, shares: {now: 1, season: 0.9, bulk: 0.75}};
const LONG_SHARES = {now: 1, season: 0.8, bulk: 0.95};
const LONG_LIMITS = [
  {calls: 10_000, milliseconds: millisecondsInDay, shares: LONG_SHARES, failure: 'day_limit'},
  {calls: 5000, milliseconds: millisecondsInHour, shares: LONG_SHARES, failure: 'hour_limit'},
] as const;

/** How many of the provider's calls a request counts as. */
export const costOf = (cells: number, variables: number, days: number): number => cells * Math.max(1, (variables * days) / 140);

interface Call {
  cost: number;
  clock: number;
  uptime: number;
}

let calls: Call[] = [];

// The clock can be set back, and uptime stands still while a phone sleeps.
const ageOf = ({clock, uptime}: Call): number => Math.max(Date.now() - clock, performance.now() - uptime);

export const spendQuota = (cost: number): void => {
  calls = [...calls.filter(call => ageOf(call) < millisecondsInDay), {cost, clock: Date.now(), uptime: performance.now()}];
};

/** Milliseconds until it is worth asking again: 0 when `cost` fits now, or the limit that is too far off to wait for. */
export const waitForQuota = (cost: number, priority: Priority): number | 'hour_limit' | 'day_limit' => {
  const aged = calls.map(call => ({cost: call.cost, age: ageOf(call)}));
  const within = ({milliseconds}: {milliseconds: number}) => aged.filter(({age}) => age < milliseconds);
  const isFull = (limit: typeof MINUTE) => sum(within(limit), call => call.cost) + cost > limit.calls * limit.shares[priority];
  return LONG_LIMITS.find(isFull)?.failure ?? (isFull(MINUTE) ? MINUTE.milliseconds - (within(MINUTE)[0]?.age ?? 0) : 0);
};
