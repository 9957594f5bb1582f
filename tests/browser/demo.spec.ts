import {expect, test} from '@playwright/test';
import {spawn} from 'node:child_process';

import {BrowserPhone} from 'tests/browserPhone';

test('the demo prints its address, says that it is sample data, and runs the core job on loopback alone', async ({page}) => {
  test.setTimeout(600_000);
  const demo = spawn(process.execPath, ['--import', 'tsx', 'scripts/demo.ts'], {env: {...process.env, PORT: '18090'}, stdio: ['ignore', 'pipe', 'inherit']});
  try {
    const address = await new Promise((resolve, reject) => {
      demo.stdout.on('data', output => /Open (http\S+)/.test(output) && resolve(/Open (http\S+)/.exec(output)[1]));
      demo.on('exit', () => reject(new Error('The demo stopped.')));
    });
    const hosts = new Set();
    page.on('request', request => hosts.add(new URL(request.url()).hostname));
    await page.goto(address);
    const phone = new BrowserPhone(page, address);
    await phone.press('Add');
    await page.screenshot({path: test.info().outputPath('suggestions.png')});
    await phone.press('Kemaman');
    await phone.byId('place-result').tap();
    await phone.press('Fetch river cell');
    await phone.byId('nearby-flow').first().tap();
    await phone.press('Save');
    await expect(phone.byId('context-card')).toContainText('cell 4.225, 103.375');
    await expect(phone.text(/^Sample data$/)).toBeVisible();
    await expect(phone.byId('season')).toContainText('Much above usual');
    expect([...hosts]).toEqual(['127.0.0.1']);
    expect(await page.evaluate(() => Object.keys(localStorage).map(key => key.split('/')[0]))).toEqual(['sample', 'sample', 'sample']);
  } finally {
    demo.kill();
  }
});
