import { addDays } from '../../../../domain/dates/dates.js';
import { ratePeriods } from '../../../../domain/expenses/expenses.js';
import Facts from '../../../Content/Facts';
import Card from '../../../Control/Display/Card';
import Notice from '../../../Control/Display/Notice';
import { useFormat } from '../../../Hooks/useFormat.js';

export function periodName({ first, last }, format) {
  if (!first) return last ? `Up to ${format.date(last)}` : 'All dates';
  if (!last) return `From ${format.date(first)} on`;
  return first === last
    ? format.date(first)
    : `${format.shortDate(first)} to ${format.date(last)}`;
}

// Which dates get which rate once `typed` is saved beside the stored `rates`, from the one before it on.
export default function RatePeriods({ typed, rates, warns }) {
  const format = useFormat();
  const periods = ratePeriods(
    [typed, ...rates.filter(rate => rate.from !== typed.from)],
    typed.category,
  );
  const place = periods.findIndex(rate => rate.from === typed.from);
  const { last } = periods[place];
  return (
    <>
      <Card title="After saving">
        <Facts
          rows={periods.slice(Math.max(0, place - 1)).map(rate => ({
            label: periodName(rate, format),
            value: `${format.money(rate.dailyAmount)} a day, ${format.money(rate.ratePerKm)} a km`,
            tone: rate.from === typed.from ? 'accent' : undefined,
          }))}
        />
      </Card>
      {warns && last ? (
        <Notice
          tone="warning"
          message={`A later rate still applies from ${format.date(addDays(last, 1))}. To replace it too, change or remove it under All rates.`}
        />
      ) : null}
    </>
  );
}
