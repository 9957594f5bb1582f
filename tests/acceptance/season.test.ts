import {act, screen, waitFor} from '@testing-library/react-native';

import {refusal} from 'standIn/reply';
import {days, endingAt, flatSeason, sampleCell, scriptedReading} from 'tests/sampleData';
import {editDaily, editJson, editText, isSeasonRequest} from 'tests/support/faults';
import {DAY, phone, START} from 'tests/support/phone';
import {addPlace, confirm, dragTo, lookAroundFrom, openDetail, press, refresh, seasonText, tap, textOf} from 'tests/support/user';

const withPast = (flow, latest = 100, yearsOfFlow = 31) => ({history: [...days(yearsOfFlow * 365, flow), ...days(91, 100), latest]});

const openWithout = async (script = withPast(50)) => {
  phone.store([{season: null}]);
  phone.standIn.script(sampleCell(0), script);
  await phone.launch();
  await openDetail();
};

test('a watchpoint saved without a season gets it when Detail first opens, for one request, and keeps it offline', async () => {
  await openWithout();
  expect(await seasonText()).toBe('Much above usual for 22 Nov (50.0–50.0 m³/s). High for the season, but its recent median is high too. Over the yearly peak of 26 of 26 years.');
  expect(phone.seasonRequests().map(url => url.search)).toEqual(['?latitude=55.025&longitude=60.025&daily=river_discharge&start_date=1997-01-01&end_date=2022-12-31']);
  expect(phone.standIn.quota.total).toBeCloseTo(67.8, 1);

  phone.standIn.misbehave('drop');
  await phone.launch();
  expect(textOf('watchpoint-row')).toContain('Much above usual for the season (50.0–50.0 m³/s)');
  await openDetail();
  expect(textOf('season')).toMatch(/^Much above usual/);
  expect(phone.seasonRequests()).toHaveLength(1);
  await confirm('Delete');
  expect(phone.system.storage.size).toBe(0);
});

test('the usual range is on the ribbon, in its legend, in each day’s readout and in what a screen reader hears', async () => {
  phone.store([{season: flatSeason([60, 80, 120, 150], START)}]);
  await phone.launch();
  expect(textOf('watchpoint-row')).not.toMatch(/usual/i);
  await openDetail();
  expect(textOf('season')).toBe('Usual for 22 Nov (80.0–120 m³/s).');
  expect(screen.getByTestId('plot-usual').props.d.match(/[ML]/g)).toHaveLength(244);
  expect(screen.getByText('Usual for the date, 1997–2022')).toBeOnTheScreen();
  expect(textOf('context-card')).toMatch(/modeled too\. Usual does not mean safe/);
  await dragTo(1);
  expect(textOf('ribbon-readout')).toMatch(/forecast median.*Usual for this date: 80\.0–120$/);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: /Usual for this date: 80\.0–120$/});
});

test('high relative in a flow that is usual for the date: the row and the headline say both', async () => {
  phone.store([{reading: scriptedReading(endingAt(160), START), season: flatSeason([100, 150, 300, 400], START)}]);
  await phone.launch();
  expect(textOf('watchpoint-row')).toMatch(/High relative Usual for the season \(150–300 m³\/s\)/);
  await openDetail();
  expect(textOf('headline')).toMatch(/High relative.*160% of its recent median Usual for 22 Nov \(150–300 m³\/s\)\. High against its recent median, but not for the season\./);
});

test.each([
  ['Bonn', 'Usual'],
  ['Koblenz', 'Above usual'],
  ['Passau', 'Below usual'],
  ['Düsseldorf', 'Much below usual'],
  ['Makoua', 'The model has no past years'],
])('in the demo, %s reads “%s” after Save', async (town, standing) => {
  await lookAroundFrom(town);
  await Promise.all(screen.queryAllByRole('radio', {name: /nearest/i}).map(tap));
  await press('Save');
  expect(await seasonText()).toMatch(new RegExp(`^${standing} `));
});

