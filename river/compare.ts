import {percentOfMedian} from 'river/context';
import {FORECAST_DAYS} from 'river/days';
import {aroundDivider} from 'river/timeline';
import {COMPARE_SLOTS, Watchpoint} from 'types/records';
import {Reading, Timeline} from 'types/river';

const COMPARE_HISTORY_DAYS = 30;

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
