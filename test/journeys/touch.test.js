// What a finger and a phone's keyboard do to the shared widgets.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, repAtHome, worklistRow } from '../support/calling.js';
import { press, see } from '../support/controls.js';
import { startWithBrowser } from '../support/journey.js';

const { server, browser, open } = await startWithBrowser(
  '2027-03-10T11:00:00+05:30',
);

async function fingerOn(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  // The times are given, so that a slow machine does not slow the finger.
  // They are set on the page, whose test clock ignores an event's own time.
  async function touch(type, touchPoints, ms) {
    await page.evaluate(at => {
      Object.defineProperty(Event.prototype, 'timeStamp', { get: () => at });
    }, ms);
    await devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: ms / 1000,
    });
  }
  return {
    async tap(point, at) {
      await touch('touchStart', [point], at);
      await touch('touchEnd', [], at + 30);
    },
    async swipe({ x, y }, by) {
      await touch('touchStart', [{ x, y }], Date.now());
      for (let step = 1; step <= 10; step++)
        await touch('touchMove', [{ x: x + (by * step) / 10, y }], Date.now());
      await touch('touchEnd', [], Date.now());
    },
  };
}

async function centreOf(target) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const hasFocusInView = page =>
  page.waitForFunction(() => {
    const focused = document.activeElement;
    const { x, y, width, height } = focused.getBoundingClientRect();
    return focused.contains(
      document.elementFromPoint(x + width / 2, y + height / 2),
    );
  });

async function assertAtFault(page, field) {
  await field.and(page.locator(':focus')).waitFor();
  await hasFocusInView(page);
}

test('a double tap on Save call does not press Add call, which takes its place', async () => {
  const { page, doctor } = await repAtHome(server, browser);
  const finger = await fingerOn(page);
  await worklistRow(page, doctor).click();
  const place = await centreOf(button(page, 'Save call'));
  const began = Date.now();
  await finger.tap(place, began);
  await see(page, 'Call saved');
  await finger.tap(place, began + 450);
  await press(page, /^See all/);
  await page.getByRole('tab', { name: /^Calls ?1/ }).waitFor();
  await page.goBack();

  await finger.tap(place, Math.max(Date.now(), began + 1000));
  await page.getByRole('dialog', { name: 'Add call' }).waitFor();
  await page.close();
});

test('a swipe changes the territory’s tab, unless it scrolls the filters', async () => {
  const { page, doctor, chemist } = await repAtHome(server, browser);
  const finger = await fingerOn(page);
  const tab = name => page.getByRole('tab', { name, selected: true }).waitFor();
  await page.goto('/app/territory');
  await tab(/^Route/);
  await finger.swipe({ x: 350, y: 500 }, -300);
  await tab(/^Doctors/);
  await see(page, doctor.name);

  const { y } = await centreOf(page.getByRole('group', { name: 'Show only' }));
  await finger.swipe({ x: 350, y }, -300);
  await finger.swipe({ x: 350, y: 600 }, -300);
  await see(page, chemist.name);
  await tab(/^Chemists/);
  await finger.swipe({ x: 40, y: 600 }, 300);
  await tab(/^Doctors/);
  assert.match(page.url(), /tab=doctors/);
  await page.close();
});

test('a swipe changes a report’s grouping', async t => {
  const page = await open(t, server.admin);
  const finger = await fingerOn(page);
  const isOpen = index =>
    page
      .getByRole('tab')
      .nth(index)
      .and(page.getByRole('tab', { selected: true }))
      .waitFor();
  await page.goto('/app/reports/order-booking');
  await isOpen(0);
  await finger.swipe({ x: 350, y: 700 }, -300);
  await isOpen(1);
  assert.match(page.url(), /by=/);
  await see(page, 'Nothing for these filters');
});

test('a call keeps the typed field above the keyboard, and a failed save goes to the fault', async () => {
  const { page, doctor } = await repAtHome(server, browser);
  await worklistRow(page, doctor).click();
  const samples = page.getByRole('textbox', { name: 'Cardiol 10 samples' });
  await samples.fill('two');
  await page.getByLabel('Next objective').click();
  await page.setViewportSize({ width: 390, height: 420 });
  await hasFocusInView(page);
  await press(page, 'Save call');
  await assertAtFault(page, samples);
  await page.close();
});

test('a failed submit in a sheet goes to a picker, then to a date', async t => {
  const page = await open(t, server.admin);
  await page.setViewportSize({ width: 390, height: 360 });
  await page.goto('/app/unlocks');
  await press(page, 'Unlock days');
  const sheet = page.getByRole('dialog').first();
  const submit = () => sheet.getByRole('button', { name: /^Unlock/ }).click();
  await sheet.getByLabel('From').fill('');
  await sheet.getByLabel('Reason').click();
  await submit();
  await assertAtFault(page, button(page, /^Rep: /));

  await page.keyboard.press('Enter');
  await page.getByRole('radio').first().click();
  await submit();
  await assertAtFault(page, sheet.getByLabel('From'));
  assert.ok(await sheet.getByRole('alert').first().isVisible());
});
