// Xcode takes only a bitmap, square and opaque. Run this after changing the SVG.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchBrowser } from '../test/support/browser.js';
import { ROOT } from './lib/run.js';

const SIZE = 1024;

const svg = readFileSync(join(ROOT, 'web/public/icon.svg'), 'utf8');
const square = svg.replace(/ rx="\d+"/, '');

const browser = await launchBrowser();
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
await page.setContent(`<body style="margin: 0">${square}</body>`);
await page.screenshot({
  path: join(ROOT, 'ios/PharmaCrm/Images.xcassets/AppIcon.appiconset/icon.png'),
});
await browser.close();
