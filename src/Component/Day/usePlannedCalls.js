import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { toast, toastFailure } from '../../Control/Overlay/toast';
import { changePlannedCalls } from './dayActions';
import SwapSheet from './Page/SwapSheet';

// `add(outlet)` plans a call on it, and `swap(outlet)` opens the `sheet` that picks another in its place.
export function usePlannedCalls(day) {
  const { date } = day;
  const dispatch = useDispatch();
  const [leaving, setLeaving] = useState(null);
  const change = useCallback(
    (message, { add, drop }) => {
      const save = ids => dispatch(changePlannedCalls(date, ids));
      const undo = () => save({ add: drop, drop: add }).catch(toastFailure);
      save({ add, drop }).then(
        () => toast(message, { action: { label: 'Undo', onPress: undo } }),
        toastFailure,
      );
    },
    [dispatch, date],
  );
  const add = useCallback(
    outlet => change(`${outlet.name} is planned`, { add: outlet.id }),
    [change],
  );
  return {
    add,
    swap: setLeaving,
    sheet: leaving && (
      <SwapSheet
        title={`Instead of ${leaving.name}`}
        day={day}
        onPick={id =>
          change('Planned call swapped', { add: id, drop: leaving.id })
        }
        onClose={() => setLeaving(null)}
      />
    ),
  };
}
