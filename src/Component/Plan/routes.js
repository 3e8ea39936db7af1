export default [
  {
    name: 'TourPlan',
    path: 'tour-plan',
    title: 'Tour plan',
    roles: ['rep'],
    load: () => import('./TourPlanScreen'),
    menu: { group: 'Planning', icon: 'calendar-month-outline', order: 10 },
  },
];
