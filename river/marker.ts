import {FLOWING_FROM, reaches} from 'river/thresholds';
import {Marker, MarkerRule, Side} from 'types/records';
import {Context} from 'types/river';

export type MarkerLevel = Pick<MarkerRule, 'pct' | 'direction'>;

/** Reaching the level counts as passing it, in either direction. */
export const isPastLevel = (percent: number, {pct, direction}: MarkerLevel): boolean => (direction === 'above' ? reaches(percent, pct) : reaches(pct, percent));

export const markerFlow = (pct: number, median: number): number => (median === 0 ? FLOWING_FROM : (pct * median) / 100);

export const sideOfMarker = (level: MarkerLevel, {latest, pctOfMedian, band}: Context): Side | null => {
  if (band === 'insufficient' || latest === null) {
    return null;
  }
  if (pctOfMedian === null) {
    return reaches(latest, FLOWING_FROM) ? 'above' : 'below';
  }
  const otherSide = level.direction === 'above' ? 'below' : 'above';
  return isPastLevel(pctOfMedian, level) ? level.direction : otherSide;
};

export const advanceMarker = (marker: Marker, context: Context): Marker => {
  const side = sideOfMarker(marker, context);
  const {latest, latestDate, pctOfMedian} = context;
  if (side === null || latest === null || latestDate === null || latestDate < (marker.lastSideDate ?? latestDate)) {
    return marker;
  }
  const crossed = side === marker.direction && marker.lastSide !== null && marker.lastSide !== side;
  return {...marker, lastSide: side, lastSideDate: latestDate, pending: crossed && marker.notify ? {latest, latestDate, pctOfMedian} : marker.pending};
};

/** Starts afresh: records the side from `context`, if there is one, and announces nothing. */
export const restartMarker = ({pct, direction, notify, lastNotifiedAt = null}: MarkerRule & Partial<Marker>, context: Context | null): Marker => {
  const blank = {pct, direction, notify, lastSide: null, lastSideDate: null, lastNotifiedAt, pending: null};
  return context ? advanceMarker(blank, context) : blank;
};
