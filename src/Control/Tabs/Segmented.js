import { makeStyles } from '../../Themes/theme';
import { Box } from '../Layout/bare';
import Field from '../Form/Field';
import Text from '../Display/Text';
import Touch from '../Button/Touch';

export default function Segmented({
  options,
  value,
  onChange,
  disabled,
  ...field
}) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Box role="radiogroup" aria-label={field.label} style={styles.track}>
        {options.map(option => {
          const selected = option.value === value;
          return (
            <Touch
              key={String(option.value)}
              role="radio"
              aria-checked={selected}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, selected && styles.selected]}
            >
              <Text
                variant="label"
                bold
                align="center"
                tone={selected ? 'onBrand' : 'brand'}
              >
                {option.label}
              </Text>
            </Touch>
          );
        })}
      </Box>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radius, space, touch }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.field,
    backgroundColor: colors.disc,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.brand },
}));
