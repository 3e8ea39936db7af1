import { useFormContext, useWatch } from 'react-hook-form';
import { auditShare, hasQuantity } from '../../../../domain/calls/audit';
import { isQuantity } from '../../../../domain/calls/callEntry';
import FormField from '../../../Control/Form/FormField';
import IconButton from '../../../Control/Button/IconButton';
import { Row, Stack } from '../../../Control/Layout/Layout';
import PickerField from '../../../Control/Form/PickerField';
import Pill from '../../../Control/Display/Pill';
import { confirm } from '../../../Control/Overlay/questions';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat';
import { useProductLabel } from '../../../Hooks/useRecords';
import { makeStyles } from '../../../Themes/theme';
import AuditDoctor from './AuditDoctor';
import Competitors from './Competitors';
import Quantity from './Quantity';

export default function Audit({ name, number, chemist, products, onRemove }) {
  const { control } = useFormContext();
  const audit = useWatch({ name });
  const format = useFormat();
  const labelOf = useProductLabel();
  const styles = useStyles();
  // The row outlives its values by one render when it is removed.
  if (!audit) return null;
  const filled = hasQuantity(audit);
  const readable =
    isQuantity(audit.ownQty) &&
    audit.competitors.every(rival => isQuantity(rival.qty));

  const remove = async () => {
    const question = {
      title: `Remove audit ${number}?`,
      message: 'Its quantities will be lost.',
      confirmLabel: 'Remove',
      danger: true,
    };
    if (!filled || (await confirm(question))) onRemove();
  };

  return (
    <Stack
      role="group"
      aria-label={`Audit ${number}`}
      gap="sm"
      style={styles.audit}
    >
      <Row>
        <Text variant="label" bold grow>
          Audit {number}
        </Text>
        {!filled && <Pill label="Needs a quantity to be saved" />}
        {filled && readable && (
          <Pill
            tone="brand"
            label={`Our share ${format.percent(auditShare([audit]).sharePct)}`}
          />
        )}
        <IconButton
          icon="trash-can-outline"
          label={`Remove audit ${number}`}
          tone="muted"
          onPress={remove}
        />
      </Row>
      <AuditDoctor {...{ name, chemist }} savedName={audit.doctorName} />
      <Row wrap align="flex-start">
        <FormField
          control={control}
          name={`${name}.ownProductId`}
          as={PickerField}
          label="Our product"
          grow
          style={styles.product}
          options={products
            .filter(item => item.active || item.id === audit.ownProductId)
            .map(item => ({
              value: item.id,
              label: labelOf(item.id),
              detail: item.packSize,
            }))}
        />
        <Stack gap="xs">
          <Text variant="label" tone="muted">
            Quantity
          </Text>
          <FormField
            control={control}
            name={`${name}.ownQty`}
            as={Quantity}
            label="Our quantity"
          />
        </Stack>
      </Row>
      <Competitors name={`${name}.competitors`} audit={audit} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, hairline }) => ({
  audit: { borderTopWidth: hairline, borderColor: colors.border },
  product: { minWidth: 150 },
}));
