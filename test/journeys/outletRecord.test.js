import assert from 'node:assert/strict';
import { test } from 'node:test';
import pick from 'lodash/pick.js';
import { goOffline, goOnline, seriousFaults } from '../support/browser.js';
import { addUser, callOn, openOf } from '../support/company.js';
import { press, see, syncNow, type } from '../support/controls.js';
import { startWithBrowser } from '../support/journey.js';

const { server, admin, rep, products, open } = await startWithBrowser(
  '2027-02-01T12:00:00+05:30',
);
const { doctor, chemist } = rep.outlets;

test('a successor fills in a doctor’s record offline, and gets the whole history online', async t => {
  for (const day of [1, 2, 3, 4, 5]) {
    const date = `2027-02-0${day}`;
    server.clock.set(`${date}T13:00:00+05:30`);
    await rep.pushOk({
      dcrs: [openOf(rep, date)],
      calls: [callOn(rep, date, doctor, { notes: `Visit number ${day}` })],
    });
  }
  server.clock.set('2027-03-10T12:00:00+05:30');
  await admin.patch(`/admin/users/${rep.id}`, { territoryIds: [] });
  const page = await open(
    t,
    await addUser(server, { territoryIds: [rep.territory.id] }),
  );
  const choose = (name, label) =>
    page.getByRole('combobox', { name }).selectOption({ label });
  async function tick(field, option) {
    await press(page, new RegExp(`^${field}`));
    await press(page, new RegExp(`^${option}`), 'checkbox');
    await press(page, 'Done');
  }

  await goOffline(page);
  await page.goto(`/app/outlets/${doctor.id}`);
  await press(page, 'Edit');
  await press(page, /^When to visit/);
  await press(page, 'Fri', 'checkbox');
  await press(page, 'Tue', 'checkbox');
  await press(page, 'Evening');
  await type(page, 'Sitting 1 ends', '16:00');
  await type(page, 'Visits a month', '4');
  await tick('Also sits in', 'Riverside');
  await press(page, /^When to visit/);
  await press(page, /^Profile/);
  await choose('Day of birth', '14');
  await press(page, /^Products and chemists/);
  await tick('Focus products', 'Tussin');
  await tick('Usual chemists', 'City Chemist');
  await press(page, 'Save');
  await see(page, 'Hours must end after they start');
  await see(page, 'Choose a real day and month');
  assert.deepEqual(await seriousFaults(page), []);
  await type(page, 'Sitting 1 ends', '21:00');
  await choose('Month of birth', 'March');
  await press(page, 'Save');
  await see(page, '4 from 1 Apr');

  await press(page, 'City Chemist');
  await see(page, 'Its doctors');
  await press(page, 'Start call');
  await press(page, 'Add an audit');
  for (const name of ['Doctor: Dr. Anil Mehta', 'Our product: Tussin Syrup'])
    await page.getByRole('button', { name }).waitFor();

  await page.goto(`/app/outlets/${doctor.id}?tab=visits`);
  await see(page, /^2 earlier visits/);
  await page.getByRole('tab', { name: /^Visits\D*5$/ }).waitFor();
  await goOnline(page);
  await syncNow(page);
  await page.goto(`/app/outlets/${doctor.id}?tab=visits`);
  await see(page, 'Visit number 1');

  const expected = {
    visitDays: [2, 5],
    visitHours: [{ from: '17:00', to: '21:00' }],
    visitsPerMonth: 4,
    birthday: '03-14',
    otherAreaIds: [rep.areas.ex.id],
    focusProductIds: [products[1].id],
    chemistIds: [chemist.id],
  };
  const { outlet } = await admin.get(`/outlets/${doctor.id}`);
  assert.deepEqual(pick(outlet, Object.keys(expected)), expected);
});
