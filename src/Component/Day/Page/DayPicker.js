import { useState } from 'react';
import {
  addDays,
  addMonths,
  dateRange,
  datesOfMonth,
  monthOf,
  monthStart,
  weekdayOf,
} from '../../../../domain/dates/dates.js';
import { SYNC_PILLS } from '../../../Content/RequestState';
import { Box } from '../../../Control/Layout/bare';
import Button from '../../../Control/Button/Button';
import Calendar from '../../../Control/Calendar/Calendar';
import Card from '../../../Control/Display/Card';
import DayCell from '../../../Control/Calendar/DayCell';
import IconButton from '../../../Control/Button/IconButton';
import { Row } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useToday } from '../../../Hooks/useRecords.js';
import { makeStyles, useWide } from '../../../Themes/theme';
import { STATUSES, statusName, SYNC_STATES } from '../words';

function marksOf(day) {
  if (!day) return {};
  const { label, tone } = STATUSES[day.status];
  return {
    label,
    tone,
    description: [statusName(day.status), SYNC_STATES[day.syncState]?.label]
      .filter(Boolean)
      .join(', '),
    dot: SYNC_PILLS[day.syncState]?.tone,
  };
}

// A week strip that opens out into its month. `dayOf(date)` may give nothing while a month loads.
export default function DayPicker({ date, dayOf, onSelect }) {
  const format = useFormat();
  const today = useToday();
  const styles = useStyles();
  const wide = useWide();
  const [asMonth, setAsMonth] = useState(wide);
  const month = monthOf(date);
  const monday = addDays(date, 1 - weekdayOf(date));
  const unit = asMonth ? 'month' : 'week';
  const dates = asMonth
    ? datesOfMonth(month)
    : dateRange(monday, addDays(monday, 6));
  const marks = Object.fromEntries(dates.map(at => [at, marksOf(dayOf(at))]));

  const step = by =>
    onSelect(
      asMonth ? monthStart(addMonths(month, by)) : addDays(date, 7 * by),
    );
  const pickFromMonth = picked => {
    setAsMonth(wide);
    onSelect(picked);
  };

  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <Button
          variant="text"
          title={format.month(month)}
          label={`${format.month(month)}, show the ${asMonth ? 'week' : 'month'}`}
          icon={asMonth ? 'chevron-up' : 'calendar-month-outline'}
          onPress={() => setAsMonth(!asMonth)}
          style={styles.shrink}
        />
        <Box style={styles.grow} />
        {date !== today && (
          <Button
            variant="text"
            title="Today"
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={`Previous ${unit}`}
          onPress={() => step(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={`Next ${unit}`}
          onPress={() => step(1)}
        />
      </Row>
      {asMonth ? (
        <Calendar
          month={month}
          days={marks}
          selected={date}
          today={today}
          onSelect={pickFromMonth}
        />
      ) : (
        <Row gap={3} align="stretch">
          {dates.map(at => (
            <Box key={at} style={styles.grow}>
              <DayCell
                weekday
                date={at}
                selected={at === date}
                today={at === today}
                onPress={onSelect}
                {...marks[at]}
              />
            </Box>
          ))}
        </Row>
      )}
      {asMonth && dates.some(at => marks[at].dot) && (
        <Text variant="caption" align="center">
          A dot marks a day that has not synced.
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { padding: space.sm, paddingTop: space.xs, gap: space.xs },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
}));
