import { createSelector } from '@reduxjs/toolkit';
import { monthOf } from '../../domain/dates/dates.js';
import { heldFrom } from '../../domain/days/days.js';
import {
  daysWithoutRate,
  expectedLines,
  totalOfLines,
} from '../../domain/expenses/statements.js';
import { RECORDS } from '../../domain/records/index.js';
import { selectDcrs } from './daySelectors.js';
import { isSubmission, roundsIn } from './rounds.js';
import { selectList, selectOutbox, selectToday } from './selectors.js';

export const selectServerStatements = createSelector(
  [state => state.records.rows.statements],
  rows => Object.values(rows ?? {}),
);

// Days before the phone's window are left to the server, which alone knows what they were paid.
const selectClosedDays = createSelector(
  [selectDcrs, selectToday],
  (dcrs, today) => {
    const since = heldFrom(today);
    return dcrs.filter(day => day.date >= since && day.closedAt);
  },
);

// A day or a line → the statements that the server will have when it gets that one's unsent changes.
const selectStatementsFor = createSelector(
  [selectServerStatements, selectOutbox],
  (stored, outbox) => {
    const submissions = outbox.filter(isSubmission);
    if (!submissions.length) return () => stored;
    const roundOf = roundsIn(outbox);
    return ({ kind, id, date }) => {
      const round = roundOf(
        kind === 'other'
          ? { entity: 'expenses', id }
          : { entity: 'dcrs', data: { date } },
      );
      const before = submissions.filter(entry => roundOf(entry) < round);
      return [...before.map(entry => entry.data), ...stored];
    };
  },
);

const selectLines = createSelector(
  [
    selectList('expenses'),
    selectClosedDays,
    selectStatementsFor,
    selectList('allowances'),
  ],
  (lines, days, statementsFor, allowances) =>
    expectedLines({ lines, days, statementsFor, allowances }),
);

// `selectStatement(state, month, older)`. `older` is the server's answer for a month that the phone no longer holds.
export const selectStatement = createSelector(
  [
    selectLines,
    state => state.records.rows.expenses,
    selectList('statements'),
    selectDcrs,
    selectList('calls'),
    selectClosedDays,
    selectList('allowances'),
    selectOutbox,
    (state, month) => month,
    (state, month, older) => older,
  ],
  (all, held, statements, dcrs, calls, closed, rates, outbox, month, older) => {
    const inMonth = ({ date }) => monthOf(date ?? '') === month;
    const lines = [
      ...all.filter(line => line.month === month),
      ...(older?.expenses ?? []).filter(line => !held?.[line.id]),
    ];
    const paid = dcrs.filter(day => inMonth(day) && day.category);
    const settled = new Set(
      [...paid, ...dcrs.filter(day => day.state === 'closed')].map(
        day => day.date,
      ),
    );
    const datesOf = list => [...new Set(list.map(({ date }) => date))].sort();
    return {
      state: 'draft',
      ...statements.find(statement => statement.month === month),
      month,
      lines,
      total: totalOfLines(lines),
      unpaidDays: daysWithoutRate(closed.filter(inMonth), rates),
      // The days that earn nothing until they are closed, and those that are paid but may yet change.
      openDates: datesOf(
        calls.filter(call => inMonth(call) && !settled.has(call.date)),
      ),
      unlockedDates: datesOf(paid.filter(day => day.state === 'unlocked')),
      refused: outbox.filter(
        ({ entity, status, data }) =>
          status === 'error' && RECORDS[entity].affectsPay && inMonth(data),
      ),
    };
  },
);
