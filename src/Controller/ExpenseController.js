import pick from 'lodash/pick.js';
import { monthOf } from '../../domain/dates/dates.js';
import { openMonthFrom } from '../../domain/expenses/expenses.js';
import expenses from '../../domain/records/expenses.js';
import { statementId } from '../../domain/records/ids.js';
import { selectStatement } from '../Redux/expenseSelectors.js';
import { selectList, selectToday, selectUser } from '../Redux/selectors.js';
import { saveRecord, withdrawRecord } from './RecordController.js';

// A line of a month older than the phone holds came from the server, and is stored so that its revisions go on.
const hold =
  line =>
  async (dispatch, getState, { workspace }) => {
    if (line.rev && !line.syncState) {
      await workspace.commit(() => ({
        rows: { expenses: { [line.id]: { ...line, syncState: 'synced' } } },
      }));
    }
  };

// `line` is the claim being changed, or a new one's `{id}`. Resolves to the month that will pay it.
export const saveExpense = (line, values) => async (dispatch, getState) => {
  const { date, note } = values;
  if (date > selectToday(getState()))
    throw new Error('An expense cannot be dated in the future');
  const statements = selectList('statements')(getState());
  const month = openMonthFrom(statements, monthOf(date));
  await dispatch(hold(line));
  await dispatch(
    saveRecord('expenses', {
      ...pick(values, Object.keys(expenses.fields)),
      id: line.id,
      baseRev: line.rev,
      kind: 'other',
      month,
      note: note ?? '',
    }),
  );
  return month;
};

export const deleteExpense = line => async dispatch => {
  await dispatch(hold(line));
  await dispatch(
    saveRecord('expenses', { id: line.id, baseRev: line.rev, deleted: true }),
  );
};

// A claim that was raised too late for its statement: the rest is claimed in the next open month.
export const claimTheRest =
  (claim, amount) =>
  async (dispatch, getState, { device }) => {
    const rest = { ...claim, amount };
    await dispatch(saveExpense({ id: device.newId() }, rest));
    await dispatch(withdrawRecord('expenses', claim.id));
  };

export const submitStatement = (month, older) => async (dispatch, getState) => {
  const { refused, total } = selectStatement(getState(), month, older);
  if (refused.length) {
    throw new Error(
      'Some work of this month was refused. Fix or withdraw it, then submit.',
    );
  }
  await dispatch(
    saveRecord('statements', {
      id: statementId(selectUser(getState()).id, month),
      month,
      state: 'submitted',
      total,
      comment: null,
      decidedAt: null,
    }),
  );
};
