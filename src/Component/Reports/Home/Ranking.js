import orderBy from 'lodash/orderBy.js';
import { useState } from 'react';
import { monthOf } from '../../../../domain/dates/dates.js';
import { percent } from '../../../../domain/values/money.js';
import { timeGone } from '../../../../domain/sales/sales.js';
import Avatar from '../../../Content/Avatar';
import Bar from '../../../Control/Chart/Bar';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import ChipGroup from '../../../Control/Button/ChipGroup';
import { Divider, Row, Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import Touch from '../../../Control/Button/Touch';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useToday } from '../../../Hooks/useRecords.js';
import { makeStyles } from '../../../Themes/theme';
import { reportLink, useOpenLink } from '../useOpenLink';
import { goalTone } from '../words';

const [FIRST, LAST] = [5, 3];
const NONE_ENTERED = { place: '–', text: 'None entered', bar: { percent: 0 } };
const MEASURES = {
  attainmentPct: { label: 'Attainment', write: 'percent' },
  coveragePct: { label: 'Coverage', write: 'percent' },
  callAverage: { label: 'Call average', write: 'average' },
  orderValue: { label: 'Orders', write: 'wholeMoney' },
  achievementPct: {
    label: 'Sales',
    write: 'percent',
    report: 'target-achievement',
  },
};

function Place({ place, rep, text, bar, onPress }) {
  const styles = useStyles();
  return (
    <Touch onPress={onPress} style={styles.place}>
      <Text variant="label" tone="muted" align="right" style={styles.number}>
        {place}
      </Text>
      <Avatar name={rep} size={36} />
      <Stack grow gap="xs">
        <Row>
          <Text variant="label" lines={1} grow>
            {rep}
          </Text>
          <Text variant="label" bold>
            {text}
          </Text>
        </Row>
        <Stack aria-hidden>
          <Bar {...bar} />
        </Stack>
      </Stack>
    </Touch>
  );
}

// The leaders and the last few. Reps with the same figure share a place.
export default function Ranking({ reps, current: { from, to, callNorm } }) {
  const format = useFormat();
  const open = useOpenLink();
  const [key, setKey] = useState('attainmentPct');
  const { write, report = 'rep-scorecard' } = MEASURES[key];
  const ranked = orderBy(
    reps.filter(rep => rep[key] !== null),
    [key, 'rep'],
    ['desc', 'asc'],
  );
  const unsold =
    key === 'achievementPct'
      ? reps.filter(rep => rep.targetValue && rep[key] === null)
      : [];
  const gonePct = timeGone(monthOf(from), monthOf(to), useToday());
  const lastFrom = Math.max(FIRST, ranked.length - LAST);

  function barOf({ [key]: value, duePct }) {
    const due = key === 'achievementPct' ? duePct : gonePct;
    if (write === 'percent')
      return { percent: value, tone: goalTone(value, true, due) };
    if (key === 'callAverage' && callNorm) {
      const ofNorm = percent(value, callNorm);
      return { percent: ofNorm, tone: goalTone(ofNorm) };
    }
    return { percent: percent(value, ranked[0][key]), tone: 'brand' };
  }

  const standingOf = row => ({
    place: ranked.findIndex(other => other[key] === row[key]) + 1,
    text: format[write](row[key]),
    bar: barOf(row),
  });
  const placeOf = row => (
    <Place
      key={row.repId}
      rep={row.rep}
      {...(row[key] === null ? NONE_ENTERED : standingOf(row))}
      onPress={() => open(reportLink(report, { from, to, repId: row.repId }))}
    />
  );
  return (
    <Card
      fill
      title="Rep ranking"
      action={
        <Button
          variant="text"
          title="See all"
          label="See all reps’ figures"
          onPress={() =>
            open(
              reportLink(report, {
                from,
                to,
                by: 'rep',
                sort: key,
                descending: 'true',
              }),
            )
          }
        />
      }
    >
      <ChipGroup
        scroll
        hideLabel
        label="Rank by"
        options={Object.entries(MEASURES).map(([value, { label }]) => ({
          value,
          label,
        }))}
        value={key}
        onChange={setKey}
      />
      <Stack gap="xs">
        {ranked.slice(0, FIRST).map(placeOf)}
        {lastFrom > FIRST && <Divider />}
        {ranked.slice(lastFrom).map(placeOf)}
        {unsold.slice(0, FIRST).map(placeOf)}
        {unsold.length > FIRST && (
          <Text tone="muted">{`None entered for ${format.count(unsold.length - FIRST, 'other rep')}`}</Text>
        )}
        {ranked.length + unsold.length === 0 && (
          <Text tone="muted">No rep has this figure for the period yet.</Text>
        )}
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ radius, space, touch }) => ({
  place: {
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.field,
  },
  number: { minWidth: 18 },
}));
