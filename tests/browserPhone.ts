import {BrowserContextOptions, Locator, Page} from '@playwright/test';

import {StandIn} from 'standIn/server';

export const PHONE: BrowserContextOptions = {viewport: {width: 390, height: 844}, deviceScaleFactor: 2, hasTouch: true, isMobile: true};

export const PROVIDER_HOSTS = ['flood-api.open-meteo.com', 'geocoding-api.open-meteo.com'];

interface Position {
  x: number;
  y: number;
}

/** Drives the live build in Chromium as a person would. Its calls to Open-Meteo are answered by the stand-in, and no other leaves the machine. */
export class BrowserPhone {
  /** Every request that was not for the app's own files. */
  readonly outgoing: URL[] = [];
  private isOffline = false;

  constructor(
    readonly page: Page,
    private readonly appUrl: string,
    private readonly standIn: StandIn,
  ) {}

  async open(storage: Record<string, string> = {}): Promise<void> {
    await this.page.route(
      url => url.origin !== this.appUrl,
      async route => {
        const url = new URL(route.request().url());
        this.outgoing.push(url);
        const isServed = PROVIDER_HOSTS.includes(url.host) && !this.isOffline;
        const response = isServed ? await route.fetch({url: this.standIn.url + url.pathname + url.search}).catch(() => null) : null;
        await (response ? route.fulfill({response}) : route.abort()).catch(() => undefined);
      },
    );
    await this.page.goto(`${this.appUrl}/metadata.json`);
    await this.page.evaluate(entries => Object.entries(entries).forEach(([key, text]) => localStorage.setItem(key, text)), storage);
    await this.page.goto(this.appUrl);
  }

  async goOffline(): Promise<void> {
    this.isOffline = true;
    await this.page.context().setOffline(true);
  }

  /** Screens lower in the stack stay in the page, hidden. */
  byId(testId: string): Locator {
    return this.page.getByTestId(testId).filter({visible: true});
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({visible: true});
  }

  button(name: string): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  async press(...names: string[]): Promise<void> {
    for (const name of names) {
      await this.button(name).last().tap();
    }
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', {name}).tap();
  }

  async openDetail(row = 0): Promise<void> {
    await this.byId('watchpoint-row').nth(row).tap();
    await this.byId('context-card').waitFor();
  }

  async review(query: string): Promise<void> {
    await this.press('Add');
    await this.field('Place').fill(query);
    await this.byId('place-result').first().tap();
  }

  async addPlace(query: string): Promise<void> {
    await this.review(query);
    await this.press('Fetch river cell', 'Save');
    await this.byId('context-card').waitFor();
  }

  /** A point on the ribbon, from 0 at its left end to 1 at its right. */
  async onRibbon(share: number): Promise<Position> {
    const box = await this.byId('ribbon').boundingBox();
    if (!box) {
      throw new Error('The ribbon is not on screen.');
    }
    return {x: box.x + 1 + (box.width - 2) * share, y: box.y + box.height / 2};
  }

  /** Real touch events, which the browser may also take for a scroll. */
  async drag(from: Position, to: Position, steps = 12, afterStep?: () => Promise<void>): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [from]});
    for (let step = 1; step <= steps; step++) {
      const point = {x: from.x + ((to.x - from.x) * step) / steps, y: from.y + ((to.y - from.y) * step) / steps};
      await session.send('Input.dispatchTouchEvent', {type: 'touchMove', touchPoints: [point]});
      await afterStep?.();
    }
    await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
    await session.detach();
  }
}
