import { useFieldArray } from 'react-hook-form';
import { CATEGORIES } from '../../../../domain/expenses/expenses.js';
import { territory as territoryRules } from '../../../../domain/company/masters.js';
import {
  fetchUnusedAreaIds,
  removeTerritory,
  saveTerritory,
} from '../../../API/TerritoryAPI.js';
import FormSheet from '../../../Content/FormSheet';
import RemoveButton from '../../../Content/RemoveButton';
import Section from '../../../Content/Section';
import Button from '../../../Control/Button/Button';
import FormField from '../../../Control/Form/FormField';
import IconButton from '../../../Control/Button/IconButton';
import { Divider, Row, Stack } from '../../../Control/Layout/Layout';
import Select from '../../../Control/Form/Select';
import Text from '../../../Control/Display/Text';
import { toast } from '../../../Control/Overlay/toast';
import { useMutation, useQuery } from '../../../Hooks/useServer.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import { areaChanges } from '../areaChanges';

const CATEGORY_WORDS = { HQ: 'in town', EX: 'day trip', OUT: 'overnight' };
const CATEGORY_OPTIONS = CATEGORIES.map(value => ({
  value,
  label: `${value} (${CATEGORY_WORDS[value]})`,
}));
const NEW_AREA = { name: '', category: 'HQ', distanceKm: '' };

// The database refuses this too, but cannot point at the field.
const schema = territoryRules.superRefine(({ routeAreas }, context) => {
  const seen = new Set();
  routeAreas.forEach(({ name }, index) => {
    if (seen.has(name.toLowerCase())) {
      context.addIssue({
        code: 'custom',
        path: ['routeAreas', index, 'name'],
        message: 'Another area already has this name',
      });
    }
    seen.add(name.toLowerCase());
  });
});

function AreaFields({ control, index, areas, removable }) {
  const path = `routeAreas.${index}`;
  const area = `area ${index + 1}`;
  return (
    <Stack gap="sm">
      <Row gap={0} align="flex-end">
        <FormField
          grow
          control={control}
          name={`${path}.name`}
          label={`Area ${index + 1}`}
        />
        <IconButton
          icon="arrow-up"
          label={`Move ${area} up`}
          disabled={index === 0}
          onPress={() => areas.move(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${area} down`}
          disabled={index === areas.fields.length - 1}
          onPress={() => areas.move(index, index + 1)}
        />
        <IconButton
          icon="trash-can-outline"
          tone={removable ? 'danger' : undefined}
          label={`Remove ${area}`}
          disabled={!removable}
          onPress={() => areas.remove(index)}
        />
      </Row>
      <Row align="flex-start">
        <FormField
          grow
          hideLabel
          control={control}
          name={`${path}.category`}
          as={Select}
          label={`Category of ${area}`}
          options={CATEGORY_OPTIONS}
        />
        <FormField
          grow
          hideLabel
          control={control}
          name={`${path}.distanceKm`}
          label={`Distance of ${area}`}
          keypad="decimal"
          placeholder="0"
          suffix="km one way"
        />
      </Row>
      <Divider />
    </Stack>
  );
}

export default function TerritoryForm({ territory, onClose }) {
  const save = useMutation(saveTerritory);
  const sendRemoval = useMutation(removeTerritory);
  const { id, name = '', headquarters = '', routeAreas = [] } = territory;
  const unusedIds =
    useQuery(fetchUnusedAreaIds, [id], { skip: !id }).data ?? [];
  const form = useSubmit({
    schema,
    defaultValues: {
      name,
      headquarters,
      routeAreas: routeAreas.map(area => ({
        id: area.id,
        name: area.name,
        category: area.category,
        distanceKm: String(area.distanceKm),
      })),
    },
    async onValid(values, { touched }) {
      await save(
        id,
        id
          ? { ...touched, ...areaChanges(routeAreas, values.routeAreas) }
          : values,
      );
      toast(`Saved ${values.name}`);
      onClose();
    },
  });
  const { control } = form;
  const areas = useFieldArray({ control, name: 'routeAreas', keyName: 'key' });

  async function remove() {
    await sendRemoval(id);
    toast(`Removed ${name}`);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={id ? 'Edit territory' : 'Add territory'}
      onClose={onClose}
    >
      <FormField control={control} name="name" label="Name" />
      <FormField
        control={control}
        name="headquarters"
        label="Headquarters"
        hint="If blank, the same as the name."
      />
      <Section title="Areas in route order" detail={areas.fields.length}>
        {areas.fields.map((area, index) => (
          <AreaFields
            key={area.key}
            control={control}
            index={index}
            areas={areas}
            removable={!area.id || unusedIds.includes(area.id)}
          />
        ))}
        {areas.fields.some(area => area.id) && (
          <Text variant="detail">
            An area that an outlet or a plan has used can be renamed, but not
            removed. Nor can a territory that has had a rep or an outlet.
          </Text>
        )}
        {areas.fields.length === 0 && (
          <Text variant="detail">
            With none, the territory gets one HQ area named after its
            headquarters.
          </Text>
        )}
        <Button
          variant="secondary"
          icon="plus"
          title="Add area"
          onPress={() => areas.append(NEW_AREA)}
        />
      </Section>
      {territory.removable && (
        <RemoveButton
          form={form}
          noun="territory"
          message={`${name} has never had a rep or an outlet. Its areas go with it.`}
          onRemove={remove}
        />
      )}
    </FormSheet>
  );
}
