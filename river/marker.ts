import {greatest} from 'd3-array';

import {knownHistory, percentOfMedian} from 'river/context';
import {daysBetween} from 'river/days';
import {FLOWING_FROM, reaches} from 'river/thresholds';
import {Marker, MarkerRule, Side} from 'types/records';
import {Context, Reading} from 'types/river';

/** How many days a check reads back, and how far the latest date may slip back before the marker starts afresh. */
export const LOOK_BACK_DAYS = 7;

export type MarkerLevel = Pick<MarkerRule, 'pct' | 'direction'>;

export const isSameLevel = (a: MarkerLevel, b: MarkerLevel): boolean => a.pct === b.pct && a.direction === b.direction;

export const otherSide = (side: Side): Side => (side === 'above' ? 'below' : 'above');

/** Reaching the level counts as passing it, in either direction. */
export const isPastLevel = (percent: number, {pct, direction}: MarkerLevel): boolean => (direction === 'above' ? reaches(percent, pct) : reaches(pct, percent));

export const markerFlow = (pct: number, median: number): number => (median === 0 ? FLOWING_FROM : (pct * median) / 100);

const sideOfFlow = (level: MarkerLevel, flow: number, median: number): Side => {
  const percent = percentOfMedian(flow, median);
  if (percent === null) {
    return reaches(flow, FLOWING_FROM) ? 'above' : 'below';
  }
  return isPastLevel(percent, level) ? level.direction : otherSide(level.direction);
};

export const sideOfMarker = (level: MarkerLevel, {latest, baselineMedian}: Context): Side | null =>
  latest === null || baselineMedian === null ? null : sideOfFlow(level, latest, baselineMedian);

/** Starts afresh: records the side from `context`, if there is one, and announces nothing. */
export const restartMarker = ({pct, direction, notify, lastNotifiedAt = null}: MarkerRule & Partial<Marker>, context: Context | null): Marker => {
  const lastSide = context && sideOfMarker({pct, direction}, context);
  return {pct, direction, notify, lastSide, lastSideDate: lastSide && context.latestDate, lastNotifiedAt, pending: null};
};

/** Reads each day since the last check, against the present median. Gives the same marker if nothing has changed. */
export const advanceMarker = (marker: Marker, {timeline, context}: Reading): Marker => {
  const {latestDate, baselineMedian: median} = context;
  if (latestDate === null || median === null) {
    return marker;
  }
  const daysSinceCheck = daysBetween(marker.lastSideDate ?? latestDate, latestDate);
  if (marker.lastSide === null || daysSinceCheck < -LOOK_BACK_DAYS) {
    return restartMarker(marker, context);
  }
  if (daysSinceCheck < 0) {
    return marker;
  }
  // The latest day is always read, because the model revises it.
  const span = Math.min(Math.max(daysSinceCheck, 1), LOOK_BACK_DAYS);
  const days = knownHistory(timeline)
    .slice(-span)
    .filter(({date}) => daysBetween(date, latestDate) < span);
  const sides = [marker.lastSide, ...days.map(({flow}) => sideOfFlow(marker, flow, median))];
  const lastSide = sides.at(-1) ?? marker.lastSide;
  const crossedAt = days.findIndex((_, index) => sides[index] !== marker.direction && sides[index + 1] === marker.direction);
  const furthest = crossedAt >= 0 && marker.notify ? greatest(days.slice(crossedAt), ({flow}) => (marker.direction === 'above' ? flow : -flow)) : undefined;
  if (!furthest && lastSide === marker.lastSide && latestDate === marker.lastSideDate) {
    return marker;
  }
  const crossing = furthest && {...furthest, pctOfMedian: percentOfMedian(furthest.flow, median), backBy: lastSide === marker.direction ? null : latestDate};
  return {...marker, lastSide, lastSideDate: latestDate, pending: crossing ?? marker.pending};
};
