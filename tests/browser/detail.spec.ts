import {expect} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {NOW, test} from 'tests/browser/fixtures';
import {doubleTextSize} from 'tests/browser/largeText';
import {days, generatedReading, generatedSeason, sampleCell, sampleStorage, scriptedReading} from 'tests/sampleData';
import {isSeasonRequest} from 'tests/support/faults';

const RECORDED = process.env.RECORDED_REPLIES;

test('the recorded Kemaman reply goes from Search to a headline and ribbon that are in view together', async ({phone, standIn}) => {
  test.skip(!RECORDED, 'RECORDED_REPLIES names no folder.');
  await phone.open();
  await phone.review('Kemaman');
  await phone.press('Fetch river cell');
  await phone.byId('nearby-flow').first().waitFor();
  standIn.misbehave({status: 200, body: readFileSync(join(RECORDED, 'flood/kemaman-92past-30fc-stats.json'), 'utf8')}, {times: 1});
  await phone.byId('nearby-flow').first().tap();
  await phone.press('Save');
  await expect(phone.byId('season')).toContainText(/usual for 22 Nov/i);
  await expect(phone.byId('headline')).toContainText(/469 m³\/s.*387% of its recent median.*fall to about 135 m³\/s by 19 Dec/);
  await expect(phone.byId('context-card')).toContainText(/469 m³\/s.*121 m³\/s.*387%/);
  for (const part of [phone.byId('headline'), phone.byId('ribbon'), phone.text('Usual for the date'), phone.text('One forecast in four is above')]) {
    await expect(part).toBeInViewport({ratio: 1});
  }
});

// The longest that the season can read: much above usual, not high relative, and over the yearly peaks.
const wetYear = size => ({history: [...days(31 * 365, size), ...days(92, size * 3)]});
const dryYear = size => ({history: [...days(31 * 365, size * 8), ...days(91, size / 2), size]});

for (const [device, width, hasLargeText] of [
  ['a 390 pt phone', 390, false],
  ['a 320 pt phone', 320, false],
  ['a 320 pt phone with text at 200%', 320, true],
]) {
  test(`on ${device}, nothing moves when the season arrives, or fails to`, async ({phone, page, standIn}) => {
    await page.setViewportSize({width, height: 700});
    if (hasLargeText) {
      await doubleTextSize(page);
    }
    const scripts = [wetYear(0.4), wetYear(9000), dryYear(30), {history: days(92, 5)}, wetYear(5)];
    scripts.forEach((script, index) => standIn.script(sampleCell(index), script));
    await phone.open(sampleStorage(scripts.map(({history}) => ({reading: scriptedReading({history: history.slice(-92)}, NOW), season: null}))));
    for (const index of scripts.keys()) {
      let release;
      const held = new Promise(resolve => (release = resolve));
      standIn.misbehave(right => held.then(() => (index === 4 ? {status: 200, body: '{'} : right)), {when: isSeasonRequest, times: 1});
      await phone
        .byId('watchpoint-row')
        .filter({hasText: `Reach ${index + 1}`})
        .tap();
      const places = () => Promise.all([phone.byId('ribbon'), phone.button('Next day'), phone.button('Delete')].map(part => part.boundingBox()));
      await expect(phone.byId('season')).toContainText('Comparing');
      const before = await places();
      release();
      await expect(phone.byId('season')).not.toContainText('Comparing');
      expect(await places(), await phone.byId('season').innerText()).toEqual(before);
      await phone.press('Back');
    }
  });

  test(`on ${device}, the readout cuts off no day of a great river in ft³/s`, async ({phone, page}) => {
    await page.setViewportSize({width, height: 700});
    if (hasLargeText) {
      await doubleTextSize(page);
    }
    await phone.open(sampleStorage([{reading: generatedReading(24_000, 3, NOW), season: generatedSeason(24_000, 3, NOW)}], {unit: 'ft3s'}));
    await phone.openDetail();
    const heights = new Set();
    for (const key of [...Array(91).fill('ArrowLeft'), ...Array(121).fill('ArrowRight')]) {
      await page.getByRole('slider').press(key);
      heights.add(await phone.byId('ribbon-readout').evaluate(readout => readout.scrollHeight));
    }
    await expect(phone.byId('ribbon-readout')).toContainText('22 Dec');
    expect([...heights]).toEqual([(await phone.byId('ribbon-readout').boundingBox()).height]);
  });
}

test.describe('in California, on the evening before the model’s day', () => {
  test.use({timezoneId: 'America/Los_Angeles', locale: 'en-US'});

  test('the fetch time is 12-hour, and Detail says that its days are UTC', async ({phone, page}) => {
    const evening = Date.parse('2026-11-23T03:30:00Z');
    await page.clock.setFixedTime(evening);
    await phone.open(sampleStorage([{reading: scriptedReading({history: days(92, 5)}, evening)}]));
    await expect(phone.byId('watchpoint-row')).toContainText('Fetched 7:30 PM');
    await phone.openDetail();
    await expect(phone.text('Days are UTC, where today is 23 Nov.')).toBeVisible();
  });
});
