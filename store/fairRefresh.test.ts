import {act, screen, waitFor} from '@testing-library/react-native';
import {range} from 'd3-array';
import fc from 'fast-check';

import {refusal} from 'standIn/reply';
import {endingAt, sampleCell, scriptedReading} from 'tests/sampleData';
import {cellsIn} from 'tests/support/faults';
import {HOUR, phone, START} from 'tests/support/phone';
import {button, openDetail, press, refresh, review, textOf} from 'tests/support/user';

const reading = scriptedReading(endingAt(120), START - HOUR);
const store = count => {
  phone.store(range(count).map(() => ({reading})));
  range(count).forEach(index => phone.standIn.script(sampleCell(index), endingAt(130)));
};

const SERVER_ERROR = refusal(500, 'Internal error');
const TOO_MANY = refusal(429, 'Minutely API request limit exceeded.');

const asksFor = index => url => {
  const [lats, lons] = ['latitude', 'longitude'].map(name => url.searchParams.get(name).split(',').map(Number));
  return lats.some((lat, at) => lat === sampleCell(index).lat && lons[at] === sampleCell(index).lon);
};
const notRefreshed = count => range(count).filter(index => phone.stored(`series/w${index + 1}`).cache.fetchedAt < START);
const refreshAll = () => phone.module('store/refresh').refreshAll();

test('with a 429 on each run’s second request, 20 watchpoints are refreshed in two runs, and Watchline counts the rest until then', async () => {
  store(20);
  await phone.launch();
  phone.standIn.misbehave(TOO_MANY, {times: 1, when: () => phone.floodRequests().length === 2});
  await refresh();
  expect(textOf('refresh-summary')).toBe('10 watchpoints could not be refreshed. Open-Meteo’s limit for the minute was reached.');
  phone.standIn.misbehave(TOO_MANY, {times: 1, when: () => phone.floodRequests().length === 4});
  await refresh();
  expect(notRefreshed(20)).toEqual([]);
  await refresh();
  expect(screen.queryByTestId('refresh-summary')).toBeNull();
});

test.each([
  ['answers 500', SERVER_ERROR],
  ['hangs', 'hang'],
])('when one of 10 cells %s, the other nine refresh, and it goes last and alone next time', async (_, fault) => {
  store(10);
  phone.standIn.misbehave(fault, {when: asksFor(0)});
  await phone.launch();
  phone.hurry(8);
  await refresh();
  expect(notRefreshed(10)).toEqual([0]);
  expect(textOf('refresh-summary')).toMatch(/^1 watchpoint could not be refreshed/);
  phone.standIn.requests = [];
  await refresh();
  expect(phone.floodRequests().map(cellsIn)).toEqual([9, 1]);
});

test('with a bad cell and a 429 on each run’s second request, the split is remembered, and the others are still served', async () => {
  store(3);
  await phone.boot();
  phone.standIn.misbehave(TOO_MANY, {when: () => phone.floodRequests().length === 2});
  phone.standIn.misbehave(SERVER_ERROR, {when: asksFor(0)});
  for (let run = 0; run < 4; run++) {
    phone.standIn.requests = [];
    await refreshAll();
  }
  expect(notRefreshed(3)).toEqual([0]);
});

test('when a request for 10 takes over 8 s, all ten refresh one by one', async () => {
  store(10);
  phone.standIn.misbehave('hang', {when: url => cellsIn(url) > 1});
  await phone.boot();
  phone.hurry(8);
  await refreshAll();
  expect(notRefreshed(10)).toEqual([]);
});

test.each([
  ['hangs', 'hang', 3],
  ['answers 500', SERVER_ERROR, 8],
  ['cannot be reached', 'drop', 1],
])('a service that %s ends a run of 60 soon, and the failure shows on them all', async (_, fault, requestCount) => {
  store(60);
  phone.standIn.misbehave(fault);
  await phone.launch();
  phone.hurry(20);
  await refresh();
  expect(phone.floodRequests()).toHaveLength(requestCount);
  expect(textOf('refresh-summary')).toMatch(/^60 watchpoints could not be refreshed/);
});

test('a failed refresh is tried again when the connection returns', async () => {
  store(2);
  await phone.launch();
  await act(async () => phone.system.setConnected(false));
  phone.standIn.misbehave('drop', {times: 1});
  await refresh();
  expect(textOf('refresh-summary')).toBe('2 watchpoints could not be refreshed. There was no connection.');
  await act(async () => phone.system.setConnected(true));
  await waitFor(() => expect(screen.queryByTestId('refresh-summary')).not.toBeOnTheScreen());
});

