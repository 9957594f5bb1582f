import {expect} from '@playwright/test';

import {NOW, test} from 'tests/browser/fixtures';
import {days, endingAt, sampleCell, sampleStorage, scriptedReading} from 'tests/sampleData';

const reading = scriptedReading({...endingAt(110), median: [...days(29, 120), 200]}, NOW - 7_200_000);
const saved = (...samples) => sampleStorage(samples.map(sample => ({reading, ...sample})));

test('1. Fresh install', async ({phone, page}) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = navigator.geolocation.watchPosition = () => reportError(new Error('Asked for the location.'));
  });
  await phone.open();
  await expect(phone.text('No watchpoints yet')).toBeVisible();
  await expect(phone.text('Sample data')).toHaveCount(0);
  expect(phone.outgoing).toEqual([]);
});

test('2. Fetch and save', async ({phone, page}) => {
  await phone.open();
  await phone.review('Bonn ');
  await expect(phone.button('Save')).toBeDisabled();
  await phone.press('Fetch river cell');
  await expect(phone.byId('cell-card')).toContainText(/50\.725, 7\.075.*2\.1 km/);
  await phone.button('Save').dblclick();
  await expect(phone.byId('context-card')).toBeVisible();
  expect(phone.outgoing.slice(0, 2).map(String)).toEqual([
    'https://geocoding-api.open-meteo.com/v1/search?name=Bonn&count=10&language=en&format=json',
    'https://flood-api.open-meteo.com/v1/flood?latitude=50.73743&longitude=7.09821&daily=river_discharge,river_discharge_median,river_discharge_p25,river_discharge_p75&past_days=92&forecast_days=30',
  ]);
  await phone.press('Back');
  await expect(phone.byId('watchpoint-row')).toHaveCount(1);
  await page.reload();
  await expect(phone.byId('watchpoint-row')).toContainText('Bonn, North Rhine-Westphalia, Germany');
});

test('3. Distance warning', async ({phone}) => {
  await phone.open();
  await phone.review('Seven Mile Ford');
  await phone.press('Fetch river cell');
  await expect(phone.byId('cell-card')).toContainText(/7\.0 km.*Cell may represent a different river\./);
});

test('4. Ribbon', async ({phone, page}) => {
  await phone.open();
  await phone.addPlace('Bonn');
  const points = async id => (await page.getByTestId(id).getAttribute('d')).match(/[ML]/g).length;
  expect([await points('plot-history'), await points('plot-forecast'), await points('plot-range')]).toEqual([92, 30, 60]);
  const [history, divider, range] = await Promise.all(['plot-history', 'plot-divider', 'plot-range'].map(id => page.getByTestId(id).evaluate(path => path.getBBox().x)));
  expect([history < divider, divider < range]).toEqual([true, true]);
  await expect(phone.text(/^Today$/)).toBeVisible();
});

test('5. Scrubbing', async ({phone}) => {
  await phone.open(saved({}));
  await phone.openDetail();
  await phone.drag(await phone.onRibbon(0.1), await phone.onRibbon(1));
  await expect(phone.byId('ribbon-readout')).toHaveText(/Tue 22 Dec · forecast median.*200 m³\/s.*160–240/);
  await phone.drag(await phone.onRibbon(0.9), await phone.onRibbon(0));
  await expect(phone.byId('ribbon-readout')).toHaveText(/Sun 23 Aug · history/);
});

test('6. High relative band', async ({phone, standIn}) => {
  await phone.open(saved({}));
  await phone.openDetail();
  standIn.script(sampleCell(0), endingAt(160));
  await phone.press('Refresh');
  await expect(phone.byId('band-chip')).toContainText('High relative');
  await expect(phone.byId('context-card')).toContainText('Of median160%');
});

test('7. Compare limit', async ({phone, page}) => {
  await phone.open(saved({}, {compareSlot: 1}, {compareSlot: 2}, {compareSlot: 3}, {compareSlot: 4}));
  await phone.openDetail();
  await expect(phone.button('Add to compare')).toBeDisabled();
  await phone.press('Back');
  await phone.openTab('Compare');
  await expect(phone.byId('sparkline')).toHaveCount(4);
  await phone.press('Pick watchpoints');
  await expect(page.getByRole('checkbox', {name: 'Reach 1'})).toBeDisabled();
  await expect(page.getByRole('checkbox', {name: 'Reach 2'})).toBeEnabled();
});

test('8. Offline cache', async ({phone, page, context}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.open(saved({}));
  await phone.openDetail();
  await phone.goOffline();
  await phone.press('Refresh');
  await expect(phone.text('Refresh failed. There was no connection. Last good data: 23 Nov, 12:05.')).toBeVisible();
  await phone.press('Share brief', 'Share');
  await expect(phone.byId('brief-text')).toContainText('110 m³/s on Sun 22 Nov 2026');
  await expect(phone.text('copied to the clipboard')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(await phone.byId('brief-text').textContent());
});

test('9 and 10 need a phone, and the screens say so', async ({phone, page}) => {
  await phone.open(saved({}));
  await phone.openDetail();
  await phone.press('Marker');
  await expect(page.getByRole('switch', {name: 'Notify'})).toBeDisabled();
  await expect(phone.text('Notifications are not available in a browser')).toBeVisible();
  await phone.press('Save');
  await expect(phone.button('Marker')).toContainText('Above 150% · notify off');
  await phone.press('Back');
  await phone.openTab('Settings');
  await expect(page.getByRole('switch', {name: 'Background checks'})).toBeDisabled();
  await expect(phone.text('Background checks are not available in a browser')).toBeVisible();
});

test('11. Delete', async ({phone, page}) => {
  await phone.open(saved({note: 'Gate code', compareSlot: 1}));
  await phone.openDetail();
  await phone.press('Delete', 'Delete');
  await expect(phone.text('No watchpoints yet')).toBeVisible();
  await phone.openTab('Compare');
  await expect(phone.text('Pick up to four watchpoints.')).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});
