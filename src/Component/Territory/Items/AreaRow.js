import { monthOf } from '../../../../domain/dates/dates.js';
import { timeGone } from '../../../../domain/sales/sales.js';
import Bar from '../../../Control/Chart/Bar';
import Card from '../../../Control/Display/Card';
import Icon from '../../../Control/Display/Icon';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Pill from '../../../Control/Display/Pill';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useToday } from '../../../Hooks/useRecords.js';
import { makeStyles, useWide } from '../../../Themes/theme';
import { paceTone } from '../../Targets/pace';
import { joined, TABS } from '../words';

export default function AreaRow({ area, open, showTerritory, onPress }) {
  const styles = useStyles();
  const format = useFormat();
  const wide = useWide();
  const today = useToday();
  const isToday = area.nextPlanned === today;
  const gone = timeGone(monthOf(today), monthOf(today), today);
  const outlets = Object.entries(area.counts)
    .filter(([, count]) => count > 0)
    .map(([tab, count]) => format.count(count, TABS[tab].one));

  const coverage = area.listed > 0 && (
    <Row style={wide && styles.coverage}>
      <Stack grow>
        <Bar
          percent={area.coveragePct}
          tone={paceTone(area.coveragePct, gone)}
          marker={gone}
          label={`Coverage of ${area.name}`}
        />
      </Stack>
      <Text variant="detail" align="right" style={styles.met}>
        {`${area.met} of ${format.count(area.listed, 'doctor')} met`}
      </Text>
    </Row>
  );

  return (
    <Card
      flush
      aria-expanded={open}
      onPress={onPress}
      style={[styles.card, isToday && styles.today]}
    >
      <Row gap="md">
        <Stack
          align="center"
          justify="center"
          style={[styles.stop, isToday && styles.stopToday]}
        >
          <Text variant="strong" tone={isToday ? 'onBrand' : 'brand'}>
            {area.sequence}
          </Text>
        </Stack>
        <Stack grow gap={2}>
          <Text variant="strong">{area.name}</Text>
          <Text variant="detail">
            {joined([
              showTerritory && area.territoryName,
              area.category,
              `${format.number(area.distanceKm)} km`,
            ])}
          </Text>
          {wide && (
            <Text variant="detail">{joined(outlets) || 'No outlets'}</Text>
          )}
        </Stack>
        {wide && coverage}
        <Stack align="flex-end" style={wide && styles.planned}>
          <Pill
            tone={isToday ? 'brand' : 'neutral'}
            icon={area.nextPlanned && 'calendar-outline'}
            label={
              area.nextPlanned
                ? format.relativeDate(area.nextPlanned)
                : 'Not planned'
            }
          />
        </Stack>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} />
      </Row>
      {!wide && <Text variant="detail">{joined(outlets) || 'No outlets'}</Text>}
      {!wide && coverage}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { padding: space.md, gap: space.sm },
  today: { borderWidth: 2, borderColor: colors.accent },
  stop: {
    minWidth: 36,
    minHeight: 36,
    borderRadius: 18,
    backgroundColor: colors.disc,
  },
  stopToday: { backgroundColor: colors.brand },
  coverage: { width: 380 },
  met: { minWidth: 132 },
  planned: { width: 130 },
}));
