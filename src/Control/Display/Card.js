import { makeStyles } from '../../Themes/theme';
import { Box } from '../Layout/bare';
import { Row, Stack } from '../Layout/Layout';
import Text from './Text';
import Touch from '../Button/Touch';

export default function Card({
  title,
  subtitle,
  action,
  flush,
  fill,
  style,
  children,
  ...rest
}) {
  const styles = useStyles();
  const Frame = rest.onPress ? Touch : Box;
  return (
    <Frame
      style={[styles.card, !flush && styles.padded, fill && styles.fill, style]}
      {...rest}
    >
      {title ? (
        <Row style={flush && styles.padded}>
          <Stack grow gap={2}>
            <Text variant="strong" heading={!rest.onPress}>
              {title}
            </Text>
            {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
          </Stack>
          {action}
        </Row>
      ) : null}
      {children}
    </Frame>
  );
}

const useStyles = makeStyles(({ colors, radius, space, hairline }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: hairline,
    borderColor: colors.border,
  },
  padded: { padding: space.lg, gap: space.md },
  fill: { flexGrow: 1 },
}));
