import { Text as NativeText } from 'react-native';
import { inkOf, makeStyles, useTheme } from '../Themes/theme';

const MUTED = ['detail', 'caption'];

export default function Text({
  variant = 'body',
  tone,
  bold,
  align,
  grow,
  lines,
  heading,
  style,
  ...rest
}) {
  const theme = useTheme();
  const styles = useStyles();
  const color = inkOf(
    theme,
    tone ?? (MUTED.includes(variant) ? 'muted' : 'text'),
  );
  return (
    <NativeText
      numberOfLines={lines}
      {...(heading && { role: 'heading', 'aria-level': 2 })}
      style={[
        styles[variant],
        { color },
        bold && styles.bold,
        styles[align],
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(theme => ({
  ...theme.type,
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
}));
