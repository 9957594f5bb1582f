import {expect} from '@playwright/test';

import {NOW, test} from 'tests/browser/fixtures';
import {BrowserPhone} from 'tests/browserPhone';
import {endingAt, sampleMarker, sampleStorage, scriptedReading} from 'tests/sampleData';

const reading = scriptedReading(endingAt(100), NOW);

test('a double tap cannot confirm “Delete all data”, even where the red button opens under the finger', async ({phone, page}) => {
  await phone.open(sampleStorage([{reading}]));
  await phone.openTab('Settings');
  await phone.press('Delete all data');
  const red = await phone.byId('confirm-dialog').getByRole('button', {name: 'Delete all data'}).boundingBox();
  await phone.press('Cancel');
  // Both taps are made inside the page, so that a busy machine cannot come between them.
  await phone.button('Delete all data').evaluate(async (row, {x, y}) => {
    row.click();
    await new Promise(resolve => setTimeout(resolve, 150));
    document.elementFromPoint(x + 20, y + 20).click();
  }, red);
  await phone.press('Cancel');
  await page.reload();
  await expect(phone.byId('watchpoint-row')).toHaveCount(1);
});

test('a downloaded copy brings everything back, offline, after “Delete all data”', async ({phone, page}) => {
  await phone.open(sampleStorage([{reading, name: 'Mühlwehr 🌊', note: 'Gate code', marker: sampleMarker({notify: false})}]));
  await phone.openTab('Settings');
  const [download] = await Promise.all([page.waitForEvent('download'), phone.press('Save a copy')]);
  expect(download.suggestedFilename()).toBe('river-discharge-watch-2026-11-23.json');
  await phone.press('Delete all data', 'Delete all data');
  await phone.goOffline();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.press('Restore from a copy')]);
  await chooser.setFiles(await download.path());
  await expect(phone.text('Added 1 watchpoint.')).toBeVisible();
  await phone.openTab('Watchline');
  await phone.text('Mühlwehr 🌊').tap();
  await expect(phone.button('Note')).toContainText('Gate code');
  await expect(phone.button('Marker')).toContainText('Above 150%');
});

test('a key pressed in an older tab’s note keeps the newer text, and shows it', async ({phone, page, context}) => {
  await phone.open(sampleStorage([{reading, note: 'Old note'}]));
  await phone.openDetail();
  await phone.press('Note');
  const other = new BrowserPhone(await context.newPage());
  await other.page.clock.setFixedTime(NOW);
  await other.page.goto(page.url());
  await other.openDetail();
  await other.press('Note');
  await other.field('Private note').fill('Gate code 4711');
  await expect(other.text(/· Saved$/)).toBeVisible();

  await phone.field('Private note').press('End');
  await phone.field('Private note').press('!');
  await expect(phone.text('also changed elsewhere')).toBeVisible();
  await expect(phone.field('Private note')).toHaveValue('Gate code 4711\n\nOld note!');
});

test('the count of failed watchpoints is in view at any scroll position', async ({phone, page, standIn}) => {
  await phone.open(sampleStorage(Array(60).fill({reading})));
  standIn.misbehave('drop');
  await phone.press('Refresh');
  await phone.byId('watchpoint-row').first().hover();
  await page.mouse.wheel(0, 3000);
  await expect(phone.byId('refresh-summary')).toContainText('60 watchpoints could not be refreshed');
  await expect(phone.byId('refresh-summary')).toBeInViewport({ratio: 1});
});