test.each([
  ['slow', 'hang', 'Open-Meteo took too long to answer.'],
  ['refused', refusal(429, 'Hourly API request limit exceeded.'), 'limit for the hour'],
  ['cut off', editText(body => body.slice(0, 50_000)), 'could not be read'],
  ['oversized', editDaily(({time, river_discharge}) => ({time: [...time, '2023-01-01'], river_discharge: [...river_discharge, 1]})), 'could not be read'],
  ['missing a date', editDaily(({time, river_discharge}) => ({time: time.toSpliced(9, 1), river_discharge: river_discharge.slice(1)})), 'could not be read'],
  ['for a distant cell', editJson(reply => ({...reply, latitude: 12})), 'could not be read'],
  ['all null', editDaily(({time}) => ({river_discharge: days(time.length, null)})), 'no past years'],
  ['without data', refusal(400, 'No data is available for this location'), 'no past years'],
  ['short', editDaily(({time, river_discharge}) => ({time: time.slice(0, 4000), river_discharge: river_discharge.slice(0, 4000)})), 'fewer than 20 past years'],
])('a reply that is %s leaves Detail whole, with a quiet line and a retry', async (_, fault, words) => {
  phone.standIn.misbehave(fault, {when: isSeasonRequest, times: 1});
  phone.hurry(15);
  await openWithout();
  expect(await seasonText()).toContain(words);
  expect([screen.queryByRole('alert'), screen.queryByTestId('plot-usual'), screen.queryByText(/Usual for the date/)]).toEqual([null, null, null]);
  expect(textOf('context-card')).toContain('Latest 100 m³/s');
  await press('Retry');
  await waitFor(() => expect(textOf('season')).toMatch(/^Much above usual/));
});

test.each([
  ['has no past years', [], true],
  ['keeps failing', [refusal(500, 'Internal error')], false],
])('opening Detail again and again spends nothing more on a cell that %s', async (_, faults, survivesRestart) => {
  faults.forEach(fault => phone.standIn.misbehave(fault, {when: isSeasonRequest}));
  await openWithout(endingAt(100));
  await seasonText();
  await (survivesRestart ? phone.launch() : press('Back'));
  await openDetail();
  await seasonText();
  expect(phone.seasonRequests()).toHaveLength(1);
});

test('two watchpoints on one cell cost one request', async () => {
  await phone.launch();
  await addPlace('Bonn');
  const first = await seasonText();
  await press('Back');
  await addPlace('Bonn');
  expect([await seasonText(), phone.seasonRequests().length]).toEqual([first, 1]);
});

test('a season is fetched again after a year, and the old one shows meanwhile', async () => {
  const {arrived, release} = phone.standIn.hold(isSeasonRequest);
  phone.store([{season: flatSeason([60, 80, 120, 150], START - 366 * DAY)}]);
  phone.standIn.script(sampleCell(0), withPast(500));
  await phone.launch();
  await openDetail();
  await act(() => arrived);
  expect(textOf('season')).toMatch(/^Usual/);
  release();
  await waitFor(() => expect(textOf('season')).toMatch(/^Much below usual/));
});

test('neither the list, a refresh nor a background run asks for past years', async () => {
  phone.store([{season: null}, {season: null}]);
  await phone.enableBackgroundChecks();
  await phone.runTaskFromColdStart();
  await phone.launch();
  await refresh();
  expect(phone.seasonRequests()).toEqual([]);
});

test('a season that hangs does not hold up Refresh', async () => {
  phone.standIn.misbehave('hang', {when: isSeasonRequest});
  await openWithout(endingAt(130));
  await waitFor(() => expect(phone.seasonRequests()).toHaveLength(1));
  await refresh();
  expect(textOf('headline')).toMatch(/^130 m³\/s.*Could not fetch past years\. The request was cut short\./);
});
