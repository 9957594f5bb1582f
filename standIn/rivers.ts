import {range, sum} from 'd3-array';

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

/**
 * A seasonal base with storms that rise fast and recede slowly, more slowly in a large river. It depends on the date
 * alone, so two fetches agree about the past. The forecast loses sight of storms, and widens, as it looks further out.
 */
export const generateRiver = (size: number, seed: number, today: number): River => {
  const recessionDays = 2 + Math.log10(1 + size) * 1.4;
  const base = (day: number) => 0.62 + 0.12 * Math.sin(day / 58 + seed);
  const storm = (day: number) => (noise(day, seed) > 0.88 ? noise(seed, day) ** 2 * 6 : 0);
  const flow = (day: number) =>
    base(day) + sum(range(STORM_MEMORY_DAYS), age => (storm(day - age) * (Math.exp(-(age + 1) / recessionDays) - Math.exp(-(age + 1) / 1.2)) * 1.6) / recessionDays);
  return daysAhead => {
    const day = today + daysAhead;
    const control = size * flow(day);
    const lead = Math.max(0, daysAhead);
    const skill = Math.exp(-((lead / 12) ** 2));
    const median = skill * control + (1 - skill) * size * (base(day) + 0.2 + 0.03 * noise(day, 1));
    const spread = 0.32 * (1 - Math.exp(-lead / 10));
    return {discharge: control, median, p25: median * (1 - spread * 0.8), p75: median * (1 + spread * 1.2)};
  };
};

type Values = (number | null)[];

export interface Script {
  /** Oldest first, ending yesterday. */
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
