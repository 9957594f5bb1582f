import {percentOfMedian} from 'river/context';
import {modelDay} from 'river/days';
import {MarkerLevel} from 'river/marker';
import {UsualRange} from 'river/season';
import {hasRange, hasValue, plottedValue} from 'river/timeline';
import {DayValue, IsoDate} from 'types/river';
import {capitalised, paragraph, percentText} from 'wording/display';
import {localDay, Notation} from 'wording/notation';
import {isUsuallyDry} from 'wording/season';

export interface DayReadout {
  heading: string;
  value: string;
  detail: string;
  /** Empty if past years give no range for the day. */
  usual: string;
}

const FULL_LABELS = {forecast: 'forecast median', range: 'Middle half (p25–p75)', median: 'the recent median', usual: 'Usual for this date'};
const COMPACT_LABELS = {forecast: 'forecast', range: 'p25–p75', median: 'median', usual: 'Usual'};

interface ReadoutStyle {
  median: number | null;
  marker: MarkerLevel | null;
  notation: Notation;
  /** With large text, the readout must still leave room for the plot. */
  isCompact: boolean;
}

const labelsFor = ({isCompact}: ReadoutStyle) => (isCompact ? COMPACT_LABELS : FULL_LABELS);

const describeDetail = (day: DayValue, style: ReadoutStyle): string => {
  if (day.kind === 'forecast') {
    return day.p25 === null || day.p75 === null ? 'Range (p25–p75) unavailable' : `${labelsFor(style).range}: ${style.notation.bareRange(day.p25, day.p75)}`;
  }
  if (day.discharge === null) {
    return 'No modeled value';
  }
  const percent = percentOfMedian(day.discharge, style.median);
  return percent === null ? 'Modeled daily mean' : capitalised(`${percentText(percent, style.marker)} of ${labelsFor(style).median}`);
};

const describeUsual = (usual: UsualRange, style: ReadoutStyle): string =>
  `${labelsFor(style).usual}: ${isUsuallyDry(usual) ? 'dry' : style.notation.bareRange(usual.p25, usual.p75)}`;

/** For keeping room, before past years are known. The range is taken to be up to twice the highest flow. */
export const longestUsual = (highest: number, style: ReadoutStyle): string => describeUsual({p10: 0, p25: highest, p75: highest * 2, p90: Infinity}, style);

export const describeDay = (day: DayValue, usual: UsualRange | null, style: ReadoutStyle): DayReadout => {
  const value = plottedValue(day);
  return {
    heading: `${style.notation.weekday(day.date)} · ${day.kind === 'history' ? 'history' : labelsFor(style).forecast}`,
    value: value === null ? 'Unavailable' : style.notation.flow(value),
    detail: describeDetail(day, style),
    usual: usual ? describeUsual(usual, style) : '',
  };
};

/** A cached forecast never turns into history, so on a later day the divider is no longer today. */
export const describeDivider = (forecastStart: IsoDate, today: IsoDate, notation: Notation): string =>
  forecastStart === today ? 'Today' : `Forecast from ${notation.day(forecastStart)}`;

export const describeUncertainty = (forecast: DayValue[]): string => {
  const hasMedian = forecast.some(hasValue);
  if (!forecast.some(hasRange)) {
    return hasMedian ? 'The forecast range (p25–p75) is unavailable, so the line looks surer than it is.' : 'The forecast median and its range (p25–p75) are unavailable.';
  }
  return paragraph(
    !hasMedian && 'The forecast median is unavailable.',
    forecast.every(day => day.p25 === day.p75) ? 'The blue shading has no width, because those forecasts agree.' : 'One forecast in four is above the blue shading.',
    'The later weeks are much less certain.',
  );
};

/** Only while the phone is on another date than the model. */
export const describeUtcDays = (now: number, notation: Notation): string | null =>
  localDay(now) === modelDay(now) ? null : `Days are UTC, where today is ${notation.day(modelDay(now))}.`;
