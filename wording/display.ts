import {UTCDateMini} from '@date-fns/utc/date/mini';
import {format as numberFormat} from 'd3-format';
import {format as dateFormat} from 'date-fns/format';

import {isPastLevel, MarkerLevel} from 'river/marker';
import {BAND_THRESHOLDS} from 'river/thresholds';
import {IsoDate, Point} from 'types/river';
import {roundTo} from 'utils/numbers';

export const FLOW_UNIT = 'm³/s';

const whole = numberFormat(',.0f');
const tenths = numberFormat(',.1f');
const hundredths = numberFormat(',.2f');

/** The bounds sit where rounding reaches 100 and 10, so 99.96 reads 100 and not 100.0. */
const flowNumber = (flow: number): string => (flow >= 99.95 ? whole(flow) : flow >= 9.995 ? tenths(flow) : hundredths(flow));

export const flowText = (flow: number): string => `${flowNumber(flow)} ${FLOW_UNIT}`;

export const rangeText = (low: number, high: number): string => `${flowNumber(low)}–${flowNumber(high)}`;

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
  percentShortOf(pctOfMedian, [above(BAND_THRESHOLDS.highRelative), ...(marker ? [marker] : [])]);

export type ChangeSpan = 1 | 3;

export const changeSizeText = (change: number, span: ChangeSpan): string => {
  const {changing1d, changing3d, rising3d} = BAND_THRESHOLDS;
  const levels = span === 1 ? [changing1d] : change > 0 ? [changing3d, rising3d] : [changing3d];
  return percentShortOf(Math.abs(change), levels.map(above));
};

export const changeText = (change: number, span: ChangeSpan): string => {
  const size = changeSizeText(change, span);
  return size === '0%' ? size : `${change > 0 ? '+' : '−'}${size}`;
};

export const distanceText = (km: number): string => `${tenths(km)} km`;

// A plain hyphen, so that coordinates can be pasted into a map.
const pointText = ({lat, lon}: Point, decimals: number): string => [lat, lon].map(degrees => roundTo(degrees, decimals).toFixed(decimals)).join(', ');

export const placeCoordinates = (place: Point): string => pointText(place, 4);

export const cellCoordinates = (cell: Point): string => pointText(cell, 3);

const modelDateText = (pattern: string) => (date: IsoDate) => dateFormat(new UTCDateMini(Date.parse(date)), pattern);

export const dayText = modelDateText('d MMM');
export const weekdayText = modelDateText('EEE d MMM');
export const fullDayText = modelDateText('d MMM yyyy');

/** Instants, unlike model days, read in the phone's own zone. */
export const timeText = (instant: number): string => dateFormat(instant, 'd MMM, HH:mm');

export const fullTimeText = (instant: number): string => dateFormat(instant, "d MMM yyyy, HH:mm '(UTC'xxx')'");
