// Xcode and phones' home screens take only bitmaps, square and opaque. Run this after changing the SVG.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchBrowser } from '../test/support/browser.js';
import { ROOT } from './lib/run.js';

const SIZES = {
  'ios/PharmaCrm/Images.xcassets/AppIcon.appiconset/icon.png': 1024,
  'web/public/icon-180.png': 180,
  'web/public/icon-192.png': 192,
  'web/public/icon-512.png': 512,
};

const svg = readFileSync(join(ROOT, 'web/public/icon.svg'), 'utf8');
const square = svg.replace(/ rx="\d+"/, '');

const browser = await launchBrowser();
for (const [path, size] of Object.entries(SIZES)) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  await page.setContent(`<body style="margin: 0">${square}</body>`);
  await page.screenshot({ path: join(ROOT, path) });
}
await browser.close();
