import {screen, waitFor} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {Platform} from 'react-native';

import {endingAt, sampleCell, sampleMarker} from 'tests/sampleData';
import {phone} from 'tests/support/phone';
import {button, confirm, openDetail, openTab, press, refresh, textOf} from 'tests/support/user';

// Never edit the sample: it stands for the copies that users have saved.
const COPY = readFileSync('tests/samples/copy-1.json', 'utf8');
const NOTE = 'Gauge at the road bridge.\nÜbergang gesperrt.';
const UNESCAPED = JSON.stringify(JSON.parse(COPY));

const openSettings = async () => {
  await phone.launch();
  await openTab('Settings');
};

const restore = async contents => {
  phone.system.files.toPick = Buffer.from(contents);
  await press('Restore from a copy');
  const report = textOf(await screen.findByText(/^(Added|That|Watchpoint \d|Not all)/));
  await phone.settle();
  return report;
};

const saveCopy = async () => {
  const {shared} = phone.system.files;
  const before = shared.length;
  phone.hurry(100);
  await press('Save a copy');
  await waitFor(() => expect(shared).toHaveLength(before + 1));
  return shared.at(-1);
};

const withoutTime = copy => copy.replace(/"savedAt": ".*"/, '');

test('a copy holds what the user made, says that it holds the notes, and leaves no file behind', async () => {
  phone.store([
    {name: 'Mill weir 🌊', placeLat: 55.035, compareSlot: 2, marker: sampleMarker(), note: NOTE},
    {name: 'Old ferry', placeLat: 55.035, riverCheck: {state: 'unchecked'}},
  ]);
  await openSettings();
  expect(screen.getByText(/one file with your watchpoints, markers and private notes/)).toBeOnTheScreen();
  expect(withoutTime(await saveCopy())).toBe(withoutTime(COPY));
  await waitFor(() => expect(phone.system.files.inAppFolders()).toEqual([]));
});

test('a file that a kill left on offer is removed at the next start', async () => {
  phone.system.files.sheet = () => new Promise(() => undefined);
  await openSettings();
  await press('Save a copy');
  await waitFor(() => expect(phone.system.files.inAppFolders()).toHaveLength(1));
  await phone.launch();
  expect(phone.system.files.inAppFolders()).toEqual([]);
});

test('“Delete all data” also empties the cache, where the system may have kept requests', async () => {
  phone.system.files.disk.set('file:///app/cache/http-cache/0', '/v1/search?name=Bonn');
  await openSettings();
  await confirm('Delete all data');
  expect(phone.system.files.inAppFolders()).toEqual([]);
});

test('a copy in format 1 restores whole and offline on a new phone, and notifies only of later crossings', async () => {
  phone.standIn.misbehave('drop');
  await openSettings();
  expect(await restore(COPY)).toBe('Added 2 watchpoints.');
  expect([...phone.system.files.disk.keys()]).toEqual(Platform.OS === 'ios' ? [] : ['content://picked']);
  await phone.launch();
  await press('Allow notifications');
  await openDetail();
  expect(screen.getByRole('heading', {name: 'Mill weir 🌊'})).toBeOnTheScreen();
  expect([textOf(button('Marker')), phone.stored('note/w1').text]).toEqual(['Marker Above 150% · notify on, but background checks are off', NOTE]);
  expect(button('Remove from compare')).toBeEnabled();

  phone.standIn.behave();
  for (const latest of [200, 100, 160]) {
    phone.standIn.script(sampleCell(0), endingAt(latest));
    await refresh();
  }
  expect(phone.system.sent.map(({body}) => parseInt(body))).toEqual([160]);
});

test('a restore only adds: it skips what is here, keeps both notes, and a second one changes nothing', async () => {
  phone.store([{name: 'Renamed', note: 'Newer text'}, {id: 'again', name: 'Old ferry'}, {compareSlot: 2}]);
  await openSettings();
  expect(await restore(COPY)).toBe('Added 0 watchpoints. 2 were already here. 1 note differed, and both texts are kept. Added 1 missing marker.');
  expect([phone.stored('watchpoint/w1').name, phone.stored('note/w1').text]).toEqual(['Renamed', `Newer text\n\n${NOTE}`]);
  phone.system.writes = [];
  await openSettings();
  expect([await restore(COPY), phone.system.writes]).toEqual(['Added 0 watchpoints. 2 were already here.', []]);
});

