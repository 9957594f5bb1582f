import {cellsAround, distanceKm, isNearestCell} from 'river/grid';
import {surveySurroundings} from 'river/nearby';
import {nameSize} from 'wording/rivers';

const CENTRE = {lat: 0.025, lon: 10.025};
const PLACE = {lat: 0.025, lon: 10.03};

/** Flows by "east,north" steps from the centre. */
const survey = (flows, elsewhere = 0.05) =>
  surveySurroundings(
    PLACE,
    CENTRE,
    cellsAround(CENTRE).map(cell => {
      const key = [cell.lon - CENTRE.lon, cell.lat - CENTRE.lat].map(degrees => Math.round(degrees / 0.05) + 0).join();
      return {cell, meanFlow: key in flows ? flows[key] : elsewhere};
    }),
  );
const offered = flows => survey(flows).offers.map(offer => offer.meanFlow);

test('distance is by haversine', () => {
  expect(distanceKm({lat: 4.2229, lon: 103.4396}, {lat: 4.225, lon: 103.375})).toBeCloseTo(7.17, 2);
  expect(distanceKm({lat: 0, lon: 179.975}, {lat: 0, lon: -179.975})).toBeCloseTo(5.56, 2);
});

test('neighbours wrap at the date line, and stop at the edges of the grid', () => {
  expect([...new Set(cellsAround({lat: 0.025, lon: -179.975}).map(cell => cell.lon))]).toEqual([179.925, 179.975, -179.975, -179.925, -179.875]);
  expect(cellsAround({lat: -59.975, lon: 0.025})).toHaveLength(15);
  expect(cellsAround({lat: 89.975, lon: 0.025})).toHaveLength(15);
});

test('one river appears once, where it passes closest', () => {
  expect(offered({'1,-1': 990, '1,0': 1000, '1,1': 1010})).toEqual([1000]);
});

test('a flow must differ by a factor of 1.5 from the nearest cell', () => {
  expect(offered({'0,0': 100, '1,0': 149, '-1,0': 67})).toEqual([]);
  expect(offered({'0,0': 100, '1,0': 150, '-1,0': 66})).toEqual([150, 66]);
});

test('the two closest and the two largest are offered', () => {
  expect(offered({'1,0': 2, '0,1': 5, '-1,0': 20, '1,1': 60, '2,0': 900, '-2,0': 300})).toEqual([2, 5, 900, 300]);
});

test('cells over 12 km away are not offered', () => {
  expect(offered({'2,2': 5000})).toEqual([]);
});

test('with no flow of 1 m³/s, only the largest is offered, from 0.1', () => {
  expect(offered({'1,0': 0.3, '-2,0': 0.8})).toEqual([0.8]);
  expect(offered({'1,0': 0.09})).toEqual([]);
  expect(survey({}, 0).offers).toEqual([]);
  expect(survey({}, null).offers).toEqual([]);
});

test('a flow is much larger from 5 times the nearest cell', () => {
  expect(survey({'0,0': 20, '1,0': 100}).muchLarger).toEqual({cell: {lat: 0.025, lon: 10.075}, meanFlow: 100, distanceKm: expect.closeTo(5, 1)});
  expect(survey({'0,0': 20.1, '1,0': 100}).muchLarger).toBeNull();
});

test('sizes start at 1, 10, 100 and 1,000 m³/s', () => {
  expect([0.99, 1, 9.99, 10, 100, 999, 1000].map(nameSize)).toEqual(['Stream or ditch', 'Small river', 'Small river', 'River', 'Large river', 'Large river', 'Very large river']);
});

test('a place lies in its nearest cell’s square, across the date line too', () => {
  expect([10.05, 10.052].map(lon => isNearestCell({lat: 0, lon}, CENTRE))).toEqual([true, false]);
  expect(isNearestCell({lat: 0, lon: -180}, {lat: 0.025, lon: 179.975})).toBe(true);
});
