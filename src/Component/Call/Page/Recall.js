import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import {
  lastDetailing,
  lastOrder,
  openObjective,
} from '../../../../domain/calls/callEntry';
import Card from '../../../Control/Display/Card';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Notice from '../../../Control/Display/Notice';
import Pill from '../../../Control/Display/Pill';
import Text from '../../../Control/Display/Text';
import Touch from '../../../Control/Button/Touch';
import { useFormat } from '../../../Hooks/useFormat';
import { useById } from '../../../Hooks/useRecords';
import { selectProgressOf } from '../../../Redux/visitSelectors';
import { makeStyles } from '../../../Themes/theme';
import Repeat from '../Items/Repeat';
import { visitSummary } from '../words';

const VISITS_SHOWN = 3;

function Visit({ visit, latest }) {
  const navigation = useNavigation();
  const products = useById('products');
  const format = useFormat();
  const styles = useStyles();
  const summary = visitSummary(visit, products, format);
  return (
    <Touch
      onPress={() => navigation.push('CallDetail', { callId: visit.id })}
      style={styles.visit}
    >
      <Text variant="label" style={styles.when}>
        {format.ago(visit.date)}
      </Text>
      <Text variant="detail" grow lines={latest ? 6 : 2}>
        {visit.repName ? `${visit.repName}: ` : ''}
        {latest ? summary : summary.replace(/\n/g, ' · ')}
        {latest && visit.notes ? `\n“${visit.notes}”` : ''}
      </Text>
    </Touch>
  );
}

function Recall({ outlet, date, visits }) {
  const { done, required } = useSelector(selectProgressOf)(outlet, { date });
  const styles = useStyles();
  const objective = openObjective(visits);
  const detailed = lastDetailing(visits);
  const ordered = lastOrder(visits);

  return (
    <Card
      title={visits.length ? 'Last visits' : 'First visit'}
      subtitle={!visits.length && 'Earlier calls will show here.'}
      action={
        required > 0 && (
          <Pill
            tone={done < required ? 'brand' : 'success'}
            label={`${done} of ${required} this month`}
          />
        )
      }
      style={styles.card}
    >
      {objective ? (
        <Notice icon="flag-outline" message={`Objective: ${objective}`} />
      ) : null}
      {visits.length > 0 && (
        <Stack gap={0}>
          {visits.slice(0, VISITS_SHOWN).map((visit, index) => (
            <Visit key={visit.id} visit={visit} latest={index === 0} />
          ))}
        </Stack>
      )}
      {detailed || ordered ? (
        <Row align="stretch">
          {detailed && (
            <Repeat
              title="Same as last visit"
              icon="history"
              from={detailed}
              fields={['productsDetailed', 'samples']}
            />
          )}
          {ordered && (
            <Repeat
              title="Repeat last order"
              icon="cart-outline"
              from={ordered}
              fields={['orders']}
            />
          )}
        </Row>
      ) : null}
    </Card>
  );
}

export default memo(Recall);

const useStyles = makeStyles(({ colors, space, touch, hairline }) => ({
  card: { gap: space.sm },
  visit: {
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: hairline,
    borderColor: colors.border,
  },
  when: { width: 84 },
}));
