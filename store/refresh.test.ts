import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {range} from 'd3-array';

import {refusal} from 'standIn/reply';
import {days, endingAt, sampleCell, sampleMarker, scriptedReading} from 'tests/sampleData';
import {floodReply} from 'tests/support/arbitraries';
import {cellsIn, editDaily, editJson, editText} from 'tests/support/faults';
import {DAY, HOUR, phone, START} from 'tests/support/phone';
import {addPlace, confirm, openDetail, openTab, press, refresh, textOf, type} from 'tests/support/user';
import {FAILURE_CAUSES} from 'wording/failures';

const reading = scriptedReading(endingAt(120), START - HOUR);
const many = count => range(count).map(() => ({reading}));
const pullToRefresh = () => act(async () => fireEvent(screen.getByTestId('watchline'), 'refresh'));

describe('a bad reply', () => {
  test.each([
    ['a hang', 'hang', 'timeout'],
    ['an endless drip', 'drip', 'timeout'],
    ['3 MB of padding', editText(body => body + ' '.repeat(3e6)), 'garbled'],
    ['a cell 8,000 km away', editJson(reply => ({...reply, latitude: -16.925})), 'garbled'],
    ['a dropped connection', 'drop', 'unreachable'],
    ['400', refusal(400, 'Bad request'), 'rejected'],
    ['400, no data for this location', refusal(400, 'No data is available for this location'), 'no_river'],
    ['429', refusal(429, 'Too many requests'), 'rate_limited'],
    ['429 for the minute', refusal(429, 'Minutely API request limit exceeded. Please try again in one minute.'), 'minute_limit'],
    ['429 for the hour', refusal(429, 'Hourly API request limit exceeded. Please try again in the next hour.'), 'hour_limit'],
    ['429 for the day', refusal(429, 'Daily API request limit exceeded. Please try again tomorrow.'), 'day_limit'],
    ['500', refusal(500, 'Internal error'), 'server'],
    ['an HTML 502', {status: 502, body: '<html>Bad Gateway</html>'}, 'server'],
    ['a sign-in page from the Wi-Fi', {status: 200, body: '<html>Welcome</html>'}, 'garbled'],
    ['cut-off JSON', editText(body => body.slice(0, 900)), 'garbled'],
    ['a bare nan', editText(body => body.replace(/"river_discharge":\[[\d.]+/, '"river_discharge":[nan')), 'garbled'],
    ['no daily', editJson(({daily, ...rest}) => rest), 'garbled'],
    ['arrays of unequal length', editDaily(daily => ({river_discharge_p75: daily.river_discharge_p75.slice(1)})), 'garbled'],
    ['a bad date', editDaily(({time}) => ({time: time.with(5, '2026-02-30')})), 'garbled'],
    ['a repeated date', editDaily(({time}) => ({time: time.with(5, time[4])})), 'garbled'],
    ['all null', editDaily(() => ({river_discharge: days(122, null)})), 'no_river'],
    ['all negative', editDaily(() => ({river_discharge: days(122, -9999)})), 'no_river'],
    ['too many days', editJson(() => floodReply('2026-01-01', {river_discharge: days(401, 5)})), 'garbled'],
    ['the wrong number of cells', editJson(reply => [reply, reply]), 'garbled'],
  ])('%s names its cause, and loses nothing', async (_, fault, kind) => {
    phone.store([{reading, note: 'Gate code', marker: sampleMarker()}]);
    const before = ['watchpoint/w1', 'note/w1', 'series/w1'].map(key => phone.stored(key));
    await phone.launch();
    await openDetail();
    phone.hurry(8);
    phone.standIn.misbehave(fault, {times: 1});
    await refresh();

    expect(screen.getByText(`Refresh failed. ${FAILURE_CAUSES[kind]} Last good data:`, {exact: false})).toBeOnTheScreen();
    expect(textOf('context-card')).toContain('Latest 120 m³/s');
    expect([phone.stored('watchpoint/w1'), phone.stored('note/w1')]).toEqual(before.slice(0, 2));
    expect(phone.stored('series/w1')).toMatchObject({status: 'failed', lastError: kind, cache: before[2].cache});

    await refresh();
    expect(screen.queryByText(/Refresh failed/)).toBeNull();
  });

  test('one negative value is a missing day', async () => {
    phone.store([{reading}]);
    phone.standIn.script(sampleCell(0), {history: [...days(90, 100), 110, -5]});
    await phone.launch();
    await refresh();
    expect(textOf('watchpoint-row')).toMatch(/110 m³\/s.*Value for 21 Nov/);
  });

  test('stale and failed both show, and both survive a restart', async () => {
    phone.store([{reading: scriptedReading(endingAt(120), START - 2 * DAY)}]);
    phone.standIn.misbehave(refusal(500, 'Internal error'));
    await phone.launch();
    await phone.launch();
    expect(textOf('watchpoint-row')).toMatch(/120 m³\/s.*stale Refresh failed\./);
    expect(phone.floodRequests()).toHaveLength(1);
  });
});

describe('a run', () => {
  test('pull to refresh fetches every watchpoint, ten cells a request and one request at a time', async () => {
    phone.store(many(25));
    range(25).forEach(index => phone.standIn.script(sampleCell(index), endingAt(200 + index)));
    await phone.launch();
    await pullToRefresh();
    await phone.settle();
    expect(phone.floodRequests().map(cellsIn)).toEqual([10, 10, 5]);
    expect(phone.standIn.mostOutstanding).toBe(1);
    expect(range(25).map(index => phone.stored(`series/w${index + 1}`).cache.context.latest)).toEqual(range(200, 225));
  });

  test.each([
    ['is rejected', refusal(400, 'Bad request')],
    ['has too few cells', editJson(cells => cells.slice(1))],
    ['has its cells out of order', editJson(cells => cells.reverse())],
  ])('when a request for several cells %s, they are asked for one by one', async (_, fault) => {
    phone.store(many(3));
    range(3).forEach(index => phone.standIn.script(sampleCell(index), endingAt(200 + index)));
    phone.standIn.misbehave(fault, {when: url => cellsIn(url) > 1});
    await phone.launch();
    await refresh();
    expect(phone.floodRequests().map(cellsIn)).toEqual([3, 1, 1, 1]);
    expect(screen.getAllByTestId('watchpoint-row').map(row => /\d+ m³/.exec(textOf(row))[0])).toEqual(['200 m³', '201 m³', '202 m³']);
  });

  test('watchpoints that share a cell cost one cell', async () => {
    const {lat: cellLat, lon: cellLon} = sampleCell(0);
    phone.store([...many(10), {reading, cellLat, cellLon}]);
    phone.standIn.script(sampleCell(0), endingAt(222));
    await phone.launch();
    await refresh();
    expect(phone.floodRequests().map(cellsIn)).toEqual([10]);
    expect(['w1', 'w11'].map(id => phone.stored(`series/${id}`).cache.context.latest)).toEqual([222, 222]);
  });

  test('coming to the front refreshes only what is due', async () => {
    phone.store([{reading}, {reading: scriptedReading(endingAt(100), START - 13 * HOUR)}]);
    await phone.launch();
    await phone.setAppState('background');
    await phone.setAppState('active');
    await phone.settle();
    expect(phone.floodRequests().map(url => Number(url.searchParams.get('longitude')))).toEqual([sampleCell(1).lon]);
  });

  test('a label that moves by 0.001° on the day of a crossing is the same river, and notifies', async () => {
    phone.store([{reading, marker: sampleMarker()}]);
    phone.system.permission = 'granted';
    phone.standIn.script(sampleCell(0), endingAt(155));
    phone.standIn.misbehave(editJson(reply => ({...reply, latitude: 55.026})));
    await phone.launch();
    await openDetail();
    await refresh();
    expect(textOf('context-card')).toMatch(/cell 55\.026, 60\.025/i);
    expect(phone.system.sent).toHaveLength(1);
  });

  test('a phone is told to keep no request on disk', async () => {
    await phone.launch();
    await addPlace('Bonn');
    expect([...new Set(phone.standIn.cacheControls)]).toEqual(['no-store']);
  });

  test('the pull-to-refresh spinner is on by the end of the pull’s own event', async () => {
    phone.store(many(1));
    await phone.launch();
    const isSpinning = () => screen.getByTestId('watchline').props.refreshControl.props.refreshing;
    fireEvent(screen.getByTestId('watchline'), 'refresh');
    expect(isSpinning()).toBe(true);
    await waitFor(() => expect(isSpinning()).toBe(false));
  });
});

describe('during a refresh', () => {
  const whileRefreshing = async action => {
    phone.store([{reading, note: 'Gate code', marker: sampleMarker()}, {reading}]);
    phone.system.permission = 'granted';
    phone.standIn.script(sampleCell(0), endingAt(155));
    await phone.enableBackgroundChecks();
    await phone.launch();
    const {arrived, release} = phone.standIn.hold();
    await pullToRefresh();
    await act(() => arrived);
    await action();
    release();
    await phone.settle();
  };

  test('a deleted watchpoint stays deleted, and does not notify', async () => {
    await whileRefreshing(async () => {
      await openDetail();
      await confirm('Delete');
    });
    expect([...phone.system.storage.keys()].sort()).toEqual(['sample/season/w2', 'sample/series/w2', 'sample/settings', 'sample/watchpoint/w2']);
    expect(phone.system.sent).toEqual([]);
  });

  test('a new name and note survive', async () => {
    await whileRefreshing(async () => {
      await openDetail();
      await press('Edit name');
      await type('Name', 'Mill weir');
      await press('Save', 'Note');
      await type('Private note', 'New code');
      await press('Back');
    });
    expect([phone.stored('watchpoint/w1').name, phone.stored('note/w1').text]).toEqual(['Mill weir', 'New code']);
    expect(phone.system.sent).toEqual([expect.objectContaining({title: expect.stringContaining('Mill weir')})]);
  });

  test('an edited marker survives, and is the one that the reply is checked against', async () => {
    await whileRefreshing(async () => {
      await openDetail();
      await press('Marker');
      await type('Percent of median', '200');
      await press('Save');
    });
    expect(phone.stored('watchpoint/w1').marker).toMatchObject({pct: 200, lastSide: 'below'});
    expect(phone.system.sent).toEqual([]);
  });

  test('"Delete all data" drops the work in flight, the background run included', async () => {
    let task;
    await whileRefreshing(async () => {
      await act(async () => void (task = phone.runTask()));
      await openTab('Settings');
      await confirm('Delete all data');
    });
    await act(() => task);
    expect([phone.system.storage.size, phone.system.registered.size, phone.system.sent.length]).toEqual([0, 0, 0]);
  });

  test('the background task shares the request of a pull to refresh, and the crossing notifies once', async () => {
    let task;
    await whileRefreshing(() => act(async () => void (task = phone.runTask())));
    await act(() => task);
    expect([phone.floodRequests().length, phone.system.sent.length]).toEqual([1, 1]);
  });
});

describe('a wrong clock', () => {
  test.each([5, -5])('set by %d days, it moves no value across the divider, and the data is refreshed', async error => {
    phone.store([{reading, marker: sampleMarker()}]);
    phone.standIn.script(sampleCell(0), endingAt(130));
    phone.standIn.misbehave('drop', {times: 1});
    phone.clockError = error * DAY;
    await phone.launch();
    expect(textOf('watchpoint-row')).toMatch(/120 m³\/s.*Value for 22 Nov.*stale/);

    await openDetail();
    await refresh();
    expect(textOf('context-card')).toContain('Latest 130 m³/s 22 Nov');
    expect(screen.getByText('Forecast from 23 Nov')).toBeOnTheScreen();

    phone.clockError = 0;
    await phone.launch();
    expect(textOf('watchpoint-row')).not.toContain('stale');
  });
});
