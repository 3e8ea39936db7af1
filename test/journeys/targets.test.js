import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  goOffline,
  goOnline,
  launchBrowser,
  seriousFaults,
  signIn,
} from '../support/browser.js';
import { addRep, addUser, setUpCompany } from '../support/company.js';
import { openMenuEntry, pageOf, press } from '../support/controls.js';
import { ADMIN, PASSWORD, startServer } from '../support/server.js';

let server, browser, company, teammate;

before(async () => {
  server = await startServer({ now: '2027-05-12T06:00:00Z' });
  company = await setUpCompany(server);
  teammate = await addRep(server, {
    name: 'Tara Teammate',
    managerId: company.manager.id,
  });
  browser = await launchBrowser();
});
after(() => browser.close().finally(server.stop));

async function open(email, width, path = '') {
  const page = await pageOf(server, browser, email, width);
  if (path) await page.goto(`/app/${path}`);
  return page;
}

const cell = (page, row, col) =>
  page.locator(`[data-row="${row}"][data-col="${col}"]`);
const shows = (page, text) =>
  page.getByText(text, { exact: true }).last().waitFor();
const rowOf = async (page, name) =>
  await page
    .getByRole('row')
    .filter({ has: page.getByRole('rowheader', { name }) })
    .getByRole('gridcell')
    .allTextContents();

async function paste(page, text) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(copied => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+v');
}

