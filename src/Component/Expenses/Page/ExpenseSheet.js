import { useDispatch } from 'react-redux';
import expenses from '../../../../domain/records/expenses.js';
import FormSheet from '../../../Content/FormSheet';
import { RequestNotices } from '../../../Content/RequestState';
import Button from '../../../Control/Button/Button';
import DateField from '../../../Control/Form/DateField';
import FormField from '../../../Control/Form/FormField';
import { confirm } from '../../../Control/Overlay/questions';
import { toast } from '../../../Control/Overlay/toast';
import {
  deleteExpense,
  saveExpense,
} from '../../../Controller/ExpenseController.js';
import { useAction } from '../../../Hooks/useAction.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useSettings, useToday } from '../../../Hooks/useRecords.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';

const expenseForm = expenses.form.omit({ kind: true });

// `line` is a claim, or the `{id, date}` of a new one. `month` is the one on screen.
export default function ExpenseSheet({ line, month, onClose }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const today = useToday();
  const { currency } = useSettings();
  const isNew = !line.kind;
  const form = useSubmit({
    schema: expenseForm,
    defaultValues: {
      ...expenses.formValues(line),
      date: line.date,
      amount: String(line.amount ?? ''),
    },
    async onValid(values) {
      const paidIn = await dispatch(saveExpense(line, values));
      onClose();
      toast(
        paidIn === month
          ? 'Expense saved'
          : `Saved in the statement of ${format.month(paidIn)}`,
      );
    },
  });
  const { control } = form;
  const { run } = useAction(({ message }) =>
    form.setError('root', { message }),
  );

  async function remove() {
    const question = {
      title: `Delete this expense of ${format.money(line.amount)}?`,
      confirmLabel: 'Delete',
      danger: true,
    };
    if ((await confirm(question)) && (await run(deleteExpense(line)))) {
      onClose();
      toast('Expense deleted');
    }
  }

  return (
    <FormSheet
      form={form}
      title={isNew ? 'Add expense' : 'Edit expense'}
      onClose={onClose}
    >
      <RequestNotices request={line} />
      <FormField
        control={control}
        name="date"
        as={DateField}
        label="Date"
        max={today}
      />
      <FormField
        control={control}
        name="amount"
        label="Amount"
        keypad="decimal"
        suffix={currency}
      />
      <FormField
        control={control}
        name="note"
        label="Receipt note"
        placeholder="What it was for, and the bill number"
        multiline
      />
      {!isNew && (
        <Button
          variant="text"
          tone="danger"
          icon="delete-outline"
          title="Delete expense"
          onPress={remove}
        />
      )}
    </FormSheet>
  );
}
