import {ascending, mean, quantileSorted} from 'd3-array';

import {shiftDay} from 'river/days';
import {BAND_THRESHOLDS, FLOWING_FROM, MIN_BASELINE_DAYS, reaches} from 'river/thresholds';
import {dayOn, historyOf} from 'river/timeline';
import {Band, Context, DayFlow, IsoDate, Timeline} from 'types/river';

export const percentOfMedian = (flow: number | null, median: number | null): number | null => (flow === null || !median ? null : (flow / median) * 100);

/** A dry bed has no percent, so any real flow in it counts. */
export const isHighRelative = (flow: number, median: number): boolean => {
  const percent = percentOfMedian(flow, median);
  return percent === null ? reaches(flow, FLOWING_FROM) : reaches(percent, BAND_THRESHOLDS.highRelative);
};

export const flowDaysBefore = (timeline: Timeline, date: IsoDate, days: number): number | null => dayOn(timeline, shiftDay(date, -days))?.discharge ?? null;

export const knownHistory = (timeline: Timeline): DayFlow[] => historyOf(timeline).flatMap(({date, discharge}) => (discharge === null ? [] : [{date, flow: discharge}]));

export const medianFlow = (flows: number[]): number => quantileSorted([...flows].sort(ascending), 0.5) ?? 0;

export const meanFlow = (timeline: Timeline): number | null => mean(knownHistory(timeline), day => day.flow) ?? null;

const percentChange = (from: number | null, to: number): number | null => (from ? ((to - from) / from) * 100 : null);

const chooseBand = (latest: number, median: number | null, change1d: number | null, change3d: number | null): Band => {
  if (median === null) {
    return 'insufficient';
  }
  if (isHighRelative(latest, median)) {
    return 'high_relative';
  }
  if (reaches(change3d ?? 0, BAND_THRESHOLDS.rising3d)) {
    return 'rising';
  }
  return reaches(Math.abs(change1d ?? 0), BAND_THRESHOLDS.changing1d) || reaches(Math.abs(change3d ?? 0), BAND_THRESHOLDS.changing3d) ? 'changing' : 'steady';
};

export const deriveContext = (timeline: Timeline): Context => {
  const known = knownHistory(timeline);
  const last = known.at(-1);
  if (!last) {
    return {latest: null, latestDate: null, baselineMedian: null, pctOfMedian: null, change1d: null, change3d: null, band: 'insufficient'};
  }
  const baselineMedian = known.length < MIN_BASELINE_DAYS ? null : medianFlow(known.map(day => day.flow));
  const change1d = percentChange(flowDaysBefore(timeline, last.date, 1), last.flow);
  const change3d = percentChange(flowDaysBefore(timeline, last.date, 3), last.flow);
  return {
    latest: last.flow,
    latestDate: last.date,
    baselineMedian,
    pctOfMedian: percentOfMedian(last.flow, baselineMedian),
    change1d,
    change3d,
    band: chooseBand(last.flow, baselineMedian, change1d, change3d),
  };
};
