import {expect} from '@playwright/test';

import {NOW, test} from 'tests/browser/fixtures';
import {endingAt, sampleStorage, scriptedReading} from 'tests/sampleData';

const saved = sampleStorage([{reading: scriptedReading(endingAt(100), NOW)}]);

for (const [action, label] of [
  ['Add', 'Place'],
  ['Edit name', 'Name'],
  ['Note', 'Private note'],
]) {
  test(`a letter with thousands of accents, pasted into ${label}, is never drawn`, async ({phone, page, context}) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await phone.open(saved);
    if (action !== 'Add') {
      await phone.openDetail();
    }
    await phone.press(action);
    await page.evaluate(() => {
      window.longestHeld = 0;
      document.addEventListener('input', ({target}) => (window.longestHeld = Math.max(window.longestHeld, target.value.length)), true);
    });
    for (const count of [100_000, 25_000]) {
      await phone.field(label).fill(`Weir ${count}`);
      await page.evaluate(text => navigator.clipboard.writeText(text), `a${'\u0301'.repeat(count)}`);
      await page.keyboard.press('ControlOrMeta+V');
      await expect(phone.text(/so it was not added/)).toBeVisible();
      await expect(phone.field(label)).toHaveValue(`Weir ${count}`);
    }
    expect(await page.evaluate(() => window.longestHeld)).toBe('Weir 100000'.length);
  });
}
