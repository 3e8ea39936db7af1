import { createSelector } from '@reduxjs/toolkit';
import { monthOf } from '../../domain/dates.js';
import { heldFrom } from '../../domain/days.js';
import {
  daysWithoutRate,
  expectedLines,
  totalOfLines,
} from '../../domain/statements.js';
import { selectDcrs } from './daySelectors.js';
import { selectList, selectOutbox, selectToday } from './selectors.js';

const PAID_FOR = ['dcrs', 'calls', 'expenses'];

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

const selectLines = createSelector(
  [
    selectList('expenses'),
    selectClosedDays,
    selectServerStatements,
    selectList('allowances'),
  ],
  (lines, days, statements, allowances) =>
    expectedLines({ lines, days, statements, allowances }),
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
    const closedDates = new Set(
      dcrs.filter(day => day.state === 'closed').map(day => day.date),
    );
    const worked = [...calls, ...dcrs.filter(day => day.state === 'unlocked')];
    return {
      state: 'draft',
      ...statements.find(statement => statement.month === month),
      month,
      lines,
      total: totalOfLines(lines),
      unpaidDays: daysWithoutRate(closed.filter(inMonth), rates),
      openDates: [...new Set(worked.filter(inMonth).map(({ date }) => date))]
        .filter(date => !closedDates.has(date))
        .sort(),
      refused: outbox.filter(
        ({ entity, status, data }) =>
          status === 'error' && PAID_FOR.includes(entity) && inMonth(data),
      ),
    };
  },
);
