import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../Control/Button/Button';
import Chip from '../../../Control/Button/Chip';
import { Row, Stack } from '../../../Control/Layout/Layout';
import MonthStepper from '../../../Control/Calendar/MonthStepper';
import PickerField from '../../../Control/Form/PickerField';
import Search from '../../../Control/Form/Search';
import Segmented from '../../../Control/Tabs/Segmented';
import Select from '../../../Control/Form/Select';
import { rowSubjectOf, SUBJECTS } from '../choices';
import { ACTIONS } from './ActionsSheet';

const VIEWS = [
  { value: 'rep', label: 'By rep' },
  { value: 'territory', label: 'By territory' },
  { value: 'product', label: 'By product' },
];
const OWNERS = [
  { value: 'rep', label: 'Reps' },
  { value: 'territory', label: 'Territories' },
];
const MEASURES = [
  { value: 'qty', label: 'Quantity' },
  { value: 'value', label: 'Value' },
];

// Whose targets are shown, for when, and in which measure.
function ViewBar({
  wide,
  choices,
  view,
  month,
  measure,
  linked,
  search,
  onParams,
  onLinked,
  onSearch,
  onAction,
}) {
  const subject = SUBJECTS[view.by];
  const hasTerritories = choices.territories.length > 0;
  const by = (
    <Segmented
      hideLabel
      grow={!wide}
      label="View"
      options={VIEWS.filter(
        ({ value }) => hasTerritories || value !== 'territory',
      )}
      value={view.by}
      onChange={next =>
        onParams({ by: next, owner: next === 'product' ? view.owner : next })
      }
    />
  );
  const owners = view.by === 'product' && hasTerritories && (
    <Segmented
      hideLabel
      grow={!wide}
      label="Rows"
      options={OWNERS}
      value={view.owner}
      onChange={next => onParams({ owner: next })}
    />
  );
  const whose = (
    <PickerField
      hideLabel
      grow
      label={subject.label}
      options={choices[subject.list]}
      value={view.id}
      style={wide && styles.whose}
      onChange={id => onParams({ [`${view.by}Id`]: id })}
    />
  );
  const measures = (
    <Segmented
      hideLabel
      grow={!wide}
      label="Measure"
      options={MEASURES}
      value={measure}
      onChange={next => onParams({ measure: next })}
    />
  );
  const link = (
    <Chip
      icon={linked ? 'link-variant' : 'link-variant-off'}
      label={wide ? 'Link quantity and value' : 'Linked'}
      selected={linked}
      onPress={() => onLinked(!linked)}
    />
  );
  const find = (
    <Search
      label={`Find a ${rowSubjectOf(view)}`}
      value={search}
      onChange={onSearch}
      style={styles.search}
    />
  );
  const onMonth = next => onParams({ month: next });

  if (!wide) {
    return (
      <Stack gap="sm">
        <Row>{by}</Row>
        <Row>
          {whose}
          <Button
            variant="secondary"
            icon="tools"
            title="Tools"
            onPress={() => onAction('menu')}
          />
        </Row>
        <Row>
          {owners}
          {measures}
        </Row>
        <MonthStepper
          value={month}
          min={choices.months[0]}
          max={choices.months.at(-1)}
          onChange={onMonth}
        />
        <Row>
          {find}
          {link}
        </Row>
      </Stack>
    );
  }
  return (
    <Stack gap="sm">
      <Row gap="md" wrap>
        {by}
        {whose}
        <Select
          hideLabel
          label="Year"
          options={choices.years}
          value={view.months[0]}
          onChange={onMonth}
          style={styles.year}
        />
        {measures}
        {link}
      </Row>
      <Row gap="xs" wrap>
        {owners}
        {find}
        {ACTIONS.map(({ name, label, icon }) => (
          <Button
            key={name}
            variant="text"
            icon={icon}
            title={label}
            onPress={() => onAction(name)}
          />
        ))}
      </Row>
    </Stack>
  );
}

// It stays as it is while cells are typed in.
export default memo(ViewBar);

const styles = StyleSheet.create({
  search: { flex: 1, minWidth: 150 },
  whose: { minWidth: 240 },
  year: { width: 128 },
});
