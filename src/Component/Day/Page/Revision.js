import { useState } from 'react';
import { revisionLock } from '../../../../domain/days/days.js';
import { isWork, leaveOn } from '../../../../domain/plans/plans.js';
import Button from '../../../Control/Button/Button';
import Notice from '../../../Control/Display/Notice';
import { useKnownAreas, useList, useToday } from '../../../Hooks/useRecords.js';
import { joined, namesOf, revisionName } from '../words';
import RevisionSheet from './RevisionSheet';

const STATES = {
  submitted: {
    tone: 'warning',
    icon: 'clock-outline',
    words: 'awaits approval',
    label: 'Change',
  },
  approved: { tone: 'success', words: 'is approved' },
  rejected: {
    tone: 'danger',
    icon: 'comment-text-outline',
    words: 'was rejected',
    label: 'Report again',
  },
  error: { tone: 'danger', words: 'was refused', label: 'Fix' },
};

// "Report this day as", and what became of it. `onWholeDay` hears that the day needs no calls.
export default function Revision({ day, onWholeDay }) {
  const [editing, setEditing] = useState(false);
  const areasById = useKnownAreas();
  const today = useToday();
  const { date, dcr } = day;
  const earlier = useList('dayRevisions').find(each => each.date === date);
  const onLeave = leaveOn(useList('leaves'), date, 'approved');
  const allowed = !onLeave && !revisionLock(date, { dcr, earlier }, today);
  const edit = () => setEditing(true);
  const { words, label, ...look } =
    STATES[earlier?.syncState] ?? STATES[earlier?.state] ?? {};
  const lostPay =
    earlier?.state === 'rejected' && isWork(dcr?.closedAs) && !dcr.category;
  return (
    <>
      {earlier && (
        <Notice
          {...look}
          title={`${revisionName(earlier)} ${words}${lostPay ? ', so the day earns nothing' : ''}`}
          message={
            earlier.syncMessage ??
            earlier.comment ??
            joined([namesOf(earlier.routeAreaIds, areasById), earlier.reason])
          }
          action={allowed && { label, onPress: edit }}
        />
      )}
      {!earlier && allowed && (
        <Button
          variant="text"
          icon="calendar-edit"
          title="Report this day as…"
          onPress={edit}
        />
      )}
      {editing && (
        <RevisionSheet
          {...{ day, earlier, onWholeDay }}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
