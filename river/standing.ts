import {highestComing} from 'river/outlook';
import {MIN_YEARS, traceAsZero, usualOn, UsualRange} from 'river/season';
import {Season} from 'types/records';
import {IsoDate, Reading} from 'types/river';

/** Lowest first. */
export const STANDINGS = ['much_below', 'below', 'usual', 'above', 'much_above'] as const;
export type Standing = (typeof STANDINGS)[number];

export const standingOf = (flow: number, {p10, p25, p75, p90}: UsualRange): Standing => {
  // Past years count a trace as zero, so a trace is never above usual.
  const counted = traceAsZero(flow) || Math.min(flow, p75);
  return counted > p90 ? 'much_above' : counted > p75 ? 'above' : counted >= p25 ? 'usual' : counted >= p10 ? 'below' : 'much_below';
};

const isAboveUsual = (flow: number, usual: UsualRange): boolean => STANDINGS.indexOf(standingOf(flow, usual)) > STANDINGS.indexOf('usual');

export interface SeasonPlace {
  date: IsoDate;
  standing: Standing;
  usual: UsualRange;
  /** Why the band and the season point different ways, if they do. */
  contrast: 'not_high_for_season' | 'median_high_too' | null;
  /** How many years' peaks are exceeded, where that is at least half. `forecast` is given only if it is more than `latest`. */
  peaksTopped: {latest: number | null; forecast: number | null; years: number};
}

/** Where the latest value stands among past years. Null if there is none, or too few years to say. */
export const placeInSeason = (season: Season, reading: Reading, today: IsoDate): SeasonPlace | null => {
  const {latest, latestDate: date, baselineMedian, band} = reading.context;
  const usual = date === null ? null : usualOn(season, date);
  if (latest === null || date === null || !usual) {
    return null;
  }
  const isHigh = isAboveUsual(latest, usual);
  const isMedianHigh = baselineMedian !== null && isAboveUsual(baselineMedian, usual);
  const years = season.yearlyPeaks.length;
  const topped = (flow: number, atLeast: number) => {
    const count = season.yearlyPeaks.filter(peak => traceAsZero(flow) > peak).length;
    return years >= MIN_YEARS && count >= Math.max(years / 2, atLeast) ? count : null;
  };
  const byLatest = topped(latest, 0);
  return {
    date,
    standing: standingOf(latest, usual),
    usual,
    contrast: band === 'high_relative' ? (isHigh ? null : 'not_high_for_season') : isHigh && isMedianHigh ? 'median_high_too' : null,
    peaksTopped: {latest: byLatest, forecast: topped(highestComing(reading.timeline, today)?.flow ?? 0, (byLatest ?? 0) + 1), years},
  };
};
