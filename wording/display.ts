import {format as numberFormat} from 'd3-format';

import {FAR_CELL_KM, isFarCell} from 'river/grid';
import {isPastLevel, MarkerLevel} from 'river/marker';
import {ChangeSpan} from 'river/movement';
import {BAND_THRESHOLDS} from 'river/thresholds';
import {Point} from 'types/river';
import {roundTo} from 'utils/numbers';

const whole = numberFormat(',.0f');
const tenths = numberFormat(',.1f');

/** Whole, unless that would show a level that the value has not reached. */
const percentShortOf = (percent: number, levels: MarkerLevel[]): string => {
  const missed = levels.find(level => level.pct === Math.round(percent) && !isPastLevel(percent, level));
  if (!missed) {
    return `${whole(percent)}%`;
  }
  return `${tenths(missed.direction === 'above' ? Math.min(percent, missed.pct - 0.1) : Math.max(percent, missed.pct + 0.1))}%`;
};

const above = (pct: number): MarkerLevel => ({pct, direction: 'above'});

export const percentText = (pctOfMedian: number, marker?: MarkerLevel | null): string =>
  pctOfMedian > 0 && pctOfMedian < 0.5 ? 'under 1%' : percentShortOf(pctOfMedian, [above(BAND_THRESHOLDS.highRelative), ...(marker ? [marker] : [])]);

const changeSize = (change: number, span: ChangeSpan): string => {
  const {changing1d, changing3d, rising3d} = BAND_THRESHOLDS;
  // A fall of 100% would mean that no flow is left.
  const levels = [span === 1 ? changing1d : changing3d, ...(change < 0 ? [100] : span === 3 ? [rising3d] : [])];
  return percentShortOf(Math.abs(change), levels.map(above));
};

/** For a figure. */
export const changeText = (change: number, span: ChangeSpan): string => {
  const size = changeSize(change, span);
  return size === '0%' ? size : `${change > 0 ? '+' : '−'}${size}`;
};

/** For a sentence that gives the direction in words. */
export const changeSizeText = (change: number, span: ChangeSpan): string => (Math.abs(change) < 0.5 ? 'less than 1%' : change <= -99.5 ? 'over 99%' : changeSize(change, span));

/** A cell that is flagged as over 5 km away never reads 5.0. */
export const distanceText = (km: number): string => `${isFarCell(km) && roundTo(km, 1) === FAR_CELL_KM ? Math.max(km, FAR_CELL_KM + 0.01).toFixed(2) : tenths(km)} km`;

// A plain hyphen, so that coordinates can be pasted into a map.
const pointText = ({lat, lon}: Point, decimals: number): string => [lat, lon].map(degrees => roundTo(degrees, decimals).toFixed(decimals)).join(', ');

export const placeCoordinates = (place: Point): string => pointText(place, 4);

export const cellCoordinates = (cell: Point): string => pointText(cell, 3);

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the sentences that apply. */
export const paragraph = (...sentences: (string | false | null | undefined)[]): string => sentences.filter(Boolean).join(' ');

/** `emphasis` is the part of `text` that a screen sets in bold. */
export interface Statement {
  text: string;
  emphasis: string;
}
