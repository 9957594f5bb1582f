import {act, screen, waitFor, within} from '@testing-library/react-native';

import {refusal} from 'standIn/reply';
import {days, endingAt, flatSeason, sampleCell, sampleMarker, scriptedReading} from 'tests/sampleData';
import formatOne from 'tests/samples/format-1.json';
import {isLookAround, isSeasonRequest} from 'tests/support/faults';
import {phone, START} from 'tests/support/phone';
import {addPlace, button, fetchCellFor, lookAroundFrom, openDetail, press, refresh, review, seasonText, tap, textOf} from 'tests/support/user';

const offers = () => screen.findAllByTestId('nearby-flow');
const question = () => screen.queryByTestId('river-question');
const expectCell = coordinates => waitFor(() => expect(textOf('context-card')).toContain(`cell ${coordinates}`));

const MEMPHIS = {placeLabel: 'Memphis', placeLat: 35.14953, placeLon: -90.04898, cellLat: 35.125, cellLon: -90.025, cellDistanceKm: 3.5};
const DITCH = '35.125, -90.025';
const RIVER = '35.125, -90.075';
const onDitch = changes => ({...MEMPHIS, reading: scriptedReading({history: days(92, 0.6)}, START), ...changes});

describe('Save with no answer asks first', () => {
  beforeEach(async () => {
    await lookAroundFrom('Memphis');
    await press('Save');
  });

  test('with both sizes, and stores nothing until it is answered', async () => {
    expect(textOf('river-question')).toMatch(
      /^Which river do you mean\? This cell is a stream or ditch \(about 0\.\d\d m³\/s\)\. A very large river \(about [\d,]{5,6} m³\/s\) is modeled 3\.6 km from the place\./,
    );
    expect(screen.queryByLabelText('Name')).toBeNull();
    await press('Cancel');
    expect([question(), phone.system.writes]).toEqual([null, []]);
    await press('Save');
    expect(question()).toBeOnTheScreen();
  });

  test.each([
    ['Use the larger river', RIVER],
    ['Keep the nearest', DITCH],
  ])('“%s” saves that cell, and it is never asked again', async (answer, cell) => {
    await press(answer);
    await expectCell(cell);
    await phone.launch();
    expect(textOf('watchpoint-row')).not.toContain('Check the river');
    await openDetail();
    await phone.settle();
    expect([question(), phone.floodRequests().filter(isLookAround).length]).toEqual([null, 1]);
  });

  test('a larger river that cannot be fetched says why, and the ditch is not saved in its place', async () => {
    phone.standIn.misbehave('drop');
    await press('Use the larger river');
    expect(await screen.findByText('Open-Meteo could not be reached. Try again.')).toBeOnTheScreen();
    expect(phone.system.writes).toEqual([]);
  });
});

test('picking the nearest row beforehand answers the question', async () => {
  await lookAroundFrom('Koblenz');
  await tap(screen.getByRole('radio', {name: /nearest/}));
  await press('Save');
  await expectCell('50.375, 7.575');
  expect(question()).toBeNull();
});

test('a look-around that ends after Save opens the question on Detail, with no second request', async () => {
  const {release} = phone.standIn.hold(isLookAround);
  await fetchCellFor('Memphis');
  await press('Save');
  await expectCell(DITCH);
  expect(textOf(button('Change river'))).toBe('Change river Rivers nearby not checked yet');
  release();
  expect(await screen.findByTestId('river-question')).toBeOnTheScreen();
  expect(phone.floodRequests()).toHaveLength(2);
});

test.each([
  ['refused', refusal(429, 'Too many concurrent requests')],
  ['cut off by closing the app', 'hang'],
])('a look-around that was %s is tried again when Detail opens, and the question then stands everywhere until it is answered', async (_, fault) => {
  phone.standIn.misbehave(fault, {when: isLookAround});
  await fetchCellFor('Memphis');
  await press('Save');
  await expectCell(DITCH);
  await act(async () => phone.module('network/gate').interruptRequests());
  await phone.launch();
  phone.standIn.behave();
  await openDetail();
  await screen.findByTestId('river-question');

  await phone.launch();
  expect(textOf('watchpoint-row')).toContain('Check the river: a much larger one is nearby');
  await openDetail();
  await press('Share brief');
  expect(textOf('brief-text')).toMatch(/• Check the river\. This cell is a stream or ditch.*A very large river/);
  await press('Back', 'Use the larger river');
  await expectCell(RIVER);
  expect(question()).toBeNull();
  await press('Back');
  expect(textOf('watchpoint-row')).not.toContain('Check the river');
});

