import {min, pairs} from 'd3-array';
import {area, line} from 'd3-shape';

import {Frame, INSET} from 'components/ribbon/scales';
import {daysBetween} from 'river/days';
import {UsualRange} from 'river/season';
import {forecastOf, hasRange, hasValue, historyOf, plottedValue} from 'river/timeline';
import {DayValue, IsoDate, Timeline} from 'types/river';

export interface Shapes {
  history: string;
  forecast: string;
  range: string;
  /** Values with no neighbour, which a line cannot show. */
  dots: {x: number; y: number; kind: DayValue['kind']}[];
  /** Likewise for the range. */
  rangeBars: string;
  /** An arrowhead over each day on which a line is off the top. */
  overflow: string;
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
    overflow: timeline.days
      .filter(day => valueY(day) < INSET - 0.01)
      .map(day => `M${dayX(day)},0l3.5,${INSET}h-7Z`)
      .join(''),
    dividerX: !lastPast ? 0 : forecast.length === 0 ? Math.min(dayX(lastPast) + INSET, width - 1) : (dayX(lastPast) + x(timeline.forecastStart)) / 2,
  };
};

/** Cut off at the top of the axis, which it may raise only so far. */
export const traceUsual = ({days}: Timeline, usual: (UsualRange | null)[], {x, y}: Frame): string => {
  const edge = (side: 'p25' | 'p75') => (_: DayValue, index: number) => Math.max(y(usual[index]?.[side] ?? 0), INSET);
  return area((day: DayValue) => x(day.date), edge('p25'), edge('p75')).defined((_, index) => Boolean(usual[index]))(days) ?? '';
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
