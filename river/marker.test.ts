import {advanceMarker, restartMarker} from 'river/marker';
import {afterReply} from 'river/watchpoint';
import {days, endingAt, sampleCell, sampleMarker, sampleWatchpoint, scriptedReading} from 'tests/sampleData';

const NOW = Date.parse('2026-11-23T14:05:00Z');
const contextOf = (script, now = NOW) => scriptedReading(script, now).context;

/** The latest values at which a new marker would notify. */
const crossings = (rule, scripts) => {
  let marker = restartMarker({notify: true, ...rule}, null);
  return scripts.flatMap(script => {
    marker = advanceMarker({...marker, pending: null}, contextOf(script));
    return marker.pending?.latest ?? [];
  });
};

const ABOVE_150 = {pct: 150, direction: 'above'};

test.each([
  [ABOVE_150, [149, 150], [150]],
  [{pct: 50, direction: 'below'}, [51, 50], [50]],
  [ABOVE_150, [100, 155, 158], [155]],
  [ABOVE_150, [100, 151, 149, 151], [151, 151]],
  [ABOVE_150, [200, 210], []],
  [{pct: 50, direction: 'below'}, [40, 50, 51], []],
])('%j with values %j notifies at %j', (rule, values, expected) => expect(crossings(rule, values.map(endingAt))).toEqual(expected));

test('with a zero median, 0.1 m³/s is above and less is below', () => {
  const dryBed = [0, 0.09, 0.1, 0.09].map(latest => ({history: [...days(91, 0), latest]}));
  expect(crossings(ABOVE_150, dryBed)).toEqual([0.1]);
  expect(crossings({pct: 50, direction: 'below'}, dryBed)).toEqual([0.09]);
});

test('the side is tracked while notify is off', () => {
  expect(advanceMarker(sampleMarker({notify: false}), contextOf(endingAt(160)))).toMatchObject({lastSide: 'above', pending: null});
});

test('an insufficient band, or an older latest date, leaves the marker alone', () => {
  const marker = sampleMarker({lastSideDate: '2026-11-22'});
  expect(advanceMarker(marker, contextOf({history: [...days(12, 100), 900]}))).toBe(marker);
  expect(advanceMarker(marker, contextOf({history: [...days(90, 100), 900, null]}))).toBe(marker);
});

test('a reply from another cell moves the watchpoint, and records the side silently', () => {
  const cell = {...sampleCell(0), lat: 55.125};
  const moved = afterReply(sampleWatchpoint(0, {marker: sampleMarker()}), cell, contextOf(endingAt(300)));
  expect(moved).toMatchObject({cellLat: 55.125, cellDistanceKm: expect.closeTo(10, 1), marker: {lastSide: 'above', pending: null}});
});
