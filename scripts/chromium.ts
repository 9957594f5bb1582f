import {LaunchOptions} from '@playwright/test';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = () =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);

/** Uses `CHROMIUM_PATH`, or a Chromium on the PATH, or else Playwright's own. */
export const chromiumOptions: LaunchOptions = {executablePath: process.env.CHROMIUM_PATH ?? onPath(), args: ['--disable-background-networking']};
