import {notation, PREFERENCES} from 'tests/support/words';
import {notationFor} from 'wording/notation';

test.each([
  [1204.4, '1,204'],
  [100, '100'],
  [99.96, '100'],
  [38.24, '38.2'],
  [9.996, '10.0'],
  [6.45, '6.45'],
  [0, '0.00'],
])('a flow of %d reads %s', (flow, text) => expect(notation.flow(flow)).toBe(`${text} m³/s`));

test('468.89 m³/s reads 16,559 ft³/s', () => {
  const feet = notationFor({...PREFERENCES, unit: 'ft3s'});
  expect([feet.flow(468.89), feet.range(1, 2), feet.fineFlow(0.005)]).toEqual(['16,559 ft³/s', '35.3–70.6 ft³/s', '0.18 ft³/s']);
});

test('a small median keeps its third decimal, only if it has one', () => {
  expect([0.005, 0.5, 0, 4.325].map(notation.fineFlow)).toEqual(['0.005 m³/s', '0.50 m³/s', '0.00 m³/s', '4.33 m³/s']);
});

test('model days read the same in every zone, and fetch times in the local one, by the phone’s clock style', () => {
  const lasting = notationFor({...PREFERENCES, isLasting: true});
  const twelveHour = notationFor({...PREFERENCES, uses24Hours: false});
  const afternoon = new Date(2026, 10, 23, 14, 5).getTime();
  expect([notation.day('2026-11-22'), lasting.day('2027-01-01')]).toEqual(['22 Nov', '1 Jan 2027']);
  expect([notation.time(afternoon), twelveHour.time(afternoon)]).toEqual(['23 Nov, 14:05', '23 Nov, 2:05 PM']);
  expect([1, 10].map(hours => twelveHour.recentTime(afternoon, afternoon + hours * 3_600_000))).toEqual(['2:05 PM', '23 Nov, 2:05 PM']);
  expect(lasting.time(afternoon)).toMatch(/^23 Nov 2026, 14:05 \(UTC[+-]\d\d:\d\d\)$/);
});
