import {flowDaysBefore, knownHistory} from 'river/context';
import {MarkerLevel} from 'river/marker';
import {BAND_THRESHOLDS, FLOWING_FROM, MIN_BASELINE_DAYS, reaches} from 'river/thresholds';
import {Band, Context, Reading} from 'types/river';
import {changeSizeText, ChangeSpan, dayText, flowText, percentText} from 'wording/display';
import {counted} from 'wording/plural';

export const BAND_NAMES: Record<Band, string> = {
  steady: 'Steady',
  changing: 'Changing',
  rising: 'Rising',
  high_relative: 'High relative',
  insufficient: 'Not enough data',
};

const {highRelative, rising3d, changing1d, changing3d} = BAND_THRESHOLDS;

export const BAND_RULES: Record<Band, string> = {
  high_relative: `High relative means ${highRelative}% of the recent median or more, or flow in a bed that was mostly dry.`,
  rising: `Rising means up ${rising3d}% or more over three days.`,
  changing: `Changing means a move of at least ${changing1d}% in a day or ${changing3d}% over three days.`,
  steady: `Steady means no measured move of ${changing1d}% in a day or ${changing3d}% over three days.`,
  insufficient: `Not enough data means fewer than ${MIN_BASELINE_DAYS} days of history have a value.`,
};

const SPAN_WORDS: Record<ChangeSpan, string> = {1: 'in the last day', 3: 'over three days'};

const describeDryBed = (latest: number): string =>
  latest === 0 ? 'no modeled flow' : reaches(latest, FLOWING_FROM) ? 'dry on most recent days, now flowing' : 'dry on most recent days, now a trace of flow';

/** Where the latest value stands against the median, short enough for a list row. */
export const describeStanding = ({latest, baselineMedian, pctOfMedian}: Context, marker?: MarkerLevel | null): string => {
  if (pctOfMedian !== null) {
    return `${percentText(pctOfMedian, marker)} of median`;
  }
  return latest !== null && baselineMedian === 0 ? describeDryBed(latest) : 'no recent median';
};

const describeMove = ({timeline, context}: Reading, span: ChangeSpan): string | null => {
  const change = span === 1 ? context.change1d : context.change3d;
  if (change !== null) {
    const size = changeSizeText(change, span);
    return `${change === 0 ? 'did not change' : `${change > 0 ? 'rose' : 'fell'} ${size === '0%' ? 'less than 1%' : size}`} ${SPAN_WORDS[span]}`;
  }
  const wasDry = context.latestDate !== null && flowDaysBefore(timeline, context.latestDate, span) === 0;
  return wasDry ? `${context.latest === 0 ? 'stayed at zero' : 'rose from zero'} ${SPAN_WORDS[span]}` : null;
};

const describeMovement = (reading: Reading): string => {
  const lastDay = describeMove(reading, 1);
  const threeDays = describeMove(reading, 3);
  if (lastDay && threeDays) {
    return `It ${lastDay} and ${threeDays}.`;
  }
  const measured = lastDay ?? threeDays;
  return measured
    ? `It ${measured}. The ${lastDay ? '3-day' : '1-day'} change could not be measured, because a day is missing.`
    : 'Its movement could not be measured, because days are missing.';
};

/** The figures behind the band, and the direction of the last day, which can run against it. */
export const explainBand = (reading: Reading, marker?: MarkerLevel | null, formatDay = dayText): string => {
  const {latest, latestDate, baselineMedian, pctOfMedian, band} = reading.context;
  if (latest === null || latestDate === null) {
    return 'The model gave no history for this cell, so there is no latest value or recent median.';
  }
  const day = formatDay(latestDate);
  const movement = describeMovement(reading);
  if (baselineMedian === null) {
    const known = counted(knownHistory(reading.timeline).length, 'day');
    return `On ${day} modeled flow was ${flowText(latest)}. ${movement} A recent median needs ${MIN_BASELINE_DAYS} days of history, and this cell has ${known}.`;
  }
  if (pctOfMedian === null) {
    const standing =
      latest === 0 ? `There was ${describeDryBed(latest)} on ${day} or on most recent days.` : `This cell was ${describeDryBed(latest)}: ${flowText(latest)} on ${day}.`;
    return `${standing} ${movement} With a recent median of zero, there is no percent.`;
  }
  const reason = band === 'high_relative' ? `High relative starts at ${highRelative}%.` : BAND_RULES[band];
  return `On ${day} modeled flow was ${percentText(pctOfMedian, marker)} of its recent median. ${movement} ${reason}`;
};
