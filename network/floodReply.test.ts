import fc from 'fast-check';

import {readCells} from 'network/floodReply';
import {readPlaces} from 'network/geocoding';
import {deriveContext} from 'river/context';
import {forecastOf, historyOf, plottedValue} from 'river/timeline';
import {days} from 'tests/sampleData';
import {FETCHED_AT, floodReply, spoiled} from 'tests/support/arbitraries';
import {Failure} from 'types/failure';

const read = (body, requestedAt = FETCHED_AT) => readCells(body, 1, requestedAt)[0];
const full = (start, columns = {}) => floodReply(start, {river_discharge: days(122, 10), ...columns});

test.each(['2027-01-07T09:00:00+13:00', '2026-12-01T00:00:00Z', '2027-03-01T00:00:00Z'])('122 rows split after row 92, even with the clock at %s', clock => {
  const {timeline} = read(full('2026-10-06'), Date.parse(clock));
  expect([historyOf(timeline).length, forecastOf(timeline).length, timeline.forecastStart]).toEqual([92, 30, '2027-01-06']);
  expect(deriveContext(timeline).latestDate).toBe('2027-01-05');
});

test('any other length splits at the UTC date of the request: in Auckland at 09:00 on 7 Jan, the latest value is 5 Jan', () => {
  const {timeline} = read(floodReply('2027-01-01', {river_discharge: days(10, 10)}), Date.parse('2027-01-07T09:00:00+13:00'));
  expect(deriveContext(timeline).latestDate).toBe('2027-01-05');
});

test.each(['2027-11-23', '2026-12-03', '2025-11-23'])('with the clock at %s, a reply one row short turns no forecast day into history', clock => {
  for (const start of ['2026-08-23', '2026-08-24']) {
    const {timeline} = read(floodReply(start, {river_discharge: days(121, 10)}), Date.parse(clock));
    expect(['2026-11-21', '2026-11-22']).toContain(deriveContext(timeline).latestDate);
  }
});

test('a longer reply is cut to 92 days of history and 30 of forecast', () => {
  const {timeline} = read(floodReply('2026-05-01', {river_discharge: days(400, 10)}));
  expect([timeline.days[0].date, timeline.days.at(-1).date]).toEqual(['2026-08-23', '2026-12-22']);
});

test('history plots the discharge and the forecast its median, and neither stands in for the other', () => {
  const stats = {river_discharge_median: days(122, 20).with(93, null), river_discharge_p25: days(122, 15), river_discharge_p75: days(122, 25)};
  const {days: rows} = read(full('2026-08-23', {river_discharge: days(122, 10).with(90, null), ...stats})).timeline;
  expect(rows.slice(90, 94).map(day => [plottedValue(day), day.p25])).toEqual([
    [null, null],
    [10, null],
    [20, 15],
    [null, 15],
  ]);
});

test('a skipped date and a negative value are both missing days', () => {
  const body = {latitude: 1, longitude: 1, daily: {time: ['2026-11-19', '2026-11-21', '2026-11-22'], river_discharge: [1, -3, 2]}};
  expect(read(body).timeline.days.map(day => day.discharge)).toEqual([1, null, null, 2]);
});

test('all null is no river, but zero is a value, and the cell loses its float noise', () => {
  expect(read(full('2026-08-23', {river_discharge: days(122, null)}))).toEqual({cell: {lat: 4.225, lon: 103.425}, timeline: null});
  expect(read(full('2026-08-23', {river_discharge: days(122, 0)})).timeline.days).toHaveLength(122);
});

const dataOrFailure = readBody => {
  try {
    return readBody() && 'data';
  } catch (error) {
    return error instanceof Failure ? error.kind : error;
  }
};

test('any spoiled flood reply gives data or a named failure', () => {
  const good = floodReply('2026-11-21', {
    river_discharge: [1, 2, 3, 4],
    river_discharge_median: [1, 2, 3, 4],
    river_discharge_p25: [1, 1, 1, 1],
    river_discharge_p75: [5, 5, 5, 5],
  });
  fc.assert(
    fc.property(fc.oneof({weight: 5, arbitrary: spoiled(good)}, {weight: 1, arbitrary: fc.jsonValue()}), body => {
      expect(['data', 'garbled']).toContain(dataOrFailure(() => read(body)));
    }),
    {numRuns: 1500},
  );
});

test('any spoiled search reply gives data or a named failure', () => {
  const good = {results: [{id: 1, name: 'Bonn', admin1: 'North Rhine-Westphalia', country: 'Germany', latitude: 50.7, longitude: 7.1}]};
  fc.assert(
    fc.property(fc.oneof(spoiled(good), fc.jsonValue()), body => {
      expect(['data', 'garbled']).toContain(dataOrFailure(() => readPlaces(body)));
    }),
    {numRuns: 500},
  );
});
