import {millisecondsInDay} from 'date-fns/constants';

import {days, generatedReading, scriptedReading} from 'tests/sampleData';
import {Reading} from 'types/river';

/** Sample series that have each tripped up some chart or summary. */
export const hardRivers = (now: number): Record<string, Reading> => {
  const natural = generatedReading(80, 7, now).timeline.days.map(day => day.discharge);
  const history = natural.slice(0, 92);
  const median = natural.slice(92);
  return {
    'five digits': generatedReading(24_000, 3, now),
    '0.06 m³/s': scriptedReading({history: [...days(50, 0.07), ...days(20, 0.08), ...days(22, 0.06)]}, now),
    'all zeros': scriptedReading({history: days(92, 0)}, now),
    'a dry bed, then a flood': scriptedReading({history: [...days(91, 0), 80], median: days(30, 0).map((_, day) => 140 * 0.7 ** day)}, now),
    'a 100× spike': scriptedReading({history: history.with(30, 8000), median}, now),
    'a week’s gap and a lone value': scriptedReading({history: history.map((flow, day) => ((day > 40 && day < 48) || (day > 48 && day < 52) ? null : flow)), median}, now),
    '5 days of history': scriptedReading({history: history.slice(-5), median}, now),
    'no forecast': scriptedReading({history, median: []}, now),
    'no range': scriptedReading({history, median, spread: null}, now),
    'a zero-width range': scriptedReading({history, median, spread: 0}, now),
    'a forecast that triples': scriptedReading({history: days(92, 40), median: [40, 60, 120, 110, ...days(26, 70)]}, now),
    'a latest value 11 days old': scriptedReading({history: [...history.slice(0, 82), ...days(10, null)], median}, now),
    'a cache 8 days old': generatedReading(300, 5, now - 8 * millisecondsInDay),
    'a cache 35 days old': generatedReading(300, 5, now - 35 * millisecondsInDay),
  };
};