test('tries that were made offline use none of the quota', async () => {
  store(10);
  await phone.launch();
  phone.system.isConnected = false;
  phone.standIn.misbehave('drop', {times: 14});
  for (let tries = 0; tries < 15; tries++) {
    phone.standIn.quota.reset();
    await press('Refresh');
    await waitFor(() => expect(phone.floodRequests()).toHaveLength(tries + 1));
  }
  await phone.settle();
  expect(notRefreshed(10)).toEqual([]);
});

test('a cell that has lost its discharge is not asked for again at every return to the front', async () => {
  store(2);
  phone.standIn.script(sampleCell(0), {history: [null]});
  await phone.launch();
  await refresh();
  await phone.setAppState('active');
  await phone.settle();
  expect([phone.floodRequests().length, textOf('refresh-summary')]).toEqual([1, expect.stringContaining('no discharge for this cell')]);
});

test('a request that dies while the app is suspended blames no cell, and is tried again in front', async () => {
  store(2);
  await phone.launch();
  phone.standIn.misbehave('hang', {times: 1});
  phone.hurry(8);
  await press('Refresh');
  await waitFor(() => expect(phone.floodRequests()).toHaveLength(1));
  await phone.setAppState('background');
  await phone.settle();
  expect(textOf('refresh-summary')).toContain('The request was cut short.');
  await phone.setAppState('active');
  await phone.settle();
  expect([phone.floodRequests().map(cellsIn), notRefreshed(2)]).toEqual([[2, 2], []]);
});

test('while a long run waits for the quota, it shows its progress, and Detail’s Refresh and Review go through', async () => {
  store(140);
  await phone.launch();
  await press('Refresh');
  await screen.findByText('Refreshing: 120 of 140 done. Waiting up to a minute for Open-Meteo’s limit…');
  phone.standIn.script(sampleCell(0), endingAt(145));
  await openDetail();
  await press('Refresh');
  await waitFor(() => expect(textOf('context-card')).toContain('145 m³/s'));
  await press('Back');
  await review('Memphis');
  await press('Fetch river cell');
  expect(await screen.findAllByTestId('nearby-flow')).toHaveLength(1);
  expect(phone.standIn.rateLimited).toBe(0);
  await act(async () => phone.module('network/gate').interruptRequests());
  await phone.settle();
});

test('when a 429 ends a long run, the Refresh that waited on Detail makes its own request', async () => {
  store(30);
  await phone.launch();
  let refuse;
  phone.standIn.misbehave(() => new Promise(resolve => (refuse = () => resolve(TOO_MANY))), {times: 1});
  await press('Refresh');
  await openDetail();
  await press('Refresh');
  await waitFor(() => expect(refuse).toBeDefined());
  refuse();
  await phone.settle();
  await waitFor(() => expect(textOf(button('Refresh'))).toMatch(/Fetched/));
  expect([phone.floodRequests().map(cellsIn), notRefreshed(2)]).toEqual([[10, 1], [1]]);
});

test('a run that would pass the hour’s limit stops short of it, and says so', async () => {
  store(30);
  await phone.boot();
  phone.hurry(10);
  const {spendQuota} = phone.module('network/quota');
  spendQuota(4700);
  phone.elapsed += HOUR / 2;
  await refreshAll();
  expect([phone.floodRequests().length, phone.stored('series/w30').lastError]).toEqual([1, 'hour_limit']);
});

test('under any faults, no watchpoint starves and the quota is never passed', async () => {
  const faults = fc.record({
    count: fc.constantFrom(12, 45, 190),
    badCells: fc.uniqueArray(fc.nat(11), {maxLength: 4}),
    // Each run is cut off after so many requests, by one of these.
    runs: fc.array(fc.record({served: fc.integer({min: 0, max: 20}), fault: fc.constantFrom('drop', TOO_MANY, SERVER_ERROR)}), {minLength: 1, maxLength: 3}),
  });
  phone.hurry(15);
  await fc.assert(
    fc.asyncProperty(faults, async ({count, badCells, runs}) => {
      phone.system.storage.clear();
      phone.standIn.quota.reset();
      store(count);
      await phone.boot();
      // Every round gets at least one request through, which is all that the promise needs.
      const round = [...runs, {served: 1, fault: 'drop'}];
      for (let rounds = 0; rounds < 2 * count && notRefreshed(count).length > badCells.length; rounds++) {
        for (const {served, fault} of round) {
          Object.assign(phone.standIn, {requests: []}).behave();
          phone.standIn.misbehave(fault, {when: () => phone.floodRequests().length > served});
          badCells.forEach(index => phone.standIn.misbehave(SERVER_ERROR, {when: asksFor(index)}));
          await refreshAll();
        }
      }
      expect(notRefreshed(count)).toEqual([...badCells].sort((a, b) => a - b));
      expect([phone.standIn.quota.wasPassed, phone.standIn.rateLimited]).toEqual([false, 0]);
    }),
    {numRuns: 10, endOnFailure: true},
  );
});
