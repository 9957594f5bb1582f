import fc from 'fast-check';

import {shiftDay} from 'river/days';
import {advanceMarker, restartMarker} from 'river/marker';
import {days, endingAt, sampleMarker, scriptedReading} from 'tests/sampleData';

const NOW = Date.parse('2026-11-23T14:05:00Z');
const DAY = 86_400_000;
const read = (script, now = NOW) => scriptedReading(script, now);

/** The latest values at which a new marker would notify. */
const crossings = (rule, scripts) => {
  let marker = restartMarker({notify: true, ...rule}, null);
  return scripts.flatMap(script => {
    marker = advanceMarker({...marker, pending: null}, read(script));
    return marker.pending?.flow ?? [];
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
  expect(advanceMarker(sampleMarker({notify: false}), read(endingAt(160)))).toMatchObject({lastSide: 'above', pending: null});
});

test('an insufficient band, or an older latest date, leaves the marker alone', () => {
  const marker = sampleMarker({lastSideDate: '2026-11-22'});
  expect(advanceMarker(marker, read({history: [...days(12, 100), 900]}))).toBe(marker);
  expect(advanceMarker(marker, read({history: [...days(90, 100), 900, null]}))).toBe(marker);
});

describe('checks that are days apart', () => {
  const after = (daysAgo, values, changes = {}) =>
    advanceMarker(sampleMarker({lastSideDate: shiftDay('2026-11-22', -daysAgo), ...changes}), read({history: [...days(92 - values.length, 100), ...values]}));

  test('400, 250, 140 is one crossing, which gives the 400% and that flow is back below', () => {
    expect(after(3, [400, 250, 140])).toMatchObject({lastSide: 'below', pending: {pctOfMedian: 400, date: '2026-11-20', backBy: '2026-11-22'}});
  });

  test('a dip and a second rise is a crossing, though both checks found flow above', () => {
    expect(after(3, [900, 140, 160], {lastSide: 'above'}).pending).toMatchObject({flow: 160, backBy: null});
  });

  test('a marker for low flow gives the lowest day', () => {
    expect(after(3, [45, 20, 40], {pct: 50, direction: 'below', lastSide: 'above'}).pending).toMatchObject({flow: 20, date: '2026-11-21'});
  });

  test('days up to the last check, or over 7 days back, are not read', () => {
    expect(after(2, [400, 100, 100]).pending).toBeNull();
    expect(after(20, [400, ...days(7, 100)]).pending).toBeNull();
    expect(after(20, [400, null, null, ...days(5, 100)]).pending).toBeNull();
    expect(after(20, [400, ...days(6, 100)]).pending).toMatchObject({flow: 400});
  });

  test('however the checks are spaced within a week, each stretch that holds a crossing notifies', () => {
    const stretch = fc.array(fc.constantFrom(100, 140, 150, 400), {minLength: 1, maxLength: 7});
    fc.assert(
      fc.property(fc.array(stretch, {maxLength: 5}), stretches => {
        let flows = days(92, 100);
        let marker = restartMarker({...ABOVE_150, notify: true}, read({history: flows}).context);
        for (const values of stretches) {
          const hasCrossing = values.some((flow, day) => flow >= 150 && (values[day - 1] ?? flows.at(-1)) < 150);
          flows = [...flows, ...values];
          marker = advanceMarker({...marker, pending: null}, read({history: flows.slice(-92)}, NOW + (flows.length - 92) * DAY));
          expect(marker.pending !== null).toBe(hasCrossing);
        }
      }),
    );
  });
});

test('a latest date over 7 days back restarts the marker silently, so one reply dated 2036 cannot silence it', () => {
  const misled = advanceMarker(sampleMarker({lastSideDate: '2026-11-21'}), read(endingAt(100), Date.parse('2036-11-23')));
  const restarted = advanceMarker(misled, read(endingAt(120)));
  expect(restarted).toMatchObject({lastSideDate: '2026-11-22', pending: null});
  expect(advanceMarker(restarted, read(endingAt(160), NOW + DAY)).pending).toMatchObject({flow: 160});
  expect(advanceMarker(restarted, read(endingAt(160), NOW - 7 * DAY))).toBe(restarted);
});
