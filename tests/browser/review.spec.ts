import {expect} from '@playwright/test';

import {test} from 'tests/browser/fixtures';
import {isLookAround} from 'tests/support/faults';

test('on a small phone, Save and the rows hold still while results arrive and the choice changes', async ({phone, page, standIn}) => {
  await page.setViewportSize({width: 320, height: 568});
  await phone.open();
  await phone.review('Kemaman');
  const save = await phone.button('Save').boundingBox();
  const lookAround = standIn.hold(isLookAround);
  await phone.press('Fetch river cell');
  await phone.text('Looking for other flows').waitFor();
  expect(await phone.button('Save').boundingBox()).toEqual(save);
  lookAround.release();

  const rows = page.getByRole('radio');
  await rows.last().scrollIntoViewIfNeeded();
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await expect(phone.text('Open-Meteo.com').first()).toBeInViewport();
  const places = () => Promise.all([rows.last(), phone.button('Save')].map(part => part.boundingBox()));
  const before = await places();
  for (const row of [1, 2]) {
    const {release} = standIn.hold();
    await rows.nth(row).dispatchEvent('click');
    await phone.text('Fetching the cell').waitFor();
    expect(await places()).toEqual(before);
    release();
    await expect(phone.byId('cell-card')).toContainText('Latest');
    expect(await places()).toEqual(before);
  }
  expect(before[1]).toEqual(save);
});

test('the question can be heard and answered without sight or touch', async ({phone, page}) => {
  await phone.open();
  await phone.review('Memphis');
  await phone.press('Fetch river cell');
  await expect(page.getByRole('radiogroup', {name: 'Which river do you mean?'}).getByRole('radio', {checked: true})).toHaveAccessibleName(/Stream or ditch · nearest/);
  await phone.button('Save').press('Enter');
  const dialog = page.getByRole('dialog', {name: 'Which river do you mean?'});
  await expect(dialog).toContainText(/stream or ditch.*very large river/);
  await expect(dialog.getByRole('button', {name: 'Use the larger river'})).toBeEnabled();
  await expect(async () => {
    await page.keyboard.press('Tab');
    await expect(phone.button('Use the larger river')).toBeFocused({timeout: 100});
  }).toPass();
  await page.keyboard.press('Enter');
  await expect(phone.byId('context-card')).toContainText('cell 35.125, -90.075');
});
