import { useState } from 'react';
import { useController } from 'react-hook-form';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import ChipGroup from '../../../Control/Button/ChipGroup';
import PickerSheet from '../../../Control/Form/PickerSheet';
import Text from '../../../Control/Display/Text';
import { useProductLabel } from '../../../Hooks/useRecords';
import { makeStyles } from '../../../Themes/theme';
import { joined } from '../../Territory/words';

const CHIPS = 6;

export default function Products({ products, focusIds }) {
  const { field } = useController({ name: 'productsDetailed' });
  const [browsing, setBrowsing] = useState(false);
  const styles = useStyles();
  const labelOf = useProductLabel();
  const tagOf = product =>
    focusIds?.includes(product.id) ? 'Focus' : product.isNew && 'New';
  const optionOf = product => ({
    value: product.id,
    label: labelOf(product.id),
    tag: tagOf(product),
    detail: joined([product.packSize, tagOf(product)]),
  });
  const chosen = product => field.value.includes(product.id);
  const offered = products.filter(product => product.active || chosen(product));

  return (
    <Card
      title="Products detailed"
      action={
        offered.length > CHIPS && (
          <Button
            variant="text"
            icon="magnify"
            title="All"
            label="All products to detail"
            onPress={() => setBrowsing(true)}
            style={styles.action}
          />
        )
      }
    >
      {offered.length ? (
        <ChipGroup
          multiple
          ordered
          hideLabel
          label="Products detailed"
          options={offered
            .filter((product, index) => index < CHIPS || chosen(product))
            .map(optionOf)}
          value={field.value}
          onChange={field.onChange}
        />
      ) : (
        <Text variant="detail">Your admin has not added any products yet.</Text>
      )}
      {browsing && (
        <PickerSheet
          multiple
          title="Products detailed"
          options={offered.map(optionOf)}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  action: { marginVertical: -space.md },
}));
