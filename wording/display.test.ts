import {cellCoordinates, changeText, distanceText, percentText, placeCoordinates} from 'wording/display';

test.each([
  [387.4, '387%'],
  [149.4, '149%'],
  [149.6, '149.6%'],
  [149.96, '149.9%'],
  [150.4, '150%'],
  [0.3, 'under 1%'],
  [0, '0%'],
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
  [-99.99, 1, '−99.9%'],
  [-100, 3, '−100%'],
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

test('a distance that is flagged as over 5 km never reads 5.0', () => {
  expect([4.97, 5, 5.001, 5.03, 5.06].map(distanceText)).toEqual(['5.0 km', '5.0 km', '5.01 km', '5.03 km', '5.1 km']);
});
