import {act, screen} from '@testing-library/react-native';

import {endingAt, sampleCell, sampleMarker, scriptedReading} from 'tests/sampleData';
import formatOne from 'tests/samples/format-1.json';
import {HOUR, phone, START} from 'tests/support/phone';
import {addPlace, button, confirm, flip, isOn, openDetail, openTab, press, refresh, review, textOf, type} from 'tests/support/user';
import {WRITE_FAILED} from 'wording/failures';

const reading = scriptedReading(endingAt(120), START - HOUR);
const TWO = [
  {reading, note: 'Gate code', marker: sampleMarker({notify: false}), compareSlot: 1},
  {reading, note: 'Ferry times'},
];
const snapshot = () => Object.fromEntries(phone.system.storage);
const rowNames = () => screen.queryAllByTestId('watchpoint-row').map(row => textOf(row).slice(0, 7));

// Never edit the sample: it stands for what users already have on their phones.
test('data stored in format 1 opens whole', async () => {
  phone.storeRaw(formatOne);
  phone.system.permission = 'granted';
  phone.standIn.misbehave('drop');
  await phone.launch({appState: 'background'});
  expect(screen.getAllByTestId('watchpoint-row').map(textOf)).toEqual([
    expect.stringMatching(/^Mill weir 🌊 160 m³\/s 160% of median.*High relative.*Fetched/),
    expect.stringMatching(/^Dry wadi 0\.00 m³\/s no modeled flow.*Refresh failed\. Open-Meteo took too long/),
  ]);
  await phone.setAppState('active');
  await phone.settle();
  expect(phone.system.sent).toEqual([expect.objectContaining({body: expect.stringMatching(/^160% of recent median/)})]);
  await openDetail();
  expect(textOf(button('Marker'))).toBe('Marker Above 150% · notify on');
  expect(button('Remove from compare')).toBeEnabled();
  expect(textOf('context-card')).toMatch(/different river.*cell 55\.025, 60\.025 · 7\.2 km from Sample town 1/);
  expect(textOf('river-question')).toContain('about 11,640 m³/s');
  expect(textOf('headline')).toContain('Forecast to rise to about 180 m³/s on Tue 24 Nov');
  expect(screen.getByTestId('plot-history').props.d.match(/[ML]/g)).toHaveLength(91);
  await press('Note');
  expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Gauge at the road bridge.\nÜbergang gesperrt.');
  await press('Back', 'Back');
  await openTab('Settings');
  expect(isOn('Background checks')).toBe(true);
  expect(screen.getByText(/Last run: 2\d Nov/)).toBeOnTheScreen();
});

describe('format 1', () => {
  test('its marker sides carry on: flow that was already above does not notify again, and the next crossing does', async () => {
    phone.storeRaw(formatOne);
    phone.system.permission = 'granted';
    await phone.launch();
    for (const latest of [170, 100, 180]) {
      phone.standIn.script(sampleCell(0), endingAt(latest));
      await refresh();
    }
    expect(phone.system.sent.map(({body}) => parseInt(body))).toEqual([160, 180]);
  });

  test('a cell that had just timed out is left in peace for the rest of its 15 minutes', async () => {
    phone.storeRaw(formatOne);
    phone.elapsed = -55 * 60_000;
    await phone.launch();
    expect([rowNames().length, phone.floodRequests()]).toEqual([2, []]);
  });

  test('it opens on a full disk, and stays as it was', async () => {
    phone.storeRaw(formatOne);
    phone.system.failWrite = () => true;
    const before = snapshot();
    await phone.launch();
    expect(rowNames()).toEqual(['Mill we', 'Dry wad']);
    expect(snapshot()).toEqual(before);
  });

  test.each([1, 2, 3, 4])('killed after write %d of its first refresh, the mixture of formats opens whole', async writesUntilKill => {
    phone.storeRaw(formatOne);
    await phone.boot();
    phone.system.writesUntilKill = writesUntilKill;
    await Promise.race([phone.module('store/refresh').refreshAll(), phone.system.process.died]);
    await phone.launch();
    expect(screen.queryByText(/could not be read|No data is saved/)).toBeNull();
    await openDetail();
    expect(['Marker', 'Note', 'Remove from compare'].map(name => textOf(button(name))).join()).toMatch(/Above 150%.*Gauge at the road bridge/);
  });

  test('a record that cannot be migrated is reported, and keeps its bytes and its note', async () => {
    const spoilt = formatOne['river/watchpoint/w1'].replace('"pending":{"latest":160', '"pending":{"latest":"high"');
    phone.storeRaw({...formatOne, 'river/watchpoint/w1': spoilt});
    await phone.launch();
    expect(screen.getByText(/^1 watchpoint could not be read/)).toBeOnTheScreen();
    expect(snapshot()).toMatchObject({'sample/watchpoint/w1': spoilt, 'sample/note/w1': formatOne['river/note/w1']});
  });
});

