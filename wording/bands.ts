import {knownHistory} from 'river/context';
import {HISTORY_DAYS, shiftDay} from 'river/days';
import {MarkerLevel} from 'river/marker';
import {findMovement} from 'river/movement';
import {BAND_THRESHOLDS, FLOWING_FROM, MIN_BASELINE_DAYS, reaches} from 'river/thresholds';
import {Band, Context, IsoDate, Reading, Timeline} from 'types/river';
import {paragraph, percentText} from 'wording/display';
import {describeMovement} from 'wording/movement';
import {Notation} from 'wording/notation';
import {counted} from 'wording/plural';

export const BAND_NAMES: Record<Band, string> = {
  steady: 'Steady',
  changing: 'Changing',
  rising: 'Rising',
  high_relative: 'High relative',
  insufficient: 'Not enough data',
};

const {highRelative, rising3d, changing1d, changing3d} = BAND_THRESHOLDS;

/** In the order in which they are tried. */
export const BAND_RULES: Record<Band, string> = {
  insufficient: `Not enough data means fewer than ${MIN_BASELINE_DAYS} days of history have a value.`,
  high_relative: `High relative means ${highRelative}% of the recent median or more, or flow in a bed that was mostly dry.`,
  rising: `Rising means at least ${rising3d}% higher than three days earlier.`,
  changing: `Changing means a change of at least ${changing1d}% in a day or ${changing3d}% in three.`,
  steady: `Steady means no measured change of ${changing1d}% in a day or ${changing3d}% in three.`,
};

const describeDryBed = (latest: number): string => (latest === 0 ? 'no modeled flow' : reaches(latest, FLOWING_FROM) ? 'flowing in a mostly dry bed' : 'a trace of flow');

/** Where the latest value stands against the median. A list row has room for a shorter `medianName`. */
export const describeShare = ({latest, baselineMedian, pctOfMedian}: Context, marker: MarkerLevel | null, medianName = 'its recent median'): string => {
  if (pctOfMedian !== null) {
    return `${percentText(pctOfMedian, marker)} of ${medianName}`;
  }
  return latest !== null && baselineMedian === 0 ? describeDryBed(latest) : 'no recent median';
};

/** They are "the last" days only for as long as that is true. */
const nameHistory = ({forecastStart}: Timeline, today: IsoDate, notation: Notation): string =>
  forecastStart === today && !notation.isLasting ? `last ${HISTORY_DAYS} days` : `${HISTORY_DAYS} days to ${notation.day(shiftDay(forecastStart, -1))}`;

/** The days that the recent median rests on. */
export const describeBaseline = (timeline: Timeline, today: IsoDate, notation: Notation): string => {
  const known = knownHistory(timeline).length;
  return `${known < HISTORY_DAYS ? `${known} of the ` : ''}${nameHistory(timeline, today, notation)}`;
};

const giveReason = ({timeline, context: {band, baselineMedian, latest}}: Reading, today: IsoDate, notation: Notation): string => {
  const known = knownHistory(timeline);
  if (baselineMedian === null) {
    return `A recent median needs ${MIN_BASELINE_DAYS} days of history, and this cell has ${counted(known.length, 'day')}.`;
  }
  if (baselineMedian > 0) {
    return band === 'high_relative' ? `High relative starts at ${highRelative}% of the recent median.` : BAND_RULES[band];
  }
  const isMostOfAll = known.filter(({flow}) => flow === 0).length > HISTORY_DAYS / 2;
  const dryness = `Dry on most of the ${isMostOfAll ? nameHistory(timeline, today, notation) : `${known.length} days with a value`}, so there is no percent.`;
  return paragraph(dryness, latest !== 0 && `In a dry bed, High relative starts at ${notation.flow(FLOWING_FROM)}.`);
};

/** The reason for the band, and the direction of the latest day, which can run against it. */
export const explainBand = (reading: Reading, today: IsoDate, notation: Notation): string => {
  const movement = findMovement(reading);
  return movement
    ? paragraph(describeMovement(movement, notation), giveReason(reading, today, notation))
    : 'The model gave no history for this cell, so there is no latest value or recent median.';
};
