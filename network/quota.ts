import {sum} from 'd3-array';
import {millisecondsInMinute} from 'date-fns/constants';

const CALLS_PER_MINUTE = 600;
// The provider counts a request when it ends, a little after we do.
const WINDOW_MS = millisecondsInMinute + 1000;

/** How many of the provider's calls one cell counts as. */
export const CELL_COST = {full: 3.49, dischargeOnly: 1};

// Timed with `performance.now`, which a change of the clock does not move.
let recent: {at: number; cost: number}[] = [];

export const spendQuota = (cost: number): void => {
  recent.push({at: performance.now(), cost});
};

/** Milliseconds until it is worth asking again, or 0 when `cost` fits in this minute. */
export const quotaDelay = (cost: number): number => {
  const now = performance.now();
  recent = recent.filter(({at}) => now - at < WINDOW_MS);
  const [oldest] = recent;
  return oldest && sum(recent, call => call.cost) + cost > CALLS_PER_MINUTE ? oldest.at + WINDOW_MS - now : 0;
};
