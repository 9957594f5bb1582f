import {exec} from 'node:child_process';

import {refusal} from 'standIn/reply';
import {StandIn} from 'standIn/server';
import {editJson, isSeasonRequest} from 'tests/support/faults';

let standIn;

beforeEach(async () => (standIn = await new StandIn().start()));
afterEach(() => standIn.stop());

// Always against the stand-in: no test may reach the real service.
const checkLive = () =>
  new Promise(resolve =>
    exec('npm run --silent check:live', {env: {...process.env, EXPO_PUBLIC_STAND_IN_URL: standIn.url, no_proxy: '127.0.0.1'}}, (error, stdout, stderr) =>
      resolve({code: error?.code ?? 0, output: stdout + stderr}),
    ),
  );

test('it makes each kind of request once, and finds that the stand-in agrees', async () => {
  const {code, output} = await checkLive();
  expect(output).toContain('13 of 13 assumptions hold.');
  expect([code, standIn.requests.map(url => url.searchParams.get('latitude')?.split(',').length ?? 'search')]).toEqual([0, ['search', 1, 3, 25, 1]]);
});

test('it names what differs, and goes on', async () => {
  standIn.misbehave(
    editJson(reply => ({...reply, latitude: 50.75})),
    {when: url => url.searchParams.get('latitude') === '50.73743'},
  );
  standIn.misbehave(refusal(400, 'Out of range'), {when: isSeasonRequest});
  const {code, output} = await checkLive();
  expect([code, output.match(/DIFFERS.*/g)]).toEqual([1, [expect.stringMatching(/nearest cell.*found: 50\.750/), expect.stringContaining('Open-Meteo refused the request.')]]);
});

test('with no network it says so, and fails', async () => {
  standIn.misbehave('drop');
  const {code, output} = await checkLive();
  expect([code, output]).toEqual([2, expect.stringContaining('Open-Meteo could not be reached. Check the network connection')]);
});
