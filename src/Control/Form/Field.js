import { makeStyles } from '../../Themes/theme';
import { Box } from '../Layout/bare';
import Text from '../Display/Text';
import useFault from './useFault';

export default function Field({
  label,
  hideLabel,
  error,
  hint,
  grow,
  style,
  input,
  children,
}) {
  const styles = useFieldStyles();
  const view = useFault(error, input);
  return (
    <Box ref={view} style={[styles.field, grow && styles.grow, style]}>
      {label && !hideLabel ? (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="label" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="detail">{hint}</Text> : null}
    </Box>
  );
}

export function FieldFrame({
  as: Frame = Box,
  error,
  disabled,
  style,
  ...rest
}) {
  const styles = useFieldStyles();
  return (
    <Frame
      dataSet={{ frame: true }}
      disabled={disabled}
      style={[
        styles.frame,
        error && styles.invalid,
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    />
  );
}

export const useFieldStyles = makeStyles(
  ({ colors, tones, radius, space, touch }) => ({
    field: { gap: space.xs },
    grow: { flex: 1, minWidth: 0 },
    frame: {
      minHeight: touch + 2,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.card,
    },
    invalid: { borderColor: tones.danger.fill },
    disabled: { backgroundColor: colors.page, borderColor: colors.border },
    // Below 16 px, iOS Safari zooms the page on focus.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: touch,
      paddingHorizontal: space.md,
      fontSize: 16,
      color: colors.text,
    },
    shown: { flex: 1, paddingHorizontal: space.md, fontSize: 16 },
    adornment: { marginRight: space.md },
  }),
);
