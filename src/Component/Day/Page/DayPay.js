import { dueLines } from '../../../../domain/expenses/expenses.js';
import { sumMoney } from '../../../../domain/values/money.js';
import Facts from '../../../Content/Facts';
import Notice from '../../../Control/Display/Notice';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';

// What a day earns for `km`, which is undefined while it is not a valid distance.
export default function DayPay({ date, category, km, allowances }) {
  const format = useFormat();
  if (!category)
    return <Text tone="muted">Leave and holidays earn no allowance.</Text>;
  const [da, travel] = dueLines({ date, category, km: km ?? 0 }, allowances);
  if (!da) {
    return (
      <Notice
        tone="warning"
        title={`No ${category} rate is set`}
        message="The day closes all the same. Its DA and travel appear once an admin sets the rate."
      />
    );
  }
  const known = km !== undefined;
  return (
    <Facts
      rows={[
        { label: `DA (${category})`, value: format.money(da.amount) },
        {
          label: known ? `Travel (${travel.note})` : 'Travel',
          value: known ? format.money(travel.amount) : null,
        },
        {
          label: 'Total',
          bold: true,
          value: known
            ? format.money(sumMoney([da.amount, travel.amount]))
            : null,
        },
      ]}
    />
  );
}
