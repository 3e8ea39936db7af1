import { makeStyles } from '../../Themes/theme';
import { Box } from '../Layout/bare';
import Icon from '../Display/Icon';
import Text from '../Display/Text';
import Touch from './Touch';

export default function Chip({
  label,
  selected,
  count,
  order,
  tag,
  icon,
  role,
  ...rest
}) {
  const styles = useStyles();
  const ink = selected ? 'onBrand' : 'text';
  return (
    <Touch
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={selected}
      style={styles.target}
      {...rest}
    >
      <Box style={[styles.chip, selected && styles.selected]}>
        {order ? (
          <Text
            aria-hidden
            variant="caption"
            tone="onBrand"
            align="center"
            style={styles.order}
          >
            {order}
          </Text>
        ) : null}
        {icon ? (
          <Icon name={icon} size={16} tone={selected ? ink : 'accent'} />
        ) : null}
        <Text variant="label" tone={ink} lines={1} style={styles.label}>
          {label}
        </Text>
        {count != null && (
          <Text variant="label" tone={selected ? 'onBrandMuted' : 'accent'}>
            {count}
          </Text>
        )}
        {tag ? (
          <Text
            variant="caption"
            bold
            tone={selected ? 'onBrandMuted' : 'success'}
          >
            {tag}
          </Text>
        ) : null}
      </Box>
    </Touch>
  );
}

const useStyles = makeStyles(({ colors, radius, space, touch }) => ({
  target: {
    minHeight: touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: touch / 2,
  },
  chip: {
    minHeight: 36,
    minWidth: touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  label: { flexShrink: 1 },
  order: {
    minWidth: 18,
    lineHeight: 18,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.onBrandTint,
  },
}));
