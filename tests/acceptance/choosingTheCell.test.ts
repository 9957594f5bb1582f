import {act, fireEvent, screen} from '@testing-library/react-native';

import {refusal} from 'standIn/reply';
import {days} from 'tests/sampleData';
import {isLookAround} from 'tests/support/faults';
import {phone} from 'tests/support/phone';
import {button, lookAroundFrom, press, review, tap, textOf, type} from 'tests/support/user';

const offers = () => screen.queryAllByTestId('nearby-flow');
const nearestRow = () => screen.getByRole('radio', {name: /nearest/});

test('a ditch beside a great river: the ditch stays selected, and the river is offered', async () => {
  await lookAroundFrom('Memphis');
  expect(textOf('cell-card')).toMatch(/Latest 0\.\d\d m³\/s.*minor stream/);
  expect(nearestRow()).toBeChecked();
  expect(offers().map(textOf)).toEqual([expect.stringMatching(/^Very large river About [\d,]{5,6} m³\/s on average · 3\.6 km$/)]);
  expect(phone.floodRequests().map(url => url.searchParams.get('latitude').split(',').length)).toEqual([1, 25]);

  await tap(offers()[0]);
  await screen.findByText('35.125, -90.075');
  expect(textOf('cell-card')).toMatch(/Latest [\d,]{5,6} m³\/s/);
  await press('Save');
  expect(textOf(await screen.findByTestId('context-card'))).toContain('cell 35.125, -90.075');
  expect(screen.queryByTestId('river-question')).toBeNull();
});

test('a null coastal cell cannot be saved, but the river inland can', async () => {
  await lookAroundFrom('Kemaman');
  expect(screen.getByText('No modeled river here')).toBeOnTheScreen();
  expect(textOf('cell-card')).toContain('Cell 4.225, 103.425 · 1.6 km from the place');
  expect(button('Save')).toBeDisabled();
  await tap(offers()[0]);
  await screen.findByText('Cell may represent a different river.');
  expect(textOf('cell-card')).toContain('Cell 4.225, 103.375 · 7.2 km from the place');
  expect(button('Save')).toBeEnabled();
  await tap(nearestRow());
  expect(button('Save')).toBeDisabled();
});

test('open sea has no river and no offers', async () => {
  await lookAroundFrom('Funafuti');
  expect(screen.getByText('No modeled river here')).toBeOnTheScreen();
  expect([offers(), button('Save').props.accessibilityState.disabled]).toEqual([[], true]);
});

test('dry land all round has no list, and can be saved', async () => {
  await lookAroundFrom('Tamanrasset');
  expect(screen.queryByText('Which river do you mean?')).toBeNull();
  await press('Save');
  expect(textOf(await screen.findByTestId('headline'))).toContain('no modeled flow');
});

test('a river across the date line is offered and saved', async () => {
  await lookAroundFrom('Waiyevo');
  await tap(offers()[0]);
  await screen.findByText('-16.775, 179.925');
  await press('Save');
  expect(textOf(await screen.findByTestId('context-card'))).toContain('cell -16.775, 179.925 · 9.9 km');
});

test('two rivers of similar size cannot be told apart, so Detail keeps its standing caution', async () => {
  await lookAroundFrom('Passau');
  expect(offers()).toEqual([]);
  await press('Save');
  expect(await screen.findByText(/a cell may represent a different nearby river/)).toBeOnTheScreen();
});

test('a failed look-around is a quiet line with a retry, and does not block Save', async () => {
  phone.standIn.misbehave(refusal(500, 'Internal error'), {when: isLookAround, times: 1});
  await lookAroundFrom('Memphis');
  expect(screen.getByText('Could not check for other flows nearby.')).toBeOnTheScreen();
  expect(button('Save')).toBeEnabled();
  await press('Retry');
  expect(await screen.findAllByTestId('nearby-flow')).toHaveLength(1);
});

test('fast switching between offers shows and saves only the last', async () => {
  await lookAroundFrom('Kemaman');
  const {arrived, release} = phone.standIn.hold();
  await tap(offers()[0]);
  await act(() => arrived);
  expect(button('Save')).toBeDisabled();
  for (const index of [1, 0, 1, 0, 1, 0, 1]) {
    await tap(offers()[index]);
  }
  release();
  await screen.findByText('4.275, 103.375');
  await press('Save');
  expect(textOf(await screen.findByTestId('context-card'))).toMatch(/cell 4\.275, 103\.375/);
  expect(phone.standIn.rateLimited).toBe(0);
});

test('an offer that fails, or turns out to have no discharge, cannot be saved', async () => {
  await lookAroundFrom('Memphis');
  phone.standIn.misbehave('drop', {times: 1});
  phone.standIn.script({lat: 35.125, lon: -90.075}, {history: days(92, null)});
  await tap(offers()[0]);
  await screen.findByText('Open-Meteo could not be reached. Try again.');
  expect(button('Save')).toBeDisabled();
  await press('Fetch river cell');
  await screen.findByText('No modeled river here');
  expect(button('Save')).toBeDisabled();
});

test.each([
  [refusal(429, 'Too many requests'), 'Open-Meteo had too many requests. Try again in a minute.'],
  [refusal(400, 'No data is available for this location'), 'No modeled river here'],
])('a refused fetch says why, and saves nothing', async (fault, message) => {
  await phone.launch();
  await review('Bonn');
  phone.standIn.misbehave(fault);
  await press('Fetch river cell');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect([button('Save').props.accessibilityState.disabled, phone.system.writes]).toEqual([true, []]);
});

test('a blank name is refused, a name is trimmed, and a double tap saves once', async () => {
  await lookAroundFrom('Bonn');
  await type('Name', '   ');
  await press('Save');
  expect(screen.getByText('Enter a name of 1–40 characters.')).toBeOnTheScreen();
  await type('Name', '  Old   bridge ');
  const save = button('Save');
  await act(async () => [save, save].forEach(target => fireEvent.press(target)));
  await screen.findByTestId('context-card');
  await press('Back');
  expect(textOf('watchpoint-row')).toMatch(/^Old bridge \d/);
  expect(phone.system.writes.filter(key => key.includes('watchpoint'))).toHaveLength(1);
});
