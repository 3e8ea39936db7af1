import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { competitorKey } from '../../../../domain/calls/audit';
import { LIMITS } from '../../../../domain/values/limits';
import Chip from '../../../Control/Button/Chip';
import FormField from '../../../Control/Form/FormField';
import IconButton from '../../../Control/Button/IconButton';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { selectRecentCompetitors } from '../../../Redux/callSelectors';
import Quantity from './Quantity';

const SUGGESTIONS = 5;
const keyOf = rival => competitorKey(rival.name);

export default function Competitors({ name, audit }) {
  const { control } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name });
  const recent = useSelector(selectRecentCompetitors);
  const named = audit.competitors.map(keyOf);
  // Those last set against this product come first.
  const suggestions = uniqBy(
    sortBy(recent, rival => rival.ownProductId !== audit.ownProductId),
    keyOf,
  )
    .filter(rival => !named.includes(keyOf(rival)))
    .slice(0, SUGGESTIONS);

  return (
    <Stack gap="xs">
      <Text variant="label" tone="muted">
        Competitors
      </Text>
      {fields.map((field, index) => (
        <Row key={field.id} wrap align="flex-start" gap="xs">
          <FormField
            control={control}
            name={`${name}.${index}.name`}
            label={`Competitor ${index + 1}`}
            placeholder="Brand"
            maxLength={LIMITS.nameLength}
            hideLabel
            grow
            style={styles.brand}
          />
          <Row gap="xs" align="flex-start">
            <FormField
              control={control}
              name={`${name}.${index}.qty`}
              as={Quantity}
              label={`Competitor ${index + 1} quantity`}
            />
            <IconButton
              icon="close"
              tone="muted"
              label={`Remove competitor ${index + 1}`}
              onPress={() => remove(index)}
            />
          </Row>
        </Row>
      ))}
      <Row wrap gap={0}>
        {suggestions.map(rival => (
          <Chip
            key={rival.name}
            icon="plus"
            label={rival.name}
            onPress={() =>
              append({ name: rival.name, qty: 0 }, { shouldFocus: false })
            }
          />
        ))}
        <Chip
          icon="pencil-outline"
          label="New competitor"
          onPress={() => append({ name: '', qty: 0 })}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ brand: { minWidth: 110 } });
