import {ascending, cross, quantileSorted, range, sum} from 'd3-array';

/** Repeatable noise from 0 to 1. */
export const noise = (a: number, b: number): number => {
  const wave = Math.sin(a * 127.1 + b * 311.7) * 43758.5453;
  return wave - Math.floor(wave);
};

export interface DayFlows {
  discharge: number | null;
  median: number | null;
  p25: number | null;
  p75: number | null;
}

/** Gives the flows on a day, counted from today: −1 is yesterday. */
export type River = (daysAhead: number) => DayFlows;

export const NO_VALUES: DayFlows = {discharge: null, median: null, p25: null, p75: null};

const STORM_MEMORY_DAYS = 40;
const DAYS_IN_YEAR = 365.25;

/**
 * A wet and a dry season, with storms that rise fast and recede slowly, more slowly in a large river. It depends on the date
 * alone, so two fetches agree about the past. The forecast loses sight of storms, and widens, as it looks further out.
 */
export const generateRiver = (size: number, seed: number, today: number): River => {
  const recessionDays = 2 + Math.log10(1 + size) * 1.4;
  const runOff = range(1, STORM_MEMORY_DAYS + 1).map(age => ((Math.exp(-age / recessionDays) - Math.exp(-age / 1.2)) * 1.6) / recessionDays);
  const wetness = (day: number) => 1 + 0.4 * Math.sin((2 * Math.PI * day) / DAYS_IN_YEAR + seed);
  const base = (day: number) => 0.62 + 0.1 * Math.sin(day / 170 + seed);
  const storms = new Map<number, number>();
  const storm = (day: number) => storms.get(day) ?? storms.set(day, noise(day, seed) > 0.88 ? noise(seed, day) ** 2 * 6 : 0).get(day) ?? 0;
  const flow = (day: number) => base(day) + sum(runOff, (share, age) => storm(day - age) * share);
  return daysAhead => {
    const day = today + daysAhead;
    const scale = size * wetness(day);
    const control = scale * flow(day);
    const lead = Math.max(0, daysAhead);
    const skill = Math.exp(-((lead / 12) ** 2));
    const median = skill * control + (1 - skill) * scale * (base(day) + 0.2 + 0.03 * noise(day, 1));
    const spread = 0.32 * (1 - Math.exp(-lead / 10));
    return {discharge: control, median, p25: median * (1 - spread * 0.8), p75: median * (1 + spread * 1.2)};
  };
};

const RECENT_DAYS = 366;

/** Scales the past years so that yesterday stands at `rank`, from 0 to 1, among the same weeks of them. Null removes them. */
export const withPastRank = (river: River, rank: number | null): River => {
  const sameWeeks = cross(range(5, 30), range(-8, 7), (yearsAgo, day) => river(day - Math.round(yearsAgo * DAYS_IN_YEAR)).discharge ?? 0);
  const factor = (river(-1).discharge ?? 0) / (quantileSorted(sameWeeks.sort(ascending), rank ?? 0) || 1);
  return daysAhead => (daysAhead >= -RECENT_DAYS ? river(daysAhead) : {...NO_VALUES, discharge: rank === null ? null : (river(daysAhead).discharge ?? 0) * factor});
};

type Values = (number | null)[];

export interface Script {
  /** Oldest first, ending yesterday. It may reach back through the past years. */
  history: Values;
  /** From today. By default the last value of the history holds. */
  median?: Values;
  /** Half the width of the range, as a share of the median, or null for no range. */
  spread?: number | null;
}

/** A river with exactly the values that a test gives it. */
export const scriptRiver =
  ({history, median, spread = 0.2}: Script): River =>
  daysAhead => {
    if (daysAhead < 0) {
      return {...NO_VALUES, discharge: history.at(daysAhead) ?? null};
    }
    const value = (median ? median[daysAhead] : history.findLast(flow => flow !== null)) ?? null;
    const edge = (side: number) => (value === null || spread === null ? null : value * (1 + side * spread));
    return {discharge: value, median: value, p25: edge(-1), p75: edge(1)};
  };