test('sample data never touches real data', async () => {
  Object.entries(formatOne).forEach(([key, text]) => phone.system.storage.set(key, text));
  await phone.launch();
  expect(screen.getByText('No watchpoints yet')).toBeOnTheScreen();
  await addPlace('Bonn');
  expect(screen.getByText('Sample data')).toBeOnTheScreen();
  await press('Back');
  await openTab('Settings');
  await confirm('Delete all data');
  expect(snapshot()).toEqual(formatOne);
});

describe('loading', () => {
  test('a read that rejects is an error with Retry, and never an empty app', async () => {
    phone.store(TWO);
    phone.system.failReads = true;
    await phone.launch({waitFor: 'Could not open your data'});
    expect(phone.system.writes).toEqual([]);
    phone.system.failReads = false;
    await press('Retry');
    await phone.settle();
    expect(rowNames()).toEqual(['Reach 1', 'Reach 2']);
  });

  test('after a locked background launch, coming to the front loads by itself', async () => {
    phone.store(TWO);
    phone.system.failReads = true;
    await phone.launch({appState: 'background', waitFor: 'Could not open your data'});
    phone.system.failReads = false;
    await phone.setAppState('active');
    await phone.settle();
    expect(rowNames()).toHaveLength(2);
  });

  test.each(['watchpoint/w1', 'series/w1', 'season/w1', 'note/w1', 'settings'])('a newer format in %s stops the app from changing anything', async key => {
    phone.store(TWO, {});
    phone.storeRaw({[`sample/${key}`]: '{"format":3}'});
    await phone.launch({waitFor: /newer version of the app/});
    await press('Retry');
    expect(phone.system.writes).toEqual([]);
  });

  test('a damaged watchpoint is skipped and reported, and its bytes and its note are kept', async () => {
    phone.store(TWO);
    phone.storeRaw({'sample/watchpoint/w1': '{"format":1,"id":"w1","na'});
    const before = snapshot();
    await phone.launch();
    expect(rowNames()).toEqual(['Reach 2']);
    expect(screen.getByText(/^1 watchpoint could not be read/)).toBeOnTheScreen();
    expect(snapshot()).toEqual(before);
  });

  test('a damaged note is reported, and its bytes outlive a new note but not the watchpoint', async () => {
    phone.store(TWO);
    phone.storeRaw({'sample/note/w1': '{"format":1,"text":"Gate co'});
    await phone.launch();
    expect(screen.getByText(/^1 note could not be read/)).toBeOnTheScreen();
    await openDetail();
    expect(textOf(button('Note'))).toBe('Note Could not be read');
    await press('Note');
    await type('Private note', 'Fresh start');
    await press('Back');
    await phone.launch();
    expect(Object.values(snapshot())).toContain('{"format":1,"text":"Gate co');
    await openDetail();
    await confirm('Delete');
    expect(Object.keys(snapshot()).filter(key => key.endsWith('w1'))).toEqual([]);
  });

  test.each([
    ['series', () => 'garbage'],
    ['days', series => JSON.stringify({...series, cache: {...series.cache, packedDays: '[1,2'}})],
  ])('damaged %s cost only that cache, which a refresh brings back', async (_, damage) => {
    phone.store(TWO);
    phone.storeRaw({'sample/series/w1': damage(phone.stored('series/w1'))});
    phone.standIn.misbehave('drop');
    await phone.launch();
    await openDetail();
    expect(screen.getByText('No data is saved for this watchpoint. Refresh to fetch it.')).toBeOnTheScreen();
    expect(screen.getByText('Gate code')).toBeOnTheScreen();
    phone.standIn.behave();
    await refresh();
    expect(screen.getByTestId('ribbon')).toBeOnTheScreen();
  });

  test('damaged settings are reported, and cost nothing else', async () => {
    phone.store(TWO);
    phone.storeRaw({'sample/settings': ''});
    await phone.launch();
    expect(screen.getByText('Your settings could not be read, so background checks are off.')).toBeOnTheScreen();
    expect(rowNames()).toHaveLength(2);
  });
});

