import { makeStyles } from '../../Themes/theme';
import Field, { FieldFrame, useFieldStyles } from './Field';
import Icon from '../Display/Icon';
import OptionPicker from './OptionPicker';

export default function Select({
  options,
  value,
  onChange,
  placeholder,
  disabled,
  ...field
}) {
  const shared = useFieldStyles();
  const styles = useStyles();
  return (
    <Field {...field}>
      <FieldFrame error={field.error} disabled={disabled}>
        <OptionPicker
          {...{ options, value, onChange, placeholder }}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          enabled={!disabled}
          style={[shared.input, styles.select]}
        />
        <Icon name="chevron-down" size={20} style={styles.arrow} />
      </FieldFrame>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  select: {
    paddingRight: 36,
    borderWidth: 0,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    fontFamily: 'System',
  },
  arrow: { position: 'absolute', right: space.md, pointerEvents: 'none' },
}));
