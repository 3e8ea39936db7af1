// What a rep types is what is saved, or it is refused beside its field.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  button,
  repAtHome,
  syncedCalls,
  worklistRow,
} from '../support/calling.js';
import { callOn } from '../support/company.js';
import { see, type } from '../support/controls.js';
import { startWithBrowser } from '../support/journey.js';

const { server, browser, today, products } = await startWithBrowser(
  '2027-03-10T12:00:00+05:30',
);
const [cardiol, tussin] = products.map(product => product.id);

async function start(t, earlier) {
  const started = await repAtHome(server, browser, earlier);
  t.after(() => started.page.close());
  return started;
}
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('1,5 and 2.5 are refused as quantities, ४५० is 450, and an empty audit is dropped', async t => {
  const { rep, page, chemist } = await start(t);
  await worklistRow(page, chemist).click();
  const order = field(page, 'Cardiol 10 order');
  for (const typed of ['1,5', '2.5']) {
    await order.clear();
    await order.pressSequentially(typed);
    assert.equal(await order.inputValue(), typed);
    await see(page, 'Whole numbers only');
    await button(page, 'Save call').click();
    await see(page, 'Correct the quantity of Cardiol 10.');
  }
  await order.clear();
  await order.pressSequentially('1,200');
  await type(page, 'Tussin Syrup order', '४५०');
  await button(page, 'Add an audit').click();
  await see(page, 'Needs a quantity to be saved');
  await button(page, 'Save call').click();

  const [call] = await syncedCalls(page, rep, today);
  assert.deepEqual(
    call.orders.map(line => [line.productId, line.qty]),
    [
      [cardiol, 1200],
      [tussin, 450],
    ],
  );
  assert.deepEqual(call.rcpa, []);
});

test('“Same as last visit” adds to what is entered, and names its visit', async t => {
  const { rep, page, doctor } = await start(t, (one, date) => [
    callOn(one, date, one.outlets.doctor, {
      productsDetailed: [tussin],
      samples: [
        { productId: tussin, qty: 3 },
        { productId: cardiol, qty: 5 },
      ],
    }),
  ]);
  await worklistRow(page, doctor).click();
  await page.getByRole('checkbox', { name: 'Cardiol 10' }).click();
  await type(page, 'Cardiol 10 samples', '1');
  await button(page, 'Same as last visit. From 2 Mar, 10:00').click();
  await button(page, 'Save call').click();

  const [call] = await syncedCalls(page, rep, today);
  assert.deepEqual(call.productsDetailed, [cardiol, tussin]);
  assert.deepEqual(call.samples, [
    { productId: cardiol, qty: 1 },
    { productId: tussin, qty: 3 },
  ]);
});
