import {act, screen} from '@testing-library/react-native';

import {refusal} from 'standIn/reply';
import {phone} from 'tests/support/phone';
import {press, search, tap, textOf, type} from 'tests/support/user';

const results = async () => (await screen.findAllByTestId('place-result')).map(textOf);
const queries = () => phone.standIn.requests.map(url => url.searchParams.get('name'));

beforeEach(async () => {
  await phone.launch();
  await press('Add');
});

test.each([
  ['Bonn ', ['Bonn, North Rhine-Westphalia, Germany 50.7374, 7.0982']],
  ['  dusselDORF', ['Düsseldorf, North Rhine-Westphalia, Germany 51.2217, 6.7762']],
  ['Elephant & Castle', ['Elephant & Castle, England, United Kingdom 51.4944, -0.1004']],
  ['Singapore', ['Singapore 1.2897, 103.8501']],
  ['Makoua', ['Makoua, CG 0.0000, 15.6333']],
  ['Anchorage, Maryland', ['Anchorage, Anne Arundel, Maryland, United States 38.9440, -76.4736', 'Anchorage, Talbot, Maryland, United States 38.7957, -76.1383']],
])('%j finds its place', async (query, expected) => {
  await search(query);
  expect(await results()).toEqual(expected);
});

test.each([
  ['New York, NY', 'New York', 'New York, United States 40.7143, -74.0060'],
  ['Portland Oregon', 'Portland, Oregon', 'Portland, Oregon, United States 45.5234, -122.6762'],
])('%s is tried once more as %s, and the screen says so', async (query, rephrased, place) => {
  await search(query);
  expect(await results()).toEqual([place]);
  expect(screen.getByText(`Nothing matched “${query}”. Showing results for “${rephrased}”.`)).toBeOnTheScreen();
});

test('a query stays text in the URL', async () => {
  await search('a#b&count=1+%20');
  expect(await screen.findByText('No places found, try a nearby town or landmark.')).toBeOnTheScreen();
  expect(phone.standIn.requests.map(url => [...url.searchParams.values()])).toEqual([['a#b&count=1+%20', '10', 'en', 'json']]);
});

test('a label over 40 characters is shortened for the name', async () => {
  await search('Düsseldorf');
  await tap(await screen.findByTestId('place-result'));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Düsseldorf, North Rhine-Westphalia');
});

test('it searches after a pause in typing', async () => {
  await type('Place', 'Bo');
  await type('Place', 'Bonn');
  await results();
  expect(queries()).toEqual(['Bonn']);
});

test('a query of the wrong length is explained, kept, and not sent', async () => {
  await search(' B ');
  expect(screen.getByText('Type at least 2 characters.')).toBeOnTheScreen();
  await search('a'.repeat(101));
  expect(screen.getByText(/Use at most 100 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Place')).toHaveDisplayValue('a'.repeat(101));
  expect(queries()).toEqual([]);
});

test('a late reply to an older query is dropped', async () => {
  const {arrived, release} = phone.standIn.hold();
  await search('Bonn');
  await act(() => arrived);
  await search('Passau');
  await results();
  release();
  await phone.settle();
  expect(await results()).toEqual([expect.stringMatching(/^Passau/)]);
});

test.each([
  ['offline', 'drop', false, 'Search needs a connection.'],
  ['refused', refusal(503, 'Overloaded'), true, 'Open-Meteo had a server error. Try again.'],
])('when %s, it says so and can retry', async (_, fault, isConnected, message) => {
  phone.system.isConnected = isConnected;
  phone.standIn.misbehave(fault, {times: 1});
  await search('Bonn');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  await press('Retry');
  expect(await results()).toHaveLength(1);
});

test('NetInfo is told not to poll before it is used, and a wrong "offline" stops no request', async () => {
  phone.system.isConnected = false;
  await search('Bonn');
  expect(await results()).toHaveLength(1);
  const [options] = phone.system.netInfoCalls;
  expect([Object.keys(options), options.reachabilityShouldRun()]).toEqual([['reachabilityShouldRun'], false]);
});
