import { isMonth, monthOf } from '../../../domain/dates/dates.js';
import { heldFrom } from '../../../domain/days/days.js';
import { useToday } from '../../Hooks/useRecords.js';

// The month asked for if the phone holds it, or else this one; and the bounds for a MonthStepper.
export default function useHeldMonth(asked, latest = '') {
  const today = useToday();
  const thisMonth = monthOf(today);
  const min = monthOf(heldFrom(today));
  const max = latest > thisMonth ? latest : thisMonth;
  return {
    month: isMonth(asked) && asked >= min && asked <= max ? asked : thisMonth,
    min,
    max,
  };
}
