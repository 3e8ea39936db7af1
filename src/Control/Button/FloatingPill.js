import { makeStyles } from '../../Themes/theme';
import Button from './Button';

export default function FloatingPill({ label, ...button }) {
  return <Button title={label} style={useStyles().pill} {...button} />;
}

const useStyles = makeStyles(({ colors, space }) => ({
  pill: {
    minHeight: 52,
    paddingHorizontal: space.xl,
    borderRadius: 26,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
