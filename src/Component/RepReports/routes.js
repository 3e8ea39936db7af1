export default [
  {
    name: 'RepReports',
    path: 'my-reports',
    title: 'Reports',
    roles: ['rep'],
    load: () => import('./RepReportsScreen'),
    menu: { group: 'Reports', icon: 'file-chart-outline', order: 10 },
  },
];
