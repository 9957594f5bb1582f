import {screen} from '@testing-library/react-native';

import {phone} from 'tests/support/phone';
import {press, search, tap, textOf, type} from 'tests/support/user';

const SPOT = '45.3912, -122.2361';
const results = () => screen.queryAllByTestId('place-result').map(textOf);
const message = () => screen.getByLabelText('Place').props.accessibilityHint;

beforeEach(async () => {
  await phone.launch();
  await press('Add');
});

const expectNothingSent = async () => {
  await phone.settle();
  expect(phone.standIn.requests).toEqual([]);
};

test('coordinates and map links give one result, and are not sent', async () => {
  for (const text of [
    SPOT,
    '45.3912 −122.2361',
    '(45.3912,-122.2361)',
    '45,3912; -122,2361',
    '45.3912° N, 122.2361° W',
    '122.2361W 45.3912N',
    `45°23'28.3"N 122°14'10.0"W`,
    '45°23’28.3”N 122°14’10.0”W',
    '45°23′28.3″N 122°14′10.0″W',
    'N45 23.472 W122 14.166',
    '\u200f٤٥٫٣٩١٢، \u061c-١٢٢٫٢٣٦١',
    '४५.३९१२, -१२२.२३६१',
    '４５．３９１２，－１２２．２３６１',
    'geo:45.3912,-122.2361',
    `https://www.google.com/maps/place/Weir/@45.1,-122.1,12z/data=${'!4m6'.repeat(400)}!3d45.3912!4d-122.2361`,
    'https://maps.google.com/?q=45.3912,-122.2361',
    'Dropped pin\nhttps://maps.apple.com/?ll=45.3912,-122.2361&q=Dropped%20Pin',
    'https://www.openstreetmap.org/?mlat=45.3912&mlon=-122.2361#map=12/45.1/-122.1',
  ]) {
    await search(text);
    expect([text, ...results()]).toEqual([text, `${SPOT} North of the equator, west of Greenwich`]);
    expect(screen.queryByText(/centre of its map|not the words/)).toBeNull();
  }
  await expectNothingSent();
});

test.each([
  ['https://www.google.com/maps/@45.3912,-122.2361,12z', /this is the centre of its map/],
  [`Put-in at ${SPOT}, river left`, /not the words around them/],
])('%s says what was assumed', async (text, notice) => {
  await search(text);
  expect(results()).toEqual([expect.stringContaining(SPOT)]);
  expect(screen.getByText(notice)).toBeOnTheScreen();
  await expectNothingSent();
});

test('offline, a spot opens Review with its coordinates as label and name', async () => {
  phone.system.isConnected = false;
  phone.standIn.misbehave('drop');
  await type('Place', 'N45 23.472 W122 14.166');
  await tap(await screen.findByTestId('place-result'));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(SPOT);
  await expectNothingSent();
});

test('what is half typed or cannot be read is explained, and is not sent', async () => {
  for (const [text, cause] of [
    ['45.39', 'need a latitude and a longitude'],
    [`45°23'`, 'need a latitude and a longitude'],
    ['N45 23.4', 'need a latitude and a longitude'],
    ['https://maps.', 'Copy the coordinates'],
    ['geo:4', 'Copy the coordinates'],
    ['Weir https://maps.app.goo.gl/Xy12', 'it is not opened. Copy the coordinates from the map instead.'],
    ['-122.2361, 45.3912', 'Latitude comes first and is at most 90.'],
    ['45.39, 222.2', 'Longitude is at most 180.'],
    [`45°73'N 122°14'W`, 'under 60'],
    ['45.39N 122.2', 'Give both directions'],
    ['45.39N 12.2S', 'the other E or W'],
    ['45.39N -122.2W', 'not both'],
    ['45,39,122', 'do not read as one latitude and one longitude'],
    ['45.39, 7.1 to 45.5, 7.2', 'more than one spot'],
    [`geo:45.39,7.1?${'z'.repeat(2000)}`, '2000 for a map link'],
  ]) {
    await search(text);
    expect([text, message(), results()]).toEqual([text, expect.stringContaining(cause), []]);
  }
  await search('45.3912, -1');
  await expectNothingSent();
});

test('half-typed coordinates are a mistake only once submitted', async () => {
  await type('Place', '45.39');
  await screen.findByText(/need a latitude and a longitude/);
  expect(screen.getByLabelText('Place').props['aria-invalid']).toBe(false);
  await search('45.39');
  expect(screen.getByLabelText('Place').props['aria-invalid']).toBe(true);
});

test.each(['10115', '1010 Wien', 'Ten Mile 2'])('%s is an ordinary search, and finding nothing points to coordinates', async query => {
  expect(message()).toContain('coordinates or a map link');
  await search(query);
  expect(await screen.findByText('No places found, try a nearby town or landmark.')).toBeOnTheScreen();
  expect(screen.getByText(/copy its coordinates or link from a map/)).toBeOnTheScreen();
  expect(phone.standIn.requests[0].searchParams.get('name')).toBe(query);
});
