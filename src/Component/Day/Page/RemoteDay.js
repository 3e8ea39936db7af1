import keyBy from 'lodash/keyBy.js';
import { useMemo } from 'react';
import {
  addDays,
  monthEnd,
  monthOf,
  monthStart,
} from '../../../../domain/dates/dates.js';
import { daysIn } from '../../../../domain/days/dayReport.js';
import { callsByOutlet, isDone } from '../../../../domain/calls/worklist.js';
import { listedLabels } from '../../../../domain/values/labels.js';
import * as DayAPI from '../../../API/DayAPI.js';
import Loadable from '../../../Content/Loadable';
import Card from '../../../Control/Display/Card';
import Empty from '../../../Control/Display/Empty';
import { useToday } from '../../../Hooks/useRecords.js';
import { useQuery } from '../../../Hooks/useServer.js';
import { OutletLine } from '../Items/WorklistRow';
import Capped from './Capped';
import Closing from './Closing';
import DayLayout from './DayLayout';
import DayPicker from './DayPicker';
import DaySummary from './DaySummary';
import Timeline from './Timeline';

const NOT_VISITED = { label: 'Not visited' };

function listsOf(day, detail, areasById) {
  const calls = callsByOutlet(day.calls);
  const labels = listedLabels(detail.plannedOutlets);
  const planned = detail.plannedOutlets
    .map(outlet => ({ outlet, call: calls.get(outlet.id) }))
    .sort((a, b) => isDone(b) - isDone(a));
  return [
    {
      value: 'calls',
      label: 'Calls',
      count: day.calls.length,
      content: (
        <Timeline
          showsEntry
          outletsById={keyBy(detail.plannedOutlets, 'id')}
          day={day}
          areasById={areasById}
          productsById={keyBy(detail.products, 'id')}
        />
      ),
    },
    {
      value: 'worklist',
      label: 'Planned',
      count: `${planned.filter(isDone).length}/${planned.length}`,
      content: planned.length ? (
        <Capped key={day.date} items={planned}>
          {row => (
            <OutletLine
              key={row.outlet.id}
              {...{ row, areasById }}
              title={labels.get(row.outlet.id)}
              history={NOT_VISITED}
            />
          )}
        </Capped>
      ) : (
        <Card flush>
          <Empty
            icon="calendar-blank-outline"
            title="No planned calls"
            message="They are fixed when the rep begins the day."
          />
        </Card>
      ),
    },
  ];
}

// A rep's day as the server has it. `children({day, detail, leaves})` goes under the summary.
export default function RemoteDay({ repId, date, onSelect, children }) {
  const today = useToday();
  const month = monthOf(date);
  // The week strip reaches into the months on either side.
  const days = useQuery(DayAPI.fetchDays, [
    repId,
    addDays(monthStart(month), -6),
    addDays(monthEnd(month), 6),
  ]);
  const details = useQuery(DayAPI.fetchDayDetail, [repId, date]);
  const dayOf = useMemo(
    () => (days.data ? daysIn(days.data, today) : () => undefined),
    [days.data, today],
  );
  const detail = details.data;
  const day = detail && dayOf(date);
  const areasById = keyBy(detail?.areas, 'id');
  const reload = () => Promise.all([days.reload(), details.reload()]);

  return (
    <DayLayout lists={day && listsOf(day, detail, areasById)} firstList="calls">
      <DayPicker date={date} dayOf={dayOf} onSelect={onSelect} />
      <Loadable
        data={day}
        error={days.error ?? details.error}
        loading={days.loading || details.loading}
        reload={reload}
      >
        {() => (
          <>
            <DaySummary day={day} areasById={areasById} />
            {children({
              day,
              detail,
              leaves: days.data.calendar.leaves,
            })}
            {day.closed && (
              <Closing dcr={day.dcr} allowances={detail.allowances} />
            )}
          </>
        )}
      </Loadable>
    </DayLayout>
  );
}
