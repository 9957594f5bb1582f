import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {BackHandler, Modal, Share} from 'react-native';

import {days, endingAt, sampleMarker, scriptedReading} from 'tests/sampleData';
import {DAY, phone, START} from 'tests/support/phone';
import {button, confirm, flip, isOn, openDetail, openTab, press, tap, textOf, type} from 'tests/support/user';

describe('Note', () => {
  beforeEach(async () => {
    phone.store([{note: 'Old'}]);
    await phone.launch();
    await openDetail();
    await press('Note');
  });

  test('saves on leaving, and shows in the preview', async () => {
    await type('Private note', 'Gauge\n at the bridge');
    await press('Back');
    expect(textOf(button('Note'))).toBe('Note Gauge at the bridge');
    expect(phone.stored('note/w1').text).toBe('Gauge\n at the bridge');
  });

  test('saves after a pause in typing, and can be emptied', async () => {
    await type('Private note', '');
    await waitFor(() => expect(phone.stored('note/w1').text).toBe(''));
  });

  test('saves at once when the app leaves the front', async () => {
    await type('Private note', 'Half a thou');
    await phone.setAppState('background');
    expect(phone.stored('note/w1').text).toBe('Half a thou');
  });

  test('a change made elsewhere meanwhile is kept beside the typed text, and both are shown', async () => {
    await act(() => phone.module('store/notes').saveNote('w1', 'Newer, from the other tab', 'Old'));
    await type('Private note', 'Old!');
    expect(await screen.findByText(/also changed elsewhere/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Newer, from the other tab\n\nOld!');
    await type('Private note', 'Newer');
    await press('Back');
    expect(phone.stored('note/w1').text).toBe('Newer');
  });

  test('over 2000 characters it says so, cuts nothing, and asks before leaving', async () => {
    await type('Private note', 'a'.repeat(2001));
    expect(screen.getByText(/over 2000 characters, so it is not saved/)).toBeOnTheScreen();
    await press('Back', 'Keep editing');
    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('a'.repeat(2001));
    await press('Back', 'Discard');
    expect(textOf(button('Note'))).toBe('Note Old');
  });
});

describe('Compare', () => {
  test('Detail adds and removes, filling the lowest free slot', async () => {
    phone.store([{}, {compareSlot: 1}, {compareSlot: 3}]);
    await phone.launch();
    await openDetail();
    await press('Add to compare');
    expect(phone.stored('watchpoint/w1').compareSlot).toBe(2);
    await press('Remove from compare');
    expect(phone.stored('watchpoint/w1').compareSlot).toBeNull();
  });

  test('rivers of any size share one percent axis and one date axis, and one with no median says why', async () => {
    const scaled = (size, fetchedAt = START) => scriptedReading({history: [...days(91, size), size * 2], median: days(30, size * 1.5)}, fetchedAt);
    const readings = [scaled(2), scaled(20_000), scaled(50, START - 5 * DAY), scriptedReading({history: days(92, 0)}, START)];
    phone.store(readings.map((reading, index) => ({reading, compareSlot: index + 1})));
    phone.standIn.misbehave('drop');
    await phone.launch();
    await openTab('Compare');
    const rows = screen.getAllByTestId('compare-row');
    const [brook, river, older] = rows.slice(0, 3).map(row => within(row).getByTestId('plot-history', {includeHiddenElements: true}).props.d);
    expect(brook).toBe(river);
    expect(brook.match(/[ML]/g)).toHaveLength(30);
    expect(parseFloat(older.slice(1))).toBeLessThan(parseFloat(brook.slice(1)));
    expect(textOf(rows[0])).toMatch(/High relative.*Today 100% 0% 200% 19 Oct 22 Dec$/);
    expect(textOf(rows[2])).toMatch(/stale.*Forecast from 18 Nov 100% 0% 200% 19 Oct 22 Dec$/);
    expect(textOf(rows[3])).toContain('No percent to draw: the recent median is zero.');
  });
});

test('on Compare one spike does not flatten the others: the axis stops at 500%, and the line that leaves it is marked', async () => {
  const readings = [scriptedReading({history: [...days(80, 1), 42, ...days(11, 1)]}, START), scriptedReading(endingAt(200), START)];
  phone.store(readings.map((reading, index) => ({reading, compareSlot: index + 1})));
  await phone.launch();
  await openTab('Compare');
  const rows = screen.getAllByTestId('compare-row');
  expect(rows.map(textOf)).toEqual([expect.stringMatching(/ 500% .*Off the chart: peaked at 4,200% on 11 Nov\.$/), expect.stringMatching(/ 500% 24 Oct 22 Dec$/)]);
  expect(rows.map(row => within(row).queryAllByTestId('plot-overflow', {includeHiddenElements: true}).length)).toEqual([1, 0]);
});

test('Edit name asks before it discards', async () => {
  phone.store([{}]);
  await phone.launch();
  await openDetail();
  await press('Edit name');
  await type('Name', 'Mill weir');
  await press('Back', 'Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mill weir');
  await press('Back', 'Discard');
  expect(screen.getByRole('heading', {name: 'Reach 1'})).toBeOnTheScreen();
});

describe('a second tap, meant for what lay beneath,', () => {
  test.each([
    ['Delete all data', () => openTab('Settings').then(() => press('Delete all data'))],
    ['Delete', () => openDetail().then(() => press('Delete'))],
    ['Remove marker', () => openDetail().then(() => press('Marker'))],
    [
      'Discard',
      () =>
        openDetail()
          .then(() => press('Edit name'))
          .then(() => type('Name', 'Mill weir'))
          .then(() => press('Back')),
    ],
  ])('does not press %s', async (label, open) => {
    phone.store([{marker: sampleMarker()}]);
    await phone.launch();
    // On a busy machine, drawing alone could outlast the guard.
    const letTimePass = phone.holdTimers(delay => delay >= 400 && delay <= 500);
    await open();
    await tap(button(label));
    await phone.settle();
    expect([button(label).props.accessibilityState.disabled, phone.system.writes]).toEqual([true, []]);
    await act(async () => letTimePass());
    expect(button(label)).toBeEnabled();
  });
});

test('a dialog is no native modal, and Android’s Back closes it alone', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  phone.store([{}]);
  await phone.launch();
  await openDetail();
  await press('Delete');
  expect([screen.UNSAFE_queryByType(Modal), screen.queryByTestId('headline')]).toEqual([null, null]);
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByTestId('confirm-dialog')).toBeNull();
  expect(screen.getByTestId('headline')).toBeOnTheScreen();
});

