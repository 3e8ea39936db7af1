import { useState } from 'react';
import { UNSPECIFIED } from '../../../../domain/outlets/territory.js';
import { VISIT_CLASSES } from '../../../../domain/outlets/outlets.js';
import Button from '../../../Control/Button/Button';
import ChipGroup from '../../../Control/Button/ChipGroup';
import IconButton from '../../../Control/Button/IconButton';
import { Row, Stack } from '../../../Control/Layout/Layout';
import PickerField from '../../../Control/Form/PickerField';
import Search from '../../../Control/Form/Search';
import Sheet from '../../../Control/Overlay/Sheet';
import { makeStyles, useWide } from '../../../Themes/theme';
import { ALL, NO_FILTERS } from '../useView';
import { optionsOf, TABS } from '../words';

const STATUSES = optionsOf({
  due: 'Due',
  notSeen: 'Not seen this month',
  never: 'Never seen',
  retired: 'Retired',
});
const SORTS = optionsOf({
  name: 'Name',
  route: 'Route',
  overdue: 'Most overdue',
});
const CLASSES = [
  ...VISIT_CLASSES.map(value => ({ value, label: `Class ${value}` })),
  { value: UNSPECIFIED, label: 'No class' },
];

// The filters that this tab has, each with its options.
function choicesOf({ tab, namesOnly, territory }, { areas, specialities }) {
  const forDoctors = tab === 'doctors';
  const areaLabel = area =>
    territory ? area.name : `${area.name}, ${area.territoryName}`;
  return [
    forDoctors && { name: 'visitClass', label: 'Class', options: CLASSES },
    !namesOnly && {
      name: 'areaId',
      label: 'Area',
      options: areas.map(area => ({ value: area.id, label: areaLabel(area) })),
    },
    forDoctors && {
      name: 'speciality',
      label: 'Speciality',
      options: [
        ...specialities.map(value => ({ value, label: value })),
        { value: UNSPECIFIED, label: 'Unspecified' },
      ],
    },
  ].filter(Boolean);
}

export default function Toolbar({ view, territories, summary }) {
  const styles = useStyles();
  const wide = useWide();
  const [open, setOpen] = useState(false);
  const { tab, filters, sort, namesOnly, change } = view;
  const choices = summary && tab !== 'route' ? choicesOf(view, summary) : [];
  const chosen = choices.filter(({ name }) => filters[name]);
  const setCount =
    chosen.length + (['route', 'overdue'].includes(sort) ? 1 : 0);
  const close = () => setOpen(false);

  // One line of chips: what was chosen in the sheet, to switch off, and then the statuses.
  const chips = [
    ...chosen.map(({ name, label, options }) => ({
      value: name,
      label:
        options.find(({ value }) => value === filters[name])?.label ?? label,
      icon: 'close',
    })),
    ...(namesOnly ? STATUSES.slice(-1) : STATUSES),
  ];
  const lit = [...chosen.map(({ name }) => name), filters.status].filter(
    Boolean,
  );
  const light = next => {
    const added = next.find(value => !lit.includes(value));
    const removed = lit.find(value => !next.includes(value));
    change(
      removed in NO_FILTERS ? { [removed]: undefined } : { status: added },
    );
  };

  const territorySwitch = territories.length > 1 && (
    <PickerField
      hideLabel
      label="Territory"
      style={wide && styles.switch}
      options={[
        { value: ALL, label: 'All territories' },
        ...territories.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={view.territory?.id ?? ALL}
      onChange={view.chooseTerritory}
    />
  );

  return (
    <Stack gap="sm" dataSet={{ print: 'hide' }}>
      {!wide && territorySwitch}
      <Row>
        {wide && territorySwitch}
        <Stack grow>
          <Search
            label={`Search ${TABS[tab].one}s`}
            value={view.q}
            onChange={view.setQ}
          />
        </Stack>
        {choices.length > 0 && (
          <IconButton
            tinted
            icon="tune-variant"
            label={
              setCount ? `Filter and sort, ${setCount} set` : 'Filter and sort'
            }
            badge={setCount}
            onPress={() => setOpen(true)}
          />
        )}
      </Row>
      {tab !== 'route' && (
        <ChipGroup
          multiple
          scroll
          hideLabel
          label="Show only"
          options={chips}
          value={lit}
          onChange={light}
        />
      )}
      <Sheet
        visible={open}
        title="Filter and sort"
        onClose={close}
        footer={
          <>
            <Button
              grow
              variant="secondary"
              title="Reset"
              onPress={() =>
                change({ ...NO_FILTERS, sort: undefined, order: undefined })
              }
            />
            <Button grow title="Done" onPress={close} />
          </>
        }
      >
        {!namesOnly && (
          <ChipGroup
            label="Sort by"
            options={SORTS}
            value={sort}
            onChange={next => change({ sort: next, order: undefined })}
          />
        )}
        {choices.map(({ name, label, options }) => (
          <ChipGroup
            key={name}
            clearable
            label={label}
            options={options}
            value={filters[name]}
            onChange={next => change({ [name]: next ?? undefined })}
          />
        ))}
      </Sheet>
    </Stack>
  );
}

const useStyles = makeStyles(() => ({ switch: { width: 260 } }));
