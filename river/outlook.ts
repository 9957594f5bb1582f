import {greatest} from 'd3-array';

import {isHighRelative, percentOfMedian} from 'river/context';
import {forecastOf} from 'river/timeline';
import {IsoDate, Reading} from 'types/river';

export interface ForecastPeak {
  date: IsoDate;
  flow: number;
  pctOfMedian: number | null;
  /** It would be high relative, and the band is not. */
  outrunsBand: boolean;
  /** It stands as far above the latest value as high relative does above the median. */
  outrunsLatest: boolean;
}

/** The highest forecast median among the days that have not passed. The band only looks back, so this goes beside it. */
export const findForecastPeak = ({timeline, context}: Reading, today: IsoDate): ForecastPeak | null => {
  const coming = forecastOf(timeline).flatMap(({date, median}) => (date >= today && median !== null ? [{date, flow: median}] : []));
  const peak = greatest(coming, day => day.flow);
  if (!peak) {
    return null;
  }
  const {band, baselineMedian, latest} = context;
  return {
    ...peak,
    pctOfMedian: percentOfMedian(peak.flow, baselineMedian),
    outrunsBand: band !== 'high_relative' && baselineMedian !== null && isHighRelative(peak.flow, baselineMedian),
    outrunsLatest: latest !== null && isHighRelative(peak.flow, latest),
  };
};
