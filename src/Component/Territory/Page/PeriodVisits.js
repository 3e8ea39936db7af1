import { percent } from '../../../../domain/values/money.js';
import { runReport } from '../../../API/ReportAPI.js';
import Ring from '../../../Control/Chart/Ring';
import Card from '../../../Control/Display/Card';
import Text from '../../../Control/Display/Text';
import { Row, Stack } from '../../../Control/Layout/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useQuery } from '../../../Hooks/useServer.js';
import { joined } from '../words';

// An outlet's visits in a report's period. A doctor's class and norm at that time come from the report.
export default function PeriodVisits({
  outlet,
  visits,
  period: { from, to, name },
}) {
  const format = useFormat();
  const report = useQuery(
    runReport,
    ['visit-frequency', { from, to, by: 'doctor', doctorId: outlet.id }],
    { skip: outlet.type !== 'doctor' },
  );
  const [listed] = report.data?.rows ?? [];
  const met = visits.filter(call => call.outcome === 'met');
  const made = new Set(met.map(call => call.repId + call.date)).size;
  return (
    <Card>
      <Row gap="lg">
        {listed && (
          <Ring
            tone={made < listed.required ? 'brand' : 'success'}
            size={72}
            percent={percent(made, listed.required) ?? 100}
            text={`${made}/${listed.required}`}
            label={`Visits, ${name}`}
          />
        )}
        <Stack grow gap={2}>
          <Text variant="title">{`${format.count(made, 'visit')}, ${name}`}</Text>
          <Text variant="detail">
            {joined([
              listed?.class && `Class ${listed.class} at the time`,
              met.length
                ? `Last met on ${format.date(met[0].date)}`
                : 'Not met',
            ])}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
