import {DAYS_EITHER_SIDE, MIN_YEARS, PAST_YEARS, UsualRange} from 'river/season';
import {SeasonPlace, Standing} from 'river/standing';
import {FailureKind} from 'types/failure';
import {Season} from 'types/records';
import {Band} from 'types/river';
import {paragraph, Statement} from 'wording/display';
import {FAILURE_CAUSES} from 'wording/failures';
import {Notation} from 'wording/notation';

export const PAST_SPAN = `${PAST_YEARS.first}–${PAST_YEARS.last}`;

export const USUAL_MEANS = `Usual is the middle half of flows within ${DAYS_EITHER_SIDE} days of the date in ${PAST_SPAN}. Those years are modeled too. Usual does not mean safe: some rivers flood every year.`;

export const COMPARING = `Comparing with ${PAST_SPAN}…`;

const STANDING_NAMES: Record<Standing, string> = {
  much_above: 'Much above usual',
  above: 'Above usual',
  usual: 'Usual',
  below: 'Below usual',
  much_below: 'Much below usual',
};

const CONTRASTS = {not_high_for_season: 'High against its recent median, but not for the season.', median_high_too: 'High for the season, but its recent median is high too.'};

export const isUsuallyDry = ({p75}: UsualRange): boolean => p75 === 0;

const withRange = (words: string, usual: UsualRange, notation: Notation): string => `${words} (${isUsuallyDry(usual) ? 'usually dry' : notation.range(usual.p25, usual.p75)})`;

const describePeaks = ({latest, forecast, years}: SeasonPlace['peaksTopped']): string | null => {
  if (latest === null) {
    return forecast === null ? null : `Forecast to top the yearly peak of ${forecast} of ${years} years.`;
  }
  return `Over the yearly peak of ${latest} of ${years} years${forecast === null ? '' : `; forecast to top ${forecast}`}.`;
};

export interface SeasonStatement extends Statement {
  /** Why the band can differ, and how rare the flow is. */
  notes: string;
}

export const describeSeason = ({standing, date, usual, contrast, peaksTopped}: SeasonPlace, notation: Notation): SeasonStatement => {
  const day = notation.dayOfAnyYear(date);
  const notes = paragraph(contrast && CONTRASTS[contrast], describePeaks(peaksTopped));
  const emphasis = STANDING_NAMES[standing];
  return standing === 'usual' && isUsuallyDry(usual)
    ? {emphasis: 'usually dry', text: `It is usually dry around ${day}.`, notes}
    : {emphasis, text: `${withRange(`${emphasis} for ${day}`, usual, notation)}.`, notes};
};

/** For keeping room, before past years are known. The range is taken to be up to ten times the flow. */
export const longestSeasonStatement = (flow: number, notation: Notation): SeasonStatement => {
  const usual = {p10: 0, p25: flow * 10, p75: flow * 10 + 1, p90: Infinity};
  const years = PAST_YEARS.last - PAST_YEARS.first + 1;
  return describeSeason({standing: 'much_above', date: '2001-11-28', usual, contrast: 'median_high_too', peaksTopped: {latest: years, forecast: null, years}}, notation);
};

/** For a list row: only when it is news, or tempers the band. */
export const describeSeasonBriefly = ({standing, usual}: SeasonPlace, band: Band, notation: Notation): string | null =>
  standing !== 'usual' || band === 'high_relative' ? withRange(`${STANDING_NAMES[standing]} for the season`, usual, notation) : null;

export const explainNoStanding = (season: Season | null): string => {
  if (!season) {
    return 'Not yet compared with past years.';
  }
  const isEmpty = season.yearlyPeaks.length === 0 && season.packedRanges === '';
  return isEmpty
    ? 'The model has no past years for this cell, so there is no usual range.'
    : `The model has fewer than ${MIN_YEARS} past years here, too few to say what is usual.`;
};

export const describeSeasonFailure = (kind: FailureKind): string => `Could not fetch past years. ${FAILURE_CAUSES[kind]}`;
