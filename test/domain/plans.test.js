import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  daysWithoutCalls,
  emptyDates,
  isDeviation,
  planInForce,
  plannedDay,
} from '../../domain/plans/plans.js';

const MONTH = '2027-03';
const DATE = '2027-03-10';
const version = (id, state, edited, workType = 'field') => ({
  id,
  state,
  month: MONTH,
  editedAt: `2027-03-0${edited}T00:00:00Z`,
  decidedAt: ['approved', 'rejected'].includes(state)
    ? `2027-03-0${edited}T12:00:00Z`
    : null,
  days: [{ date: DATE, workType, routeAreaIds: [id] }],
});
const leave = state => ({ from: DATE, to: DATE, state });

test('the plan in force is the last approved one, else the latest that was not rejected', () => {
  const inForce = (...plans) => planInForce(plans, MONTH)?.id;
  const approved = version('first', 'approved', 1);
  assert.equal(inForce(approved, version('revision', 'submitted', 2)), 'first');
  assert.equal(inForce(version('second', 'approved', 2), approved), 'second');
  assert.equal(
    inForce(
      version('old', 'submitted', 1),
      version('new', 'draft', 2),
      version('no', 'rejected', 3),
    ),
    'new',
  );
  assert.equal(inForce(version('no', 'rejected', 1)), undefined);
});

test('only approved leave overrides a planned day', () => {
  const plans = [version('a', 'approved', 1)];
  const workWith = state =>
    plannedDay(DATE, { plans, leaves: [leave(state)] }).workType;
  assert.deepEqual(['approved', 'submitted', 'rejected'].map(workWith), [
    'leave',
    'field',
    'field',
  ]);
});

test('leave or a revision that awaits approval excuses a day from calls', () => {
  const approved = version('a', 'approved', 1);
  const excuse = (plans, leaves = []) =>
    daysWithoutCalls(DATE, { plans, leaves })[0]?.workType;
  assert.equal(excuse([approved]), undefined);
  assert.equal(excuse([approved], [leave('submitted')]), 'leave');
  assert.equal(excuse([approved], [leave('rejected')]), undefined);
  assert.equal(
    excuse([approved, version('b', 'submitted', 2, 'meeting')]),
    'meeting',
  );
  assert.equal(
    excuse([approved, version('b', 'draft', 2, 'meeting')]),
    undefined,
  );
});

test('a call deviates only from a plan', () => {
  const planned = { routeAreaIds: ['a'] };
  assert.equal(isDeviation(planned, 'a'), false);
  assert.equal(isDeviation(planned, 'b'), true);
  assert.equal(isDeviation(null, 'b'), false);
});

test('a plan’s empty dates are all those without a work type', () => {
  const empty = emptyDates(version('a', 'draft', 1));
  assert.equal(empty.length, 30);
  assert.equal(empty.includes(DATE), false);
});
