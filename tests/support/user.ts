import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {phone} from 'tests/support/phone';

// The tab bar and TanStack Query finish their updates on short timers.
const pause = (milliseconds = 80) => act(() => new Promise(resolve => setTimeout(resolve, milliseconds)));

export const button = name => screen.getAllByRole('button', {name}).at(-1);

export const press = async (...names) => {
  for (const name of names) {
    await waitFor(() => expect(button(name)).toBeEnabled());
    await act(async () => fireEvent.press(button(name)));
    await pause(0);
  }
};

export const tap = element => act(async () => fireEvent.press(element));

export const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

export const flip = (label, isOn) => act(async () => fireEvent(screen.getByRole('switch', {name: label}), 'valueChange', isOn));

export const isOn = label => {
  const {value, on} = screen.getByRole('switch', {name: label}).props;
  return value ?? on;
};

export const openTab = async name => {
  await tap(screen.getAllByText(name).at(-1));
  await pause();
};

export const search = async query => {
  await type('Place', query);
  await act(async () => fireEvent(screen.getByLabelText('Place'), 'submitEditing'));
};

export const review = async query => {
  await press('Add');
  await search(query);
  await tap((await screen.findAllByTestId('place-result'))[0]);
};

export const fetchCellFor = async query => {
  await phone.launch();
  await review(query);
  await press('Fetch river cell');
  await screen.findByText(/from the place$/);
};

export const lookAroundFrom = async query => {
  await fetchCellFor(query);
  await waitFor(() => expect(screen.queryByText(/Looking for other flows/)).not.toBeOnTheScreen());
};

export const addPlace = async query => {
  await review(query);
  await press('Fetch river cell', 'Save');
  await screen.findByTestId('context-card');
};

export const openDetail = async (row = 0) => tap((await screen.findAllByTestId('watchpoint-row'))[row]);

export const refresh = async () => {
  await press('Refresh');
  await phone.settle();
};

export const confirm = async label => {
  await press(label);
  expect(screen.getByTestId('confirm-dialog')).toBeOnTheScreen();
  await press(label);
  await waitFor(() => expect(screen.queryByTestId('confirm-dialog')).not.toBeOnTheScreen());
  await pause();
};

/** Drags from the middle of the ribbon to a share of its width. */
export const dragTo = async share => {
  const {width} = screen.getByTestId('ribbon').props.style;
  const at = (x, state) => ({x: x * width, state});
  await act(async () => fireGestureHandler(getByGestureTestId('ribbon-drag'), [at(0.5, State.BEGAN), at(0.5, State.ACTIVE), at(share, State.ACTIVE), at(share, State.END)]));
  await phone.settle();
};

const textsIn = node => (typeof node === 'string' ? node : node.children.map(textsIn).join(node.type === 'Text' ? '' : ' '));

/** What an element reads as, without its icons. */
export const textOf = element =>
  textsIn(typeof element === 'string' ? screen.getByTestId(element) : element)
    .replace(/\p{Co}/gu, '')
    .replace(/ +/g, ' ')
    .trim();

/** Waits until past years have arrived, or failed to. */
export const seasonText = async () => {
  await waitFor(() => expect(textOf('season')).not.toMatch(/^Comparing/));
  return textOf('season');
};
