// What a rep does on a phone, through the app's own controllers. Each step returns what it meant to
// save: {entity, id, ...content}, with a `mark` that tells this version from every other.
import { randomUUID } from 'node:crypto';
import { addDays, monthOf } from '../../../domain/dates/dates.js';
import { dayId, revisionId, statementId } from '../../../domain/records/ids.js';
import { emptyDates, REVISION_TYPES } from '../../../domain/plans/plans.js';
import {
  deleteCall,
  restoreCall,
  saveCall,
} from '../../../src/Controller/CallController.js';
import {
  closeDay,
  reviseDay,
  withdrawRevision,
} from '../../../src/Controller/DayController.js';
import {
  addOutlet,
  changeOutlet,
} from '../../../src/Controller/OutletController.js';
import {
  resendRecord,
  saveRecord,
  withdrawRecord,
} from '../../../src/Controller/RecordController.js';
import {
  planDay,
  reopenPlan,
  submitPlan,
} from '../../../src/Controller/PlanController.js';
import {
  requestLeave,
  withdrawLeave,
} from '../../../src/Controller/LeaveController.js';
import {
  deleteExpense,
  saveExpense,
  submitStatement,
} from '../../../src/Controller/ExpenseController.js';
import { selectPlanVersions } from '../../../src/Redux/planSelectors.js';
import { selectToday } from '../../../src/Redux/selectors.js';
import { markOf } from './lineage.js';

export const choose = (list, pick) => list[pick % list.length];

// Ids are random, so choices go by something that is not.
const listed = (phone, entity, field) =>
  phone
    .list(entity)
    .toSorted((a, b) =>
      b[field].localeCompare(a[field], 'en', { numeric: true }),
    );
const someOutlet = (phone, pick) =>
  choose(listed(phone, 'outlets', 'name'), pick);
const someCall = (phone, pick) =>
  choose(listed(phone, 'calls', 'notes').slice(0, 3), pick);
const someClaim = (phone, pick) =>
  choose(
    listed(phone, 'expenses', 'note').filter(({ kind }) => kind === 'other'),
    pick,
  );
const dateOf = (phone, daysAgo) => addDays(phone.select(selectToday), -daysAgo);
const someRefusal = (phone, pick, matches) =>
  choose(phone.outbox().filter(matches), pick);

function call({ product }, given, qty, mark) {
  const orders = qty ? [{ productId: product.id, qty }] : [];
  return {
    action: saveCall({ ...given, orders, notes: mark }),
    version: { entity: 'calls', id: given.id, mark, qty },
  };
}

function expense({ id, date }, qty, mark) {
  const amount = qty * 10 + 0.05;
  return {
    action: saveExpense({ id }, { date, amount, note: mark }),
    version: { entity: 'expenses', id, mark, amount },
  };
}

// The same content as the phone last showed, under a new revision.
const again = ({ versions }, entity, id, mark, more) => ({
  ...versions.findLast(version => version.id === id && version.mark === mark),
  entity,
  id,
  mark,
  ...more,
});

const deletion = (world, { id, notes } = {}) =>
  id && {
    action: deleteCall(id),
    version: again(world, 'calls', id, notes, { deleted: true }),
  };

function closing(phone, date, { km: tenths, mark }) {
  const id = dayId(phone.rep.id, date);
  const km = tenths / 10;
  const unlockCount = phone.find('dcrs', id)?.unlockCount ?? 0;
  const mayLapse = !phone.list('calls').some(each => each.date === date);
  return {
    action: closeDay(date, { km, remarks: mark }),
    version: { entity: 'dcrs', id, mark, km, unlockCount, mayLapse },
  };
}

// The controller chooses the plan, so the version is read from what it saved.
function planning(phone, thunk) {
  const before = phone.outbox();
  const version = { entity: 'tourPlans' };
  async function action(dispatch) {
    await dispatch(thunk);
    const { id, data } = phone.outbox().find(entry => !before.includes(entry));
    Object.assign(version, { id, mark: markOf(data) });
  }
  return { action, version };
}

