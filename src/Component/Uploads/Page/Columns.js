import omit from 'lodash/omit.js';
import { useState } from 'react';
import Button from '../../../Control/Button/Button';
import IconButton from '../../../Control/Button/IconButton';
import Card from '../../../Control/Display/Card';
import Icon from '../../../Control/Display/Icon';
import Text from '../../../Control/Display/Text';
import Select from '../../../Control/Form/Select';
import { Grid, Row, Stack } from '../../../Control/Layout/Layout';
import ListRow from '../../../Control/List/ListRow';
import { useWide } from '../../../Themes/theme';
import MissingColumn from './MissingColumn';
import ValueSheet from './ValueSheet';

const NOT_READ = { value: '', label: 'Not read' };
const MONTH = { value: 'monthAcross', label: 'Month’s quantity' };

function Column({ name, samples, isMonth, fields, value, onChange }) {
  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Icon
          size={16}
          name={value ? 'check-circle' : 'minus-circle-outline'}
          tone={value ? 'success' : 'muted'}
        />
        <Text bold grow lines={1}>
          {name}
        </Text>
      </Row>
      <Text variant="detail" lines={1}>
        {samples.join(' · ') || 'Empty'}
      </Text>
      <Select
        hideLabel
        label={`Column ${name}`}
        options={[
          NOT_READ,
          ...(isMonth ? [MONTH] : []),
          ...fields.map(({ key, label }) => ({ value: key, label })),
        ]}
        {...{ value, onChange }}
      />
    </Stack>
  );
}

// What each of the file's columns is taken for, and the values given in place of a column.
export default function Columns({ fields, source, choices, choose }) {
  const wide = useWide();
  const [valueFor, setValueFor] = useState(null);
  const { headings, missing, headerRow, remembered } = source;
  const { columns, values } = choices;

  const keyOf = ({ name, key, across }) =>
    (Object.hasOwn(columns, name)
      ? columns[name]
      : across
        ? MONTH.value
        : key) ?? '';
  const keys = headings.map(keyOf);

  function map(name, key) {
    if (key === MONTH.value) return choose({ columns: omit(columns, [name]) });
    const displaced = headings
      .filter(heading => key && keyOf(heading) === key)
      .map(heading => [heading.name, null]);
    choose({
      columns: {
        ...columns,
        ...Object.fromEntries(displaced),
        [name]: key || null,
      },
    });
  }
  const giveValue = (key, value) =>
    choose({ values: { ...values, [key]: value } });

  return (
    <>
      {missing.map(({ key, candidates }) => (
        <MissingColumn
          key={key}
          field={fields.find(field => field.key === key)}
          {...{ candidates, headings }}
          onColumn={name => map(name, key)}
          onValue={value => giveValue(key, value)}
          onEnterValue={() => setValueFor(key)}
        />
      ))}
      <Card
        title="Columns"
        subtitle={`${keys.filter(Boolean).length} of ${keys.length} read, from the headings in row ${headerRow}${remembered ? ', as you chose last time' : ''}.`}
      >
        <Grid min={wide ? 190 : 150} gap="lg">
          {headings.map(({ name, samples, isMonth }, at) => (
            <Column
              key={name}
              {...{ name, samples, isMonth, fields }}
              value={keys[at]}
              onChange={key => map(name, key)}
            />
          ))}
        </Grid>
        {fields
          .filter(({ key }) => values[key])
          .map(({ key, label }) => (
            <ListRow
              plain
              key={key}
              icon="table-column-plus-after"
              title={`${label}: ${values[key]}`}
              detail="For every row that gives none"
              trailing={
                <IconButton
                  icon="close"
                  label={`Remove ${label}: ${values[key]}`}
                  onPress={() => choose({ values: omit(values, key) })}
                />
              }
            />
          ))}
        <Row>
          <Button
            variant="text"
            icon="plus"
            title="Add a value for every row"
            onPress={() => setValueFor('')}
          />
        </Row>
      </Card>
      {valueFor !== null && (
        <ValueSheet
          fields={fields}
          initialKey={valueFor}
          onSave={giveValue}
          onClose={() => setValueFor(null)}
        />
      )}
    </>
  );
}
