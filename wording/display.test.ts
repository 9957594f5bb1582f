import {cellCoordinates, changeText, dayText, flowText, fullDayText, fullTimeText, percentText, placeCoordinates, timeText} from 'wording/display';

test.each([
  [1204.4, '1,204'],
  [100, '100'],
  [99.96, '100'],
  [38.24, '38.2'],
  [9.996, '10.0'],
  [6.45, '6.45'],
  [0, '0.00'],
])('a flow of %d reads %s', (flow, text) => expect(flowText(flow)).toBe(`${text} m³/s`));

test.each([
  [387.4, '387%'],
  [149.4, '149%'],
  [149.6, '149.6%'],
  [149.96, '149.9%'],
  [150.4, '150%'],
])('%d percent of median reads %s', (percent, text) => expect(percentText(percent)).toBe(text));

test('a percent is not rounded onto a marker that it has not reached', () => {
  expect(percentText(199.7, {pct: 200, direction: 'above'})).toBe('199.7%');
  expect(percentText(50.04, {pct: 50, direction: 'below'})).toBe('50.1%');
  expect(percentText(49.7, {pct: 50, direction: 'below'})).toBe('50%');
});

test.each([
  [134.2, 1, '+134%'],
  [-48, 1, '−48%'],
  [-0.2, 1, '0%'],
  [4.97, 1, '+4.9%'],
  [-4.6, 1, '−4.6%'],
  [4.6, 3, '+5%'],
  [-9.7, 3, '−9.7%'],
  [14.5, 3, '+14.5%'],
  [-14.6, 3, '−15%'],
])('a change of %d over %d days reads %s', (change, span, text) => expect(changeText(change, span)).toBe(text));

test('places have 4 decimals and cells 3, with no minus on a zero', () => {
  expect(placeCoordinates({lat: -0.00001, lon: -47.92972})).toBe('0.0000, -47.9297');
  expect(cellCoordinates({lat: 4.225006, lon: 103.42502})).toBe('4.225, 103.425');
});

test('model days read the same in every zone, and fetch times in the local one', () => {
  expect([dayText('2026-11-22'), fullDayText('2027-01-01')]).toEqual(['22 Nov', '1 Jan 2027']);
  const localAfternoon = new Date(2026, 10, 23, 14, 5).getTime();
  expect(timeText(localAfternoon)).toBe('23 Nov, 14:05');
  expect(fullTimeText(localAfternoon)).toMatch(/^23 Nov 2026, 14:05 \(UTC[+-]\d\d:\d\d\)$/);
});
