import {chromium} from '@playwright/test';

import {chromiumOptions} from 'scripts/chromium';
import {colors} from 'theme/colors';

const DROP = 'M50 12C60 27 78 44 78 61A28 28 0 0 1 22 61C22 44 40 27 50 12Z';

/** A drop whose water line is a hydrograph. */
const drop = (ink: string, water: string, scale: number) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50.5)">
    <clipPath id="drop"><path d="${DROP}"/></clipPath>
    <path clip-path="url(#drop)" d="M15 68C28 68 30 61 35 61S40 67 44 67C50 67 50 46 56 46S62 64 85 66V95H15Z" fill="${water}"/>
    <path d="${DROP}" fill="none" stroke="${ink}" stroke-width="4.5" stroke-linejoin="round"/>
  </g>`;

const tile = (radius: number) => `<rect width="100" height="100" rx="${radius}" fill="${colors.navy}"/>${drop(colors.card, colors.range, 0.86)}`;

const PICTURES = [
  {name: 'icon', size: 1024, drawing: tile(0)},
  {name: 'adaptive-icon', size: 1024, drawing: drop(colors.card, colors.range, 0.6)},
  {name: 'splash', size: 512, drawing: tile(50)},
  {name: 'notification-icon', size: 96, drawing: drop(colors.card, colors.card, 1.1)},
];

const draw = async () => {
  const browser = await chromium.launch(chromiumOptions);
  for (const {name, size, drawing} of PICTURES) {
    const page = await browser.newPage({viewport: {width: size, height: size}});
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`);
    await page.screenshot({path: `assets/${name}.png`, omitBackground: true});
  }
  await browser.close();
};

void draw();