test('a look-around that ends after the question was answered does not reopen it', async () => {
  const {arrived, release} = phone.standIn.hold(isLookAround);
  phone.store([onDitch({riverCheck: {state: 'unchecked'}})]);
  await phone.launch();
  await openDetail();
  await act(() => arrived);
  // As from another browser tab.
  await act(() => phone.module('store/riverChoice').keepRiver('w1'));
  release();
  await refresh();
  expect(question()).not.toBeOnTheScreen();
});

describe('format 1', () => {
  const storeOld = changes => {
    const record = {...JSON.parse(formatOne['river/watchpoint/w1']), ...MEMPHIS, marker: null, ...changes};
    phone.storeRaw({'river/watchpoint/w1': JSON.stringify(record), 'river/series/w1': formatOne['river/series/w1']});
  };

  test.each([
    ['Use the larger river', RIVER],
    ['Keep the nearest', DITCH],
  ])('its “larger flow nearby” caution becomes the open question, which “%s” ends', async (answer, cell) => {
    storeOld();
    await phone.launch();
    await openDetail();
    expect(textOf('river-question')).toContain('A very large river (about 11,640 m³/s) is modeled 4.1 km from the place.');
    await press(answer);
    await waitFor(() => expect(question()).not.toBeOnTheScreen());
    await expectCell(cell);
  });

  test('someone who had picked a tributary loses the caution, and is not asked', async () => {
    storeOld({cellLat: 35.175, cellLon: -89.975});
    await phone.launch();
    await openDetail();
    await phone.settle();
    expect([question(), phone.floodRequests()]).toEqual([null, []]);
  });

  test('a ditch that was never looked around gets the question, and then its season, however slow', async () => {
    storeOld({largerNearby: null});
    phone.standIn.misbehave(right => new Promise(resolve => setTimeout(() => resolve(right), 2500)), {when: isSeasonRequest});
    await phone.launch();
    await openDetail();
    expect(await screen.findByTestId('river-question')).toBeOnTheScreen();
    expect(await seasonText()).toMatch(/usual for 22 Nov/i);
  });
});

