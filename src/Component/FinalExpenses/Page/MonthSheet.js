import xor from 'lodash/xor.js';
import { useState } from 'react';
import * as FinalExpensesAPI from '../../../API/FinalExpensesAPI.js';
import Loadable from '../../../Content/Loadable';
import Button from '../../../Control/Button/Button';
import Notice from '../../../Control/Display/Notice';
import SwitchRow from '../../../Control/Form/SwitchRow';
import { Stack } from '../../../Control/Layout/Layout';
import { confirm } from '../../../Control/Overlay/questions';
import Sheet from '../../../Control/Overlay/Sheet';
import { toast } from '../../../Control/Overlay/toast';
import { useAction } from '../../../Hooks/useAction.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMutation, useQuery } from '../../../Hooks/useServer.js';
import StatementLines from '../../Expenses/Page/StatementLines';
import StatementTotals from '../../Expenses/Page/StatementTotals';

const UNCHANGED = { km: 'reported', withoutClaims: [] };
const LOWERING = {
  title: 'Submit less than they reported?',
  message: 'This cannot be undone. The audit log keeps their own figures.',
  confirmLabel: 'Submit',
};

// What the rep would have fixed after a rejection.
function Corrections({ statement, changes, onChange }) {
  const format = useFormat();
  const { km, withoutClaims } = changes;
  const canLower =
    km === 'suggested' ||
    statement.days.some(
      day => day.date.startsWith(statement.month) && day.km > day.suggestedKm,
    );
  const claims = statement.expenses.filter(line => line.kind === 'other');
  return (
    <>
      <Notice tone="danger" title="Rejected" message={statement.comment} />
      {canLower && (
        <SwitchRow
          label="Pay at most the suggested kilometres"
          value={km === 'suggested'}
          onChange={on =>
            onChange({ ...changes, km: on ? 'suggested' : 'reported' })
          }
        />
      )}
      {claims.map(({ id, date, amount, note }) => (
        <SwitchRow
          key={id}
          label={`Remove the claim of ${format.money(amount)}`}
          hint={[format.day(date), note].filter(Boolean).join(' · ')}
          value={withoutClaims.includes(id)}
          onChange={() =>
            onChange({ ...changes, withoutClaims: xor(withoutClaims, [id]) })
          }
        />
      ))}
    </>
  );
}

export default function MonthSheet({ item, onUnsentWork, onClose }) {
  const { repId, repName, month } = item;
  const format = useFormat();
  const send = useMutation(FinalExpensesAPI.submit);
  const [changes, setChanges] = useState(UNCHANGED);
  const { km, withoutClaims } = changes;
  const query = useQuery(FinalExpensesAPI.fetchMonth, [repId, month, km]);
  const [failure, setFailure] = useState(null);
  const { run, busy } = useAction(error => setFailure(error.message));
  const statement = query.data ?? query.previous;
  const lines = statement?.expenses.filter(
    line => !withoutClaims.includes(line.id),
  );

  async function submit() {
    const isLowered = km === 'suggested' || withoutClaims.length > 0;
    if (isLowered && !(await confirm(LOWERING))) return;
    setFailure(null);
    if (await run(() => send(repId, month, changes))) {
      onClose();
      toast(`Statement of ${repName} is now under Approvals`);
    }
  }

  return (
    <Sheet
      visible
      width={640}
      title={`Expenses of ${repName}`}
      subtitle={format.month(month)}
      onClose={onClose}
      footer={
        <Stack grow>
          {failure ? <Notice tone="danger" message={failure} /> : null}
          {statement?.hasUnsentWork && (
            <Notice
              tone="warning"
              message="Accept or discard their unsent work first, since it may add to this month."
              action={{ label: 'Open unsent work', onPress: onUnsentWork }}
            />
          )}
          <Button
            title="Submit for approval"
            busy={busy}
            disabled={!query.data || statement.hasUnsentWork}
            onPress={submit}
          />
        </Stack>
      }
    >
      <Loadable {...query} data={statement}>
        {({ state, days }) => (
          <>
            <StatementTotals lines={lines} />
            {state === 'rejected' && (
              <Corrections {...{ statement, changes }} onChange={setChanges} />
            )}
            {lines.length > 0 && <StatementLines {...{ lines, days }} />}
          </>
        )}
      </Loadable>
    </Sheet>
  );
}
