import { memo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { isDone } from '../../../../domain/calls/worklist.js';
import { hasBirthday, opensAt } from '../../../../domain/outlets/sittings.js';
import IconButton from '../../../Control/Button/IconButton';
import Text from '../../../Control/Display/Text';
import ListRow from '../../../Control/List/ListRow';
import { useFormat } from '../../../Hooks/useFormat.js';
import {
  selectListedLabels,
  selectOutletLabels,
} from '../../../Redux/territorySelectors.js';
import { selectProgressOf } from '../../../Redux/visitSelectors.js';
import { joined, kindOf, TYPE_ICONS } from '../../Territory/words';
import { reasonText, sittingHours } from '../plannedWords';

const BIRTHDAY = { label: 'Birthday', icon: 'cake-variant', tone: 'brand' };

export function OutletLine({
  row,
  areasById,
  history,
  note,
  hideArea,
  pills = [],
  ...rest
}) {
  const format = useFormat();
  const { outlet, call } = row;
  const done = isDone(row);
  const detail = joined([
    rest.dense && !call && opensAt(outlet),
    kindOf(outlet),
    outlet.visitClass && `Class ${outlet.visitClass}`,
    !hideArea && areasById[outlet.routeAreaId]?.name,
  ]);
  return (
    <ListRow
      icon={done ? 'check-bold' : TYPE_ICONS[outlet.type]}
      tone={done ? 'success' : 'brand'}
      title={outlet.name}
      detail={note ? `${detail}\n${note}` : detail}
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

// An outlet on the rep's own list, with its visits this month. `onPlan` offers to swap it or to plan it.
function WorklistRow({
  outlet,
  call,
  planned,
  added,
  reason,
  date,
  onOpen,
  onPlan,
  ...rest
}) {
  const format = useFormat();
  const { lastVisit, done, required, overdue, due } = useSelector(
    state => selectProgressOf(state)(outlet, { date }),
    shallowEqual,
  );
  const selectLabels = rest.hideArea ? selectOutletLabels : selectListedLabels;
  const title = useSelector(state => selectLabels(state).get(outlet.id));
  const row = { outlet, call };
  const history = lastVisit
    ? {
        label: format.ago(lastVisit),
        icon: 'history',
        tone: due && overdue > 0 ? 'warning' : 'neutral',
      }
    : { label: 'Never visited', tone: added ? 'neutral' : 'warning' };
  const detailed = !rest.dense && !call;
  const birthday = hasBirthday(outlet, date);
  const sitting = joined([sittingHours(outlet), outlet.hospital]);
  return (
    <OutletLine
      row={row}
      title={title}
      history={history}
      onPress={() => onOpen(row)}
      trailing={
        onPlan && (
          <IconButton
            icon={planned ? 'swap-horizontal' : 'playlist-plus'}
            label={planned ? `Swap ${title}` : `Plan ${title}`}
            tone="accent"
            onPress={() => onPlan(outlet)}
          />
        )
      }
      note={detailed && sitting}
      pills={[
        { label: `${done} of ${required} this month` },
        birthday && BIRTHDAY,
        planned === false &&
          (added || birthday || !detailed) && {
            label: added ? 'New, not planned' : 'Not planned',
            tone: 'info',
          },
      ]}
      {...rest}
    >
      {detailed && reason && (
        <Text
          variant="detail"
          tone={reason.kind === 'lastChance' ? 'warning' : 'muted'}
        >
          {reasonText({ reason, outlet }, format)}
        </Text>
      )}
    </OutletLine>
  );
}

// Saving a call redraws only the rows that it changed.
export default memo(WorklistRow);
