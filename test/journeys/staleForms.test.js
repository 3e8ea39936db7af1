// A form that was opened before someone else's change leaves that change alone.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { press, see, type } from '../support/controls.js';
import { startWithBrowser } from '../support/journey.js';

const { server, admin, rep, products, today, open } = await startWithBrowser(
  '2027-03-10T12:00:00+05:30',
);
const tap = (page, name) =>
  page
    .getByText(name, { exact: true })
    .or(page.getByLabel(name, { exact: true }))
    .last()
    .click();

test('each admin form sends only what was touched', async t => {
  const page = await open(t, admin, 1440);
  // Opens a form, lets `meanwhile` happen, then types into one field and saves.
  async function edit({
    path,
    opener,
    meanwhile,
    field,
    text,
    done,
    save = 'Save',
  }) {
    await page.goto(`/app/${path}`);
    if (opener) await tap(page, opener);
    await type(page, field, text);
    await meanwhile();
    await press(page, save);
    await see(page, done);
  }

  await t.test('a product keeps its new price', async () => {
    const [cardiol] = products;
    await edit({
      path: 'products',
      opener: 'Cardiol 10',
      meanwhile: () =>
        admin.put(`/admin/products/${cardiol.id}`, {
          ...cardiol,
          price: 6,
          isNew: true,
        }),
      field: 'Code',
      text: 'C10',
      done: 'Cardiol 10 saved',
    });
    const [{ code, price, isNew, packSize, prices }] =
      await admin.get('/admin/products');
    assert.deepEqual(
      [code, price, isNew, packSize, prices.length],
      ['C10', 6, true, '10 tablets', 2],
    );
  });

  await t.test(
    'a territory keeps its new name, order and distances',
    async () => {
      const { hq, ex, out } = rep.areas;
      await edit({
        path: 'territories',
        opener: rep.territory.name,
        meanwhile: () =>
          admin.put(`/admin/territories/${rep.territory.id}`, {
            name: 'North',
            routeAreas: [out, { ...ex, distanceKm: 25 }, hq],
          }),
        field: 'Area 2',
        text: 'Lakeside',
        done: /^Saved /,
      });
      const [{ name, routeAreas }] = await admin.get('/admin/territories');
      assert.equal(name, 'North');
      assert.deepEqual(
        routeAreas.map(area => [area.name, area.category, area.distanceKm]),
        [
          ['Hill Station', 'OUT', 90],
          ['Lakeside', 'EX', 25],
          ['Town Centre', 'HQ', 5],
        ],
      );
    },
  );

  await t.test('a dispatch keeps its corrected quantity', async () => {
    const given = {
      repId: rep.id,
      productId: products[1].id,
      date: today,
      qty: 50,
    };
    const { id } = await admin.post('/admin/dispatches', given);
    await page.goto('/app/dispatches');
    await page.getByText('Tussin Syrup').click();
    await type(page, 'Reference', 'DC-7');
    await admin.put(`/admin/dispatches/${id}`, { ...given, qty: 40 });
    await press(page, 'Save');
    await see(page, 'Dispatch saved');
    const { rows } = await admin.get('/admin/dispatches?month=2027-03');
    assert.deepEqual(
      rows.map(row => [row.qty, row.reference]),
      [[40, 'DC-7']],
    );
  });

  await t.test('norms keep their other figures', async () => {
    const norms = {
      classA: 3,
      classB: 2,
      classC: 1,
      unclassed: 1,
      callsPerDay: 10,
    };
    await admin.put('/admin/norms/2027-03', norms);
    await edit({
      path: 'norms',
      opener: 'Edit norms from March 2027',
      meanwhile: () =>
        admin.put('/admin/norms/2027-03', { ...norms, callsPerDay: 12 }),
      field: 'Class A',
      text: '४',
      done: 'Norms saved',
    });
    const [{ classA, callsPerDay }] = await admin.get('/admin/norms');
    assert.deepEqual([classA, callsPerDay], [4, 12]);
  });

  await t.test('a rate keeps its other amount', async () => {
    await edit({
      path: 'allowances',
      opener: 'HQ',
      meanwhile: () =>
        admin.put('/admin/allowances', [
          { category: 'HQ', dailyAmount: 200, ratePerKm: 4 },
        ]),
      field: 'Daily amount',
      text: '250',
      done: 'HQ rates saved',
    });
    const { rates } = await admin.get('/admin/allowances');
    const { dailyAmount, ratePerKm } = rates.find(
      rate => rate.category === 'HQ',
    );
    assert.deepEqual([dailyAmount, ratePerKm], [250, 4]);
  });

  await t.test('settings keep their new off days', async () => {
    await edit({
      path: 'settings',
      meanwhile: () => admin.patch('/admin/settings', { weeklyOff: [6, 7] }),
      field: 'Company name',
      text: 'Acme Pharma',
      save: 'Save settings',
      done: 'Settings saved',
    });
    const { settings } = await admin.get('/directory');
    assert.deepEqual(
      [settings.companyName, settings.weeklyOff],
      ['Acme Pharma', [6, 7]],
    );
  });
});

test('a stored currency or e-mail that is not valid blocks no other change, nor a sign-in', async t => {
  const email = 'ravi@b,c';
  await server.sql`update settings set currency = 'RUP'`;
  await server.sql`update users set email = ${email} where id = ${rep.id}`;
  const page = await open(t, admin, 1440);
  await page.goto('/app/settings');
  await type(page, 'Company name', 'Aster Remedies');
  await press(page, 'Save settings');
  await see(page, 'Settings saved');
  await type(page, 'Currency', 'RPS');
  await press(page, 'Save settings');
  await see(page, 'Currency must be an ISO code');

  await page.goto('/app/users');
  await tap(page, 'Ravi Rep');
  await type(page, 'Name', 'Ravi Rao');
  await press(page, 'Save');
  await see(page, 'Ravi Rao saved');
  await open(t, { user: { ...rep.user, email } });
});
