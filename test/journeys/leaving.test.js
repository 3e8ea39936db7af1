import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  goOffline,
  goOnline,
  seriousFaults,
  signIn,
} from '../support/browser.js';
import { addRep } from '../support/company.js';
import { press, see, type } from '../support/controls.js';
import { startWithBrowser } from '../support/journey.js';
import { PASSWORD } from '../support/server.js';

const { server, admin, open } = await startWithBrowser(
  '2027-03-10T12:00:00+05:30',
);

// Every value in every IndexedDB database of the page.
const storedText = page =>
  page.evaluate(async () => {
    const done = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const values = [];
    for (const { name } of await indexedDB.databases()) {
      const db = await done(indexedDB.open(name));
      for (const store of db.objectStoreNames)
        values.push(
          await done(db.transaction(store).objectStore(store).getAll()),
        );
      db.close();
    }
    return JSON.stringify(values);
  });

async function claimOffline(t, rep) {
  const page = await open(t, rep);
  await goOffline(page);
  await page.goto('/app/expenses');
  await press(page, 'Add expense');
  await type(page, 'Amount', '60');
  await press(page, 'Save');
  await see(page, 'Expense saved');
  return page;
}

async function assertNoOfflineSignIn(page) {
  await goOffline(page);
  await page.reload();
  await type(page, 'Password', PASSWORD);
  await press(page, 'Sign in');
  await see(page, 'This sign-in needs a connection');
}

test('a deactivated rep’s browser erases the territory and hands over, and an admin accepts the work and submits its pay', async t => {
  const rep = await addRep(server, { name: 'Lata Leaver' });
  const page = await claimOffline(t, rep);
  assert.match(await storedText(page), /Dr. Anil Mehta/);
  await admin.patch(`/admin/users/${rep.id}`, { active: false });
  await goOnline(page);
  await see(page, 'Your account has been deactivated');
  await see(page, 'Your unsent work (1 record) has gone to the office');
  assert.doesNotMatch(await storedText(page), /Dr. Anil Mehta/);
  await assertNoOfflineSignIn(page);

  const office = await open(t, admin, 1440);
  await office.getByText('Unsent work from 1 phone').click();
  await office.getByRole('button', { name: /Lata Leaver/ }).click();
  await see(office, 'Expense of ₹60');
  assert.deepEqual(await seriousFaults(office), []);
  await press(office, 'Discard');
  await type(office, 'Reason', 'Not worked');
  await office
    .getByRole('button', { name: 'Discard', exact: true })
    .last()
    .click();
  await see(office, 'Work of Lata Leaver discarded');
  await office.getByRole('button', { name: /Lata Leaver.*Discarded/ }).click();
  await press(office, 'Accept after all');
  await see(office, 'Work of Lata Leaver accepted');
  assert.deepEqual(
    await server.sql`select amount from expenses where rep_id = ${rep.id}`,
    [{ amount: 60 }],
  );

  await office.goto('/app/');
  await office.getByText('1 month of final expenses').click();
  await office.getByRole('button', { name: /Lata Leaver/ }).click();
  await press(office, 'Submit for approval');
  await see(office, 'Nothing is left to submit');
  const [{ repId, total }] = await admin.get('/approvals');
  assert.deepEqual([repId, total], [rep.id, 60]);
});

test('after a new password the old one opens nothing, and the new one finds the unsent work', async t => {
  const rep = await addRep(server);
  const page = await claimOffline(t, rep);
  const password = 'a new password';
  await admin.patch(`/admin/users/${rep.id}`, { password });
  await goOnline(page);
  await see(page, 'Your password has changed');
  await assertNoOfflineSignIn(page);
  await goOnline(page);
  await signIn(page, { email: rep.user.email, password });
  await page.goto('/app/expenses');
  await see(page, '₹60');
});