describe('a write that fails', () => {
  beforeEach(async () => {
    phone.store(TWO);
    await phone.launch();
    phone.system.failWrite = () => true;
  });

  test.each([
    ['Name', () => review('Bonn').then(() => press('Fetch river cell')), 'My bend'],
    ['Name', () => openDetail().then(() => press('Edit name')), 'Mill weir'],
    ['Percent of median', () => openDetail().then(() => press('Marker')), '222'],
  ])('is shown, and %s keeps what was typed for another try', async (field, open, text) => {
    await open();
    await type(field, text);
    await press('Save');
    expect(await screen.findByText(WRITE_FAILED)).toBeOnTheScreen();
    expect(screen.getByLabelText(field)).toHaveDisplayValue(text);
    phone.system.failWrite = () => false;
    await press('Save');
    expect(await screen.findByTestId('context-card')).toBeOnTheScreen();
    expect(screen.getByText(text, {exact: false})).toBeOnTheScreen();
  });

  test('holds the note editor open with its text', async () => {
    await openDetail();
    await press('Note');
    await type('Private note', 'Do not lose this');
    await press('Back', 'Keep editing');
    expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Do not lose this');
    phone.system.failWrite = () => false;
    await press('Back');
    expect(phone.stored('note/w1').text).toBe('Do not lose this');
  });

  test('keeps the old cache after a refresh, and says why', async () => {
    phone.standIn.script(sampleCell(0), endingAt(300));
    await refresh();
    expect(textOf(screen.getAllByTestId('watchpoint-row')[0])).toMatch(/120 m³\/s.*could not be saved on this device/);
  });

  test('is shown for Compare, Delete and the background toggle, which all stay as they were', async () => {
    await openDetail();
    await press('Remove from compare');
    expect(await screen.findByText(WRITE_FAILED)).toBeOnTheScreen();
    await press('Delete', 'Delete');
    await phone.settle();
    expect(textOf('confirm-dialog')).toContain(WRITE_FAILED);
    await press('Cancel', 'Back');
    expect(rowNames()).toHaveLength(2);
    await openTab('Settings');
    await flip('Background checks', true);
    expect(await screen.findByText(WRITE_FAILED)).toBeOnTheScreen();
    expect([isOn('Background checks'), phone.system.registered.size]).toEqual([false, 0]);
  });
});

describe('killed after any single write', () => {
  const place = {label: 'Bonn', lat: 50.73, lon: 7.09};

  const visibleState = async () => {
    await phone.boot();
    await phone.module('store/storage').loadStore();
    const {watchpoints, series, notes, damaged} = phone.module('store/state').useStore.getState();
    expect(damaged).toEqual([]);
    expect(Object.keys(snapshot()).filter(key => !key.endsWith('settings') && !watchpoints.has(key.split('/')[2]))).toEqual([]);
    return [...watchpoints.values()].map(({id, name, marker}) => [id, name, marker?.pct, series.get(id).cache.context.latest, notes.get(id)?.text].join());
  };

  test.each([
    ['a save', () => phone.module('store/watchpoints').addWatchpoint({id: 'w3', name: 'Bonn', place, cell: place, reading, isSettled: true})],
    ['a rename', () => phone.module('store/watchpoints').renameWatchpoint('w1', 'Mill weir')],
    ['a marker edit', () => phone.module('store/watchpoints').setMarker('w1', {pct: 200, direction: 'above', notify: false})],
    ['a note', () => phone.module('store/notes').saveNote('w1', 'New code', 'Gate code')],
    ['a refresh', () => phone.module('store/refresh').refreshAll()],
    ['a delete', () => phone.module('store/deletion').deleteWatchpoint('w1')],
    ['deleting everything', () => phone.module('store/deletion').deleteAllData()],
  ])('of %s, each watchpoint is whole: as before, or as after', async (_, action) => {
    const run = async writesUntilKill => {
      phone.system.storage.clear();
      phone.store(TWO, {});
      const before = await visibleState();
      Object.assign(phone.system, {writes: [], writesUntilKill});
      await act(() => Promise.race([action(), phone.system.process.died]));
      return {before, writeCount: phone.system.writes.length, after: await visibleState()};
    };
    const {before, after, writeCount} = await run(Infinity);
    expect(after).not.toEqual(before);
    for (let writes = 1; writes <= writeCount; writes++) {
      const survivors = (await run(writes)).after;
      expect([...before, ...after]).toEqual(expect.arrayContaining(survivors));
      expect(survivors.length).toBeGreaterThanOrEqual(Math.min(before.length, after.length));
    }
  });
});
