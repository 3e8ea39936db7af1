import { StyleSheet } from 'react-native';
import Chip from './Chip';
import Field from '../Form/Field';
import { Row } from '../Layout/Layout';
import SideScroller from '../Layout/SideScroller';
import toggled from '../Form/toggled';

export default function ChipGroup({
  options,
  value,
  onChange,
  multiple,
  ordered,
  clearable,
  scroll,
  disabled,
  ...field
}) {
  const chosen = multiple ? (value ?? []) : [value];
  const choose = next => {
    if (multiple) {
      onChange(toggled(chosen, next));
    } else {
      onChange(clearable && next === value ? null : next);
    }
  };
  const chips = (
    <Row
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={field.label}
      gap={0}
      wrap={!scroll}
      style={!scroll && styles.flush}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role={multiple ? 'checkbox' : 'radio'}
          label={option.label}
          icon={option.icon}
          count={option.count}
          tag={option.tag}
          order={ordered && chosen.indexOf(option.value) + 1}
          selected={chosen.includes(option.value)}
          disabled={disabled}
          onPress={() => choose(option.value)}
        />
      ))}
    </Row>
  );
  return (
    <Field {...field}>
      {scroll ? (
        <SideScroller
          showsHorizontalScrollIndicator={false}
          style={styles.flush}
        >
          {chips}
        </SideScroller>
      ) : (
        chips
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ flush: { marginHorizontal: -3 } });
