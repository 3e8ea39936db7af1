import { useSelector } from 'react-redux';
import { datesOfMonth } from '../../../domain/dates/dates.js';
import { dayOnLeave, revisionOn } from '../../../domain/plans/plans.js';
import { selectCompanyCalendar } from '../../Redux/planSelectors.js';

// A plan's days in order. Approved leave lies over them, marked `onLeave`, and so does a day's own `revision`.
export function usePlanDays({ plan, leaves, revisions, joinedOn }) {
  const calendar = { ...useSelector(selectCompanyCalendar), leaves };
  return datesOfMonth(plan.month).flatMap(date => {
    const away = dayOnLeave(date, calendar);
    if (away) return { ...away, onLeave: away.workType === 'leave' };
    const day = plan.days.find(each => each.date === date);
    // The days before a rep joined are in a plan only to complete it.
    if (!day || (date < joinedOn && day.workType === 'holiday')) return [];
    const revision = revisionOn(date, { revisions });
    if (!revision || revision.half) return { ...day, revision };
    const { workType, routeAreaIds } = revision;
    return { date, workType, routeAreaIds, revision };
  });
}
