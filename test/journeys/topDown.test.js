import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import range from 'lodash/range.js';
import { totalOf } from '../../domain/sales/sales.js';
import { asChange, monthsFrom } from '../../domain/targets/targets.js';
import { launchBrowser, seriousFaults } from '../support/browser.js';
import { addUser, setUpCompany } from '../support/company.js';
import {
  openMenuEntry,
  pageOf,
  press,
  see,
  type,
} from '../support/controls.js';
import { ADMIN, startServer } from '../support/server.js';
import { uploader } from '../support/uploads.js';

const YEAR = { from: '2027-04', to: '2028-03' };
const IN_YEAR = new URLSearchParams(YEAR);
let server, browser, company;

// Beside Meera's one territory, 119 under ten area managers and two zones. Each sold the same, and double in January.
before(async () => {
  server = await startServer({ now: '2027-03-12T06:00:00Z' });
  company = await setUpCompany(server);
  const upload = async (...file) =>
    assert.deepEqual((await uploader(server).commit(...file)).errors, []);
  const towns = range(119);
  await upload(
    'territories',
    'Territory,Area,Category,Distance',
    ...towns.map(n => `Town ${n},Centre,HQ,0`),
  );
  await upload(
    'users',
    'Name,Email,Role,Reports to,Territories',
    ...range(2).map(n => `Zone ${n},zone${n}@example.com,Manager,,`),
    ...range(10).map(
      n => `Area ${n},area${n}@example.com,Manager,zone${n % 2}@example.com,`,
    ),
    ...towns.map(
      n =>
        `Rep ${n},rep${n}@example.com,Rep,area${n % 10}@example.com,Town ${n}`,
    ),
  );
  const emails = [
    company.rep.user.email,
    ...towns.map(n => `rep${n}@example.com`),
  ];
  await upload(
    'sales',
    'kind,month,product,qty,rep',
    ...monthsFrom('2026-03', 12).flatMap(month =>
      emails.flatMap(email =>
        ['P1', 'P2'].map(
          code =>
            `secondary,${month},${code},${month.endsWith('-01') ? 20 : 10},${email}`,
        ),
      ),
    ),
  );
  for (const { id } of company.products)
    await server.admin.request('PATCH', `/admin/products/${id}`, {
      brand: 'Vita',
    });
  browser = await launchBrowser();
});
after(async () => {
  await browser?.close();
  await server.stop();
});

const savedTargets = () => server.admin.get(`/admin/targets?${IN_YEAR}`);

test('an admin sets a year for 120 territories in under 20 actions', async t => {
  const page = await pageOf(server, browser, ADMIN.email, 1440);
  let actions = 0;
  const act = (step, ...given) => {
    actions += 1;
    return step(page, ...given);
  };
  await act(openMenuEntry, 'Targets');
  await act(press, 'Top down');
  await see(page, 'Company: ₹0');
  await see(page, 'For Apr 27 to Mar 28.');
  await act(type, 'Total value', '2,73,00,000');
  await see(page, 'Company: ₹2,73,00,000');
  const figureFor = name =>
    page.getByLabel(`Figure for ${name}`, { exact: true }).inputValue();
  assert.equal(await figureFor('Zone 0'), '1,36,50,000');

  await act(type, 'Figure for Meera Manager', '455000');
  await act(type, 'Figure for Zone 0', '13650000');
  assert.equal(await figureFor('Zone 1'), '1,31,95,000');
  await act(type, 'Figure for Zone 1', '13000000');
  await see(page, 'Company: ₹1,95,000 left to place');
  assert.ok(await page.getByRole('button', { name: 'Preview' }).isDisabled());
  await act(press, 'Reset Zone 1');
  await act(press, 'Open Zone 0');
  await act(press, 'Open Area 0');
  await act(type, 'Figure for Town 0', '530000');
  assert.equal(await figureFor('Town 10'), '2,00,000');
  assert.deepEqual(await seriousFaults(page), []);
  await act(press, 'Preview');
  await see(page, '2,880 new');
  await act(press, 'Save 2,880 targets');
  await see(page, '2,880 targets saved');
  t.diagnostic(`${actions} actions`);
  assert.ok(actions < 20);

  const saved = await savedTargets();
  assert.equal(totalOf(saved).value, 27_300_000);
  assert.equal(new Set(saved.map(({ repId }) => repId)).size, 120);

  await page.goto(`/app/targets?repId=${company.rep.id}&month=${YEAR.from}`);
  await see(page, 'Vita subtotal');
  assert.deepEqual(
    await page
      .getByRole('row')
      .filter({ hasText: 'Vita subtotal' })
      .getByRole('gridcell')
      .allTextContents(),
    [...Array(9).fill('4,000'), '8,000', '4,000', '4,000', '52,000'],
  );
  await page.close();
});

test('a vacant territory keeps its team and its past sales, and two reps in one territory get a share each', async () => {
  const { admin, rep, manager, products } = company;
  const second = await addUser(server, {
    managerId: manager.id,
    territoryIds: [rep.territory.id],
  });
  const { users } = await admin.get('/directory');
  const leaver = users.find(({ name }) => name === 'Rep 5');
  await admin.request('PATCH', `/admin/users/${leaver.id}`, { active: false });

  const { owners } = await admin.get(`/admin/targets/top-down?${IN_YEAR}`);
  const vacant = owners.find(({ name }) => name === 'Town 5');
  assert.deepEqual(
    [vacant.repId, vacant.managerId, vacant.sales[products[0].id]],
    [null, leaver.managerId, 650],
  );
  const team = owners.filter(({ managerId }) => managerId === manager.id);
  assert.deepEqual(
    team.map(({ id, potential }) => [id, potential]),
    [
      [rep.territory.id, 3],
      [second.id, 3],
    ],
  );

  const { cells } = await admin.post('/admin/targets/top-down/preview', {
    ...YEAR,
    productIds: products.map(({ id }) => id),
    shares: team.map(({ id }) => ({ id, figure: 10_001 })),
  });
  await admin.put('/admin/targets', cells.map(asChange));
  const saved = await savedTargets();
  for (const { id } of [rep, second])
    assert.equal(
      totalOf(saved.filter(({ repId }) => repId === id)).value,
      10_001,
    );
});
