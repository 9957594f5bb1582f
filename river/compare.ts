import {greatest} from 'd3-array';

import {percentOfMedian} from 'river/context';
import {FORECAST_DAYS} from 'river/days';
import {aroundDivider, plottedValue} from 'river/timeline';
import {COMPARE_SLOTS, MARKER_RANGE, Watchpoint} from 'types/records';
import {DayValue, Reading, Timeline} from 'types/river';

const COMPARE_HISTORY_DAYS = 30;

/** In percent. Without it, one spike in a dry season would flatten the other lines. */
export const COMPARE_CEILING = MARKER_RANGE.max;

export const lowestFreeSlot = (watchpoints: Watchpoint[]): number | null => COMPARE_SLOTS.find(slot => watchpoints.every(({compareSlot}) => compareSlot !== slot)) ?? null;

/** The days that Compare draws, in percent of the watchpoint's own median. Null when there is no median to divide by. */
export const relativeTimeline = ({timeline, context: {baselineMedian}}: Reading): Timeline | null =>
  baselineMedian
    ? {
        ...timeline,
        days: aroundDivider(timeline, COMPARE_HISTORY_DAYS, FORECAST_DAYS).days.map(day => ({
          ...day,
          discharge: percentOfMedian(day.discharge, baselineMedian),
          median: percentOfMedian(day.median, baselineMedian),
          p25: null,
          p75: null,
        })),
      }
    : null;

export const findPeakOverCeiling = ({days}: Timeline): (DayValue & {percent: number}) | undefined =>
  greatest(
    days.map(day => ({...day, percent: plottedValue(day) ?? 0})).filter(({percent}) => percent > COMPARE_CEILING),
    day => day.percent,
  );
