import {test as base, expect} from '@playwright/test';

import {serveFolder} from 'scripts/serveFolder';
import {StandIn} from 'standIn/server';
import {BrowserPhone, PROVIDER_HOSTS} from 'tests/browserPhone';

export const NOW = Date.parse('2026-11-23T14:05:00Z');

/** Every test runs the live build from plain files, and fails on a page error or a request to any other host. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  standIn: async ({}, provide) => {
    const standIn = await new StandIn().start();
    standIn.clock = () => NOW;
    await provide(standIn);
    await standIn.stop();
  },
  phone: async ({page, standIn}, provide) => {
    const app = await serveFolder('dist/web');
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    await page.clock.setFixedTime(NOW);
    const phone = new BrowserPhone(page, app.url, standIn);
    await provide(phone);
    app.stop();
    expect(errors).toEqual([]);
    expect(phone.outgoing.filter(url => !PROVIDER_HOSTS.includes(url.host))).toEqual([]);
  },
});
