// How each kind of unsent record is named, and the screen on which it is fixed.
// They are listed in this order, which puts a refused record above those that it holds up.
import { monthOf } from '../../../domain/dates/dates.js';
import { productLabel } from '../../../domain/values/labels.js';
import { weekdayName } from '../../Core/format.js';
import { revisionName } from '../Day/words';
import { leaveDates } from '../Leave/describeLeave';

export const KINDS = {
  outlets: data => ({
    icon: 'account-plus-outline',
    title: data.name,
    detail: 'Outlet',
    fix: ['OutletForm', { outletId: data.id }],
  }),
  calls: (data, format) => ({
    icon: 'clipboard-text-outline',
    title: `Call on ${data.outletName}`,
    detail: format.instant(data.time),
    fix: [
      'Call',
      { outletId: data.outletId, date: data.date, callId: data.id },
    ],
  }),
  dayRevisions: (data, format) => ({
    icon: 'calendar-edit',
    title: `Day reported as ${revisionName(data).toLowerCase()}`,
    detail: format.day(data.date),
    fix: ['Day', { date: data.date }],
  }),
  dcrs: (data, format) => ({
    icon: 'calendar-check-outline',
    title: data.state === 'closed' ? 'Closed day' : 'Daily report',
    detail: format.day(data.date),
  }),
  unlockRequests: (data, format) => ({
    icon: 'lock-open-outline',
    title: 'Unlock request',
    detail: format.day(data.date),
    fix: ['Day', { date: data.date }],
  }),
  tourPlans: (data, format) => ({
    icon: 'calendar-month-outline',
    title: 'Tour plan',
    detail: format.month(data.month),
    fix: ['TourPlan', { month: data.month }],
  }),
  dayTemplates: data => ({
    icon: 'calendar-week-outline',
    title: 'Standard plan',
    detail: weekdayName(data.weekday),
    fix: ['TourPlan'],
  }),
  leaves: (data, format) => ({
    icon: 'beach',
    title: 'Leave request',
    detail: leaveDates(data, format),
    fix: ['Leave', { leaveId: data.id }],
  }),
  expenses: (data, format) => ({
    icon: 'receipt-text-outline',
    title: `Expense of ${format.money(data.amount)}`,
    detail: format.day(data.date),
    fix: [
      'Expenses',
      { month: data.month ?? monthOf(data.date), expenseId: data.id },
    ],
  }),
  statements: (data, format) => ({
    icon: 'file-send-outline',
    title: 'Expense statement',
    detail: format.month(data.month),
    fix: ['Expenses', { month: data.month }],
  }),
  sales: (data, format, productsById) => ({
    icon: 'chart-line',
    title: `Sales of ${productLabel(productsById, data.productId)}`,
    detail: format.month(data.month),
    fix: ['Sales', { month: data.month }],
  }),
};
