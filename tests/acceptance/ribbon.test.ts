import {act, fireEvent, screen} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {hardRivers} from 'tests/hardRivers';
import {days, endingAt, sampleCell, scriptedReading} from 'tests/sampleData';
import {DAY, phone, START} from 'tests/support/phone';
import {button, dragTo, openDetail, press, refresh, tap, textOf} from 'tests/support/user';

const open = async reading => {
  phone.store([{reading}]);
  phone.standIn.misbehave('drop');
  await phone.launch();
  await openDetail();
};

const stepAsScreenReader = actionName => act(async () => fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {nativeEvent: {actionName}}));

test('a tap selects a day, and the buttons step from it until an end', async () => {
  await open();
  await act(async () => fireGestureHandler(getByGestureTestId('ribbon-tap'), [{x: 0}]));
  expect(textOf('ribbon-readout')).toMatch(/^Sun 23 Aug/);
  expect(button('Previous day')).toBeDisabled();
  await press('Next day', 'Next day', 'Previous day');
  expect(textOf('ribbon-readout')).toMatch(/^Mon 24 Aug/);
  await dragTo(1);
  expect(button('Next day')).toBeDisabled();
});

test('a screen reader steps through the days', async () => {
  await open();
  await stepAsScreenReader('increment');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: 'Mon 23 Nov · forecast median, 100 m³/s, Middle half (p25–p75): 80.0–120'});
  await stepAsScreenReader('decrement');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: /^Sun 22 Nov · history/});
});

test('the near view has 14 days either side, and keeps the chosen day or the nearest', async () => {
  await open();
  await dragTo(1);
  await tap(screen.getByRole('radio', {name: '±14 days'}));
  expect(textOf('ribbon-readout')).toMatch(/^Sun 6 Dec/);
  await dragTo(0);
  await tap(screen.getByRole('radio', {name: 'All days'}));
  expect(textOf('ribbon-readout')).toMatch(/^Mon 9 Nov/);
});

test('until a day is chosen, the readout follows the latest value through a refresh', async () => {
  await open(scriptedReading(endingAt(100), START - 8 * DAY));
  expect(textOf('ribbon-readout')).toMatch(/^Sat 14 Nov/);
  phone.standIn.behave();
  phone.standIn.script(sampleCell(0), endingAt(130));
  await refresh();
  expect(textOf('ribbon-readout')).toMatch(/^Sun 22 Nov · history 130 m³\/s/);
});

test('scrubbing redraws no path', async () => {
  await open();
  const before = screen.getByTestId('plot-history').props;
  await dragTo(0.2);
  expect(screen.getByTestId('plot-history').props).toBe(before);
});

test('a cached forecast never turns into history', async () => {
  await open(scriptedReading({...endingAt(100), median: days(30, 70)}, START - 8 * DAY));
  expect(screen.getByText('Forecast from 15 Nov')).toBeOnTheScreen();
  await press('Next day');
  expect(textOf('ribbon-readout')).toMatch(/^Sun 15 Nov · forecast median 70\.0/);
});

test.each([
  ['a dry bed, then a flood', /High relative.*flowing in a mostly dry bed.*Dry on most of the last 92 days/],
  ['all zeros', /Steady.*no modeled flow.*Forecast to be dry/],
  ['5 days of history', /Not enough data.*needs 14 days of history, and this cell has 5 days/],
  ['no forecast', /The forecast is unavailable/],
  ['a forecast that triples', /Steady.*Forecast to rise to about 120 m³\/s on Wed 25 Nov, then fall/],
  ['a latest value 11 days old', /The latest value is 11 days old.*On 12 Nov flow/],
  ['a cache 35 days old', /The latest value is 36 days old.*This forecast ended on 17 Nov.*92 days to 18 Oct/],
])('Detail does not mislead about %s', async (name, words) => {
  await open(hardRivers(START)[name]);
  expect(`${textOf('headline')} ${textOf('context-card')}`).toMatch(words);
});

test('a missing range is called unavailable, and not drawn', async () => {
  await open(hardRivers(START)['no range']);
  await dragTo(1);
  expect(textOf('ribbon-readout')).toContain('Range (p25–p75) unavailable');
  expect(screen.queryByTestId('plot-range')).toBeNull();
  expect(screen.getByText(/The forecast range \(p25–p75\) is unavailable/)).toBeOnTheScreen();
});