test('with a connection, restored watchpoints get their flows at once', async () => {
  await openSettings();
  await restore(COPY);
  await openTab('Watchline');
  expect(screen.getAllByText('100 m³/s')).toHaveLength(2);
});

test('a Compare slot that is taken stays with its holder', async () => {
  phone.store([{id: 'mine', compareSlot: 2}]);
  await openSettings();
  await restore(COPY);
  expect(['mine', 'w1'].map(id => phone.stored(`watchpoint/${id}`).compareSlot)).toEqual([2, null]);
});

test('a restore mends a damaged watchpoint, and keeps its bytes and its note', async () => {
  phone.store([{note: 'Newer text'}]);
  phone.storeRaw({'sample/watchpoint/w1': '{"format":2,"na'});
  await openSettings();
  await restore(COPY);
  await phone.launch();
  expect(screen.queryByText(/could not be read/)).toBeNull();
  expect([phone.system.storage.get('sample/damaged-watchpoint/w1'), phone.stored('note/w1').text]).toEqual(['{"format":2,"na', `Newer text\n\n${NOTE}`]);
});

test.each([
  ['with a byte order mark and CRLF', `\ufeff${COPY.replaceAll('\n', '\r\n')}`],
  ['as UTF-16', Buffer.from(`\ufeff${UNESCAPED}`, 'utf16le')],
  ['with a tab and a line break in a name', COPY.replace('Old ferry', 'Old\\tferry\\n')],
  ['on one line, with its letters written out', UNESCAPED],
])('a copy saved again %s restores the same', async (_, contents) => {
  await openSettings();
  await restore(contents);
  expect(withoutTime(await saveCopy())).toBe(withoutTime(COPY));
});

test.each([
  ['foreign', '{"watchpoints": []}', 'That file is not a copy from this app.'],
  ['a picture', Buffer.from([137, 80, 78, 71, 0, 255]), 'That file is not a copy from this app.'],
  ['cut off', COPY.slice(0, 500), 'That copy is cut off, or its JSON is damaged.'],
  ['without its format', COPY.replace('"format": 1', '"format": "1"'), 'its JSON is damaged'],
  ['newer', COPY.replace('"format": 1', '"format": 2'), 'saved by a newer version'],
  ['over 20 MB', COPY.padEnd(20_000_001), 'over 20 MB'],
  ['in Windows-1252', Buffer.from(UNESCAPED.replace('🌊', ''), 'latin1'), 'Save it again as UTF-8.'],
  ['spoiled in its second entry', COPY.replace('"cellLon": 60.525', '"cellLon": 600'), 'Watchpoint 2 in that copy has no valid “cellLon”.'],
  ['given an id that is a path', COPY.replace('"w1"', '"w1/1"'), 'Watchpoint 1 in that copy has no valid “id”.'],
])('a file that is %s changes nothing, and the cause is named', async (_, contents, cause) => {
  await openSettings();
  const report = await restore(contents);
  expect([report.includes(cause) || report, report.endsWith('Nothing was changed.'), phone.system.writes, phone.system.files.inAppFolders()]).toEqual([true, true, [], []]);
});

test('a restore that cannot be stored says so, and works the next time', async () => {
  await openSettings();
  phone.system.failWrite = key => key.endsWith('watchpoint/w2');
  expect(await restore(COPY)).toMatch(/^Not all of the copy could be saved/);
  phone.system.failWrite = () => false;
  await openSettings();
  await restore(COPY);
  expect(withoutTime(await saveCopy())).toBe(withoutTime(COPY));
});

test.each([
  [1, []],
  [2, ['Mill weir 🌊', NOTE]],
])('killed after write %d of a restore, no watchpoint is left without its note', async (writesUntilKill, kept) => {
  await openSettings();
  phone.system.writesUntilKill = writesUntilKill;
  phone.system.files.toPick = Buffer.from(COPY);
  await press('Restore from a copy');
  await phone.system.process.died;
  await phone.launch();
  expect([phone.stored('watchpoint/w1')?.name, phone.stored('note/w1')?.text].filter(Boolean)).toEqual(kept);
});
