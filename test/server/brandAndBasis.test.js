import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import _ from 'lodash';
import { sumMoney } from '../../domain/values/money.js';
import {
  assertReckoned,
  HISTORICAL,
  summedKeys,
} from '../support/reports/compare.js';
import { startRandomCompany } from '../support/reports/randomCompany.js';
import { reckon } from '../support/reports/reckon.js';
import { runAs } from '../support/reports/run.js';

const PERIOD = { from: '2027-02-10', to: '2027-03-31' };
let company, server, admin;
before(async () => {
  company = await startRandomCompany(11);
  ({ server } = company);
  ({ admin } = server);
});
after(() => server.stop());

const listed = async () => _.sortBy(await admin.get('/admin/products'), 'code');

test('on either basis, achievement and the share due equal a plain computation', async () => {
  const { facts, mastersAt } = company;
  const later = ['2027-04', '2027-06'].map(month => ({
    ..._.pick(facts.targets[0], 'repId', 'productId'),
    month,
    qty: 70,
    value: 7001.5,
  }));
  await admin.put('/admin/targets', later);
  facts.targets = _.unionBy(
    later,
    facts.targets,
    ({ repId, productId, month }) => repId + productId + month,
  );
  for (const basis of ['primary', 'secondary']) {
    const query = { from: PERIOD.from, to: '2027-06-30', basis };
    const reckoned = reckon(facts, mastersAt[PERIOD.to], query);
    await assertReckoned(admin, query, _.pick(reckoned, 'target-achievement'));
    assert.ok(
      _.some(
        reckoned['target-achievement'],
        ({ duePct }) => duePct > 0 && duePct < 100,
      ),
    );
  }
});

test('every product report adds up by brand, in any case, and opens on its products', async () => {
  const brands = ['Érgo', 'ÉRGO', 'Tensorin', ''];
  const products = await listed();
  for (const [index, { id }] of products.entries())
    await admin.patch(`/admin/products/${id}`, { brand: brands[index] });
  const brandOf = ({ productId }) =>
    brands[_.findIndex(products, { id: productId })].toLowerCase() ||
    'no brand';

  const reports = _.filter(HISTORICAL, { groupings: ['brand'] });
  assert.equal(reports.length, 7);
  for (const { name } of reports) {
    const run = query => runAs(admin, name, { ...PERIOD, ...query });
    const parts = _.groupBy((await run({ by: 'product' })).rows, brandOf);
    const report = await run({ by: 'brand' });
    assert.equal(report.rows.length, _.size(parts), name);
    assert.ok(parts.érgo, name);
    for (const row of report.rows) {
      const own = parts[row.brand.toLowerCase()];
      for (const key of summedKeys(report))
        assert.equal(row[key], sumMoney(_.map(own, key)), `${key} of ${name}`);
      const { rows } = await run(_.omit(row.link.params, 'name'));
      assert.deepEqual(_.map(rows, 'productId'), _.map(own, 'productId'));
    }
  }
});

test('an upload sets a brand, and Brand alone is still the product’s name', async () => {
  const find = async name => _.find(await listed(), { name });
  await admin.post(
    '/admin/master/products/commit',
    'Product,Brand,Price\nZeta 5,Zeta,10',
  );
  await admin.post(
    '/admin/master/products/commit',
    'Brand,Price\nZeta 5,11\nEta,12',
  );
  const { id, brand, price } = await find('Zeta 5');
  assert.deepEqual(
    [brand, price, (await find('Eta')).brand],
    ['Zeta', 11, null],
  );
  await admin.patch(`/admin/products/${id}`, { price: 12 });
  assert.equal((await find('Zeta 5')).brand, 'Zeta');
});
