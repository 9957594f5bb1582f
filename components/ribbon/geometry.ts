import {max, min, pairs} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {area, line} from 'd3-shape';

import {daysBetween} from 'river/days';
import {forecastOf, hasRange, hasValue, historyOf, plottedValue} from 'river/timeline';
import {DayValue, IsoDate, Timeline} from 'types/river';

/** Room around the data, so that a dot on an edge is drawn whole. */
export const INSET = 7;

// An axis for a dry bed would otherwise have no height, or ticks finer than the model's two decimals.
const LOWEST_TOP = 0.05;
const TICK_COUNT = 4;

export interface Frame {
  width: number;
  height: number;
  /** Round values from zero. The last is the top of the axis. */
  ticks: number[];
  x: (date: IsoDate) => number;
  y: (value: number) => number;
}

interface FrameRequest {
  /** Everything that must fit. Several timelines share one frame in Compare. */
  timelines: Timeline[];
  /** The level of the dotted line. */
  reference: number | null;
  width: number;
  height: number;
}

export const dateExtent = (timelines: Timeline[]): [first: IsoDate, last: IsoDate] => {
  const ends = timelines.flatMap(({days, forecastStart}) => [days[0]?.date ?? forecastStart, days.at(-1)?.date ?? forecastStart]).sort();
  return [ends[0] ?? '', ends.at(-1) ?? ''];
};

export const fitFrame = ({timelines, reference, width, height}: FrameRequest): Frame => {
  const [first, last] = dateExtent(timelines);
  const values = timelines.flatMap(({days}) => days.flatMap(day => [plottedValue(day), day.p75]));
  const highest = max([...values, reference], value => value) ?? 0;
  const x = scaleLinear([0, daysBetween(first, last)], [INSET, width - INSET]);
  const y = scaleLinear([0, highest === 0 ? 1 : Math.max(highest, LOWEST_TOP)], [height - INSET, INSET]).nice(TICK_COUNT);
  return {width, height, ticks: y.ticks(TICK_COUNT), x: date => x(daysBetween(first, date)), y};
};

export interface Shapes {
  history: string;
  forecast: string;
  range: string;
  /** Values with no neighbour, which a line cannot show. */
  dots: {x: number; y: number; kind: DayValue['kind']}[];
  /** Likewise for the range. */
  rangeBars: string;
  dividerX: number;
}

const isLone = <Item>(items: Item[], index: number, isKnown: (item: Item) => boolean): boolean => {
  const known = (at: number) => items[at] !== undefined && isKnown(items[at]);
  return known(index) && !known(index - 1) && !known(index + 1);
};

/** Straight segments through every day: a curve would invent peaks. Lines break at missing days. */
export const traceShapes = (timeline: Timeline, {x, y, width}: Frame): Shapes => {
  const history = historyOf(timeline);
  const forecast = forecastOf(timeline);
  const dayX = (day: DayValue) => x(day.date);
  const valueY = (day: DayValue) => y(plottedValue(day) ?? 0);
  const lowY = (day: DayValue) => y(day.p25 ?? 0);
  const highY = (day: DayValue) => y(day.p75 ?? 0);
  const trace = line(dayX, valueY).defined(hasValue);
  const lastPast = history.at(-1);
  return {
    history: trace(history) ?? '',
    forecast: trace(forecast) ?? '',
    range: area(dayX, lowY, highY).defined(hasRange)(forecast) ?? '',
    dots: [history, forecast].flatMap(side => side.filter((_, index) => isLone(side, index, hasValue))).map(day => ({x: dayX(day), y: valueY(day), kind: day.kind})),
    rangeBars: forecast
      .filter((_, index) => isLone(forecast, index, hasRange))
      .map(day => `M${dayX(day)},${lowY(day)}V${highY(day)}`)
      .join(''),
    dividerX: !lastPast ? 0 : forecast.length === 0 ? Math.min(dayX(lastPast) + INSET, width - 1) : (dayX(lastPast) + x(timeline.forecastStart)) / 2,
  };
};

/** The day under a finger. Anything beyond an end selects that end. */
export const indexAt = (touchX: number, width: number, dayCount: number): number => {
  'worklet';
  return Math.max(0, Math.min(dayCount - 1, Math.round(((touchX - INSET) / (width - 2 * INSET)) * (dayCount - 1))));
};

/** Firsts of the month on a long axis, otherwise whole weeks from the divider, thinned until their labels have room. */
export const chooseDateTicks = ({days, forecastStart}: Timeline, {x}: Frame, labelWidth: number): IsoDate[] => {
  const dates = days.map(day => day.date);
  const candidates = dates.filter(date => (dates.length > 62 ? date.endsWith('-01') : dates.length <= 7 || daysBetween(forecastStart, date) % 7 === 0));
  const spacing = min(pairs(candidates), ([earlier, later]) => x(later) - x(earlier)) ?? labelWidth;
  const stride = Math.ceil(labelWidth / spacing);
  return candidates.filter((_, index) => index % stride === 0);
};
