import {range} from 'd3-array';

import {endingAt, sampleCell, sampleMarker, scriptedReading} from 'tests/sampleData';
import {DAY, HOUR, phone, START} from 'tests/support/phone';

const SUCCESS = 1;
const FAILED = 2;

const reading = scriptedReading(endingAt(100), START - DAY);
const watchpoints = (count, changes = {marker: sampleMarker()}) => range(count).map(() => ({reading, ...changes}));

/** The watchpoints that a run asks for, by number. */
const fetchedInRun = async () => {
  phone.standIn.requests = [];
  phone.elapsed += 12 * HOUR;
  await phone.runTaskFromColdStart();
  return phone.floodRequests().flatMap(({searchParams}) => {
    const [lats, lons] = ['latitude', 'longitude'].map(name => searchParams.get(name).split(',').map(Number));
    return lats.map((lat, at) => range(40).findIndex(index => sampleCell(index).lat === lat && sampleCell(index).lon === lons[at]) + 1);
  });
};

test('25 markers are checked as 1–20, then 21–25 and 1–15', async () => {
  phone.store(watchpoints(25));
  await phone.enableBackgroundChecks();
  expect(await fetchedInRun()).toEqual(range(1, 21));
  expect(await fetchedInRun()).toEqual([...range(21, 26), ...range(1, 16)]);
  expect((await fetchedInRun()).slice(0, 5)).toEqual(range(16, 21));
});

test('markers with notify on go first', async () => {
  phone.store([...watchpoints(22, {}), ...watchpoints(2)]);
  await phone.enableBackgroundChecks();
  expect(await fetchedInRun()).toEqual([23, 24, ...range(1, 19)]);
});

test('a clock set back starves nobody', async () => {
  phone.store(watchpoints(25));
  await phone.enableBackgroundChecks();
  await fetchedInRun();
  phone.clockError = -30 * DAY;
  expect(new Set([...(await fetchedInRun()), ...(await fetchedInRun())]).size).toBe(25);
});

test('a task that starts before the store has loaded waits for it', async () => {
  phone.store(watchpoints(1));
  phone.system.permission = 'granted';
  phone.standIn.script(sampleCell(0), endingAt(155));
  await phone.enableBackgroundChecks();
  phone.system.readGate = new Promise(resolve => setTimeout(resolve, 100));
  expect(await phone.runTaskFromColdStart()).toBe(SUCCESS);
  expect(phone.system.sent).toHaveLength(1);
  expect(phone.stored('settings').lastBackgroundRun).toBeGreaterThanOrEqual(START);
});

test('on a locked phone the task fails, and writes nothing', async () => {
  phone.store(watchpoints(1));
  await phone.enableBackgroundChecks();
  phone.system.failReads = true;
  phone.system.writes = [];
  expect(await phone.runTaskFromColdStart()).toBe(FAILED);
  expect([phone.system.writes, phone.standIn.requests]).toEqual([[], []]);
});

test('the task settles at its deadline, even if storage never answers', async () => {
  await phone.enableBackgroundChecks();
  phone.system.readGate = new Promise(() => undefined);
  await phone.boot();
  phone.module('index');
  jest.useFakeTimers({doNotFake: ['Date', 'performance']});
  const run = phone.runTask();
  jest.advanceTimersByTime(25_000);
  jest.useRealTimers();
  expect(await run).toBe(FAILED);
});

test('a run stops fetching before iOS’s limit, and what it missed goes first next time', async () => {
  phone.store(watchpoints(20));
  await phone.enableBackgroundChecks();
  // Ten cells time out, and then each alone takes 5 s.
  phone.standIn.misbehave('hang', {when: url => url.searchParams.get('latitude').includes(',')});
  phone.standIn.misbehave(right => new Promise(resolve => setTimeout(() => resolve(right), 5000)));
  phone.hurry(8);
  expect(await phone.runTaskFromColdStart()).toBe(FAILED);
  expect(phone.stored('settings').lastRunResult).toEqual({refreshed: 2, missed: 18, failure: 'interrupted'});
  phone.standIn.behave();
  expect(await fetchedInRun()).toEqual([...range(3, 21), 1, 2]);
});

test('40 markers, offline at every second run, are all checked within four runs, and the offline runs fail', async () => {
  phone.store(watchpoints(40));
  await phone.enableBackgroundChecks();
  const results = [];
  for (const isOffline of [true, false, true, false]) {
    phone.standIn.misbehave('drop', {times: Number(isOffline)});
    phone.elapsed += 12 * HOUR;
    results.push(await phone.runTaskFromColdStart());
  }
  expect(results).toEqual([FAILED, SUCCESS, FAILED, SUCCESS]);
  expect(range(1, 41).filter(number => phone.stored(`series/w${number}`).cache.fetchedAt < START)).toEqual([]);
});

test('a task left registered while the toggle is off fetches nothing', async () => {
  await phone.enableBackgroundChecks();
  phone.store(watchpoints(1), {backgroundEnabled: false});
  expect(await fetchedInRun()).toEqual([]);
});

test('an iOS background launch mounts the app, which fetches nothing until it comes to the front', async () => {
  phone.store(watchpoints(25));
  await phone.launch({appState: 'background'});
  expect(phone.floodRequests()).toEqual([]);
  await phone.setAppState('active');
  await phone.settle();
  expect(phone.floodRequests()).toHaveLength(3);
});
