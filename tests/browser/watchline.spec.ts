import {expect} from '@playwright/test';

import {NOW, test} from 'tests/browser/fixtures';
import {BrowserPhone} from 'tests/browserPhone';
import {endingAt, sampleCell, sampleStorage, scriptedReading} from 'tests/sampleData';

const reading = scriptedReading(endingAt(100), NOW);
const saved = count => sampleStorage(Array(count).fill({reading}));

test('what changes on Detail shows in the list after going back', async ({phone, standIn}) => {
  await phone.open(saved(3));
  await phone.openDetail(1);
  standIn.script(sampleCell(1), endingAt(160));
  await phone.press('Refresh', 'Edit name');
  await phone.field('Name').fill('Mill weir');
  await phone.press('Save');
  await expect(phone.byId('context-card')).toContainText('160%');
  await phone.press('Back');
  await expect(phone.byId('watchpoint-row').nth(1)).toContainText(/Mill weir.*160 m³\/s/);

  await phone.openDetail(0);
  await phone.press('Delete', 'Delete');
  await expect(phone.byId('watchpoint-row')).toHaveCount(2);
  await phone.addPlace('Bonn');
  await phone.press('Back');
  await expect(phone.byId('watchpoint-row')).toHaveCount(3);
  await expect(phone.byId('watchpoint-row').filter({hasText: 'Reach 1'})).toHaveCount(0);
  await expect(phone.text('Bonn, North')).toBeVisible();
});

test('a list of 200 mounts only a screenful, and keeps its place behind Detail', async ({phone, page}) => {
  await phone.open(saved(200));
  await phone.byId('watchpoint-row').first().hover();
  await page.mouse.wheel(0, 9000);
  const row = phone.byId('watchpoint-row').filter({has: page.getByText('Reach 80', {exact: true})});
  await row.scrollIntoViewIfNeeded();
  const before = await row.boundingBox();
  await row.tap();
  await phone.press('Add to compare');
  // A scroll settles over 200 ms, and a covered list reads as being at its top. Only a script can be back that soon.
  await page.clock.runFor(300);
  await phone.press('Back');
  await expect.poll(() => row.boundingBox()).toEqual(before);
  expect(await page.getByTestId('watchpoint-row').count()).toBeLessThan(30);
});

test('an older tab does not undo what a newer one saved', async ({phone, page, context}) => {
  await phone.open(sampleStorage([{reading, note: 'Old note'}]));
  await phone.openDetail();
  await phone.press('Note');

  const other = new BrowserPhone(await context.newPage());
  await other.page.goto(page.url());
  await other.openDetail();
  await other.press('Edit name');
  await other.field('Name').fill('Mill weir');
  await other.press('Save', 'Note');
  await other.field('Private note').fill('New note');
  await other.press('Back');

  await phone.press('Back', 'Add to compare');
  await expect(phone.button('Remove from compare')).toBeVisible();
  await page.reload();
  await phone.openDetail();
  await expect(page.getByRole('heading', {name: 'Mill weir'})).toBeVisible();
  await expect(phone.button('Note')).toContainText('New note');
});
