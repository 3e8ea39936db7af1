import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { doctorCall, march, startCompany, TODAY } from '../support/days.js';

const { admin, manager, newRep, goTo, approvePlan } = await startCompany();

async function askForLeave(rep, from, to) {
  const id = randomUUID();
  await rep.pushOk({ leaves: [{ id, from, to, reason: 'Unwell' }] });
  return `/approvals/leave/${id}`;
}

test('decisions are listed newest first, to those who could have made them', async () => {
  const stranger = await newRep({ managerId: null });
  const rep = await newRep();
  await approvePlan(rep);
  await askForLeave(rep, march(25), march(25));
  for (const [asker, day] of [
    [rep, 11],
    [stranger, 12],
  ]) {
    goTo(march(day));
    await admin.post(await askForLeave(asker, march(20), march(20)), {
      decision: 'rejected',
    });
  }
  const decided = async approver =>
    (await approver.get('/approvals?show=decided')).map(item => [
      item.repId,
      item.kind,
      item.state,
    ]);
  const ofTeam = [
    [rep.id, 'leave', 'rejected'],
    [rep.id, 'tourPlan', 'approved'],
  ];
  assert.deepEqual(await decided(manager), ofTeam);
  assert.deepEqual(await decided(admin), [
    [stranger.id, 'leave', 'rejected'],
    ...ofTeam,
  ]);
});

test('the approver sees on how many days of a leave the rep made calls', async () => {
  const rep = await newRep();
  await rep.pushOk({
    calls: [march(9), TODAY, TODAY].map(date => doctorCall(rep, date)),
  });
  const request = await manager.get(await askForLeave(rep, TODAY, march(12)));
  assert.equal(request.workedDays, 1);
});
