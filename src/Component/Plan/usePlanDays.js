import { useSelector } from 'react-redux';
import { datesOfMonth } from '../../../domain/dates/dates.js';
import { dayOnLeave } from '../../../domain/plans/plans.js';
import { selectCompanyCalendar } from '../../Redux/planSelectors.js';

// A plan's days in order, with approved leave laid over them and marked `onLeave`.
export function usePlanDays(plan, leaves) {
  const calendar = { ...useSelector(selectCompanyCalendar), leaves };
  return datesOfMonth(plan.month).flatMap(date => {
    const away = dayOnLeave(date, calendar);
    return away
      ? { ...away, onLeave: away.workType === 'leave' }
      : (plan.days.find(day => day.date === date) ?? []);
  });
}
