import {expect} from '@playwright/test';

import {NOW, test} from 'tests/browser/fixtures';
import {generatedReading, sampleStorage} from 'tests/sampleData';

test.beforeEach(async ({phone}) => {
  await phone.open(sampleStorage([{reading: generatedReading(24_000, 3, NOW)}]));
  await phone.openDetail();
});

test('a vertical drag scrolls the page, and selects nothing', async ({phone}) => {
  const start = await phone.onRibbon(0.2);
  await phone.drag(start, {x: start.x + 4, y: start.y - 150});
  await expect.poll(async () => (await phone.onRibbon(0.2)).y).toBeLessThan(start.y - 100);
  await expect(phone.byId('ribbon-readout')).toContainText('22 Nov');
});

test('a slow drag visits every day, while the page, the paths and the tooltip’s height hold still', async ({phone, page}) => {
  await phone
    .byId('ribbon')
    .locator('svg')
    .evaluate(svg => {
      new MutationObserver(() => reportError(new Error('A path was redrawn.'))).observe(svg, {subtree: true, attributes: true, childList: true});
    });
  const readout = phone.byId('ribbon-readout');
  const days = new Set();
  const layouts = new Set();
  const record = async () => {
    const [day, layout] = await readout.evaluate(element => [element.textContent.split(' · ')[0], JSON.stringify(element.getBoundingClientRect())]);
    days.add(day);
    layouts.add(layout);
  };
  await phone.drag(await phone.onRibbon(0.5), await phone.onRibbon(0), 130, record);
  await phone.drag(await phone.onRibbon(0.35), await phone.onRibbon(1), 170, record);
  expect([days.size, layouts.size]).toEqual([122, 1]);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^Tue 22 Dec/);
});

test('a tap, the buttons and the arrow keys move the cursor along the line', async ({phone, page}) => {
  const cursorX = async () => (await page.getByTestId('ribbon-cursor').boundingBox()).x;
  const start = await phone.onRibbon(0);
  await page.touchscreen.tap(start.x, start.y);
  await expect(phone.byId('ribbon-readout')).toContainText('23 Aug');
  await expect.poll(cursorX).toBeCloseTo(start.x + 6, 0);
  await phone.press('Next day');
  await page.getByRole('slider').press('ArrowRight');
  await expect(phone.byId('ribbon-readout')).toContainText('25 Aug');
  await expect.poll(cursorX).toBeGreaterThan(start.x + 9);

  await page.getByRole('radio', {name: '±14 days'}).tap();
  await expect(phone.byId('ribbon-readout')).toContainText('9 Nov');
  await expect.poll(cursorX).toBeCloseTo((await phone.onRibbon(0)).x + 6, 0);
});