test('a share sheet that fails says so', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity.'));
  phone.store([{}]);
  await phone.launch();
  await openDetail();
  await press('Share', 'Share');
  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

describe('Settings', () => {
  const openSettings = async () => {
    await phone.launch();
    await openTab('Settings');
  };

  test('the task is registered only while the toggle is on, and the last run shows', async () => {
    await openSettings();
    expect([isOn('Background checks'), screen.queryAllByText('Last run: never').length]).toEqual([false, 1]);
    await flip('Background checks', true);
    await phone.settle();
    await phone.runTaskFromColdStart();
    await openSettings();
    expect(screen.getByText(/^Last run: 2\d Nov, \d\d:\d\d\. There was nothing to check\.$/)).toBeOnTheScreen();
    await flip('Background checks', false);
    await phone.settle();
    expect(phone.system.registered.size).toBe(0);
  });

  test('the switch moves within the event that flips it, or a phone would force it back', async () => {
    await openSettings();
    fireEvent(screen.getByRole('switch'), 'valueChange', true);
    expect(isOn('Background checks')).toBe(true);
    await waitFor(() => expect(phone.system.registered.size).toBe(1));
    await phone.settle();
  });

  test('a registration that the system lost is made again at start, and one that it refuses is reported', async () => {
    phone.store([], {backgroundEnabled: true});
    phone.system.ignoresRegistration = true;
    await openSettings();
    expect(screen.getByText(/The system did not accept the background task/)).toBeOnTheScreen();
    phone.system.ignoresRegistration = false;
    await openSettings();
    expect(phone.system.registered.size).toBe(1);
  });

  test('where background tasks are restricted, the toggle is disabled and says why', async () => {
    phone.system.isRestricted = true;
    await openSettings();
    expect(screen.getByText(/not available in a browser, Expo Go/)).toBeOnTheScreen();
    const {disabled, enabled} = screen.getByRole('switch').props;
    expect(disabled ?? !enabled).toBe(true);
  });

  test('"Delete all data" empties storage, unregisters the task and clears notifications', async () => {
    phone.store([{note: 'Gate code', marker: sampleMarker(), reading: scriptedReading(endingAt(100), START)}], {backgroundEnabled: true});
    phone.storeRaw({'sample/watchpoint/damaged': '{'});
    phone.system.tray.set('w1', {});
    await openSettings();
    await confirm('Delete all data');
    expect([phone.system.storage.size, phone.system.registered.size, phone.system.tray.size, isOn('Background checks')]).toEqual([0, 0, 0, false]);
    await openTab('Watchline');
    expect(screen.getByText('No watchpoints yet')).toBeOnTheScreen();
  });

  test('About gives the limitations, the credits and what is sent', async () => {
    await openSettings();
    await press('About and limitations');
    [/not an official gauge/, /place names that you search for.*coordinates.*IP address.*90 days/, /GloFAS, Copernicus.*GeoNames.*CC BY 4\.0/].forEach(words =>
      expect(screen.getByText(words)).toBeOnTheScreen(),
    );
  });
});

test('an error while drawing shows an error screen, and Retry brings the app back with its data', async () => {
  phone.store([{}]);
  await phone.launch();
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => undefined),
    jest.spyOn(phone.module('wording/bands'), 'explainBand').mockImplementation(() => {
      throw new Error('A bug.');
    }),
  ];
  await openDetail();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  spies.forEach(spy => spy.mockRestore());
  await press('Retry');
  await phone.settle();
  expect(textOf('watchpoint-row')).toContain('Reach 1');
});
