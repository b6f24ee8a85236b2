// Redraws the PNGs in mobile/assets and mobile/public from mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium, QUIET_BROWSER } from './lib/chromium.cjs';
import { fromRoot } from './lib/run.mjs';

const PAGE_COLOUR = '#0D0F1A';

// `share` is how much of the side the mark takes: Android may crop all but the middle 61%.
const PICTURES = [
  { name: 'icon', size: 1024, share: 0.62, ground: PAGE_COLOUR },
  { name: 'adaptive-icon', size: 1024, share: 0.46 },
  { name: 'splash', size: 512, share: 0.7 },
  { name: 'favicon', size: 96, share: 0.8, ground: PAGE_COLOUR },
  { name: 'notification-icon', size: 96, share: 0.9, filter: 'brightness(0) invert(1)' },
  // A browser may crop all but a circle of 80%, which this share stays inside.
  ...[180, 192, 512].map((size) => ({
    name: `icon-${size}`,
    folder: 'public',
    size,
    share: 0.62,
    ground: PAGE_COLOUR,
  })),
];

const mark = readFileSync(fromRoot('mobile/assets/mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium(), args: QUIET_BROWSER });
for (const { name, folder = 'assets', size, share, ground = 'none', filter = 'none' } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground} }
    svg { width: ${size * share}px; filter: ${filter} }
  </style>${mark}`);
  await page.screenshot({
    path: fromRoot(`mobile/${folder}/${name}.png`),
    omitBackground: ground === 'none',
  });
}
await browser.close();
