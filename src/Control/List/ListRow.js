import { makeStyles } from '../../Themes/theme';
import { Box } from '../Layout/bare';
import Card from '../Display/Card';
import Icon from '../Display/Icon';
import IconTile from '../Display/IconTile';
import { Row, Stack } from '../Layout/Layout';
import Pill from '../Display/Pill';
import Text from '../Display/Text';
import Touch from '../Button/Touch';

const FlushCard = props => <Card flush {...props} />;

// A dense row has room for one pill at its end. The others are plain words under that.
const EndPills = ({ pills: [first, ...others] }) => (
  <Stack gap={2} align="flex-end">
    <Pill {...first} />
    {others.map(({ label }) => (
      <Text key={label} variant="caption">
        {label}
      </Text>
    ))}
  </Stack>
);

export default function ListRow({
  icon,
  tone,
  title,
  detail,
  pills = [],
  value,
  trailing,
  dense,
  plain = dense,
  onPress,
  children,
}) {
  const styles = useStyles();
  const Frame = plain ? Box : FlushCard;
  const Main = onPress ? Touch : Box;
  const shown = pills.filter(Boolean);
  return (
    <Frame style={styles.row}>
      <Main onPress={onPress} style={[styles.main, dense && styles.dense]}>
        {icon ? (
          <IconTile icon={icon} tone={tone} size={dense ? 36 : 44} />
        ) : null}
        <Stack grow gap={2}>
          <Text variant="strong" lines={2} align="left">
            {title}
          </Text>
          {detail ? (
            <Text variant="detail" lines={dense ? 1 : undefined}>
              {detail}
            </Text>
          ) : null}
          {shown.length > 0 && !dense && (
            <Row wrap gap="xs" style={styles.pills}>
              {shown.map((pill, index) => (
                <Pill key={index} {...pill} />
              ))}
            </Row>
          )}
          {children}
        </Stack>
        {value != null && (
          <Text variant="strong" align="right">
            {value}
          </Text>
        )}
        {shown.length > 0 && dense && <EndPills pills={shown} />}
        {onPress && !trailing && !dense && (
          <Icon name="chevron-right" size={20} />
        )}
      </Main>
      {trailing ? (
        <Row gap="xs" style={styles.trailing}>
          {trailing}
        </Row>
      ) : null}
    </Frame>
  );
}

const useStyles = makeStyles(({ radius, space, touch }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  dense: { paddingVertical: space.sm },
  pills: { marginTop: space.xs },
  trailing: { paddingRight: space.md, paddingLeft: space.xs },
}));
