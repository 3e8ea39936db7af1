import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { isFrozen } from '../../../domain/expenses/expenses.js';
import { sumMoney } from '../../../domain/values/money.js';
import { confirm } from '../../Control/Overlay/questions';
import { toast, toastFailure } from '../../Control/Overlay/toast';
import { claimTheRest } from '../../Controller/ExpenseController.js';
import { reopenPlan } from '../../Controller/PlanController.js';
import {
  resendRecord,
  withdrawRecord,
} from '../../Controller/RecordController.js';
import { useAction } from '../../Hooks/useAction.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { selectServerStatements } from '../../Redux/expenseSelectors.js';
import { selectPlanVersions } from '../../Redux/planSelectors.js';

// Whether the server's copy stands by a decision, which sending again cannot undo.
const IS_SETTLED = {
  dcrs: () => true,
  statements: () => true,
  unlockRequests: () => true,
  leaves: theirs => theirs.state !== 'submitted',
  dayRevisions: theirs => theirs.state === 'approved',
  tourPlans: theirs => theirs.state === 'approved',
  expenses: (theirs, statements) => isFrozen(statements, theirs.month),
};

// The buttons that get a refused record, or one that lost a conflict, on its way.
export function useRemedies({ entity, id, data, status }, { title, fix }) {
  const navigation = useNavigation();
  const format = useFormat();
  const theirs = useSelector(state => state.records.rows[entity]?.[id]) ?? {};
  const statements = useSelector(selectServerStatements);
  const isCurrentPlan = useSelector(
    state =>
      entity === 'tourPlans' &&
      selectPlanVersions(state, data.month).current?.id === id,
  );
  const { run } = useAction(toastFailure);

  async function withdraw() {
    const question = {
      title: `Withdraw “${title}”?`,
      message:
        'What you entered on this device is dropped. Anything that the server already has stays.',
      confirmLabel: 'Withdraw',
      danger: true,
    };
    if (await confirm(question)) run(withdrawRecord(entity, id));
  }

  const openDay = {
    title: 'Open the day',
    onPress: () => navigation.navigate('Day', { date: data.date }),
  };

  function afterRefusal() {
    return [
      entity !== 'dcrs' &&
        !data.deleted && {
          title: 'Fix',
          onPress: () => navigation.navigate(...fix),
        },
      data.date && ['calls', 'dcrs'].includes(entity) && openDay,
      { title: 'Withdraw', tone: 'danger', onPress: withdraw },
    ];
  }

  function afterDecision() {
    if (entity === 'dcrs') return openDay;
    if (data.deleted) return null;
    if (isCurrentPlan) {
      return {
        title: 'Make it a revision',
        onPress: async () =>
          (await run(reopenPlan(data.month))) && navigation.navigate(...fix),
      };
    }
    const rest =
      entity === 'expenses' && sumMoney([data.amount, -theirs.amount]);
    return (
      rest > 0 && {
        title: `Claim ${format.money(rest)} more`,
        onPress: async () =>
          (await run(claimTheRest(data, rest))) &&
          toast('Saved as a late claim, in your next statement'),
      }
    );
  }

  function afterConflict() {
    return [
      IS_SETTLED[entity]?.(theirs, statements)
        ? afterDecision()
        : {
            title: 'Send mine again',
            onPress: () => run(resendRecord(entity, id)),
          },
      {
        title: 'Keep the server’s',
        onPress: () => run(withdrawRecord(entity, id)),
      },
    ];
  }

  return (status === 'error' ? afterRefusal() : afterConflict()).filter(
    Boolean,
  );
}
