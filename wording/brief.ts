import {FORECAST_DAYS, modelDay, shiftDay} from 'river/days';
import {dayOn} from 'river/timeline';
import {cellOf} from 'river/watchpoint';
import {FailureKind} from 'types/failure';
import {Watchpoint} from 'types/records';
import {IsoDate, Reading, Timeline} from 'types/river';
import {BAND_NAMES, describeStanding, explainBand} from 'wording/bands';
import {listCautions} from 'wording/cautions';
import {cellCoordinates, distanceText, FLOW_UNIT, flowText, fullDayText, fullTimeText, rangeText} from 'wording/display';
import {describeFetchState} from 'wording/failures';
import {LIMITATIONS, NOT_A_WARNING, OPEN_METEO_URL, SAMPLE_DATA, UNCERTAINTY} from 'wording/limitations';
import {describeOutlook} from 'wording/outlook';

const CHECKPOINT_DAYS = [7, FORECAST_DAYS];

interface BriefFacts {
  watchpoint: Watchpoint;
  reading: Reading;
  lastError: FailureKind | null;
  now: number;
  isSample: boolean;
}

const bullet = (line: string) => `• ${line}`;

const describeCheckpoint = (timeline: Timeline, dayNumber: number, today: IsoDate): string => {
  const date = shiftDay(timeline.forecastStart, dayNumber - 1);
  const {median = null, p25 = null, p75 = null} = dayOn(timeline, date) ?? {};
  const middle = median === null ? 'unavailable' : flowText(median);
  const range = p25 === null || p75 === null ? 'unavailable' : `${rangeText(p25, p75)} ${FLOW_UNIT}`;
  return `Day ${dayNumber} (${fullDayText(date)}${date < today ? ', already passed' : ''}): forecast median ${middle}, p25–p75 ${range}.`;
};

const describeLatest = ({context}: Reading, {marker}: Watchpoint): string[] => [
  context.latest === null || context.latestDate === null
    ? 'Latest value: unavailable.'
    : `Latest value: ${flowText(context.latest)} on ${fullDayText(context.latestDate)}, ${describeStanding(context, marker)}.`,
  `Recent median: ${context.baselineMedian === null ? 'unavailable' : flowText(context.baselineMedian)}.`,
  `Band: ${BAND_NAMES[context.band]} (an evidence prompt).`,
];

/** Opens with the disclaimer, because message previews cut off the end. The private note is never passed in. */
export const writeBrief = ({watchpoint, reading, lastError, now, isSample}: BriefFacts): string => {
  const today = modelDay(now);
  const cautions = [...describeFetchState(reading.fetchedAt, lastError, now, fullTimeText), ...listCautions(watchpoint, reading, today)];
  const sections = [
    [
      `River flow brief: ${NOT_A_WARNING}.`,
      ...(isSample ? [`${SAMPLE_DATA}: these figures are generated and describe no real river.`] : []),
      watchpoint.name,
      `Model cell ${cellCoordinates(cellOf(watchpoint))} (${distanceText(watchpoint.cellDistanceKm)} from ${watchpoint.placeLabel}).`,
    ],
    cautions.length > 0 ? ['Keep in mind', ...cautions.map(bullet)] : [],
    ['Recent flow', ...describeLatest(reading, watchpoint).map(bullet), explainBand(reading, watchpoint.marker, fullDayText)],
    [
      'Forecast',
      describeOutlook(reading, today, fullDayText).text,
      ...CHECKPOINT_DAYS.map(dayNumber => bullet(describeCheckpoint(reading.timeline, dayNumber, today))),
      `The p25–p75 range is ${UNCERTAINTY}`,
    ],
    ['Source', `GloFAS via Open-Meteo (${OPEN_METEO_URL}), Copernicus Emergency Management Service, CC BY 4.0.`, `Fetched ${fullTimeText(reading.fetchedAt)}. Model days are UTC.`],
    ['Limitations', LIMITATIONS],
  ];
  return sections
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
};
