import {max} from 'd3-array';
import {scaleLinear} from 'd3-scale';

import {daysBetween} from 'river/days';
import {plottedValue} from 'river/timeline';
import {IsoDate, Timeline} from 'types/river';

/** Room around the data, so that a dot on an edge is drawn whole. */
export const INSET = 7;

// An axis for a dry bed would otherwise have no height, or ticks finer than the model's two decimals.
const LOWEST_TOP = 0.05;
const TICK_COUNT = 4;
/** The usual range may raise the axis to this multiple of the highest other value. */
export const MAX_RAISE = 2;
// A line that leaves the plot is drawn no further than this, since a dashed stroke costs by its length.
const MAX_OVERSHOOT = 20;

export interface ValueScale {
  height: number;
  /** Round values from zero, in the unit shown. The last is the top of the axis. */
  ticks: number[];
  tickY: (tick: number) => number;
  y: (value: number) => number;
}

export interface ValueRequest {
  /** Everything that must fit. Several timelines share one scale in Compare. */
  timelines: Timeline[];
  /** The level of the dotted line. */
  reference: number | null;
  height: number;
  /** The top of the usual range. */
  highestUsual?: number;
  ceiling?: number;
  /** From a value to the unit shown. */
  convert?: (value: number) => number;
}

const roundTicks = (highest: number): number[] => scaleLinear([0, highest], [0, 1]).nice(TICK_COUNT).ticks(TICK_COUNT);

export const fitValues = ({timelines, reference, height, highestUsual = 0, ceiling = Infinity, convert = value => value}: ValueRequest): ValueScale => {
  const values = timelines.flatMap(({days}) => days.flatMap(day => [plottedValue(day), day.p75]));
  const highestValue = Math.min(max([...values, reference], value => value) ?? 0, ceiling);
  const highest = convert(highestValue === 0 ? 1 : Math.max(highestValue, LOWEST_TOP));
  const raised = roundTicks(Math.min(Math.max(convert(highestUsual), highest), highest * MAX_RAISE)).filter(tick => tick <= highest * MAX_RAISE);
  const ticks = (raised.at(-1) ?? 0) >= highest ? raised : roundTicks(highest);
  const top = ticks.at(-1) ?? highest;
  const tickY = scaleLinear([0, top], [height - INSET, INSET]);
  return {height, ticks, tickY, y: value => tickY(Math.min(convert(value), top * MAX_OVERSHOOT))};
};

export const dateExtent = (timelines: Timeline[]): [first: IsoDate, last: IsoDate] => {
  const ends = timelines.flatMap(({days, forecastStart}) => [days[0]?.date ?? forecastStart, days.at(-1)?.date ?? forecastStart]).sort();
  return [ends[0] ?? '', ends.at(-1) ?? ''];
};

export interface Frame extends ValueScale {
  width: number;
  x: (date: IsoDate) => number;
}

export const fitDates = (values: ValueScale, timelines: Timeline[], width: number): Frame => {
  const [first, last] = dateExtent(timelines);
  const x = scaleLinear([0, daysBetween(first, last)], [INSET, width - INSET]);
  return {...values, width, x: date => x(daysBetween(first, date))};
};
