import {percentOfMedian} from 'river/context';
import {findPeakBeyondBand, isMuchLessCertain, Outlook} from 'river/outlook';
import {IsoDate, Reading} from 'types/river';
import {capitalised, paragraph, percentText, Statement} from 'wording/display';
import {Notation} from 'wording/notation';

type Forecast = Extract<Outlook, {highSide: unknown}>;

const doubt = (date: IsoDate, today: IsoDate): string => (isMuchLessCertain(date, today) ? ', which is much less certain' : '');

const asideOfDoubt = (date: IsoDate, today: IsoDate): string => (isMuchLessCertain(date, today) ? ' (much less certain)' : '');

const describeCourse = (outlook: Forecast, today: IsoDate, {flow, day, weekday}: Notation): Statement => {
  switch (outlook.kind) {
    case 'rises': {
      const {peak, thenFalls} = outlook;
      return {
        emphasis: 'to rise',
        text: `forecast to rise to about ${flow(peak.flow)} on ${weekday(peak.date)}${asideOfDoubt(peak.date, today)}${thenFalls ? ', then fall' : ''}.`,
      };
    }
    case 'falls': {
      const {low, level} = outlook;
      const fall = `fall to ${low.flow === 0 ? 'zero' : `about ${flow(low.flow)}`} by ${day(low.date)}${doubt(low.date, today)}.`;
      return level
        ? {emphasis: 'then fall', text: `${level.followsDip ? 'after a dip, ' : ''}forecast to be near this level until ${day(level.until)}, then ${fall}`}
        : {emphasis: 'to fall', text: `forecast to ${fall}`};
    }
    case 'level': {
      const emphasis = outlook.isDry ? 'dry' : 'near this level';
      return {
        emphasis,
        text: `forecast to be ${emphasis} through ${day(outlook.until)}${isMuchLessCertain(outlook.until, today) ? '; the later weeks are much less certain' : ''}.`,
      };
    }
    case 'unanchored':
      return {emphasis: 'highest', text: `forecast to be highest on ${weekday(outlook.peak.date)}, at about ${flow(outlook.peak.flow)}${doubt(outlook.peak.date, today)}.`};
  }
};

export const describeOutlook = (outlook: Outlook, today: IsoDate, notation: Notation): Statement => {
  if (outlook.kind === 'ended') {
    return {emphasis: 'ended', text: `This forecast ended on ${notation.day(outlook.on)}.`};
  }
  if (outlook.kind === 'unavailable') {
    return {emphasis: 'unavailable', text: 'The forecast is unavailable.'};
  }
  const {highSide, hasPassedDays, hasMissingDays} = outlook;
  const {text, emphasis} = describeCourse(outlook, today, notation);
  return {
    emphasis,
    text: paragraph(
      hasPassedDays ? `Of the days still to come: ${text}` : capitalised(text),
      highSide && `One forecast in four reaches ${notation.flow(highSide.flow)} or more on ${notation.weekday(highSide.date)}.`,
      hasMissingDays && 'Some days have no forecast.',
    ),
  };
};

/** For a list row: only when the forecast would be high relative and the band is not. */
export const describeOutlookBriefly = (reading: Reading, today: IsoDate, notation: Notation): string | null => {
  const peak = findPeakBeyondBand(reading, today);
  const percent = peak && percentOfMedian(peak.flow, reading.context.baselineMedian);
  return peak && `Forecast to reach about ${percent === null ? notation.flow(peak.flow) : percentText(percent)} on ${notation.weekday(peak.date)}${asideOfDoubt(peak.date, today)}`;
};