test('a pasted year, copied to a team with growth, gives report and dashboard the same percentage', async () => {
  const page = await open(ADMIN.email, 1440, `targets?repId=${company.rep.id}`);
  await cell(page, 0, 0).click();
  await paste(
    page,
    ['1,000', '80']
      .map(qty => `${Array(12).fill(qty).join('\t')}\r\n`)
      .join(''),
  );
  await shows(page, '24 unsaved changes');
  assert.deepEqual(await rowOf(page, 'Total'), [
    ...Array(12).fill('1,080'),
    '12,960',
  ]);
  assert.deepEqual(await seriousFaults(page), []);
  await press(page, 'Save');
  await shows(page, '24 targets saved');

  await press(page, 'Copy');
  await press(page, 'Team: Optional');
  await page.getByRole('radio', { name: 'Meera Manager’s team' }).click();
  await page.getByLabel('Growth').fill('10');
  await press(page, 'Preview');
  await shows(page, '14,256');
  await page.getByText('2 targets in months that are over').waitFor();
  await press(page, 'Save 24 targets');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  const phone = await open(teammate.user.email, 390);
  await shows(phone, 'No sales entered for May 2027');

  await page.goto('/app/achievement');
  await press(page, 'Upload sales');
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Choose file');
  const csv = `kind,month,product,qty,rep\nsecondary,May-27,P1,500,${teammate.user.email}`;
  await (
    await choosing
  ).setFiles({
    name: 'sales.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await press(page, 'Commit 1 row');
  await shows(page, 'Rows as stored');

  // 500 x 5 against 1,100 x 5 + 88 x 12.50.
  await page.goto('/app/achievement');
  await page
    .getByRole('row')
    .filter({ hasText: 'Tara Teammate' })
    .getByText('37.9%')
    .waitFor();
  await phone.reload();
  await phone.getByRole('button', { name: /^Secondary sales 37.9%/ }).waitFor();
  await page.close();
  await phone.close();
});

test('the grid works by keyboard, refuses bad cells, undoes, and asks before leaving', async () => {
  const page = await open(
    ADMIN.email,
    1440,
    `targets?repId=${company.rep.id}&month=2028-04`,
  );
  const keys = async (...names) => {
    for (const name of names) await page.keyboard.press(name);
  };
  const firstThree = async name => (await rowOf(page, name)).slice(0, 3);
  await cell(page, 0, 0).click();
  await keys('5', 'Tab', '6', 'Enter', '7', 'ArrowRight', '8', '9', 'Escape');
  assert.deepEqual(
    [await firstThree('Cardiol'), await firstThree('Tussin')],
    [
      ['5', '6', ''],
      ['', '7', ''],
    ],
  );

  await keys('-', '3', 'Tab');
  await shows(page, 'A target cannot be negative');
  assert.ok(
    await page.getByRole('button', { name: 'Save', exact: true }).isDisabled(),
  );
  await keys('4', 'ArrowLeft', '7', '0', 'Enter', 'F2', '1', 'Enter');
  assert.deepEqual(await firstThree('Tussin'), ['', '701', '4']);

  await keys(
    'ControlOrMeta+Home',
    'Shift+ArrowRight',
    'ControlOrMeta+c',
    'ArrowDown',
    'ControlOrMeta+v',
  );
  assert.deepEqual(await firstThree('Tussin'), ['5', '6', '4']);
  await keys('ControlOrMeta+a', 'Delete');
  await shows(page, 'No unsaved changes');
  await keys('ControlOrMeta+z', 'ControlOrMeta+z', 'ControlOrMeta+y');
  assert.deepEqual(await firstThree('Total'), ['10', '12', '4']);

  await keys('End');
  await paste(page, '1\t2\t3');
  await shows(page, '2 of the pasted cells did not fit in the grid');
  await page.getByText('Activity norms').first().click();
  await press(page, 'Keep editing');
  await shows(page, '6 unsaved changes');
  await page.close();
});

test('a block pasted with its names and headings lands by them, and stays until it is saved or discarded', async () => {
  const page = await open(
    ADMIN.email,
    1440,
    `targets?repId=${company.rep.id}&month=2026-04`,
  );
  const firstThree = async name => (await rowOf(page, name)).slice(0, 3);
  await cell(page, 0, 5).click();
  await paste(
    page,
    'Product\tJune 2026\tApr-26\tMay-25\ntussin  syrup\t3\t1\t9\nOther\t9\t9\t9\nCardiol 10\t30\t10\t9\n',
  );
  await shows(page, 'Not in the grid, so left out: May-25, Other');
  await shows(page, '4 unsaved changes');

  await cell(page, 0, 1).click();
  await paste(page, 'Tussin Syrup\t2');
  await shows(page, '5 unsaved changes');
  assert.deepEqual(
    [await firstThree('Cardiol'), await firstThree('Tussin')],
    [
      ['10', '', '30'],
      ['1', '2', '3'],
    ],
  );

  await page.setViewportSize({ width: 1024, height: 768 });
  const name = page
    .getByRole('button', { name: 'Rep: Ravi Rep' })
    .getByText('Ravi Rep');
  assert.ok(await name.evaluate(text => text.scrollWidth <= text.clientWidth));

  page.on('dialog', dialog => dialog.accept());
  await page.reload();
  await shows(page, '5 unsaved changes restored');
  await press(page, 'Sign out');
  await shows(page, 'Sign out without saving?');
  await press(page, 'Sign out');
  await page.getByLabel('Password', { exact: true }).waitFor();
  await signIn(page, { email: ADMIN.email, password: PASSWORD });
  await page.goto(`/app/targets?repId=${company.rep.id}&month=2026-04`);
  await shows(page, '5 unsaved changes');
  await cell(page, 0, 0).waitFor();
  assert.deepEqual(await firstThree('Tussin'), ['1', '2', '3']);

  await openMenuEntry(page, 'Activity norms');
  await page.getByRole('dialog').getByText('Discard', { exact: true }).click();
  await page.waitForURL('**/norms');
  await openMenuEntry(page, 'Targets');
  await cell(page, 0, 0).waitFor();
  await shows(page, 'No unsaved changes');
  await page.close();
});

test('an admin whose cell was changed meanwhile is told, and chooses', async () => {
  const second = await addUser(server, { role: 'admin', name: 'Bala Admin' });
  const target = {
    repId: company.rep.id,
    productId: company.products[0].id,
    month: '2029-04',
  };
  const saved = async () =>
    (await second.get('/admin/targets?from=2029-04&to=2029-05'))
      .map(({ qty }) => qty)
      .sort();
  const page = await open(
    ADMIN.email,
    1440,
    `targets?repId=${target.repId}&month=2029-04`,
  );

  for (const [theirs, choice, outcome] of [
    [3, 'Keep theirs', [2, 3]],
    [4, 'Use mine', [1, 2]],
  ]) {
    await page.reload();
    await cell(page, 0, 0).click();
    await second.put('/admin/targets', [{ ...target, qty: theirs }]);
    for (const key of ['1', 'Tab', '2', 'ControlOrMeta+s'])
      await page.keyboard.press(key);
    await page.getByText(/^Bala Admin, /).waitFor();
    await press(page, choice);
    await shows(page, '1 target saved');
    assert.deepEqual(await saved(), outcome);
  }
  await page.close();
});

test('a rep enters sales offline, sees the ring move, and they reach the server', async () => {
  const rep = await addRep(server);
  await server.admin.put('/admin/targets', [
    {
      repId: rep.id,
      productId: company.products[0].id,
      month: '2027-05',
      qty: 200,
    },
  ]);
  const page = await open(rep.user.email, 390);
  await shows(page, 'No sales entered for May 2027');
  await goOffline(page);
  await page.getByText('Secondary sales').click();
  await press(page, 'Enter sales');
  await press(page, 'Add sales');
  await page.getByLabel('Units of Cardiol 10').fill('90');
  await press(page, 'Save sales');
  await shows(page, 'Pending sync');
  await press(page, 'Back');
  await page.getByRole('img', { name: 'Achievement: 45%' }).waitFor();

  const pushed = page.waitForResponse('**/sync/push');
  await goOnline(page);
  await pushed;
  assert.deepEqual(
    await server.sql`select qty, value from sales where rep_id = ${rep.id}`,
    [{ qty: 90, value: 450 }],
  );
  await page.close();
});

test('a block pasted by territory reaches its holder, and a vacant one has a row of its own', async () => {
  await company.admin.post('/admin/territories', {
    name: 'Satara',
    routeAreas: [],
  });
  const page = await open(ADMIN.email, 1440, 'targets?month=2026-04');
  for (const name of ['By territory', 'By product'])
    await page.getByRole('radio', { name }).click();
  await page.getByRole('rowheader', { name: 'Satara' }).waitFor();
  await cell(page, 0, 0).click();
  await paste(
    page,
    `HQ\tApr-26\tMay-26\n${teammate.territory.name}\t10\t20\nSatara\t30\t40\n`,
  );
  await shows(page, '4 unsaved changes');
  await press(page, 'Save');
  await shows(page, '4 targets saved');

  await page.getByRole('radio', { name: 'Reps', exact: true }).click();
  await shows(page, teammate.user.email);
  assert.deepEqual((await rowOf(page, 'Tara Teammate')).slice(0, 2), [
    '10',
    '20',
  ]);

  await page.goto('/app/achievement?month=2026-04');
  await page.getByText('Satara (vacant)').click();
  await shows(page, 'Satara (vacant) · April 2026');
  await page
    .getByRole('row')
    .filter({ hasText: 'Cardiol 10' })
    .getByText('₹150')
    .first()
    .waitFor();
});
