import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

import {NOW, test} from 'tests/browser/fixtures';
import {doubleTextSize} from 'tests/browser/largeText';
import {PRIVATE_NAME, PRIVATE_NOTE, tour} from 'tests/browser/tour';
import {PROVIDER_HOSTS} from 'tests/browserPhone';
import {hardRivers} from 'tests/hardRivers';
import {sampleStorage} from 'tests/sampleData';

/** Text that runs off the side of the screen, and controls too small for a thumb. */
const layoutFaults = page =>
  page.evaluate(() => {
    const shown = selector => [...document.querySelectorAll(selector)].filter(element => element.checkVisibility());
    const overflowing = shown('div[dir], h1').filter(element => {
      const {left, right} = element.getBoundingClientRect();
      return left < 0 || right > innerWidth + 0.5;
    });
    const small = shown('button, a, textarea, input:not([role=switch]), [role=radio], [role=checkbox], [role=link]').filter(element => {
      const {width, height} = element.getBoundingClientRect();
      return Math.min(width, height) < 44;
    });
    return [...overflowing, ...small].map(element => element.ariaLabel ?? element.textContent);
  });

// Every screen also lands in test-results/ as a picture, to be looked at.
const photograph = (page, name) => page.screenshot({path: test.info().outputPath(`${name.replace(/\W+/g, '-')}.png`)});

/** The readout and the plot share the screen, and a forecast day's longer text moves neither. */
const expectRibbonUsable = async (phone, viewport) => {
  await phone.byId('ribbon-readout').evaluate(readout => readout.scrollIntoView());
  const before = await phone.byId('ribbon').boundingBox();
  await phone.page.getByRole('slider').press('ArrowRight');
  await expect(phone.byId('ribbon-readout')).toContainText('p25');
  await photograph(phone.page, 'Ribbon');
  expect(await phone.byId('ribbon').boundingBox()).toEqual(before);
  expect(before.y + before.height).toBeLessThanOrEqual(viewport.height);
};

test('a tour contacts only the two Open-Meteo hosts, and sends no name or note', async ({phone, page}) => {
  const sent = [];
  page.on('request', request => sent.push(decodeURIComponent(JSON.stringify([request.url(), request.headers(), request.postData()]))));
  await phone.open();
  await tour(phone, name => photograph(page, name));
  expect([...new Set(phone.outgoing.map(url => url.host))].sort()).toEqual(PROVIDER_HOSTS);
  expect([...new Set(phone.outgoing.flatMap(url => [...url.searchParams.keys()]))].sort().join()).toBe(
    'count,daily,end_date,forecast_days,format,language,latitude,longitude,name,past_days,start_date',
  );
  expect(sent.filter(request => [PRIVATE_NAME, PRIVATE_NOTE].some(secret => request.includes(secret.split(' ')[0])))).toEqual([]);
});

test('no screen has a serious accessibility finding', async ({phone, page}) => {
  await phone.open();
  await tour(phone, async name => {
    const {violations} = await new AxeBuilder({page}).analyze();
    const serious = violations.filter(({impact}) => impact === 'serious' || impact === 'critical');
    expect
      .soft(
        serious.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`)),
        name,
      )
      .toEqual([]);
  });
});

for (const [device, viewport, hasLargeText] of [
  ['a 320 pt phone', {width: 320, height: 568}, false],
  ['a 320 pt phone with text at 200%', {width: 320, height: 568}, true],
  ['a tablet', {width: 1024, height: 1366}, false],
]) {
  test(`every screen fits ${device}`, async ({phone, page}) => {
    await page.setViewportSize(viewport);
    if (hasLargeText) {
      await doubleTextSize(page);
    }
    await phone.open();
    await tour(phone, async name => {
      await photograph(page, name);
      expect.soft(await layoutFaults(page), name).toEqual([]);
      if (name === 'Detail') {
        await expectRibbonUsable(phone, viewport);
      }
      if (name === 'River question') {
        await expect(phone.button('Keep the nearest')).toBeInViewport({ratio: 0.25});
      }
    });
  });
}

test('Detail holds up for every hard river', async ({phone, page, standIn}) => {
  const rivers = Object.entries(hardRivers(NOW));
  standIn.misbehave('drop');
  await page.setViewportSize({width: 390, height: 2600});
  await phone.open(sampleStorage(rivers.map(([name, reading]) => ({name, reading}))));
  await expect(phone.text('Refresh failed').first()).toBeVisible();
  await photograph(page, 'Watchline');
  await page.setViewportSize({width: 390, height: 1200});
  for (const [name] of rivers) {
    await phone.byId('watchpoint-row').filter({hasText: name}).tap();
    await expect(phone.byId('ribbon')).toBeVisible();
    await photograph(page, name);
    expect(await page.locator('#root').innerHTML()).not.toMatch(/NaN|Infinity|undefined/);
    expect(await layoutFaults(page)).toEqual([]);
    await phone.press('Back');
  }
});
