import {act, screen, within} from '@testing-library/react-native';

import {days, endingAt, flatSeason, sampleCell, sampleMarker, scriptedReading} from 'tests/sampleData';
import {DAY, HOUR, phone, START} from 'tests/support/phone';
import {dragTo, openDetail, openTab, press, refresh, tap, textOf} from 'tests/support/user';
import {localDay} from 'wording/notation';

const RISING = {history: [...days(89, 100), 400, 250, 130], median: [140, 300, ...days(28, 90)]};

const open = async sample => {
  phone.store([sample]);
  await phone.launch();
  await openDetail();
};

test('Detail opens on the flow, the band, the season and the forecast, and the brief opens the same way', async () => {
  await open({reading: scriptedReading(RISING, START), season: flatSeason([60, 80, 140, 150], START)});
  expect(textOf('headline')).toBe(
    '130 m³/s Evidence prompt Rising Sun 22 Nov · 130% of its recent median Usual for 22 Nov (80.0–140 m³/s). Forecast to rise to about 300 m³/s on Tue 24 Nov, then fall.',
  );
  expect(textOf('context-card')).toContain('1 day −48% 3 days +30% On 22 Nov flow fell 48% from the day before, and was 30% higher than three days earlier.');
  expect(textOf('context-card')).not.toMatch(/Forecast to|Usual for/);
  await press('Share brief');
  expect(textOf('brief-text').split('\n').slice(0, 8)).toEqual([
    'River flow brief: modeled, not an official warning.',
    'Sample data: these figures are invented and describe no real river.',
    '',
    'Reach 1',
    '130 m³/s on Sun 22 Nov 2026, 130% of its recent median.',
    'Rising (an evidence prompt).',
    'Usual for 22 Nov (80.0–140 m³/s).',
    'Forecast to rise to about 300 m³/s on Tue 24 Nov 2026, then fall.',
  ]);
});

test('“Evidence prompt” opens what it and the bands mean', async () => {
  await open({});
  await tap(within(screen.getByTestId('headline')).getByText('Evidence prompt'));
  expect(screen.getByText(/is a reason to look closer/)).toBeOnTheScreen();
  expect(screen.getByText(/^Changing means/)).toBeOnTheScreen();
});

test('the Changing chip shows the way of the change that earned it', async () => {
  const histories = [
    [100, 100, 106],
    [100, 100, 94],
    [90, 85, 86],
  ];
  phone.store(histories.map(ending => ({reading: scriptedReading({history: [...days(89, 100), ...ending]}, START)})));
  await phone.launch();
  expect(screen.getAllByTestId('band-chip').map(chip => within(chip).getByLabelText(/up|down/).props['aria-label'])).toEqual(['up', 'down', 'down']);
});

test('figures agree with each other at the extremes', async () => {
  await open({reading: scriptedReading({history: [...days(46, 0), ...days(46, 0.01)]}, START)});
  expect(textOf('context-card')).toContain('Latest 0.01 m³/s 22 Nov Recent median 0.005 m³/s last 92 days Of median 200%');
  await open({reading: scriptedReading({history: [...days(78, null), ...days(13, 100), 0.3]}, START), cellDistanceKm: 5.03});
  expect(textOf('context-card')).toMatch(/14 of the last 92 days Of median Under 1% 1 day −99\.7%.*different river.*5\.03 km/);
});

test('“stale” and “Today” keep up on a screen that is left open', async () => {
  const timers = jest.spyOn(global, 'setInterval');
  const aMinuteLater = async elapsed => {
    phone.elapsed = elapsed;
    await act(async () => timers.mock.calls.filter(([, delay]) => delay === 60_000).forEach(([tick]) => tick()));
  };
  await open({});
  expect(screen.getByText('Today')).toBeOnTheScreen();
  await aMinuteLater(11 * HOUR);
  expect([screen.queryByText('Today'), screen.queryByText(/stale/)]).toEqual([null, null]);
  expect(screen.getByText('Forecast from 23 Nov')).toBeOnTheScreen();
  await aMinuteLater(37 * HOUR);
  expect(textOf('headline')).toContain('The latest value is 3 days old. This data is stale');
  await press('Back');
  expect(textOf('watchpoint-row')).toMatch(/Value for 22 Nov.*stale/);
  timers.mockRestore();
});

test('with ft³/s chosen, every flow that is shown, spoken, shared or notified converts, and nothing stored does', async () => {
  phone.system.permission = 'granted';
  phone.store([{reading: scriptedReading({history: [...days(91, 0.5), 0.6]}, START), season: flatSeason([1, 2, 3, 4], START), marker: sampleMarker()}]);
  await phone.launch();
  await openTab('Settings');
  await tap(screen.getByRole('radio', {name: 'ft³/s'}));
  await phone.launch();
  const seen = [textOf(screen.root)];
  await openDetail();
  seen.push(textOf(screen.root));
  expect(textOf('headline')).toMatch(/^21\.2 ft³\/s.*\(70\.6–106 ft³\/s\)/);
  for (const name of ['Marker', 'Share brief']) {
    await press(name);
    seen.push(textOf(screen.root));
    await press('Back');
  }
  expect(seen.join()).not.toContain('m³/s');

  phone.standIn.script(sampleCell(0), {history: [...days(91, 0.5), 468.89]});
  await refresh();
  await dragTo(91 / 121);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: /16,559 ft³\/s/});
  expect(['0', '5,000', '20,000'].map(tick => screen.queryAllByText(tick, {includeHiddenElements: true}).length)).toEqual([1, 1, 1]);
  expect(phone.system.sent[0].body).toContain('(16,559 ft³/s)');
  expect(phone.stored('series/w1').cache.context.latest).toBe(468.89);
});

test('the fetch time follows the phone’s clock style, also when that changes', async () => {
  phone.store([{reading: scriptedReading(endingAt(100), START - DAY)}]);
  phone.standIn.misbehave('drop');
  await phone.launch();
  expect(textOf('watchpoint-row')).toMatch(/Fetched 2\d Nov, \d\d:05 Refresh/);
  phone.system.uses24HourClock = false;
  await phone.setAppState('active');
  await phone.settle();
  expect(textOf('watchpoint-row')).toMatch(/Fetched 2\d Nov, \d\d?:05 [AP]M/);
});

test('Detail says that its days are UTC only while the phone is on another date', async () => {
  for (const hours of [-12, 0]) {
    phone.elapsed = hours * HOUR;
    await open({});
    expect(screen.queryAllByText(/Days are UTC, where today is 23 Nov\./)).toHaveLength(Number(localDay(Date.now()) !== '2026-11-23'));
  }
});
