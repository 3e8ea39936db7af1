import { useState } from 'react';
import Facts from '../../../Content/Facts';
import Button from '../../../Control/Button/Button';
import BarChart from '../../../Control/Chart/BarChart';
import Card from '../../../Control/Display/Card';
import Text from '../../../Control/Display/Text';
import { Row, Stack } from '../../../Control/Layout/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import Capped from '../../Day/Page/Capped';
import { joined } from '../../Territory/words';
import { usePlanDays } from '../usePlanDays';

const GROUPS = {
  A: 'Class A',
  B: 'Class B',
  C: 'Class C',
  unclassed: 'Doctors with no class',
  trade: 'Chemists and stockists',
};

const WHY_SHORT = {
  area: 'No day to come is in this area',
  sittingDays: 'Does not sit on the days planned there',
  fewDays: 'Too few days there, far enough apart',
  full: 'The days there are full',
};

function ShortRow({ outlet }) {
  return (
    <Row align="flex-start">
      <Stack grow gap={2}>
        <Text variant="strong">{outlet.name}</Text>
        <Text variant="detail">
          {joined([
            outlet.visitClass && GROUPS[outlet.visitClass],
            outlet.area,
            WHY_SHORT[outlet.why],
          ])}
        </Text>
      </Stack>
      <Text variant="label">{`${outlet.reached} of ${outlet.required}`}</Text>
    </Row>
  );
}

// `coverage` is as coverageOf gives it.
export function Coverage({ coverage, onReplan }) {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { required, reached, made, groups, short } = coverage;
  if (!required) return null;
  return (
    <Card
      title="Coverage"
      subtitle={`This plan reaches ${format.number(reached)} of the month’s ${format.count(required, 'visit')}${made ? `, with ${format.number(made)} already made` : ''}.`}
    >
      <BarChart
        ownScale
        label="Visits reached"
        data={groups.map(each => ({
          label: GROUPS[each.group],
          value: each.reached,
          target: each.required,
        }))}
      />
      {short.length ? (
        <Button
          variant="secondary"
          icon={open ? 'chevron-up' : 'chevron-down'}
          title={`${format.count(short.length, 'outlet')} would still be short`}
          onPress={() => setOpen(!open)}
        />
      ) : (
        <Text tone="success">Nobody would be short of visits.</Text>
      )}
      {onReplan && short.length > 0 && (
        <Button
          variant="text"
          title="Let the app choose the areas"
          onPress={onReplan}
        />
      )}
      {open && (
        <Capped items={short}>
          {outlet => <ShortRow key={outlet.id} outlet={outlet} />}
        </Capped>
      )}
    </Card>
  );
}

// A day is paid by its farthest area, so that is the one it counts under.
export function DaysAway({ shown }) {
  const format = useFormat();
  const days = usePlanDays(shown);
  const goesTo = (day, category) =>
    [...day.routeAreaIds, ...(day.revision?.routeAreaIds ?? [])].some(
      id => shown.areasById[id]?.category === category,
    );
  const row = (label, some) => ({
    label,
    value: some.length
      ? `${format.count(some.length, 'day')}: ${some.map(day => format.shortDate(day.date)).join(', ')}`
      : 'None',
  });
  return (
    <Card title="Away from headquarters">
      <Facts
        rows={[
          row(
            'Outstation',
            days.filter(day => goesTo(day, 'OUT')),
          ),
          row(
            'Ex-station',
            days.filter(day => goesTo(day, 'EX') && !goesTo(day, 'OUT')),
          ),
        ]}
      />
    </Card>
  );
}
