import { useState } from 'react';
import { isDate } from '../../../domain/dates/dates.js';
import { leaveOn } from '../../../domain/plans/plans.js';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import Notice from '../../Control/Display/Notice';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useToday, useUser } from '../../Hooks/useRecords.js';
import ExceptionNotices from '../Exceptions/ExceptionNotices';
import { leaveDates } from '../Leave/describeLeave';
import AmendLeaveSheet from '../Leave/Page/AmendLeaveSheet';
import LockAgain from '../Unlocks/Items/LockAgain';
import UnlockSheet from '../Unlocks/Page/UnlockSheet';
import RemoteDay from './Page/RemoteDay';
import RepActions from './Page/RepActions';

function Unlocking({ repId, day, detail }) {
  const format = useFormat();
  const today = useToday();
  const isAdmin = useUser().role === 'admin';
  const [unlocking, setUnlocking] = useState(false);
  const { date } = day;
  return (
    <>
      {detail.unlocks.map(({ id, at, reason, locked }) => (
        <Notice
          key={id}
          tone="neutral"
          icon={locked ? 'lock-outline' : 'lock-open-variant-outline'}
          title={`${locked ? 'Locked again' : 'Unlocked'}: ${format.instant(at)}`}
          message={reason}
        />
      ))}
      {detail.requests.map(({ id, reason }) => (
        <Notice
          key={id}
          icon="lock-clock"
          title="Unlock requested"
          message={reason}
        />
      ))}
      {isAdmin && day.lock && date <= today && (
        <Button
          variant="secondary"
          icon="lock-open-variant-outline"
          title="Unlock this day"
          onPress={() => setUnlocking(true)}
        />
      )}
      {isAdmin && day.dcr?.state === 'unlocked' && (
        <LockAgain {...{ repId, day }} />
      )}
      {unlocking && (
        <UnlockSheet
          initial={{ repId, date, reason: detail.requests[0]?.reason }}
          onClose={() => setUnlocking(false)}
        />
      )}
    </>
  );
}

function ApprovedLeave({ day, leaves }) {
  const [amending, setAmending] = useState(false);
  const format = useFormat();
  const leave = leaveOn(leaves, day.date, 'approved');
  if (!leave) return null;
  return (
    <>
      <Notice
        tone="neutral"
        icon="beach"
        title={`On leave: ${leaveDates(leave, format)}`}
        message={leave.reason}
        action={{ label: 'Change', onPress: () => setAmending(true) }}
      />
      {amending && (
        <AmendLeaveSheet
          leave={leave}
          onAmended={() => setAmending(false)}
          onClose={() => setAmending(false)}
        />
      )}
    </>
  );
}

export default function RepDayScreen({ navigation, route: { params } }) {
  const today = useToday();
  const { repId } = params;
  const rep = useDirectory().data?.users.find(user => user.id === repId);
  return (
    <Screen
      title={rep?.name ?? 'Daily report'}
      subtitle={rep && 'Daily report'}
    >
      <RemoteDay
        repId={repId}
        date={isDate(params.date) ? params.date : today}
        onSelect={date => navigation.setParams({ date })}
      >
        {remote => (
          <>
            <ExceptionNotices repId={repId} dates={[remote.day.date]} />
            <ApprovedLeave {...remote} />
            <Unlocking repId={repId} {...remote} />
          </>
        )}
      </RemoteDay>
      <RepActions rep={rep} />
    </Screen>
  );
}
