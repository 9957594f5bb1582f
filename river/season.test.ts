import {range} from 'd3-array';
import fc from 'fast-check';

import {daysBetween, shiftDay} from 'river/days';
import {packRanges, PAST_DATES, PAST_DAY_COUNT, rangeForDay, usualOn} from 'river/season';
import {placeInSeason, standingOf, STANDINGS} from 'river/standing';
import {noise} from 'standIn/rivers';
import {encodeRecord} from 'store/records';
import {days, flatSeason, scriptedReading, seasonFrom} from 'tests/sampleData';
import {notation, NOW, read, TODAY} from 'tests/support/words';
import {describeSeason} from 'wording/season';

const DATES = range(PAST_DAY_COUNT).map(row => shiftDay(PAST_DATES.first, row));
const past = flowOn => ({start: PAST_DATES.first, flows: DATES.map(flowOn)});
const anyPast = fc
  .record({seed: fc.nat(1000), size: fc.constantFrom(0.15, 3, 200_000), gaps: fc.constantFrom(0, 0.1)})
  .map(({seed, size, gaps}) => past((_, row) => (noise(row, seed + 1) < gaps ? null : size * noise(row, seed) ** 3)));
const say = (season, reading) => describeSeason(placeInSeason(season, reading, TODAY), notation);

test('the percentiles are ordered, and a higher flow never has a lower standing', () => {
  fc.assert(
    fc.property(anyPast, fc.nat(364), fc.array(fc.double({min: 0, max: 2, noNaN: true})), (flows, day, shares) => {
      const usual = rangeForDay(flows, day);
      const percentiles = [usual.p10, usual.p25, usual.p75, usual.p90];
      expect(percentiles).toEqual([...percentiles].sort((a, b) => a - b));
      const tried = [...percentiles, 0, 0.05, 0.1, ...shares.map(share => share * usual.p90)].sort((a, b) => a - b);
      const ranks = tried.map(flow => STANDINGS.indexOf(standingOf(flow, usual)));
      expect(ranks).toEqual([...ranks].sort());
    }),
    {numRuns: 60},
  );
});

test('the year wraps at New Year: a wet spell counts on the days within 7 of it, on either side', () => {
  fc.assert(
    fc.property(fc.integer({min: -10, max: 10}), fc.integer({min: -12, max: 12}), (wetFrom, asked) => {
      // Three wet days of a window's 15 lift its p90; two of them are needed.
      const wetDays = [0, 1, 2].map(day => shiftDay('2001-01-01', wetFrom + day).slice(5));
      const flows = past(date => (wetDays.includes(date.slice(5)) ? 100 : 1));
      const wetInWindow = [0, 1, 2].filter(day => Math.abs(wetFrom + day - asked) <= 7).length;
      expect(rangeForDay(flows, (asked + 365) % 365).p90).toBe(wetInWindow >= 2 ? 100 : 1);
    }),
    {numRuns: 60},
  );
});

test('each date reads its own range back, and 29 February reads the 28th’s', () => {
  const ranges = range(365).map(day => (day === 100 ? null : {p10: day / 100, p25: day, p75: day * 1000, p90: 9_999_999.99}));
  const season = {...flatSeason([0, 0, 0, 0], NOW), packedRanges: packRanges(ranges)};
  expect(range(365).map(day => usualOn(season, shiftDay('2027-01-01', day)))).toEqual(ranges);
  expect([usualOn(season, '2028-02-29'), usualOn(season, '2028-03-01')]).toEqual([ranges[58], ranges[59]]);
  expect(encodeRecord('season', {...season, yearlyPeaks: days(26, 9_999_999.99)}).length).toBeLessThan(12_000);
});

test('20 years give a range, and 19 do not', () => {
  const since = year => past(date => (daysBetween(`${year}-01-01`, date) >= 0 ? 5 : null));
  expect([0, 200, 364].map(day => [rangeForDay(since(2003), day)?.p25, rangeForDay(since(2004), day)])).toEqual(Array(3).fill([5, null]));
});

test('the bounds of the usual range are usual, and so on outward', () => {
  const usual = {p10: 1, p25: 2, p75: 3, p90: 4};
  expect([0.99, 1, 1.99, 2, 3, 3.01, 4, 4.01].map(flow => standingOf(flow, usual))).toEqual('much_below below below usual usual above above much_above'.split(' '));
});

test('a bed that held only traces is usually dry, and a trace in it is usual', () => {
  const season = seasonFrom(
    past(() => 0.09),
    NOW,
  );
  expect(say(season, read(days(91, 0), 0.05))).toMatchObject({text: 'It is usually dry around 22 Nov.', notes: ''});
  expect(say(season, read(days(91, 0), 0.1))).toMatchObject({text: 'Much above usual for 22 Nov (usually dry).', notes: 'Over the yearly peak of 26 of 26 years.'});
});

test('a note on the band and the season agrees with the figures beside it', () => {
  const season = flatSeason([40, 60, 110, 200], NOW);
  const notes = (median, latest) => say(season, read(days(91, median), latest)).notes;
  expect([notes(120, 119), notes(50, 100), notes(100, 140), notes(120, 100), notes(120, 180)]).toEqual([
    'High for the season, but its recent median is high too.',
    'High against its recent median, but not for the season.',
    '',
    '',
    '',
  ]);
});

test('yearly peaks are mentioned from half the years, for the latest value or the forecast', () => {
  const season = {...flatSeason([1, 2, 3, 4], NOW), yearlyPeaks: range(1, 27).map(year => year * 100)};
  const notes = (latest, peak) => say(season, scriptedReading({history: [...days(91, 3), latest], median: [peak]}, NOW)).notes;
  expect([notes(1300, 5), notes(1301, 5), notes(100, 2001), notes(1301, 2001)]).toEqual([
    '',
    'Over the yearly peak of 13 of 26 years.',
    'Forecast to top the yearly peak of 20 of 26 years.',
    'Over the yearly peak of 13 of 26 years; forecast to top 20.',
  ]);
});
