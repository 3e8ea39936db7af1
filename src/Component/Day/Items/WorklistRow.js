import { memo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { isDone } from '../../../../domain/calls/worklist.js';
import ListRow from '../../../Control/List/ListRow';
import { useFormat } from '../../../Hooks/useFormat.js';
import {
  selectListedLabels,
  selectOutletLabels,
} from '../../../Redux/territorySelectors.js';
import { selectProgressOf } from '../../../Redux/visitSelectors.js';
import { joined, kindOf, TYPE_ICONS } from '../../Territory/words';

export function OutletLine({ row, areasById, history, pills = [], ...rest }) {
  const format = useFormat();
  const { outlet, call } = row;
  const done = isDone(row);
  return (
    <ListRow
      icon={done ? 'check-bold' : TYPE_ICONS[outlet.type]}
      tone={done ? 'success' : 'brand'}
      title={outlet.name}
      detail={joined([
        kindOf(outlet),
        outlet.visitClass && `Class ${outlet.visitClass}`,
        !rest.dense && areasById[outlet.routeAreaId]?.name,
      ])}
      pills={[
        call
          ? {
              label: `${done ? 'Done' : 'Not met'} ${format.time(call.time)}`,
              tone: done ? 'success' : 'warning',
            }
          : history,
        ...pills,
      ]}
      {...rest}
    />
  );
}

// An outlet on the rep's own list, with its visits this month.
function WorklistRow({ outlet, call, planned, added, date, onOpen, ...rest }) {
  const format = useFormat();
  const { lastVisit, done, required, overdue, due } = useSelector(
    state => selectProgressOf(state)(outlet, { date }),
    shallowEqual,
  );
  // A dense row does not show its area.
  const selectLabels = rest.dense ? selectOutletLabels : selectListedLabels;
  const title = useSelector(state => selectLabels(state).get(outlet.id));
  const row = { outlet, call };
  const history = lastVisit
    ? {
        label: format.ago(lastVisit),
        icon: 'history',
        tone: due && overdue > 0 ? 'warning' : 'neutral',
      }
    : { label: 'Never visited', tone: added ? 'neutral' : 'warning' };
  return (
    <OutletLine
      row={row}
      title={title}
      history={history}
      onPress={() => onOpen(row)}
      pills={[
        { label: `${done} of ${required} this month` },
        planned === false && {
          label: added ? 'New, not planned' : 'Not planned',
          tone: 'info',
        },
      ]}
      {...rest}
    />
  );
}

// Saving a call redraws only the rows that it changed.
export default memo(WorklistRow);
