import Card from '../../../Control/Display/Card';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { joined } from '../../Territory/words';
import DayPay from './DayPay';

export default function Closing({ dcr, allowances }) {
  const format = useFormat();
  const { date, category, km, suggestedKm, closedAt, remarks } = dcr;
  return (
    <Card
      title="Allowance"
      subtitle={joined([
        `Closed: ${format.instant(closedAt)}`,
        km !== suggestedKm && `${format.number(suggestedKm)} km suggested`,
      ])}
    >
      <DayPay {...{ date, category, km, allowances }} />
      {remarks ? <Text>Remarks: {remarks}</Text> : null}
    </Card>
  );
}
