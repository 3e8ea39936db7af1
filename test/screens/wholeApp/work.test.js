import { act, fireEvent, screen } from '@testing-library/react-native';
import { setConnection } from '../doubles/netInfo';
import { choose, find, findById, pickDate, press, see, type } from './controls';
import { clientOf, restart, server, signIn, withCompany } from './phone';
import { settle } from './watch';

withCompany('small', '2027-04-12T12:00:00+05:30');

const connect = kind => act(() => setConnection(kind));

const stored = async email => (await (await clientOf(email)).pull()).changes;

async function sync() {
  await press(/^Sync(,|$)/);
  await press('Sync now');
  await settle();
  await see('Nothing is waiting');
  await press('Back');
}

async function decide(kind, { id }, decision, comment) {
  const manager = await clientOf(server.manager);
  await manager.post(`/approvals/${kind}/${id}`, { decision, comment });
  await sync();
}

test('a day is worked offline, outlasts a restart and reaches the server', async () => {
  await signIn('day@example.com');
  await press('Detailing');
  await see('Downloaded');
  await press('Back');
  connect('none');

  await press(/^Dr. Anil Mehta/);
  await press('Same as last visit');
  await press('Save call');

  await press(/^City Chemist/);
  await type('Tussin Syrup order', '4');
  await press('Add an audit');
  await press(/^Doctor:/);
  await press(/Dr. Anil Mehta/, 'radio');
  await press(/^Our product:/);
  await press(/Cardiol 10/, 'radio');
  await type('Our quantity', '10');
  await press('Save call');

  await press('Add call');
  await type('Search outlets', 'Dr. Deepa Dixit');
  await press('Add “Dr. Deepa Dixit”');
  await choose('Area', 'Riverside');
  await press('Save and start call');
  await press('Show Cardiol 10');
  fireEvent(await findById('pdf'), 'loadComplete', 1);
  await press('Close the player');
  await press('Increase Cardiol 10 samples');
  await press('Save call');

  await press(/^Today’s calls/);
  await press('Close day');
  await type('Kilometres travelled', '52,5');
  await press('Close day');
  await press('Yes, close it');
  await see('Request unlock');

  await restart();
  await press(/^Sync(,|$)/);
  await see('Call on Dr. Deepa Dixit');
  const isToday = ({ date }) => date === '2027-04-12';
  expect((await stored('day@example.com')).calls.filter(isToday)).toEqual([]);
  connect('cellular');
  await see('Nothing is waiting');
  await settle();

  const { calls, dcrs, expenses } = await stored('day@example.com');
  expect(
    Object.fromEntries(
      calls.filter(isToday).map(call => [call.outletName, call]),
    ),
  ).toMatchObject({
    'Dr. Anil Mehta': { samples: [{ qty: 3 }] },
    'City Chemist': {
      orderValue: 50,
      rcpa: [{ doctorName: 'Dr. Anil Mehta', ownQty: 10 }],
    },
    'Dr. Deepa Dixit': { category: 'EX', samples: [{ qty: 1 }] },
  });
  expect(calls.filter(isToday)).toHaveLength(3);
  expect(dcrs.find(isToday)).toMatchObject({ state: 'closed', km: 52.5 });
  expect(
    expenses
      .filter(isToday)
      .map(line => line.amount)
      .sort(),
  ).toEqual([105, 300]);
});

test('a tour plan is filled in, submitted and approved', async () => {
  await signIn('plan@example.com');
  await press('Tour plan');
  await press('Standard plan');
  await see('Save and copy');
  for (const chip of screen.getAllByRole('checkbox', { name: /Riverside/ }))
    fireEvent.press(chip);
  await press('Save and copy');
  await press('30 April 2027, Field: Riverside');
  await press('Meeting', 'radio');
  await press('Confirm day');
  await find(/^30 April 2027, Meeting/);
  await press('Submit');
  await see('Submitted');
  await sync();

  const [plan] = (await stored('plan@example.com')).tourPlans;
  expect(plan.state).toBe('submitted');
  expect(plan.days).toHaveLength(30);
  expect(plan.days.at(-1).workType).toBe('meeting');
  await decide('tourPlan', plan, 'approved');
  await see('Approved');
});

test('an expense month is submitted, rejected, fixed and approved', async () => {
  async function submit(total) {
    await see(total);
    await press('Submit month');
    await see(`Submit ${total} for March 2027?`);
    await press('Submit');
    await see('Submitted');
    await sync();
    return stored('expenses@example.com');
  }

  await signIn('expenses@example.com');
  await press('Expenses');
  await press('Previous month');
  await press('Add expense');
  await press('Save');
  await see('Amount is required');
  await pickDate('Date', '2027-03-12');
  await type('Amount', '1,500');
  await type('Receipt note', 'Hotel, bill 41');
  await press('Save');
  const [statement] = (await submit('₹1,910')).statements;

  await decide('statement', statement, 'rejected', 'The bill says 150');
  await see('The bill says 150');
  await press(/Hotel, bill 41/);
  await type('Amount', '150');
  await press('Save');
  const { expenses } = await submit('₹560');
  expect(expenses.filter(line => line.kind === 'other')).toMatchObject([
    { date: '2027-03-12', amount: 150, note: 'Hotel, bill 41' },
  ]);

  await decide('statement', statement, 'approved');
  await see('Approved');
});

test('a manager approves a tour plan and rejects a statement', async () => {
  await signIn(server.manager);
  await press('Approvals');
  await press(/^May 2027/);
  await press('Approve');
  await settle();
  await press('Expense statement');
  await press('Reject');
  await type('Reason for rejecting', 'The distance is too long');
  await press('Reject');
  await settle();

  const { tourPlans, statements } = await stored('waiting@example.com');
  expect(tourPlans).toMatchObject([{ state: 'approved' }]);
  expect(statements).toMatchObject([{ state: 'rejected' }]);
});
