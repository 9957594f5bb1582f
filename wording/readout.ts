import {percentOfMedian} from 'river/context';
import {MarkerLevel} from 'river/marker';
import {hasRange, hasValue, plottedValue} from 'river/timeline';
import {DayValue, IsoDate} from 'types/river';
import {dayText, flowText, percentText, rangeText, weekdayText} from 'wording/display';
import {UNCERTAINTY} from 'wording/limitations';

export interface DayReadout {
  heading: string;
  value: string;
  detail: string;
}

const describeDetail = (day: DayValue, median: number | null, marker?: MarkerLevel | null): string => {
  if (day.kind === 'forecast') {
    return day.p25 === null || day.p75 === null ? 'Range (p25–p75) unavailable' : `Middle half of runs (p25–p75): ${rangeText(day.p25, day.p75)}`;
  }
  if (day.discharge === null) {
    return 'The model gave no value for this day';
  }
  const percent = percentOfMedian(day.discharge, median);
  return percent === null ? 'Modeled daily mean' : `${percentText(percent, marker)} of the recent median`;
};

export const describeDay = (day: DayValue, median: number | null, marker?: MarkerLevel | null): DayReadout => {
  const value = plottedValue(day);
  return {
    heading: `${weekdayText(day.date)} · ${day.kind === 'history' ? 'history' : 'forecast median'}`,
    value: value === null ? 'Unavailable' : flowText(value),
    detail: describeDetail(day, median, marker),
  };
};

/** A cached forecast never turns into history, so on a later day the divider is no longer today. */
export const describeDivider = (forecastStart: IsoDate, today: IsoDate): string => (forecastStart === today ? 'Today' : `Forecast from ${dayText(forecastStart)}`);

export const describeUncertainty = (forecast: DayValue[]): string => {
  const hasMedian = forecast.some(hasValue);
  if (!forecast.some(hasRange)) {
    return hasMedian
      ? 'The forecast range (p25–p75) is unavailable, so the line looks surer than it is. The later weeks are much less certain.'
      : 'The forecast median and its range (p25–p75) are unavailable for this cell.';
  }
  const unseen = forecast.every(day => day.p25 === day.p75) ? ' Here it has no width, because those runs agree.' : '';
  return `${hasMedian ? '' : 'The forecast median is unavailable. '}The shading is ${UNCERTAINTY}${unseen}`;
};
