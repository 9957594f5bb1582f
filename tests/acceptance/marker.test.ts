import {act, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {days, endingAt, sampleCell, sampleMarker, scriptedReading} from 'tests/sampleData';
import {DAY, HOUR, phone, START} from 'tests/support/phone';
import {button, confirm, flip, isOn, openDetail, openTab, press, refresh, tap, textOf, type} from 'tests/support/user';

const openEditor = async sample => {
  phone.store([sample]);
  await phone.launch();
  await openDetail();
  await press('Marker');
};

const refreshAt = async latest => {
  phone.standIn.script(sampleCell(0), endingAt(latest));
  await refresh();
};

test('a new marker asks for permission at switch-on, offers background checks, and notifies once in front', async () => {
  await openEditor({});
  expect(screen.getByText(/150% of the recent median is 150 m³\/s.*has not reached 150%\. Saving starts from this value/)).toBeOnTheScreen();
  expect(screen.getByText(/The forecast is not checked/)).toBeOnTheScreen();
  await flip('Notify', true);
  expect([phone.system.prompts, isOn('Notify')]).toEqual([1, true]);
  await press('Turn on background checks');
  await waitFor(() => expect([...phone.system.registered.values()]).toEqual([{minimumInterval: 720}]));
  await press('Save');
  expect(textOf(button('Marker'))).toBe('Marker Above 150% · notify on');

  await refreshAt(155);
  expect(phone.system.sent).toHaveLength(1);
  expect(await phone.system.process.notificationHandler.handleNotification()).toMatchObject({shouldShowBanner: true});
  phone.standIn.script(sampleCell(0), endingAt(158));
  await phone.runTaskFromColdStart();
  expect(phone.system.sent).toHaveLength(1);
});

test('a marker that is already passed says so, and stays silent until flow has gone back', async () => {
  await openEditor({});
  await type('Percent of median', ' 120% ');
  await tap(screen.getByRole('radio', {name: 'Below'}));
  expect(screen.getByText(/is already at or past 120%/)).toBeOnTheScreen();
  await flip('Notify', true);
  await press('Save');
  expect(textOf(button('Marker'))).toBe('Marker Below 120% · notify on, but background checks are off');
  await refreshAt(90);
  expect(phone.system.sent).toEqual([]);
  await refreshAt(121);
  await refreshAt(120);
  expect(phone.system.sent).toEqual([expect.objectContaining({title: expect.stringContaining('crossed below your 120% marker')})]);
});

test('a marker set on a stale cache treats the next refresh as its first evaluation', async () => {
  phone.standIn.misbehave('drop', {times: 1});
  await openEditor({reading: scriptedReading(endingAt(100), START - 3 * DAY)});
  expect(screen.getByText(/the next refresh only notes which side flow is on/)).toBeOnTheScreen();
  await flip('Notify', true);
  await press('Save');
  await refreshAt(200);
  expect([phone.system.sent, phone.stored('watchpoint/w1').marker.lastSide]).toEqual([[], 'above']);
});

test('a bad percent names the range, and leaving asks before it is lost', async () => {
  await openEditor({marker: sampleMarker({notify: false})});
  await type('Percent of median', '1500');
  await press('Save');
  expect(screen.getByText('Enter a whole number from 50 to 500.')).toBeOnTheScreen();
  await press('Back', 'Keep editing');
  expect(screen.getByLabelText('Percent of median')).toHaveDisplayValue('1500');
  await press('Back', 'Discard');
  expect(textOf(button('Marker'))).toBe('Marker Above 150% · notify off');
});

test('changing only Notify is saved, and on a stale cache the next crossing still notifies', async () => {
  phone.standIn.misbehave('drop', {times: 1});
  await openEditor({reading: scriptedReading(endingAt(100), START - 3 * DAY), marker: sampleMarker({notify: false, lastSideDate: '2026-11-19'})});
  await flip('Notify', true);
  await press('Save');
  expect(textOf(button('Marker'))).toContain('notify on');
  await refreshAt(200);
  expect(phone.system.sent).toHaveLength(1);
});

test('a crossing that could not be sent yet is dropped when Notify is switched off', async () => {
  Object.assign(phone.system, {permission: 'granted', failNotify: true});
  await openEditor({marker: sampleMarker({lastSide: 'above', pending: {flow: 155, date: '2026-11-22', pctOfMedian: 155, backBy: null}})});
  await flip('Notify', false);
  await press('Save');
  phone.system.failNotify = false;
  await refreshAt(160);
  expect(phone.system.sent).toEqual([]);
});

test('flow that went 400, 250, 140 between two checks sends one notification, which says that it is back below', async () => {
  phone.system.permission = 'granted';
  phone.store([{reading: scriptedReading(endingAt(100), START - 3 * DAY), marker: sampleMarker({lastSideDate: '2026-11-19'})}]);
  phone.standIn.script(sampleCell(0), {history: [...days(89, 100), 400, 250, 140]});
  await phone.launch();
  await refresh();
  expect(phone.system.sent.map(({body}) => body)).toEqual([
    '400% of recent median (400 m³/s) on 20 Nov. Flow was back below the marker on 22 Nov. This is modeled, not an official warning.',
  ]);
});

test('deleting a watchpoint removes its notification, and no other', async () => {
  phone.store([{}, {}]);
  ['w1', 'w2'].forEach(id => phone.system.tray.set(id, {}));
  await phone.launch();
  await openDetail();
  await confirm('Delete');
  expect([...phone.system.tray.keys()]).toEqual(['w2']);
});

describe('a marker says what is in its way', () => {
  const expectEverywhere = async (short, long) => {
    await phone.launch();
    expect(screen.getByText(long)).toBeOnTheScreen();
    await openDetail();
    expect(textOf(button('Marker'))).toBe(`Marker Above 150% · notify ${short}`);
    await press('Marker');
    expect(screen.getByText(long)).toBeOnTheScreen();
  };

  beforeEach(() => {
    phone.system.permission = 'granted';
    phone.store([{marker: sampleMarker()}], {backgroundEnabled: true});
  });

  (Platform.OS === 'android' ? test : test.skip)('a blocked channel', async () => {
    phone.system.blockChannel('markers');
    await expectEverywhere('blocked', /“Marker crossings” notifications are turned off/);
  });

  test('a task that the system refused', async () => {
    phone.system.ignoresRegistration = true;
    await expectEverywhere('on, but the system refused background checks', /did not accept the background task/);
  });

  test('no run that worked for 48 h, until one does', async () => {
    await phone.launch();
    phone.elapsed += 49 * HOUR;
    phone.standIn.misbehave('drop', {times: 1});
    await phone.runTaskFromColdStart();
    await expectEverywhere('on, but background checks have stalled', /No background check has worked for over 48 hours/);
    await press('Back', 'Back');
    await openTab('Settings');
    expect(screen.getByText(/^Last run: .*Refreshed 0 of 1\. Open-Meteo could not be reached\.$/)).toBeOnTheScreen();

    await phone.runTaskFromColdStart();
    await phone.launch();
    await openDetail();
    expect(textOf(button('Marker'))).toBe('Marker Above 150% · notify on');
  });
});

test('a marker can be removed', async () => {
  await openEditor({marker: sampleMarker()});
  await press('Remove marker');
  expect(await screen.findByText('Not set')).toBeOnTheScreen();
});

test('permission withdrawn in system settings shows on return to the front', async () => {
  phone.system.permission = 'granted';
  await openEditor({marker: sampleMarker()});
  expect(isOn('Notify')).toBe(true);
  phone.system.permission = 'denied';
  await phone.setAppState('active');
  expect(isOn('Notify')).toBe(false);
  await press('Back');
  expect(textOf(button('Marker'))).toBe('Marker Above 150% · notify blocked');
  await press('Back');
  expect(screen.getByText(/markers cannot notify you/)).toBeOnTheScreen();
});

test('tapping a notification opens its Detail, from a cold start and while running', async () => {
  phone.store([{name: 'Mill weir'}, {name: 'Old ferry'}]);
  phone.system.tapNotification('w2');
  await phone.launch({waitFor: 'Context'});
  expect(screen.getByRole('heading', {name: 'Old ferry'})).toBeOnTheScreen();
  await press('Back');
  await act(async () => phone.system.tapNotification('deleted'));
  expect(screen.queryByTestId('context-card')).toBeNull();
  await act(async () => phone.system.tapNotification('w2'));
  expect(screen.getByRole('heading', {name: 'Old ferry'})).toBeOnTheScreen();
});

test('tapping a notification while a note is being typed saves the note', async () => {
  phone.store([{name: 'Mill weir'}, {name: 'Old ferry'}]);
  await phone.launch();
  await openDetail();
  await press('Note');
  await type('Private note', 'Half a thought');
  await act(async () => phone.system.tapNotification('w2'));
  expect(await screen.findByRole('heading', {name: 'Old ferry'})).toBeOnTheScreen();
  expect([phone.stored('note/w1').text, phone.stored('note/w2')]).toEqual(['Half a thought', undefined]);
});
