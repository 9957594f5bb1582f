import {chromium} from '@playwright/test';

import {chromiumOptions} from 'scripts/chromium';
import {colors} from 'theme/colors';

/** The ribbon in miniature: a solid past, the divider, and a forecast that fans out. */
const ribbon = (ink: string, fan: string, scale: number) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M54 44C64 34 74 30 87 28V68C74 66 64 56 54 44Z" fill="${fan}"/>
    <path d="M13 64C20 64 21 52 27 52S33 62 38 62S46 44 54 44" stroke="${ink}" stroke-width="6"/>
    <path d="M54 24V76" stroke="${ink}" stroke-width="2"/>
    <path d="M64 45L83 48" stroke="${colors.navy}" stroke-width="4" stroke-dasharray="3.5 7"/>
    <circle cx="54" cy="44" r="5.5" fill="${ink}"/>
  </g>`;

const tile = (radius: number) => `<rect width="100" height="100" rx="${radius}" fill="${colors.navy}"/>${ribbon(colors.card, colors.range, 1)}`;

const PICTURES = [
  {name: 'icon', size: 1024, drawing: tile(0)},
  {name: 'adaptive-icon', size: 1024, drawing: ribbon(colors.card, colors.range, 0.66)},
  {name: 'splash', size: 512, drawing: tile(50).replace('scale(1)', 'scale(0.9)')},
  {name: 'notification-icon', size: 96, drawing: ribbon(colors.card, colors.card, 1.15).replace(colors.navy, 'none')},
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
