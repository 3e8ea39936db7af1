export default [
  {
    name: 'Review',
    path: 'review',
    title: 'Monthly review',
    roles: ['manager', 'admin'],
    load: () => import('./ReviewScreen'),
    menu: { group: 'Reports', icon: 'file-chart-outline', order: 15 },
  },
];