describe('Change river', () => {
  const SAVED = {name: 'Mud Island', note: 'Gate code', compareSlot: 2, marker: sampleMarker({pct: 50, direction: 'above'}), season: flatSeason([1, 2, 3, 4], START)};

  const pickTheRiver = async () => {
    await press('Change river');
    await tap((await offers())[0]);
    await screen.findByText(RIVER);
  };

  test('keeps the name, note, slot and marker rule, replaces the series and season, and notifies nothing', async () => {
    phone.system.permission = 'granted';
    phone.system.tray.set('w1', {});
    phone.store([onDitch(SAVED)]);
    await phone.launch();
    await openDetail();
    await pickTheRiver();
    expect(screen.getByRole('radio', {name: /Stream or ditch · nearest · current/})).not.toBeChecked();
    expect(phone.system.writes).toEqual([]);
    await press('Save');
    await expectCell(RIVER);
    expect(await seasonText()).toMatch(/\([\d,]{5,6}–[\d,]{5,6} m³\/s\)/);
    await refresh();

    await phone.launch();
    await openDetail();
    expect(textOf('headline')).toMatch(/^[\d,]{5,6} m³\/s/);
    expect(screen.getByRole('heading', {name: 'Mud Island'})).toBeOnTheScreen();
    expect(['Marker', 'Note', 'Remove from compare'].map(name => textOf(button(name))).join()).toMatch(/Above 50% · notify on.*Gate code/);
    expect([phone.system.sent, phone.system.tray.size, phone.system.storage.size]).toEqual([[], 0, 4]);
  });

  test('Save before the other flows are known leaves the question open', async () => {
    phone.standIn.misbehave('drop', {when: isLookAround});
    phone.store([onDitch({riverCheck: {state: 'larger_nearby', meanFlow: 11_640, distanceKm: 3.6, cell: null}})]);
    await phone.launch();
    await openDetail();
    await press('Change river');
    await screen.findByText('Could not check for other flows nearby.');
    await press('Save');
    await expectCell(DITCH);
    expect(question()).toBeOnTheScreen();
  });

  test('starts on the saved cell, and saving that changes nothing', async () => {
    phone.store([onDitch({...SAVED, cellLat: 35.175, cellLon: -90.075})]);
    const before = phone.stored('watchpoint/w1');
    await phone.launch();
    await openDetail();
    await press('Change river');
    expect((await offers()).map(row => [/current/.test(textOf(row)), within(row).queryByText(/Very large/) !== null])).toEqual([[true, true]]);
    await screen.findByText('35.175, -90.075');
    await press('Save');
    await expectCell('35.175, -90.075');
    expect(phone.stored('watchpoint/w1')).toEqual(before);
  });

  test.each([
    ['refresh', url => !isSeasonRequest(url), () => press('Refresh')],
    ['season', isSeasonRequest, () => undefined],
  ])('a %s that was in flight for the old cell does not land on the new one', async (_, when, start) => {
    const {arrived, release} = phone.standIn.hold(when);
    phone.store([onDitch({season: null})]);
    await phone.launch();
    await openDetail();
    await start();
    await act(() => arrived);
    // The gate would make the screen wait, so the change comes as it would from another browser tab.
    const reading = scriptedReading({history: days(92, 12_000)}, START);
    await act(() => phone.module('store/riverChoice').changeRiver('w1', {lat: 35.125, lon: -90.075}, reading));
    release();
    await phone.settle();
    expect(await seasonText()).toMatch(/\([\d,]{5,6}–/);
    expect([textOf('headline').slice(0, 11), question()]).toEqual(['12,000 m³/s', null]);
  });

  test.each([1, 2, 3, 4])('killed after write %d, it leaves the old river or the new, whole', async writesUntilKill => {
    phone.store([onDitch(SAVED)]);
    await phone.launch();
    await openDetail();
    await pickTheRiver();
    phone.system.writesUntilKill = writesUntilKill;
    await press('Save');
    await phone.system.process.died;
    phone.standIn.misbehave('drop');
    await phone.launch();
    await openDetail();
    const old = /^0\.60 m³\/s.*\(2\.00–3\.00 m³\/s\).*cell 35\.125, -90\.025/;
    const changed = /^[\d,]{5,6} m³\/s.*Could not fetch past years.*cell 35\.125, -90\.075/;
    await seasonText();
    expect(`${textOf('headline')} ${textOf('context-card')}`).toMatch(writesUntilKill === 1 ? old : changed);
    expect(phone.system.storage.size).toBe(writesUntilKill === 1 ? 4 : 3);
  });
});

describe('a refresh with other values for the same days', () => {
  const refreshFrom = async (before, after) => {
    phone.system.permission = 'granted';
    const marker = sampleMarker({pct: 50, direction: 'below', lastSide: 'above'});
    phone.store([{reading: scriptedReading({history: days(92, before)}, START), marker, season: flatSeason([1, 2, 3, 4], START)}]);
    phone.standIn.script(sampleCell(0), {history: [...days(91, after), after / 4]});
    await phone.launch();
    await refresh();
  };

  test('100 times smaller opens the question with both figures, restarts the marker silently and drops the season', async () => {
    await refreshFrom(1800, 18);
    expect(textOf('watchpoint-row')).toMatch(/4\.50 m³\/s.*Check the river: its modeled flow changed size Fetched/);
    await openDetail();
    expect(textOf('river-question')).toContain('from about 1,800 m³/s to 18.0 m³/s');
    expect([phone.system.sent, await seasonText()]).toEqual([[], expect.stringContaining('no past years')]);
    await press('Keep the nearest');
    await waitFor(() => expect(question()).not.toBeOnTheScreen());
  });

  test('the old season is not taken over from another watchpoint on the cell', async () => {
    const {lat: cellLat, lon: cellLon} = sampleCell(0);
    const sample = {cellLat, cellLon, reading: scriptedReading({history: days(92, 1800)}, START), season: flatSeason([1000, 1500, 2000, 3000], START)};
    phone.store([sample, sample]);
    phone.standIn.script(sampleCell(0), {history: days(31 * 365, 18)});
    await phone.launch();
    await openDetail();
    await refresh();
    expect(await seasonText()).toBe('Usual for 22 Nov (18.0–18.0 m³/s).');
  });

  test.each([
    [100, 34],
    [0.9, 0.04],
  ])('from %d to %d is a revision, and the marker carries on', async (before, after) => {
    await refreshFrom(before, after);
    expect(textOf('watchpoint-row')).not.toContain('Check the river');
    expect(phone.system.sent).toHaveLength(1);
  });
});

test('Review names a watchpoint that already has the cell, can open it, and still saves', async () => {
  await phone.launch();
  await addPlace('Bonn');
  await press('Back');
  await review('Bonn');
  await press('Fetch river cell');
  await screen.findByText('You already watch this cell as “Bonn, North Rhine-Westphalia, Germany”.');
  await press('Open it');
  expect(screen.getByTestId('headline')).toBeOnTheScreen();
  await press('Back', 'Save', 'Back');
  expect(screen.getAllByTestId('watchpoint-row')).toHaveLength(2);
});

test('where the service has no data for the place, the rivers around it are still offered', async () => {
  phone.standIn.misbehave(refusal(400, 'No data is available for this location'), {when: url => url.pathname === '/v1/flood', times: 1});
  phone.standIn.script({lat: 4.225, lon: 103.375}, endingAt(100));
  await phone.launch();
  await review('Kemaman');
  await press('Fetch river cell');
  await tap((await offers())[0]);
  await press('Save');
  await expectCell('4.225, 103.375');
});
