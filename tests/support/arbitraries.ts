import fc from 'fast-check';

import {readCells} from 'network/floodReply';
import {deriveContext} from 'river/context';
import {shiftDay} from 'river/days';

export const FETCHED_AT = Date.parse('2026-11-23T14:05:00Z');

export const floodReply = (start, columns) => ({
  latitude: 4.225006,
  longitude: 103.42502,
  daily: {time: columns.river_discharge.map((_, row) => shiftDay(start, row)), ...columns},
});

const flow = fc.oneof(fc.constantFrom(null, 0, 0.01, -1), fc.double({min: 0, max: 2, noNaN: true}), fc.integer({min: 0, max: 300_000}));

/** Any series that the reply reader lets through: short, gappy, one-sided or wildly uneven. */
export const anyReading = fc
  .record({before: fc.integer({min: -5, max: 130}), length: fc.oneof(fc.constant(122), fc.integer({min: 1, max: 4}), fc.integer({min: 1, max: 140}))})
  .chain(({before, length}) => {
    const column = fc.oneof(
      fc.array(flow, {minLength: length, maxLength: length}),
      flow.map(value => Array(length).fill(value)),
    );
    return fc
      .record({river_discharge: column, river_discharge_median: column, river_discharge_p25: column, river_discharge_p75: column})
      .map(columns => floodReply(shiftDay('2026-11-23', -before), columns));
  })
  .map(body => readCells(body, 1, FETCHED_AT)[0].timeline)
  .filter(timeline => timeline !== null)
  .map(timeline => ({fetchedAt: FETCHED_AT, timeline, context: deriveContext(timeline)}));

const pathsIn = value => (typeof value === 'object' && value ? Object.entries(value).flatMap(([key, child]) => [[key], ...pathsIn(child).map(path => [key, ...path])]) : []);

const replaceAt = (value, [key, ...rest], replacement) =>
  Object.assign(Array.isArray(value) ? [...value] : {...value}, {[key]: rest.length ? replaceAt(value[key], rest, replacement) : replacement});

/** A good value with one part, at any depth, replaced or removed. */
export const spoiled = good =>
  fc
    .tuple(fc.constantFrom(...pathsIn(good)), fc.oneof(fc.jsonValue({maxDepth: 1}), fc.constantFrom(undefined, -1, 1e308, '', '2026-02-30', '9999-12-31', '0000-01-01')))
    .map(([path, replacement]) => replaceAt(good, path, replacement));
