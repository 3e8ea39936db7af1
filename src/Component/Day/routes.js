const roles = ['rep'];

export default [
  {
    name: 'Day',
    path: 'day',
    title: 'Daily report',
    roles,
    load: () => import('./DayScreen'),
    menu: { group: 'Daily work', icon: 'calendar-check-outline', order: 10 },
  },
  {
    name: 'CloseDay',
    path: 'day/:date/close',
    title: 'Close day',
    roles,
    load: () => import('./CloseDayScreen'),
  },
  {
    name: 'DcrReport',
    path: 'dcr-report',
    title: 'DCR report',
    roles,
    load: () => import('./DcrReportScreen'),
    menu: { group: 'Reports', icon: 'clipboard-text-outline', order: 5 },
  },
  {
    name: 'RepDay',
    path: 'reps/:repId/days/:date',
    title: 'Daily report',
    roles: ['manager', 'admin'],
    load: () => import('./RepDayScreen'),
  },
];
