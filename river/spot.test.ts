import fc from 'fast-check';

import {MAX_SPOT_LENGTH, readSpot} from 'river/spot';
import {COORDINATE_FORMS, LINK_FORMS} from 'tests/support/writtenSpots';

const FORMS = Object.entries({...COORDINATE_FORMS, ...LINK_FORMS});
// Whole degrees, the limits and the first degree either side of zero are where a sign or a digit gets lost.
const steps = (limit, perDegree) => fc.integer({min: -limit * perDegree, max: limit * perDegree}).map(count => count / perDegree);
const degrees = limit => fc.oneof(steps(limit, 1e6), steps(limit, 1), steps(1, 1e6));
const anyPoint = fc.record({lat: degrees(90), lon: degrees(180)});
const near = ({lat, lon}) => ({lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4)});

test.each(FORMS)('any point reads back within 0.0001°: %s', (_, write) => {
  fc.assert(fc.property(anyPoint, point => void expect(readSpot(write(point)).point).toEqual(near(point))));
});

test.each(FORMS)('any point reads back from inside a sentence: %s', (_, write) => {
  fc.assert(
    fc.property(anyPoint, point => void expect(readSpot(`Anna’s put-in, mile 2: ${write(point)} (2.5 km up)`).point).toEqual(near(point))),
    {numRuns: 30},
  );
});

test.each(FORMS)('from its first digit on, a half-typed spot is never a search: %s', (_, write) => {
  fc.assert(
    fc.property(anyPoint, point => {
      const text = write(point);
      const starts = Array.from(text, (_, at) => text.slice(0, at + 1).trim()).filter(start => /\p{Nd}/u.test(start));
      expect(starts.filter(start => readSpot(start) === null)).toEqual([]);
    }),
    {numRuns: 20},
  );
});

test('no text makes it throw or stall, or gives a point off the globe', () => {
  const piece = fc.constantFrom(...`0 7 45 .5 . , ; - + ° ' " N W lat % %E2 & ?q= @ / !3d !4d ( a ٣ \u0301 \ud83d geo: https://google.com/ &mlat=`.split(' '), ' ');
  const short = fc.string({unit: piece, maxLength: 14, size: 'max'});
  const repeated = fc.tuple(short, fc.string({unit: piece, minLength: 1, maxLength: 3})).map(([start, unit]) => start.padEnd(MAX_SPOT_LENGTH, unit));
  fc.assert(
    fc.property(fc.oneof(short, repeated, fc.string({unit: 'binary'})), text => {
      const {lat, lon} = readSpot(text)?.point ?? {lat: 0, lon: 0};
      return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    }),
    {numRuns: 1500, interruptAfterTimeLimit: 30_000, markInterruptAsFailure: true},
  );
});

test.each([
  ['45.39, -122.24', 45.39, -122.24],
  ['45, -122', 45, -122],
  ['51.5,-.12', 51.5, -0.12],
  ['45,39,-122,24', 45.39, -122.24],
  ['45,39 7,1', 45.39, 7.1],
  ['"45.39, -122.24"', 45.39, -122.24],
  ['45.39/-122.24.', 45.39, -122.24],
  ['45.39 south 122.24 west', -45.39, -122.24],
  ['Lng: 7.1, Lat: 50.7', 50.7, 7.1],
  ['Lat/Long: 50.7, 7.1', 50.7, 7.1],
  ['45:30:00n 122:15:00w', 45.5, -122.25],
  ["45º30'N 122º15'36''W", 45.5, -122.26],
  ['45 deg 30 N, 122 deg 15 W', 45.5, -122.25],
  ['45 30.0, -122 15.0', 45.5, -122.25],
  ['45.39, -122.24 - river left', 45.39, -122.24],
  ['45.39, -122.24 https://maps.app.goo.gl/x1', 45.39, -122.24],
  ['45.391, -122.236 geo:45.3912,-122.2361', 45.3912, -122.2361],
  ['geo:0,0', 0, 0],
  ['geo:45,7', 45, 7],
  ['maps.google.com/?q=loc:45.39, -122.24', 45.39, -122.24],
  ['google.com/maps/place/X/data=!3d1.5!4d2.5!8m2!3d45.39!4d-122.24', 45.39, -122.24],
  ['https://www.google.com/maps/place/1010+Wien/@48.2,16.37,14z%E2', 48.2, 16.37],
])('%s is %d, %d', (text, lat, lon) => expect(readSpot(text).point).toEqual(near({lat, lon})));

test.each([
  ['unfinished', ['45', '45,39', '45 23.4', 'Put-in 45.39', '48°']],
  [
    'unclear',
    [
      '45,39,122',
      '45.39 - 122.24',
      '45.39-122.24',
      '45.23.28, 122.14.10',
      '45. 39, 7.1',
      'Mile 2 45.39, 7.1',
      'Mile 2, 45.39',
      'Put-in 45, -122',
      '45o23.4, 122o14',
      '1.5, 2.5, 3.5',
    ],
  ],
  ['one_direction', ['50.73 N 7.09', '50.73 N 7.09 O', 'Site E 45.39, 7.1']],
  ['link_without_point', ['geo:0,0?q=Bonn', 'https://yandex.com/maps/?ll=37.6,55.7', 'https://google.com.example.org/?q=1.5,2.5', 'https://osm.org/go/0GC', 'bit.ly/x']],
])('it does not guess: %s', (problem, texts) => expect(texts.map(text => [text, readSpot(text)])).toEqual(texts.map(text => [text, {problem}])));

test.each(['75001 Paris', '00-001', '602 00', 'SW1A 1AA', '100 Mile House', '1º de Mayo', '1° de Mayo', 'St.Louis', 'Route 66 North', 'Long Lake 2', 'Geo', 'W', ''])(
  '%j is left to the geocoder',
  text => expect(readSpot(text)).toBeNull(),
);
