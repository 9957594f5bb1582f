import {screen, waitFor} from '@testing-library/react-native';

import {phone} from 'tests/support/phone';
import {button, openDetail, press, textOf, type} from 'tests/support/user';

const piled = (count, mark = '\u0301') => `a${mark.repeat(count)}`;
const LONGEST_EMOJI = ['👩🏽‍❤️‍💋‍👨🏿', '🏴󠁧󠁢󠁷󠁬󠁳󠁿'];

const open = async (action, sample = {}) => {
  phone.store([sample]);
  await phone.launch();
  if (action !== 'Add') {
    await openDetail();
  }
  await press(action);
};

test.each([
  ['Add', 'Place'],
  ['Edit name', 'Name'],
  ['Note', 'Private note'],
  ['Marker', 'Percent of median'],
])('%s refuses a paste that would stall it, says so, and keeps what was there', async (action, label) => {
  await open(action);
  await type(label, '120');
  for (const [paste, cause] of [
    [piled(100_000), 'is far too long'],
    ['\n'.repeat(5000), 'is far too long'],
    [piled(5000), 'piles too many accents or marks on one letter'],
    [piled(2000, '\u0301\u200d'), 'piles too many accents or marks on one letter'],
    [piled(2000, '\u0301\u0001'), 'piles too many accents or marks on one letter'],
  ]) {
    await type(label, `120${paste}`);
    expect(screen.getByLabelText(label)).toHaveDisplayValue('120');
    expect(screen.getByText(`That text ${cause}, so it was not added.`)).toBeOnTheScreen();
  }
  await type(label, '12');
  await type(label, '120');
  expect(screen.queryByText(/was not added/)).toBeNull();
});

test('a stored note that is out of bounds can still be shortened', async () => {
  await open('Note', {note: piled(100)});
  await type('Private note', piled(99));
  expect(screen.getByLabelText('Private note')).toHaveDisplayValue(piled(99));
});

test('a name with nothing visible is refused', async () => {
  await open('Edit name');
  for (const name of ['\u200d', '\u3164', '\u2800 \ufe0f\u115f']) {
    await type('Name', 'Weir');
    await type('Name', name);
    expect(screen.getByText('Enter a name of 1–40 characters.')).toBeOnTheScreen();
  }
});

test.each(LONGEST_EMOJI)('a name of 40 and a note of 2000 times %s are saved', async emoji => {
  await open('Edit name');
  await type('Name', emoji.repeat(40));
  await press('Save', 'Note');
  expect(screen.getByText(emoji.repeat(40))).toBeOnTheScreen();
  await type('Private note', emoji.repeat(2000));
  await waitFor(() => expect(screen.getByText('2000 of 2000 characters · Saved')).toBeOnTheScreen());
});

test.each(['١٥٠', '१५०', '１５０'])('a marker of %s is 150%%', async percent => {
  await open('Marker');
  await type('Percent of median', percent);
  await press('Save');
  await waitFor(() => expect(textOf(button('Marker'))).toContain('Above 150%'));
});
