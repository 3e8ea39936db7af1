import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  goOffline,
  goOnline,
  launchBrowser,
  seriousFaults,
} from '../support/browser.js';
import {
  addRep,
  callOn,
  openOf,
  outletIn,
  planFor,
  setUpCompany,
} from '../support/company.js';
import { pageOf, press, seeExactly } from '../support/controls.js';
import { fillArea, mostRowsMounted } from '../support/outlets.js';
import { ADMIN, PASSWORD, startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
const browser = await launchBrowser();
after(() => browser.close().finally(server.stop));

async function territoryOf(rep) {
  const page = await pageOf(server, browser, rep.user.email);
  await page.goto('/app/territory');
  await seeExactly(page, 'Town Centre');
  return page;
}

const control = (page, role, name) =>
  page.getByRole(role, { name, exact: true }).last();
const type = (page, name, text) => control(page, 'textbox', name).fill(text);
const tab = (page, name) => press(page, new RegExp(`^${name}`), 'tab');
const search = (page, text) => page.getByRole('searchbox').last().fill(text);
const rowsOf = page => page.getByTestId('outlet-row').filter({ visible: true });

// Waits until the list shows just these names, from the top down.
async function lists(page, names) {
  await page.waitForFunction(expected => {
    const top = row => row.getBoundingClientRect().top;
    const rows = [
      ...document.querySelectorAll('[data-testid=outlet-row]'),
    ].filter(row => row.offsetParent);
    rows.sort((a, b) => top(a) - top(b));
    return (
      rows.length === expected.length &&
      rows.every((row, index) => row.textContent.includes(expected[index]))
    );
  }, names);
}

test('Acceptance check 1: Empty app', async () => {
  const admin = await pageOf(server, browser, ADMIN.email, 1440);
  await admin.goto('/app/territories');
  await seeExactly(admin, 'Add your first territory');
  await press(admin, 'Add territory');
  await type(admin, 'Name', 'Territory T');
  await press(admin, 'Save');
  await seeExactly(admin, 'Vacant');

  await admin.goto('/app/users');
  await press(admin, 'Add user');
  await type(admin, 'Name', 'Rep R');
  await type(admin, 'E-mail', 'r@example.com');
  await admin.getByLabel('Password', { exact: true }).last().fill(PASSWORD);
  await press(admin, /^Territories:/);
  await press(admin, /Territory T/, 'checkbox');
  await press(admin, 'Done');
  await press(admin, 'Save');
  await seeExactly(admin, 'r@example.com');

  const rep = await pageOf(server, browser, 'r@example.com');
  await rep.goto('/app/territory');
  await seeExactly(rep, 'Add your first doctor, chemist or stockist');
  await press(rep, 'Add outlet');
  await seeExactly(rep, 'Add doctor');
  await Promise.all([admin.close(), rep.close()]);
});

test('Acceptance check 2: Outlet sync', async () => {
  const page = await territoryOf(await addRep(server));
  await goOffline(page);
  await tab(page, 'Doctors');
  await press(page, 'Add doctor');
  await type(page, 'Name', 'Dr. Deepa Dixit');
  await press(page, 'Save');
  await seeExactly(page, 'Area is required');
  await control(page, 'combobox', 'Area').selectOption({ label: 'Riverside' });
  await type(page, 'Speciality', 'card');
  await press(page, 'Cardiology');
  await press(page, 'Save');
  await rowsOf(page)
    .filter({ hasText: 'Deepa Dixit' })
    .getByText('Pending sync')
    .waitFor();
  const stored = async () => (await server.admin.get('/outlets?q=dixit')).rows;
  assert.deepEqual(await stored(), []);

  await page.goto('/app/sync');
  await goOnline(page);
  await press(page, 'Sync now');
  await page.goto('/app/territory?tab=doctors');
  await press(page, /^Dr. Deepa Dixit/);
  await seeExactly(page, 'Synced');
  assert.deepEqual(
    (await stored()).map(row => [row.name, row.speciality, row.areaName]),
    [['Dr. Deepa Dixit', 'Cardiology', 'Riverside']],
  );
  await page.close();
});

test('Acceptance check 11: Access limits', async () => {
  const [owner, other] = [await addRep(server), await addRep(server)];
  await owner.pushOk({
    outlets: [outletIn(owner.areas.hq, { name: 'Dr. Dara Private' })],
  });
  const pages = [await territoryOf(owner), await territoryOf(other)];
  await Promise.all(pages.map(page => search(page, 'dara')));
  await lists(pages[0], ['Dr. Dara Private']);
  await seeExactly(pages[1], 'No match');
  assert.doesNotMatch(JSON.stringify(await other.pull()), /Dara Private/);
  await Promise.all(pages.map(page => page.close()));
});

test('a rep finds, reads, edits, retires and adds outlets with no network', async () => {
  const { rep, products, today } = await setUpCompany(server);
  const { doctor, exDoctor, outDoctor, chemist } = rep.outlets;
  const productId = products[0].id;
  await rep.pushOk({
    tourPlans: [planFor(rep, '2027-03')],
    dcrs: [openOf(rep, today)],
    calls: [
      callOn(rep, today, doctor, {
        samples: [{ productId, qty: 2 }],
        orders: [{ productId, qty: 10 }],
        nextObjective: 'Bring the study',
      }),
      callOn(rep, today, chemist, {
        rcpa: [
          {
            doctorId: doctor.id,
            ownProductId: productId,
            ownQty: 10,
            competitorName: 'Rival',
            competitorQty: 30,
          },
        ],
      }),
    ],
  });
  const page = await territoryOf(rep);
  await goOffline(page);
  await page.reload();

  await control(
    page,
    'button',
    /Town Centre.*Today.*1 of 1 doctor met/,
  ).waitFor();
  await press(page, 'Today: Town Centre');
  await lists(page, [doctor.name, chemist.name, 'Delta']);
  await tab(page, 'Doctors');
  await search(page, 'RÁO dr bina');
  await lists(page, [exDoctor.name]);
  await press(page, 'Clear search');
  await press(page, 'Never seen', 'checkbox');
  await lists(page, [exDoctor.name, outDoctor.name]);
  await press(page, 'Never seen', 'checkbox');
  await press(page, 'Filter and sort');
  await press(page, 'Most overdue', 'radio');
  await press(page, 'Done');
  await lists(page, [exDoctor.name, outDoctor.name, doctor.name]);
  assert.deepEqual(await seriousFaults(page), []);

  await press(page, /^Dr. Anil Mehta/);
  for (const text of [
    '2 visits due this month',
    'Bring the study',
    'Cardiol 10 × 10',
    '2, last on 10 Mar',
  ])
    await seeExactly(page, text);
  await tab(page, 'Audit');
  await seeExactly(page, '10 ours, 30 competitors’');
  await tab(page, 'Overview');
  await press(page, 'Edit');
  await type(page, 'Phone', '555 010 0100');
  await press(page, 'Save');
  await seeExactly(page, '555 010 0100');
  await press(page, 'Retire');
  await type(page, 'Reason', 'Moved abroad');
  await press(page, 'Retire');
  await press(page, 'Restore');
  await seeExactly(page, 'Start call');
  await press(page, 'Back');

  await search(page, 'Beena Roy');
  await press(page, 'Add “Beena Roy”');
  await control(page, 'combobox', 'Area').selectOption({ label: 'Riverside' });
  await type(page, 'Phone', '5550100100');
  await press(page, 'Save');
  await seeExactly(page, 'Same phone');
  await press(page, 'Save anyway');
  await press(page, 'Start call: Beena Roy');
  await page.waitForURL(/\/app\/call/);
  await page.close();
});

test('an admin orders areas, moves several outlets, edits one and merges a duplicate', async () => {
  const { territory, outlets, areas } = await addRep(server, {
    territoryName: 'Westfield',
  });
  const page = await pageOf(server, browser, ADMIN.email, 1440);
  await page.goto('/app/territories');
  await press(page, 'Westfield');
  await press(page, 'Move area 3 up');
  await press(page, 'Add area');
  await type(page, 'Area 4', 'riverside');
  await press(page, 'Save');
  await seeExactly(page, 'Another area already has this name');
  await type(page, 'Area 4', 'Far Farms');
  await type(page, 'Distance of area 4', '120.5');
  await press(page, 'Save');
  await seeExactly(page, 'Town Centre, Hill Station, Riverside, Far Farms');
  await press(page, 'Westfield');
  await press(page, 'Remove area 4');
  assert.ok(await control(page, 'button', 'Remove area 1').isDisabled());
  await press(page, 'Save');
  await seeExactly(page, 'Town Centre, Hill Station, Riverside');

  await press(page, 'Outlets of Westfield');
  await tab(page, 'Doctors');
  await search(page, 'ent');
  await seeExactly(page, '3 doctors found');
  await search(page, 'ent riverside');
  await seeExactly(page, '1 doctor found');
  await press(page, 'Select all on this page', 'checkbox');
  await press(page, 'Clear search');
  await press(page, `Select ${outlets.doctor.name}`, 'checkbox');
  await press(page, 'Move to area');
  await press(page, 'Hill Station, Westfield', 'radio');
  await press(page, 'Move');
  await seeExactly(page, 'Moved 2 outlets to Hill Station, Westfield');

  await press(page, /^Dr. Bina Rao/);
  await press(page, 'Edit');
  await type(page, 'Code', 'W-7');
  await press(page, 'Save');
  await seeExactly(page, 'W-7');
  const { rows } = await server.admin.get(
    `/outlets?territoryId=${territory.id}&areaId=${areas.out.id}`,
  );
  assert.deepEqual(
    rows.map(row => row.code),
    [null, 'W-7', null],
  );

  const twin = outletIn(areas.out, { name: 'Dr B Rao' });
  await server.admin.post('/admin/outlets', twin);
  await page.goto(`/app/duplicates?territoryId=${territory.id}`);
  await press(page, 'Merge Dr B Rao and Dr. Bina Rao');
  await seeExactly(page, 'Which one stays?');
  await press(page, 'Merge');
  await seeExactly(page, 'No likely duplicates');
  const { outlet } = await server.admin.get(`/outlets/${twin.id}`);
  assert.equal(outlet.mergedInto, outlets.exDoctor.id);
  await page.close();
});

test('a list of 5,000 outlets keeps under 100 rows mounted', async () => {
  const rep = await addRep(server);
  await fillArea(server, rep.areas.hq, 5_000);
  const page = await territoryOf(rep);
  const mounted = await mostRowsMounted(page);
  assert.ok(mounted > 3 && mounted < 100, `${mounted} rows`);
  await page.close();
});