// Each gives {action, version}, or nothing when the phone offers nothing to act on.
export const REP_STEPS = {
  logCall(world, phone, { pick, daysAgo, qty, mark }) {
    const outlet = someOutlet(phone, pick);
    const date = dateOf(phone, daysAgo);
    return (
      outlet &&
      call(world, { id: randomUUID(), outletId: outlet.id, date }, qty, mark)
    );
  },
  editCall(world, phone, { pick, qty, mark }) {
    const { id, outletId } = someCall(phone, pick) ?? {};
    return id && call(world, { id, outletId }, qty, mark);
  },
  deleteCall: (world, phone, { pick }) =>
    deletion(world, someCall(phone, pick)),
  deleteCallOn(world, phone, { daysAgo }) {
    const date = dateOf(phone, daysAgo);
    return deletion(
      world,
      listed(phone, 'calls', 'notes').find(each => each.date === date),
    );
  },
  restoreCall(world, phone, { pick }) {
    const { id, data } =
      someRefusal(
        phone,
        pick,
        entry =>
          entry.entity === 'calls' &&
          entry.status === 'pending' &&
          entry.data.deleted,
      ) ?? {};
    return (
      id && {
        action: restoreCall(id),
        version: again(world, 'calls', id, data.notes, { deleted: false }),
      }
    );
  },
  closeDay(world, phone, step) {
    const days = listed(phone, 'dcrs', 'date').filter(
      day => day.state !== 'closed',
    );
    const day = choose(days, step.pick);
    return day && closing(phone, day.date, step);
  },
  closeDate: (world, phone, step) =>
    closing(phone, dateOf(phone, step.daysAgo), step),
  addOutlet(world, phone, { pick, mark }) {
    const area = choose(listed(phone, 'routeAreas', 'name'), pick);
    const id = randomUUID();
    return (
      area && {
        action: addOutlet(id, {
          type: 'doctor',
          name: mark,
          notes: mark,
          routeAreaId: area.id,
        }),
        version: { entity: 'outlets', id, mark },
      }
    );
  },
  editOutlet(world, phone, { pick, mark }) {
    const { id } = someOutlet(phone, pick) ?? {};
    return (
      id && {
        action: changeOutlet(id, { notes: mark }),
        version: { entity: 'outlets', id, mark },
      }
    );
  },
  addExpense: (world, phone, { daysAgo, qty, mark }) =>
    expense({ id: randomUUID(), date: dateOf(phone, daysAgo) }, qty, mark),
  editExpense(world, phone, { pick, qty, mark }) {
    const line = someClaim(phone, pick);
    return line && expense(line, qty, mark);
  },
  deleteExpense(world, phone, { pick }) {
    const line = someClaim(phone, pick);
    return (
      line && {
        action: deleteExpense(line),
        version: again(world, 'expenses', line.id, line.note, {
          deleted: true,
        }),
      }
    );
  },
  requestLeave(world, phone, { daysAgo, extraDays = 0, mark }) {
    const [id, to] = [randomUUID(), dateOf(phone, daysAgo)];
    const from = addDays(to, -extraDays);
    return {
      action: requestLeave({ id, from, to, reason: mark }),
      version: { entity: 'leaves', id, mark },
    };
  },
  withdrawLeave(world, phone, { pick }) {
    const waiting = listed(phone, 'leaves', 'reason').filter(
      ({ state }) => state === 'submitted',
    );
    const { id, reason } = choose(waiting, pick) ?? {};
    return (
      id && {
        action: withdrawLeave(id),
        version: again(world, 'leaves', id, reason, { deleted: true }),
      }
    );
  },
  reviseDay(world, phone, { pick, daysAgo, mark }) {
    const area = choose(listed(phone, 'routeAreas', 'name'), pick + 1);
    const date = dateOf(phone, daysAgo);
    return {
      action: reviseDay(date, {
        workType: choose(REVISION_TYPES, pick),
        half: pick > 9 || phone.list('calls').some(each => each.date === date),
        routeAreaIds: area ? [area.id] : [],
        reason: mark,
      }),
      version: {
        entity: 'dayRevisions',
        id: revisionId(phone.rep.id, date),
        mark,
      },
    };
  },
  withdrawRevision(world, phone, { pick }) {
    const waiting = listed(phone, 'dayRevisions', 'date').filter(
      ({ state }) => state === 'submitted',
    );
    const { id, reason } = choose(waiting, pick) ?? {};
    return (
      id && {
        action: withdrawRevision(id),
        version: again(world, 'dayRevisions', id, reason, { deleted: true }),
      }
    );
  },
  planDay(world, phone, { pick, daysAgo, workType = 'field' }) {
    const area = choose(listed(phone, 'routeAreas', 'name'), pick);
    const date = dateOf(phone, daysAgo);
    return (
      area &&
      planning(
        phone,
        planDay(monthOf(date), { date, workType, routeAreaIds: [area.id] }),
      )
    );
  },
  // In one save, where the standard plan would take two.
  fillPlan(world, phone, { daysAgo }) {
    const month = monthOf(dateOf(phone, daysAgo));
    const plan = phone.select(selectPlanVersions, month).current;
    if (plan?.state !== 'draft') return;
    const added = emptyDates(plan).map(date => ({
      date,
      workType: 'field',
      routeAreaIds: [],
    }));
    return planning(
      phone,
      saveRecord('tourPlans', { id: plan.id, days: [...plan.days, ...added] }),
    );
  },
  submitPlan: (world, phone, { daysAgo }) =>
    planning(phone, submitPlan(monthOf(dateOf(phone, daysAgo)))),
  takeBackPlan(world, phone, { daysAgo }) {
    const month = monthOf(dateOf(phone, daysAgo));
    const plan = phone.select(selectPlanVersions, month).current;
    return plan?.state === 'submitted' && planning(phone, reopenPlan(month));
  },
  submitMonth(world, phone, { daysAgo }) {
    const month = monthOf(dateOf(phone, daysAgo));
    const id = statementId(phone.rep.id, month);
    return {
      action: submitStatement(month),
      version: { entity: 'statements', id },
    };
  },
  resend(world, phone, { pick }) {
    const { entity, id, data } =
      someRefusal(
        phone,
        pick,
        entry =>
          entry.status === 'conflict' &&
          !['dcrs', 'statements'].includes(entry.entity),
      ) ?? {};
    return (
      id && {
        action: resendRecord(entity, id),
        version: again(world, entity, id, markOf(data), {
          deleted: Boolean(data.deleted),
        }),
      }
    );
  },
  withdraw(world, phone, { pick }) {
    const { entity, id } =
      someRefusal(phone, pick, entry => entry.status !== 'pending') ?? {};
    return (
      id && { action: withdrawRecord(entity, id), version: { entity, id } }
    );
  },
};
