// The product's main job, from an empty company. It also runs in Firefox and WebKit, so it keeps to
// the part of Playwright that test/browsers/support provides.
import assert from 'node:assert/strict';
import { openMenuEntry, press, see, syncNow, type } from './controls.js';
import { ADMIN, PASSWORD } from './server.js';

export const MAIN_JOB =
  'a rep’s day goes from an offline phone to the admin’s report';
export const START = '2027-03-10T12:00:00+05:30';

async function setUp(desk) {
  await openMenuEntry(desk, 'Territories');
  await press(desk, 'Add territory');
  await type(desk, 'Name', 'Nashik');
  const areas = [
    ['Old Town', 'HQ', '4'],
    ['Sinnar', 'EX', '20'],
  ];
  for (const [index, [name, category, km]] of areas.entries()) {
    await press(desk, 'Add area');
    await type(desk, `Area ${index + 1}`, name);
    await desk
      .getByLabel(`Category of area ${index + 1}`)
      .selectOption(category);
    await type(desk, `Distance of area ${index + 1}`, km);
  }
  await press(desk, 'Save');
  await see(desk, 'Saved Nashik');

  await openMenuEntry(desk, 'Products');
  await press(desk, 'Add product');
  await type(desk, 'Name', 'Cardiol 10');
  await type(desk, 'Price', '5');
  await desk.keyboard.press('Enter');
  await see(desk, 'Cardiol 10 saved');

  await openMenuEntry(desk, 'Allowances');
  for (const [category, daily, perKm] of [
    ['HQ', '200', '1.5'],
    ['EX', '300', '2'],
  ]) {
    await press(desk, `Set ${category} rates`);
    await type(desk, 'Daily amount', daily);
    await type(desk, 'Rate per km', perKm);
    await press(desk, 'Save');
    await see(desk, `${category} rates saved`);
  }

  await openMenuEntry(desk, 'Users');
  await press(desk, 'Add user');
  await type(desk, 'Name', 'Ravi Rep');
  await type(desk, 'E-mail', 'ravi@example.com');
  await type(desk, 'Password', PASSWORD);
  await press(desk, /^Territories:/);
  await press(desk, /Nashik/, 'checkbox');
  await press(desk, 'Done');
  await press(desk, 'Save');
  await see(desk, 'Ravi Rep saved');
}

async function callOnNewDoctor(phone, name, area, quantities = {}) {
  await press(phone, 'Add call');
  await phone.getByRole('searchbox', { name: 'Search outlets' }).fill(name);
  await press(phone, `Add “${name}”`);
  await phone
    .getByRole('combobox', { name: 'Area' })
    .selectOption({ label: area });
  await press(phone, 'Save and start call');
  if (quantities.samples)
    await type(phone, 'Cardiol 10 samples', quantities.samples);
  if (quantities.order) {
    await press(phone, 'Add an order');
    await type(phone, 'Cardiol 10 order', quantities.order);
  }
  await press(phone, 'Save call');
  await phone
    .getByRole('button', { name: 'Save call' })
    .waitFor({ state: 'hidden' });
}

async function closeDay(phone, km) {
  await press(phone, 'Close day');
  await type(phone, 'Kilometres travelled', km);
  await press(phone, 'Close day');
  await press(phone, 'Yes, close it');
  await see(phone, 'Day closed');
}

async function seePay(phone, amounts) {
  await phone.goto('/app/expenses');
  for (const [kind, amount] of Object.entries(amounts))
    await phone
      .getByRole('listitem')
      .filter({ hasText: kind })
      .getByText(amount, { exact: true })
      .waitFor();
}

async function dailyActivity(desk) {
  await desk.goto('/app/reports');
  await press(desk, /^Daily activity/);
  const row = desk.getByRole('row').filter({ hasText: '10 Mar' });
  await row.waitFor();
  const headings = await desk.getByRole('columnheader').allInnerTexts();
  const cells = await row.locator('[role=cell], td, th').allInnerTexts();
  return ['State', 'Doctor calls', 'Order value', 'Km'].map(
    wanted => cells[headings.findIndex(heading => heading.trim() === wanted)],
  );
}

export async function playMainJob(server, { open, goOffline, goOnline }) {
  const desk = await open(ADMIN.email, 1440);
  await setUp(desk);

  const phone = await open('ravi@example.com');
  await see(phone, /^Last sync/);
  await goOffline(phone);
  await phone.goto('/app/day');
  await callOnNewDoctor(phone, 'Dr. Deepa Dixit', 'Sinnar', {
    samples: '2',
    order: '10',
  });
  await callOnNewDoctor(phone, 'Dr. Farid Khan', 'Old Town', { samples: '1' });
  await closeDay(phone, '40');

  await phone.goto('about:blank');
  await phone.goto('/app/sync');
  for (const text of ['Call on Dr. Deepa Dixit', 'Closed day'])
    await see(phone, text);
  assert.deepEqual(await server.sql`select id from calls`, []);
  await goOnline(phone);
  await see(phone, 'Nothing is waiting');

  assert.deepEqual(await dailyActivity(desk), ['Closed', '2', '₹50.00', '40']);
  await seePay(phone, { DA: '₹300', Travel: '₹80' });

  await openMenuEntry(desk, 'DCR unlock');
  await press(desk, 'Unlock days');
  await press(desk, /^Rep\b/);
  await press(desk, /Ravi Rep/, 'radio');
  for (const end of ['From', 'To']) await type(desk, end, '2027-03-10');
  await type(desk, 'Reason', 'A call was left out');
  await press(desk, 'Unlock');
  await see(desk, /1 day unlocked/);

  await syncNow(phone);
  await phone.goto('/app/day');
  await callOnNewDoctor(phone, 'Dr. Gita Iyer', 'Old Town');
  await closeDay(phone, '45');
  await syncNow(phone);
  await see(phone, 'Nothing is waiting');
  await seePay(phone, { DA: '₹300', Travel: '₹90' });
  assert.deepEqual(await dailyActivity(desk), ['Closed', '3', '₹50.00', '45']);
}
