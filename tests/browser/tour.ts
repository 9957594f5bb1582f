import {expect} from '@playwright/test';

export const PRIVATE_NAME = 'Hidden Swimming Hole by the Old Sawmills';
export const PRIVATE_NOTE = 'Gate code 4711, ask at the boathouse';

/** Visits every screen as a new user would, and calls `inspect` on each. */
export const tour = async (phone, inspect) => {
  const visit = async (name, sign) => {
    await expect(phone.text(sign).first()).toBeVisible();
    await inspect(name);
  };
  await visit('empty Watchline', 'No watchpoints yet');
  await phone.openTab('Compare');
  await visit('empty Compare', 'Pick up to four watchpoints.');
  await phone.press('Save a place first');
  await phone.field('Place').fill('Memphis');
  await visit('Search', 'Memphis, Tennessee');
  await phone.byId('place-result').tap();
  await phone.field('Name').fill(PRIVATE_NAME);
  await phone.press('Fetch river cell');
  await visit('Review', 'Very large river');
  await phone.press('Save');
  await visit('River question', 'is modeled 3.6 km from the place');
  await phone.press('Use the larger river');
  await visit('Detail', /usual for 22 Nov/i);
  await phone.byId('headline').getByText('Evidence prompt').tap();
  await visit('Evidence prompts', 'a reason to look closer');
  await phone.press('Back', 'Change river');
  await visit('Change river', 'Very large river · current');
  await phone.press('Back', 'Add to compare', 'Marker');
  await phone.field('Percent of median').fill('20');
  await phone.press('Save');
  await visit('Marker', 'Enter a whole number');
  await phone.field('Percent of median').fill('200');
  await phone.press('Save', 'Note');
  await phone.field('Private note').fill(PRIVATE_NOTE);
  await visit('Note', /· Saved$/);
  await phone.press('Back', 'Edit name');
  await visit('Edit name', 'Memphis, Tennessee');
  await phone.press('Back', 'Refresh', 'Share brief');
  await visit('Share brief', 'River flow brief');
  await phone.press('Back', 'Delete');
  await visit('Delete', 'This cannot be undone');
  await phone.press('Cancel', 'Back', 'Refresh');
  await visit('Watchline', 'Evidence prompt');
  await phone.openTab('Compare');
  await visit('Compare', 'All share the same axes');
  await phone.press('Pick watchpoints');
  await visit('Pick watchpoints', 'Compare holds up to four');
  await phone.press('Done');
  await phone.openTab('Settings');
  await visit('Settings', 'Last run');
  await phone.press('About and limitations');
  await visit('About', 'What leaves this device');
};
