import { dateIn } from '../../../../domain/dates/dates.js';
import Notice from '../../../Control/Display/Notice';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useSettings } from '../../../Hooks/useRecords.js';

// What an approver must check, so that a statement is not paid both before and after a restore.
export default function RestoreNotices({ statement }) {
  const format = useFormat();
  const { timeZone } = useSettings();
  const { state, total, restore, beforeRestore } = statement;
  const { approvedAt, total: was, dayPay, serverDayPay } = beforeRestore ?? {};
  const dateOf = instant => format.date(dateIn(instant, timeZone));
  const waiting = state === 'submitted';
  const said =
    approvedAt &&
    `The rep’s phone has it as approved on ${dateOf(approvedAt)}, for ${format.money(was)}.`;

  if (!waiting) {
    return said && state === 'approved' ? (
      <Notice
        title="Approved before the restore"
        message={`${said} If it was paid then, do not pay it again.`}
      />
    ) : null;
  }
  const doubts = [
    said && was !== total && `Its lines now come to ${format.money(total)}.`,
    dayPay !== serverDayPay &&
      `Its DA and travel are ${format.money(dayPay)}, but ${format.money(serverDayPay)} by the server’s own days and rates. Approving puts the difference in the next open month.`,
  ].filter(Boolean);
  return (
    <>
      {said ? (
        <Notice
          tone="warning"
          icon="backup-restore"
          title="Approved before the restore"
          message={`${said} The server cannot check that, so confirm it only if your payroll records agree. If it was paid, do not pay it again.`}
        />
      ) : restore ? (
        <Notice
          tone="warning"
          icon="backup-restore"
          title="Check that this month was not paid"
          message={`On ${dateOf(restore.at)} the server was restored to a backup of ${dateOf(restore.to)}. Any approval in between was lost.`}
        />
      ) : null}
      {doubts.length > 0 && (
        <Notice
          tone="danger"
          title="The figures differ"
          message={doubts.join(' ')}
        />
      )}
    </>
  );
}
