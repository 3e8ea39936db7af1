import assert from 'node:assert/strict';
import { test } from 'node:test';
import { goOffline, seriousFaults } from '../support/browser.js';
import { addRep } from '../support/company.js';
import { press, see, syncNow, type } from '../support/controls.js';
import { held, reconnect, startWithBrowser } from '../support/journey.js';

const TODAY = '2027-03-10';
const { server, open } = await startWithBrowser(`${TODAY}T12:00:00+05:30`);

// A rep without signal, asked for the date since the device's clock went a day ahead.
async function askedRep(t) {
  const rep = await addRep(server);
  const page = await open(t, rep);
  await goOffline(page);
  await page.clock.setSystemTime(server.clock.now() + 86_400_000);
  await page.reload();
  await see(page, 'This device says Thursday, 11 March');
  return { rep, page };
}

async function logCall(page, { name }) {
  await press(page, 'Add call');
  await page.getByRole('searchbox', { name: 'Search outlets' }).fill(name);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();
  await press(page, 'Save call');
  await page
    .getByRole('button', { name: 'Save call' })
    .waitFor({ state: 'hidden' });
}

const datesOf = async rep => (await held(rep, 'calls')).map(call => call.date);

test('a rep whose clock jumped gives the date, and reports on it', async t => {
  const { rep, page } = await askedRep(t);
  assert.deepEqual(await seriousFaults(page), []);
  await type(page, 'Today’s date', TODAY);
  await press(page, 'Confirm');
  await see(page, 'This device’s clock is wrong');
  await logCall(page, rep.outlets.doctor);
  await reconnect(page, 'Nothing is waiting');
  assert.deepEqual(await datesOf(rep), [TODAY]);
});

test('calls that got the wrong date are moved from the Sync screen', async t => {
  const { rep, page } = await askedRep(t);
  const { doctor, chemist } = rep.outlets;
  await press(page, 'Confirm');
  for (const outlet of [doctor, chemist]) await logCall(page, outlet);
  await reconnect(page, /not come yet/);
  await press(page, `Move to another day: Call on ${doctor.name}`);
  await press(page, 'Also move that day’s 1 other refused call', 'switch');
  assert.deepEqual(await seriousFaults(page), []);
  await press(page, 'Move');
  await see(page, '2 calls moved to Wed, 10 Mar');
  await syncNow(page);
  await see(page, 'Nothing is waiting');
  assert.deepEqual(await datesOf(rep), [TODAY, TODAY]);
});
