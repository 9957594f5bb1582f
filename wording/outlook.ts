import {findForecastPeak} from 'river/outlook';
import {forecastOf} from 'river/timeline';
import {IsoDate, Reading} from 'types/river';
import {dayText, flowText, percentText} from 'wording/display';

export interface Outlook {
  text: string;
  /** The band alone would leave the wrong impression. */
  standsOut: boolean;
}

export const describeOutlook = (reading: Reading, today: IsoDate, formatDay = dayText): Outlook => {
  const peak = findForecastPeak(reading, today);
  if (!peak) {
    const lastDay = forecastOf(reading.timeline).at(-1)?.date;
    return {text: lastDay && lastDay < today ? `This forecast ended on ${formatDay(lastDay)}, so there is no outlook.` : 'The forecast median is unavailable.', standsOut: false};
  }
  if (peak.flow === 0) {
    return {text: `The forecast median stays at ${flowText(0)}.`, standsOut: false};
  }
  const share = peak.pctOfMedian === null ? '' : ` (${percentText(peak.pctOfMedian)} of the recent median)`;
  const standsOut = peak.outrunsBand || peak.outrunsLatest;
  const lead = standsOut ? 'Higher flow is forecast, which the band does not show. ' : '';
  return {text: `${lead}The highest forecast median is ${flowText(peak.flow)} on ${formatDay(peak.date)}${share}.`, standsOut};
};

/** For a list row: only when the forecast would be high relative and the band is not. */
export const describeOutlookBriefly = (reading: Reading, today: IsoDate): string | null => {
  const peak = findForecastPeak(reading, today);
  return peak?.outrunsBand ? `Forecast median ${peak.pctOfMedian === null ? flowText(peak.flow) : percentText(peak.pctOfMedian)} on ${dayText(peak.date)}` : null;
};
