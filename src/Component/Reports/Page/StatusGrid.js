import { View } from 'react-native';
import { dateRange } from '../../../../domain/dates/dates.js';
import Card from '../../../Control/Display/Card';
import Icon from '../../../Control/Display/Icon';
import Legend from '../../../Control/Chart/Legend';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import Touch from '../../../Control/Button/Touch';
import { makeStyles, useTheme, useWide } from '../../../Themes/theme';
import { joined } from '../../Day/words';
import { useOpenLink } from '../useOpenLink';

const LETTERED_UP_TO = { wide: 31, narrow: 14 };
const MARKS = {
  closed: { label: 'Closed', letter: 'C', tone: 'success' },
  late: { label: 'Late', letter: 'L', tone: 'warning', strong: true },
  missed: { label: 'Missed', letter: 'M', tone: 'danger', strong: true },
  open: { label: 'Open', letter: 'O', tone: 'brand' },
  leave: { label: 'Leave', icon: 'beach', tone: 'neutral' },
};
const markOf = status => MARKS[status === 'unlocked' ? 'open' : status];

const faultsOf = ({ missed, late }) =>
  joined([missed && `${missed} missed`, late && `${late} late`]);

function Cell({ status, lettered }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const mark = markOf(status);
  if (!mark) {
    return (
      <View style={styles.cell}>
        {status !== 'none' && <View style={styles.rest} />}
      </View>
    );
  }
  const { tint, fill } = tones[mark.tone];
  const colours = lettered
    ? { backgroundColor: tint, borderColor: mark.strong ? fill : tint }
    : { backgroundColor: fill, borderColor: fill };
  return (
    <View style={[styles.cell, colours]}>
      {lettered && mark.icon && <Icon name={mark.icon} size={14} />}
      {lettered && mark.letter && (
        <Text variant="caption" tone={mark.tone} bold={mark.strong}>
          {mark.letter}
        </Text>
      )}
    </View>
  );
}

// Each rep on the table's page against each day of the period.
export default function StatusGrid({ report: { rows, from, to } }) {
  const { tones, colors } = useTheme();
  const styles = useStyles();
  const wide = useWide();
  const open = useOpenLink();
  const Name = wide ? Stack : Row;
  const dates = dateRange(from, to);
  const lettered =
    dates.length <= (wide ? LETTERED_UP_TO.wide : LETTERED_UP_TO.narrow);
  const every = lettered ? 1 : Math.ceil(dates.length / (wide ? 20 : 8));
  return (
    <Card title="Day by day">
      <Stack gap={0}>
        <Row aria-hidden gap={2} style={wide && styles.indent}>
          {dates.map((date, index) => (
            <View key={date} style={styles.heading}>
              <Text variant="caption" align="center" style={styles.number}>
                {index % every === 0 ? Number(date.slice(8)) : ''}
              </Text>
            </View>
          ))}
        </Row>
        {rows.map(row => (
          <Touch
            key={row.repId}

            onPress={() => open(row.link)}
            style={wide ? styles.line : styles.block}
          >
            <Name gap={0} style={wide && styles.name}>
              <Text variant="label" lines={1} grow={!wide}>
                {row.rep}
              </Text>
              <Text variant="caption">{faultsOf(row)}</Text>
            </Name>
            <Row aria-hidden gap={2} grow={wide}>
              {row.days.map((status, index) => (
                <Cell key={index} {...{ status, lettered }} />
              ))}
            </Row>
          </Touch>
        ))}
      </Stack>
      <Legend
        items={[
          ...Object.values(MARKS).map(({ label, letter, icon, tone }) => ({
            label: lettered && letter ? `${letter}: ${label}` : label,
            icon: lettered && icon,
            color: tones[tone].fill,
          })),
          { label: 'Off day or holiday', color: colors.track },
        ]}
      />
    </Card>
  );
}

const NAME_WIDTH = 150;

const useStyles = makeStyles(({ colors, radius, space, touch }) => ({
  indent: { paddingLeft: NAME_WIDTH },
  heading: { flex: 1, minWidth: 0, maxWidth: touch, alignItems: 'center' },
  number: { width: 24 },
  line: {
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
  },
  block: { gap: space.xs, paddingVertical: 6, borderRadius: radius.field },
  name: { width: NAME_WIDTH, paddingRight: space.sm },
  cell: {
    flex: 1,
    minWidth: 0,
    maxWidth: touch,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  rest: {
    width: 6,
    height: 6,
    maxWidth: '100%',
    borderRadius: 3,
    backgroundColor: colors.track,
  },
}));
