import fc from 'fast-check';

import {endingAt, sampleCell, sampleMarker} from 'tests/sampleData';
import {phone} from 'tests/support/phone';
import {RecordingGateway} from 'tests/support/RecordingGateway';
import {refresh} from 'tests/support/user';

const refreshAll = () => phone.module('store/refresh').refreshAll();

const step = fc.record({
  latest: fc.constantFrom(100, 149, 150, 151, 400),
  trouble: fc.constantFrom(null, null, null, 'server error', 'full disk', 'restart', 'notify fails, then restart'),
});

test('one notification a crossing, for any sequence of values, failures and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, {minLength: 4, maxLength: 9}), async steps => {
      const notifications = new RecordingGateway();
      const restart = () => phone.boot({'device/notifications': {notifications}});
      phone.standIn.quota.reset();
      phone.system.storage.clear();
      phone.store([{marker: sampleMarker({lastSide: null})}]);
      await restart();

      const seen = [];
      for (const {latest, trouble} of steps) {
        phone.standIn.script(sampleCell(0), endingAt(latest));
        phone.standIn.misbehave({status: 500, body: ''}, {times: Number(trouble === 'server error')});
        phone.system.failWrite = () => trouble === 'full disk';
        notifications.isFailing = trouble === 'notify fails, then restart';
        await refreshAll();
        phone.system.failWrite = () => false;
        notifications.isFailing = false;
        if (trouble?.endsWith('restart')) {
          await restart();
          await phone.module('store/refresh').refreshDue();
        }
        if (trouble !== 'server error' && trouble !== 'full disk') {
          seen.push(latest);
        }
      }

      const crossings = seen.filter((latest, index) => latest >= 150 && seen[index - 1] < 150);
      expect(notifications.calls.map(({body}) => parseInt(body))).toEqual(crossings);
    }),
    {numRuns: 40},
  );
});

test.each([1, 2, 3])('killed after write %d of a crossing, the tray ends with that one notification', async writes => {
  phone.store([{marker: sampleMarker()}]);
  phone.system.permission = 'granted';
  phone.standIn.script(sampleCell(0), endingAt(155));
  await phone.boot();
  phone.system.writesUntilKill = writes;
  void refreshAll();
  await phone.system.process.died;

  await phone.launch();
  expect([...phone.system.tray.keys()]).toEqual(['w1']);
  expect(phone.system.sent).toHaveLength(1);
  expect(phone.stored('watchpoint/w1').marker).toMatchObject({lastSide: 'above', pending: null, lastNotifiedAt: expect.any(Number)});
});

test('if the flag cannot be cleared, that process sends it once, and the next one replaces it', async () => {
  phone.store([{marker: sampleMarker({lastSide: 'above', pending: {flow: 155, date: '2026-11-22', pctOfMedian: 155, backBy: null}})}]);
  phone.system.permission = 'granted';
  phone.system.failWrite = () => true;
  await phone.launch();
  await refresh();
  await refresh();
  expect(phone.system.sent).toHaveLength(1);
  phone.system.failWrite = () => false;
  await phone.launch();
  expect(phone.system.tray.size).toBe(1);
  expect(phone.stored('watchpoint/w1').marker.pending).toBeNull();
});

test('without permission a crossing is tracked, and not recorded as notified', async () => {
  phone.store([{marker: sampleMarker()}]);
  phone.system.permission = 'denied';
  phone.standIn.script(sampleCell(0), endingAt(155));
  await phone.boot();
  await refreshAll();
  expect(phone.stored('watchpoint/w1').marker).toMatchObject({lastSide: 'above', pending: null, lastNotifiedAt: null});
});
