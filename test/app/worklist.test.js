import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planProgress } from '../../domain/calls/worklist.js';
import { deleteCall, saveCall } from '../../src/Controller/CallController.js';
import { closeDay, pickAreas } from '../../src/Controller/DayController.js';
import { selectDayOf } from '../../src/Redux/daySelectors.js';
import { selectWorklist } from '../../src/Redux/worklistSelectors.js';
import { outletIn } from '../support/company.js';
import { march, startCompany, TODAY } from '../support/days.js';
import { phoneOf } from '../support/phone.js';

const { server, newRep, goTo, approvePlan, stored } = await startCompany();

const worklistOn = (phone, date = TODAY) =>
  phone.select(state => selectWorklist(state, selectDayOf(state)(date)));
const namesOn = (phone, date) =>
  worklistOn(phone, date).map(row => row.outlet.name);
const visit = (phone, outlet, fields) =>
  phone.dispatch(saveCall({ outletId: outlet.id, ...fields }));

test('the worklist is the planned areas’ outlets that are owed a visit, most overdue first', async () => {
  const rep = await newRep();
  const { doctor, chemist, stockist } = rep.outlets;
  await approvePlan(rep);
  const phone = await phoneOf(server, rep);
  assert.deepEqual(namesOn(phone), [doctor.name, chemist.name, stockist.name]);

  await visit(phone, doctor);
  await visit(phone, chemist);
  await visit(phone, stockist, { outcome: 'notMet', reason: 'Shut' });
  assert.deepEqual(namesOn(phone), [doctor.name, chemist.name, stockist.name]);
  assert.deepEqual(planProgress(worklistOn(phone)), {
    planned: 3,
    done: 2,
    untried: 0,
  });

  goTo(march(11));
  assert.deepEqual(namesOn(phone, march(11)), [stockist.name, doctor.name]);
  assert.equal(worklistOn(phone, march(11))[1].atStart.done, 1);
});

test('an unsent call for yesterday changes who is owed a visit today, until it is deleted', async () => {
  const rep = await newRep();
  const { doctor, chemist, stockist } = rep.outlets;
  await approvePlan(rep);
  goTo(march(11));
  const phone = await phoneOf(server, rep);
  const everyone = [doctor.name, chemist.name, stockist.name];
  assert.deepEqual(namesOn(phone, march(11)), everyone);
  const id = await visit(phone, chemist, { date: TODAY, time: '11:00' });
  assert.deepEqual(namesOn(phone, march(11)), [doctor.name, stockist.name]);
  await phone.dispatch(deleteCall(id));
  assert.deepEqual(namesOn(phone, march(11)), everyone);
});

test('the planned calls stay as they stood when the day began', async () => {
  const rep = await newRep();
  const { doctor, chemist, stockist } = rep.outlets;
  await approvePlan(rep);
  const phone = await phoneOf(server, rep);
  await visit(phone, doctor);
  await approvePlan(rep, { [TODAY]: { routeAreaIds: [rep.areas.ex.id] } });
  await rep.pushOk({ outlets: [{ id: chemist.id, rev: 2, retired: true }] });
  await phone.sync();
  await visit(phone, rep.outlets.exDoctor);
  assert.deepEqual(planProgress(worklistOn(phone)), {
    planned: 3,
    done: 1,
    untried: 2,
  });
  await phone.dispatch(closeDay(TODAY, { km: 10 }));
  await phone.sync();
  assert.deepEqual((await stored(rep)).plannedOutletIds, [
    doctor.id,
    chemist.id,
    stockist.id,
  ]);
});

test('with no plan the rep picks areas, and a doctor added today is listed but not planned', async () => {
  const rep = await newRep();
  const phone = await phoneOf(server, rep);
  assert.deepEqual(namesOn(phone), []);
  await rep.pushOk({ outlets: [outletIn(rep.areas.ex, { name: 'Dr. New' })] });
  await phone.sync();
  await phone.dispatch(pickAreas(TODAY, [rep.areas.ex.id]));
  await phone.restart();
  const plannedByName = date =>
    Object.fromEntries(
      worklistOn(phone, date).map(row => [row.outlet.name, row.planned]),
    );
  assert.deepEqual(plannedByName(), { 'Dr. Bina Rao': true, 'Dr. New': false });

  await visit(phone, rep.outlets.doctor);
  await phone.sync();
  const { areaIds, calls } = await stored(rep);
  assert.deepEqual([areaIds, calls[0].deviation], [[rep.areas.ex.id], false]);
  await assert.rejects(
    phone.dispatch(pickAreas(march(8), areaIds)),
    /admin can unlock/,
  );

  goTo(march(11));
  await phone.dispatch(pickAreas(march(11), areaIds));
  assert.deepEqual(plannedByName(march(11)), {
    'Dr. Bina Rao': true,
    'Dr. New': true,
  });
});
