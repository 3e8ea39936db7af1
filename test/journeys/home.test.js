import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { launchBrowser, seriousFaults } from '../support/browser.js';
import { pageOf, press, see } from '../support/controls.js';
import { startDemoServer } from '../support/demo.js';

const server = await startDemoServer({
  now: '2027-03-18T11:00:00+05:30',
  seed: 5,
  reps: 1,
  outletsPerRep: 300,
});
const browser = await launchBrowser();
after(() => browser.close().finally(server.stop));

// Whether a finger on each corner would reach it: it is on the screen, and under nothing.
const isClear = target =>
  target.evaluate(element => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    return [left + 8, right - 8].every(x =>
      [top + 8, bottom - 8].every(y =>
        element.contains(document.elementFromPoint(x, y)),
      ),
    );
  });

test('a phone shows the four tiles, the next outlets and the menu without a swipe', async () => {
  const page = await pageOf(server, browser, 'rep1@example.com');
  await see(page, /^Last sync/);
  const buttons = name => page.getByRole('button', { name });
  const outlets = buttons(/\d of \d this month/);
  for (const target of [
    buttons(/^Today’s calls \d+ completed.* of \d+ planned/),
    buttons(/^This month’s calls \d+ Doctors \d+ Chemists \d+ Stockists/),
    buttons(/^Secondary sales [\d.]+%/),
    buttons(/^Sync 0 pending Last sync: Today/),
    outlets.nth(3),
    buttons('Territory').first(),
    buttons('Add call'),
  ])
    assert.ok(await isClear(target), `${target} is out of view`);
  assert.deepEqual(await seriousFaults(page), []);

  await outlets.filter({ hasText: /^Dr\./ }).first().click();
  await page.getByRole('checkbox').first().click();
  await press(page, 'Save call');
  await see(page, 'Call saved');
  await page.close();
});
