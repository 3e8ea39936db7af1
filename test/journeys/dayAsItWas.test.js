import assert from 'node:assert/strict';
import { test } from 'node:test';
import { goOffline, seriousFaults } from '../support/browser.js';
import { button } from '../support/calling.js';
import { callOn, planFor } from '../support/company.js';
import { press, see, type } from '../support/controls.js';
import { doctorCall, march } from '../support/days.js';
import {
  amountsOf,
  held,
  reconnect,
  startWithBrowser,
} from '../support/journey.js';
import { statementOf } from '../support/pay.js';

const { server, admin, manager, rep, products, open } = await startWithBrowser(
  '2027-03-08T12:00:00+05:30',
);
const productId = products[0].id;
await admin.patch('/admin/settings', { sampleLimit: 12 });
await admin.post('/admin/products', {
  name: 'Desk diary',
  kind: 'gift',
  price: 0,
});
await admin.post('/admin/dispatches', {
  repId: rep.id,
  productId,
  date: march(8),
  qty: 50,
});
await rep.pushOk({
  calls: [doctorCall(rep, march(8), { samples: [{ productId, qty: 9 }] })],
});
const rcpa = [
  {
    doctorId: rep.outlets.doctor.id,
    ownProductId: productId,
    ownQty: 7,
    competitorName: 'Rival',
    competitorQty: 3,
  },
];
await rep.pushOk({
  calls: [callOn(rep, march(8), rep.outlets.chemist, { rcpa })],
});
server.clock.advance({ days: 2 });

test('offline, a rep reports a day of transit and meets two doctors together; the office decides, and takes the stock back', async t => {
  const page = await open(t, rep, 390);
  await goOffline(page);
  await page.goto(`/app/day?date=${march(9)}`);
  await press(page, 'Report this day as…');
  await press(page, 'Transit', 'radio');
  await page
    .getByRole('checkbox', { name: /^Hill Station/ })
    .last()
    .click();
  assert.deepEqual(await seriousFaults(page), []);
  await press(page, 'Submit');
  await see(page, 'Suggested: 90 km, from headquarters to Hill Station');
  await press(page, 'Close day');
  await press(page, 'Yes, close it');
  await see(page, 'Request unlock');
  await see(page, 'Transit awaits approval');

  await page.goto('/app/day');
  await press(page, 'Report this day as…');
  await press(page, 'Leave', 'radio');
  await press(page, 'Submit');
  await see(page, 'Leave and holidays earn no allowance.');
  assert.equal(await page.getByLabel('Kilometres travelled').count(), 0);
  await press(page, 'Close day');
  await press(page, 'Yes, close it');
  await see(page, 'Request unlock');
  await press(page, 'Change');
  await press(page, 'Withdraw this change');
  await press(page, 'Withdraw');
  await see(page, 'Change withdrawn');

  await page.goto(`/app/call/${rep.outlets.chemist.id}`);
  await see(page, 'Audit of Dr. Anil Mehta: Cardiol 10 × 7, Rival × 3');
  await page.getByLabel('Cardiol 10 order', { exact: true }).waitFor();
  assert.equal(await page.getByLabel('Desk diary order').count(), 0);

  await page.goto(`/app/call/${rep.outlets.doctor.id}`);
  await see(page, '9 of 12 this year');
  await button(page, /^Same as last visit/).click();
  await press(page, 'Add doctors met together');
  await page.getByRole('checkbox', { name: /Bina Rao/ }).click();
  await button(page, /^Done/).click();
  await see(page, '23 left after this');
  await press(page, 'Save 2 calls');
  await see(page, 'Say why Dr. Anil Mehta gets more samples');
  await page
    .getByLabel('Reason for passing the yearly limit')
    .and(page.locator(':focus'))
    .fill('For a camp');
  await press(page, 'Save 2 calls');
  await see(page, /^Last sync/);
  await page.goto(`/app/day/${march(10)}/close`);
  await see(page, 'Suggested: 90 km, from Hill Station to headquarters');
  const pushed = page.waitForResponse(/sync\/push/);
  await reconnect(page, 'Sync now');
  await pushed;
  assert.equal((await held(rep, 'calls')).length, 4);

  await rep.pushOk({
    tourPlans: [planFor(rep, '2027-03')],
    statements: [statementOf(rep, '2027-03')],
  });
  const desk = await open(t, manager, 1440);
  await desk.goto('/app/approvals');
  await button(desk, /Tour plan/).click();
  await see(desk, 'Transit: Hill Station · awaits approval');
  await desk.goto('/app/approvals');
  await button(desk, /Expense statement/).click();
  await see(desk, '1 day of this month still to decide');
  await desk.goto('/app/approvals');
  await button(desk, /Changed day/).click();
  await see(desk, 'Hill Station (OUT)');
  await press(desk, 'Approve');
  await see(desk, 'Changed day of Ravi Rep approved');
  assert.deepEqual(await amountsOf(rep), [
    ['2027-03', 247.5],
    ['2027-03', 600],
  ]);

  const office = await open(t, admin, 1440);
  await office.goto(`/app/dispatches?repId=${rep.id}`);
  await press(office, 'Return or hand over stock');
  await see(office, 'of 23');
  await type(office, 'Cardiol 10', '20');
  await press(office, 'Return');
  await see(office, 'Stock returned');
  assert.deepEqual(
    await admin.get(`/admin/stock?repId=${rep.id}&date=${march(10)}`),
    [{ productId, qty: 3 }],
  );
});
