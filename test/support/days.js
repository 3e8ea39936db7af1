// For tests that move the clock through a rep's days.
import assert from 'node:assert/strict';
import { after } from 'node:test';
import { instantAt } from '../../domain/dates/dates.js';
import { addRep, callOn, planFor, setUpCompany } from './company.js';
import { startServer, TIME_ZONE } from './server.js';

// Each rep joins on Monday the 8th, and their test starts at noon on Wednesday the 10th.
export const TODAY = '2027-03-10';
export const march = day => `2027-03-${String(day).padStart(2, '0')}`;
export const at = (date, time) => instantAt(date, time, TIME_ZONE);

export const doctorCall = (rep, date, fields) =>
  callOn(rep, date, rep.outlets.doctor, fields);

export async function assertRefused(rep, lists, message, status = 'error') {
  const [result] = await rep.push(lists);
  assert.equal(result.status, status);
  assert.match(result.message, message);
  return result;
}

export async function startCompany() {
  const server = await startServer({ now: at(march(8), '09:00') });
  after(server.stop);
  const company = await setUpCompany(server);
  const { admin, manager } = company;
  const goTo = (date, time = '12:00') => server.clock.set(at(date, time));
  const approve = (kind, id) =>
    manager.post(`/approvals/${kind}/${id}`, { decision: 'approved' });
  return {
    ...company,
    server,
    goTo,
    approve,
    async newRep(user) {
      goTo(march(8), '09:00');
      const rep = await addRep(server, { managerId: manager.id, ...user });
      goTo(TODAY);
      return rep;
    },
    async approvePlan(rep, days) {
      const plan = planFor(rep, '2027-03', days);
      await rep.pushOk({ tourPlans: [plan] });
      await approve('tourPlan', plan.id);
    },
    unlock: (rep, date) =>
      admin.post('/admin/dcr-unlocks', {
        repId: rep.id,
        date,
        reason: 'To correct it',
      }),
    // The server's day, with its `calls` and its `pay` by kind.
    async stored(rep, date = TODAY) {
      const { dcrs, calls } = await admin.get(
        `/reps/${rep.id}/days?from=${date}&to=${date}`,
      );
      const lines = await server.sql`select kind, amount from expenses
        where rep_id = ${rep.id} and date = ${date} and not deleted`;
      const pay = Object.fromEntries(
        lines.map(line => [line.kind, line.amount]),
      );
      return { ...dcrs[0], calls, pay };
    },
  };
}
