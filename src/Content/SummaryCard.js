import Bar from '../Control/Chart/Bar';
import Card from '../Control/Display/Card';
import formatFigure from '../Control/Chart/formatFigure';
import Icon from '../Control/Display/Icon';
import { Row, Stack } from '../Control/Layout/Layout';
import Text from '../Control/Display/Text';
import { makeStyles, useWide } from '../Themes/theme';

function Small(props) {
  const styles = useStyles();
  return (
    <Text variant="detail" style={!useWide() && styles.small} {...props} />
  );
}

// One figure has its label beside it. Several stand in a row, each over its label.
function Figures({ figures }) {
  if (figures.length === 1) {
    const [{ value, label, tone }] = figures;
    return (
      <Row wrap align="baseline" gap={0}>
        <Text variant="figure">{`${formatFigure(value)} `}</Text>
        <Text variant="label" tone={tone ?? 'muted'}>
          {label}
        </Text>
      </Row>
    );
  }
  return (
    <Row wrap gap="xs" justify="space-between">
      {figures.map(({ value, label, tone }) => (
        <Stack key={label} gap={0}>
          <Text variant="title" tone={tone}>
            {formatFigure(value)}
          </Text>
          <Small>{label}</Small>
        </Stack>
      ))}
    </Row>
  );
}

// Small enough for two to stand side by side on a phone.
export default function SummaryCard({
  title,
  icon,
  figures = [],
  bar,
  note,
  onPress,
  children,
}) {
  const styles = useStyles();
  const wide = useWide();
  return (
    <Card fill onPress={onPress} style={!wide && styles.tight}>
      <Row gap={6}>
        <Icon name={icon} size={16} tone="accent" />
        <Text variant="label" tone="accent" grow>
          {title}
        </Text>
      </Row>
      <Stack gap="xs" style={styles.body}>
        {figures.length > 0 && <Figures figures={figures} />}
        {children}
        {bar ? <Bar label={title} {...bar} /> : null}
      </Stack>
      <Small>{note}</Small>
    </Card>
  );
}

const useStyles = makeStyles(({ space, type }) => ({
  tight: { paddingVertical: 10, paddingHorizontal: space.md, gap: space.xs },
  body: { flexGrow: 1 },
  small: { ...type.caption, fontWeight: '400' },
}));
