import { inkOf, makeStyles, useTheme } from '../../Themes/theme';
import { BareText } from '../Layout/bare';
import stylesBy from '../Layout/stylesBy';

const MUTED = ['detail', 'caption'];
const ink = stylesBy(color => ({ color }));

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
    <BareText
      numberOfLines={lines}
      {...(heading && { role: 'heading', 'aria-level': 2 })}
      style={[
        styles[variant],
        ink(color),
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
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
}));
