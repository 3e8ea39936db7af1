import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backupOf, restoreTo } from '../faults/support/backups.js';
import { seriousFaults } from '../support/browser.js';
import { press, see } from '../support/controls.js';
import { startWithBrowser } from '../support/journey.js';
import { claimOf, statementOf } from '../support/pay.js';

const [MONTH, DAY] = ['2027-03', '2027-03-31'];
const { server, rep, manager, open } = await startWithBrowser(
  '2027-04-05T12:00:00+05:30',
);

test('a manager confirms a statement that was approved before a restore', async t => {
  await restoreTo(server, await backupOf(server));
  const lines = [claimOf(DAY, 1_000)];
  const returned = { approvedAt: '2027-04-02T05:00:00Z', total: 1_000, lines };
  await rep.pushOk({
    expenses: [...lines, claimOf(DAY, 200)],
    statements: [{ ...statementOf(rep, MONTH, 2), returned }],
  });

  const page = await open(t, manager);
  await page.goto('/app/approvals');
  await page.getByText('Approved before restore').click();
  await see(page, 'approved on 2 Apr 2027, for ₹1,000');
  assert.deepEqual(await seriousFaults(page), []);
  await press(page, 'Confirm approval');
  await see(page, 'Nothing awaits your approval');
  await page.goto(`/app/reports/expenses?from=${DAY}&to=${DAY}`);
  await see(page, 'Approved before restore');
});
