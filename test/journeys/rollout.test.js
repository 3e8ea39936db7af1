import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import Papa from 'papaparse';
import { issueSetupToken } from '../../server/auth/setup.js';
import { launchBrowser, openPage, seriousFaults } from '../support/browser.js';
import * as controls from '../support/controls.js';
import { officeFiles } from '../support/officeFiles.js';
import { ADMIN, PASSWORD, startServer } from '../support/server.js';

const server = await startServer({
  admin: false,
  now: '2027-03-10T12:00:00+05:30',
});
const browser = await launchBrowser();
after(() => browser.close().finally(server.stop));

// An action is a press, a field filled in, a file picked or an address opened.
let actions = 0;
const counted =
  act =>
  (...given) => {
    actions += 1;
    return act(...given);
  };
const { see } = controls;
const press = counted(controls.press);
const type = counted(controls.type);
const openMenuEntry = counted(controls.openMenuEntry);
const open = counted(async (path, options) => {
  const page = await openPage(browser, {
    url: server.url,
    timezoneId: 'Asia/Kolkata',
    ...options,
  });
  await page.clock.setSystemTime(server.clock.now());
  await page.goto(path);
  return page;
});
const files = officeFiles();
const pick = counted((chooser, name) =>
  chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: files[name],
  }),
);

let desk;
let codes;
const codeOf = employeeCode =>
  codes.find(row => row['Employee code'] === employeeCode);

async function upload(kind, name, rows, answers = {}) {
  await press(desk, kind, 'radio');
  const [chooser] = await Promise.all([
    desk.waitForEvent('filechooser'),
    press(desk, 'Choose file'),
  ]);
  await pick(chooser, name);
  for (const [subject, answer] of Object.entries(answers))
    await press(
      desk.getByRole('radiogroup', { name: subject }),
      answer,
      'radio',
    );
  await press(desk, `Commit ${rows} rows`);
  await see(desk, `${rows} rows stored.`);
}

async function signInWithCode(row, options) {
  const page = await open(row['Server address'], options);
  await press(page, 'I have a one-time code');
  await type(page, 'E-mail', row['E-mail']);
  await type(page, 'One-time code', row['One-time code']);
  await type(page, 'New password', PASSWORD);
  await press(page, 'Sign in');
  return page;
}

test('a company goes from the set-up link to a first call in under 60 actions', async t => {
  const token = await issueSetupToken(server.database);
  desk = await open(`/app/setup?token=${token}`, { width: 1440 });
  desk.setDefaultTimeout(90_000);
  await type(desk, 'Your name', ADMIN.name);
  await type(desk, 'E-mail', ADMIN.email);
  await type(desk, 'Password', PASSWORD);
  await press(desk, 'Create admin');

  await openMenuEntry(desk, 'Master upload');
  await upload('Territories', 'Routes.xlsx', '360');
  await upload('Doctors', 'Doctors.xlsx', '14,000', { 'Super Core': 'A' });
  await upload('Chemists', 'Chemists.csv', '5,760');
  await upload('Stockists', 'Stockists.csv', '240');
  await upload('Products', 'Prices.csv', '12', {
    'Column with the price': /^PTR/,
  });
  await upload('Users', 'Staff.xlsx', '140', {
    'Field Officer': 'Rep',
    'Sales Head': 'Manager',
  });
  await see(desk, '140 users cannot sign in yet');
  const [sheet] = await Promise.all([
    desk.waitForEvent('download'),
    press(desk, 'Download codes'),
  ]);
  codes = Papa.parse(await text(await sheet.createReadStream()), {
    header: true,
  }).data;
  assert.equal(new Set(codes.map(row => row['One-time code'])).size, 140);

  const phone = await signInWithCode(codeOf('E0'));
  await see(phone, /^Last sync/);
  await press(phone, 'Add call');
  await type(phone, 'Search outlets', 'ENT');
  await press(phone, /^Dr/i);
  await Promise.all([
    phone.waitForResponse(/sync\/push/),
    press(phone, 'Save call'),
  ]);
  await phone.close();

  t.diagnostic(`${actions} actions`);
  assert.ok(actions < 60, `It took ${actions} actions`);
  assert.deepEqual(
    await server.sql`select (select count(*) from territories) as territories,
      (select count(*) from outlets) as outlets, (select count(*) from holdings) as held,
      (select count(*) from route_areas where category = 'OUT') as outstations,
      (select count(manager_id) from users) as managed, (select count(*) from calls) as calls`,
    [
      {
        territories: 120,
        outlets: 20_000,
        held: 120,
        outstations: 120,
        managed: 139,
        calls: 1,
      },
    ],
  );
});

test('a manager rings a rep and gives them a code, and an admin hands their work over', async () => {
  const [leaver, successor] = [codeOf('E16'), codeOf('E2')];
  const manager = await signInWithCode(codeOf('E120'), { dark: true });
  await manager.getByRole('button', { name: `Ring ${leaver.Name}` }).waitFor();
  await press(manager.getByText('Nothing yet from').locator('..'), leaver.Name);
  await press(manager, 'One-time code');
  await press(manager, 'Issue code');
  const code = await manager.getByText(/^(\w{4}-){3}\w{4}$/).innerText();
  await see(
    await signInWithCode({ ...leaver, 'One-time code': code }),
    /^Last sync/,
  );

  const admin = await server.signIn(ADMIN.email);
  await admin.post(
    '/admin/master/dispatches/commit',
    `Rep,Product,Date,Qty\n${leaver['E-mail']},P1,2027-03-10,40`,
  );
  await openMenuEntry(desk, 'Users');
  await see(desk, '137 one-time codes not used yet');
  await press(desk, 'Add user');
  await type(desk, 'Name', 'New Rep');
  await type(desk, 'E-mail', 'new@example.com');
  await press(desk, 'Save');
  await see(desk, 'One-time code for New Rep');
  await press(desk, 'Done');

  await type(desk, 'Search users', leaver['E-mail']);
  await desk.getByText(leaver.Name, { exact: true }).last().click();
  await press(desk, 'Hand over');
  await press(desk, /^Successor/);
  await press(desk, new RegExp(successor.Name), 'radio');
  await press(desk, 'To the successor', 'radio');
  await see(desk, `${successor.Name} takes over`);
  assert.deepEqual(await seriousFaults(desk), []);
  await press(desk, 'Hand over');
  await see(desk, 'work is handed over');
  assert.deepEqual(
    await server.sql`select active, cardinality(territory_ids) as held,
      (select sum(qty)::int from dispatches where rep_id = users.id) as stock
      from users where employee_code in ('E16', 'E2') order by employee_code`,
    [
      { active: false, held: 0, stock: 0 },
      { active: true, held: 2, stock: 40 },
    ],
  );
});
