import { useNavigation } from '@react-navigation/native';
import { productLabel } from '../../../../domain/values/labels.js';
import Section from '../../../Content/Section';
import Card from '../../../Control/Display/Card';
import BarChart from '../../../Control/Chart/BarChart';
import Empty from '../../../Control/Display/Empty';
import { Grid, Row, Stack } from '../../../Control/Layout/Layout';
import ListRow from '../../../Control/List/ListRow';
import Ring from '../../../Control/Chart/Ring';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { TYPE_ICONS } from '../words';

export default function OutletAudit({ audit, products, periodName }) {
  const navigation = useNavigation();
  const format = useFormat();
  if (!audit) {
    return (
      <Empty
        icon="chart-donut"
        title={
          periodName
            ? 'No audit in this period names this doctor'
            : 'No recent audit names this doctor'
        }
        message="Prescription audits are taken during calls on chemists."
      />
    );
  }
  const against = ({ ownQty, competitorQty }) =>
    `${format.number(ownQty)} ours, ${format.number(competitorQty)} competitors’`;

  return (
    <Grid min={420}>
      <Card>
        <Row gap="lg">
          <Ring
            size={84}
            tone="brand"
            percent={audit.sharePct ?? 0}
            text={format.percent(audit.sharePct)}
            label="Audit share"
          />
          <Stack grow gap={2}>
            <Text variant="title">Our share of prescriptions</Text>
            <Text variant="detail">{against(audit)}</Text>
            <Text variant="detail">
              {periodName ?? 'This month and the three before it'}
            </Text>
          </Stack>
        </Row>
        <BarChart
          label="Share by product"
          max={100}
          format={format.percent}
          data={audit.products.map(({ id, sharePct }) => ({
            label: productLabel(products, id),
            value: sharePct ?? 0,
          }))}
        />
      </Card>
      <Section
        title="Audited at"
        detail={format.count(audit.chemists.length, 'chemist')}
      >
        {audit.chemists.map(chemist => (
          <ListRow
            key={chemist.id}
            icon={TYPE_ICONS.chemist}
            title={chemist.chemistName}
            detail={against(chemist)}
            pills={[{ label: format.ago(chemist.date), icon: 'history' }]}
            value={format.percent(chemist.sharePct)}
            onPress={
              chemist.callId &&
              (() =>
                navigation.navigate('CallDetail', { callId: chemist.callId }))
            }
          />
        ))}
      </Section>
    </Grid>
  );
}
