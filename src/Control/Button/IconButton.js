import { makeStyles } from '../../Themes/theme';
import { Box } from '../Layout/bare';
import Icon from '../Display/Icon';
import Text from '../Display/Text';
import Touch from './Touch';

export default function IconButton({
  icon,
  tone = 'accent',
  tinted,
  badge,
  style,
  ...rest
}) {
  const styles = useStyles();
  return (
    <Touch style={[styles.button, tinted && styles.tinted, style]} {...rest}>
      <Icon name={icon} size={24} tone={tone} />
      {badge ? (
        <Box style={styles.badge}>
          <Text variant="caption" tone="onBadge" bold>
            {badge > 99 ? '99+' : badge}
          </Text>
        </Box>
      ) : null}
    </Touch>
  );
}

const useStyles = makeStyles(({ colors, touch, space }) => ({
  button: {
    width: touch,
    height: touch,
    borderRadius: touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { backgroundColor: colors.disc },
  badge: {
    position: 'absolute',
    top: 1,
    right: 0,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: space.xs,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.badge,
  },
}));
