import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  addDays,
  addMonths,
  monthEnd,
  monthOf,
  monthStart,
  weekdayOf,
} from '../../../../domain/dates/dates.js';
import { dayRange } from '../../../../domain/days/dayRanges.js';
import { describeFault } from '../../../../domain/values/fields.js';
import Card from '../../../Control/Display/Card';
import ChipGroup from '../../../Control/Button/ChipGroup';
import DateField from '../../../Control/Form/DateField';
import { Row } from '../../../Control/Layout/Layout';
import Notice from '../../../Control/Display/Notice';
import { useToday } from '../../../Hooks/useRecords.js';

function presetsOn(today) {
  const lastMonth = addMonths(monthOf(today), -1);
  const yesterday = addDays(today, -1);
  return {
    'This month': { from: monthStart(monthOf(today)), to: today },
    'Last month': { from: monthStart(lastMonth), to: monthEnd(lastMonth) },
    Today: { from: today, to: today },
    Yesterday: { from: yesterday, to: yesterday },
    'This week': { from: addDays(today, 1 - weekdayOf(today)), to: today },
  };
}

// `onChange` is called only with valid ranges.
export default function RangePicker({ from, to, onChange }) {
  const today = useToday();
  const presets = presetsOn(today);
  const names = Object.keys(presets);
  const [typed, setTyped] = useState({ from, to });
  useEffect(() => setTyped({ from, to }), [from, to]);
  const { error } = dayRange.safeParse(typed);

  function change(range) {
    setTyped(range);
    if (dayRange.safeParse(range).success) onChange(range);
  }

  return (
    <Card>
      <ChipGroup
        scroll
        hideLabel
        label="Period"
        options={names.map(name => ({ value: name, label: name }))}
        value={names.find(
          name => presets[name].from === from && presets[name].to === to,
        )}
        onChange={name => change(presets[name])}
      />
      <Row wrap align="flex-start">
        <DateField
          grow
          label="From"
          style={styles.date}
          max={today}
          value={typed.from}
          onChange={date => change({ ...typed, from: date })}
        />
        <DateField
          grow
          label="To"
          style={styles.date}
          max={today}
          value={typed.to}
          onChange={date => change({ ...typed, to: date })}
        />
      </Row>
      {error && <Notice tone="danger" message={describeFault(error)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ date: { minWidth: 144 } });
