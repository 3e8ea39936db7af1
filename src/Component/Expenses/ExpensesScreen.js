import { useState } from 'react';
import { useSelector } from 'react-redux';
import { monthEnd } from '../../../domain/dates/dates.js';
import { isFrozen, openMonthFrom } from '../../../domain/expenses/expenses.js';
import Loadable from '../../Content/Loadable';
import { StatePills } from '../../Content/RequestState';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import Card from '../../Control/Display/Card';
import Empty from '../../Control/Display/Empty';
import { Grid, Stack } from '../../Control/Layout/Layout';
import MonthStepper from '../../Control/Calendar/MonthStepper';
import { confirm } from '../../Control/Overlay/questions';
import { toast, toastFailure } from '../../Control/Overlay/toast';
import { submitStatement } from '../../Controller/ExpenseController.js';
import { useAction } from '../../Hooks/useAction.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMonth } from '../../Hooks/useMonth.js';
import { useList, useToday } from '../../Hooks/useRecords.js';
import { useServices } from '../../Hooks/useServices.js';
import { selectStatement } from '../../Redux/expenseSelectors.js';
import ExpenseSheet from './Page/ExpenseSheet';
import StatementLines from './Page/StatementLines';
import StatementNotices from './Page/StatementNotices';
import StatementTotals from './Page/StatementTotals';

function submitQuestion({ month, total, openDates }, today, format) {
  const warnings = [
    openDates.length &&
      `Not closed yet: ${openDates.map(format.shortDate).join(', ')}.`,
    today < monthEnd(month) && 'The month is not over.',
    'A submitted statement cannot change. Days closed and claims added later are paid in the next one.',
  ];
  return {
    title: `Submit ${format.money(total)} for ${format.month(month)}?`,
    message: warnings.filter(Boolean).join(' '),
    confirmLabel: 'Submit',
  };
}

export default function ExpensesScreen({ route }) {
  const { month, thisMonth, setMonth, older, query } = useMonth();
  const statement = useSelector(state => selectStatement(state, month, older));
  const statements = useList('statements');
  const today = useToday();
  const format = useFormat();
  const { device } = useServices();
  const [editing, setEditing] = useState(() =>
    statement.lines.find(
      line => line.id === route.params?.expenseId && line.syncState === 'error',
    ),
  );
  const { run, busy } = useAction(toastFailure);
  const { lines, refused } = statement;
  const frozen = isFrozen(statements, month);

  const add = () =>
    setEditing({
      id: device.newId(),
      date: month < thisMonth ? monthEnd(month) : today,
    });

  async function submit() {
    if (!(await confirm(submitQuestion(statement, today, format)))) return;
    if (await run(submitStatement(month, older))) toast('Statement submitted');
  }

  return (
    <Screen
      title="Expenses"
      footer={
        query.data && (
          <>
            <Button
              grow
              variant="secondary"
              icon="plus"
              title={frozen ? 'Add late claim' : 'Add expense'}
              onPress={add}
            />
            {!frozen && month <= thisMonth && (
              <Button
                grow
                title="Submit month"
                busy={busy}
                disabled={
                  (!lines.length && statement.state !== 'rejected') ||
                  refused.length > 0
                }
                onPress={submit}
              />
            )}
          </>
        )
      }
    >
      <MonthStepper
        value={month}
        onChange={setMonth}
        max={openMonthFrom(statements, thisMonth)}
      />
      <Loadable {...query}>
        <Grid min={400}>
          <Stack>
            <Card title="Statement" action={<StatePills request={statement} />}>
              <StatementTotals lines={lines} />
            </Card>
            <StatementNotices statement={statement} frozen={frozen} />
          </Stack>
          {lines.length ? (
            <StatementLines
              lines={lines}
              onEdit={frozen ? undefined : setEditing}
            />
          ) : (
            <Empty
              icon="receipt-text-outline"
              title="No expenses in this month"
              message="Closing a day fills in its DA and travel. Add anything else that you spent."
            />
          )}
        </Grid>
      </Loadable>
      {editing ? (
        <ExpenseSheet
          line={editing}
          month={month}
          onClose={() => setEditing(null)}
        />
      ) : null}
    </Screen>
  );
}
