import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { timeIn } from '../../../domain/dates/dates.js';
import { readClock } from '../../Controller/ClockController.js';
import OutletFinder from './Page/OutletFinder';

const EVENING = '18:00';

// The floating `pill` follows the day: Add call until the worklist is through or evening comes, then Close day.
// `other` is whichever of the two the pill is not, and `finder` is Add call's sheet.
export function useNextAction(day) {
  const navigation = useNavigation();
  const [finding, setFinding] = useState(false);
  const { now, today, timeZone } = useDispatch()(readClock());
  const { date, progress, calls } = day;
  const actions = useMemo(
    () => ({
      add: { label: 'Add call', icon: 'plus', onPress: () => setFinding(true) },
      close: {
        label: 'Close day',
        icon: 'check-circle-outline',
        onPress: () => navigation.navigate('CloseDay', { date }),
      },
    }),
    [navigation, date],
  );
  const add = !day.lock && actions.add;
  // An open day always offers its close, which says why if it cannot be done yet.
  const close = !day.emptied && (add || !day.closeLock) && actions.close;
  const through =
    !day.closeLock &&
    ((!calls.length && day.dcr?.state !== 'unlocked') ||
      (progress.planned > 0 && !progress.untried) ||
      (date === today && timeIn(now, timeZone) >= EVENING));
  const [pill, other] = (through ? [close, add] : [add, close]).filter(Boolean);
  return {
    pill,
    other,
    finder: finding && (
      <OutletFinder day={day} onClose={() => setFinding(false)} />
    ),
  };
}
