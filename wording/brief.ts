import {findCautions} from 'river/cautions';
import {meanFlow} from 'river/context';
import {FORECAST_DAYS, modelDay, shiftDay} from 'river/days';
import {openQuestion} from 'river/riverCheck';
import {dayOn} from 'river/timeline';
import {cellOf} from 'river/watchpoint';
import {FailureKind} from 'types/failure';
import {Season, Watchpoint} from 'types/records';
import {IsoDate, Reading, Timeline} from 'types/river';
import {BAND_NAMES, describeBaseline, explainBand} from 'wording/bands';
import {describeCaution} from 'wording/cautions';
import {cellCoordinates, distanceText, paragraph} from 'wording/display';
import {describeFailedRefresh, describeStaleness} from 'wording/failures';
import {NO_HISTORY, writeHeadline} from 'wording/headline';
import {LIMITATIONS, NOT_A_WARNING, OPEN_METEO_URL, SAMPLE_DATA} from 'wording/limitations';
import {Notation, notationFor, Preferences} from 'wording/notation';
import {CHECK_THE_RIVER, describeQuestion} from 'wording/rivers';
import {explainNoStanding, USUAL_MEANS} from 'wording/season';

const CHECKPOINT_DAYS = [7, FORECAST_DAYS];

interface BriefFacts {
  watchpoint: Watchpoint;
  reading: Reading;
  season: Season | null;
  lastError: FailureKind | null;
  now: number;
  isSample: boolean;
}

const bullet = (line: string) => `• ${line}`;

const describeCheckpoint = (timeline: Timeline, dayNumber: number, today: IsoDate, notation: Notation): string => {
  const date = shiftDay(timeline.forecastStart, dayNumber - 1);
  const {median = null, p25 = null, p75 = null} = dayOn(timeline, date) ?? {};
  const middle = median === null ? 'unavailable' : notation.flow(median);
  const range = p25 === null || p75 === null ? 'unavailable' : notation.range(p25, p75);
  return `Day ${dayNumber} (${notation.day(date)}${date < today ? ', already passed' : ''}): forecast median ${middle}, p25–p75 ${range}.`;
};

/** Opens with the disclaimer, because message previews cut off the end. The private note is never passed in. */
export const writeBrief = ({watchpoint, reading, season, lastError, now, isSample}: BriefFacts, preferences: Preferences): string => {
  const notation = notationFor({...preferences, isLasting: true});
  const today = modelDay(now);
  const {timeline, context, fetchedAt} = reading;
  const {latest, season: standing, forecast} = writeHeadline({reading, season, marker: watchpoint.marker, today}, notation);
  const question = openQuestion(watchpoint.riverCheck);
  const cautions = [
    question && `${CHECK_THE_RIVER}. ${describeQuestion(question, meanFlow(timeline), notation)}`,
    lastError && describeFailedRefresh(lastError, fetchedAt, notation),
    describeStaleness(fetchedAt, now),
    ...findCautions(watchpoint.cellDistanceKm, reading, today).map(caution => describeCaution(caution, notation)),
  ].filter(caution => caution !== null);
  const sections = [
    [`River flow brief: ${NOT_A_WARNING}.`, isSample && `${SAMPLE_DATA}: these figures are invented and describe no real river.`],
    [
      watchpoint.name,
      latest ? `${latest.flow} on ${latest.day}, ${latest.share}.` : `${NO_HISTORY}.`,
      `${BAND_NAMES[context.band]} (an evidence prompt).`,
      latest && (standing ? paragraph(standing.text, standing.notes) : explainNoStanding(season)),
      forecast.text,
    ],
    [cautions.length > 0 && 'Keep in mind', ...cautions.map(bullet)],
    [
      'Figures',
      bullet(`Model cell ${cellCoordinates(cellOf(watchpoint))}, ${distanceText(watchpoint.cellDistanceKm)} from ${watchpoint.placeLabel}.`),
      context.baselineMedian !== null && bullet(`Recent median: ${notation.fineFlow(context.baselineMedian)} (${describeBaseline(timeline, today, notation)}).`),
      bullet(explainBand(reading, today, notation)),
      ...CHECKPOINT_DAYS.map(dayNumber => bullet(describeCheckpoint(timeline, dayNumber, today, notation))),
      bullet('p25–p75 is the middle half of the forecasts: one in four is higher, and one in four is lower.'),
      standing && bullet(USUAL_MEANS),
    ],
    [
      'Source',
      `GloFAS via Open-Meteo (${OPEN_METEO_URL}), Copernicus Emergency Management Service, CC BY 4.0.`,
      `Fetched ${notation.time(fetchedAt)}. Written on ${notation.day(today)}. Days are UTC.`,
    ],
    ['Limitations', LIMITATIONS],
  ];
  return sections
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
};
