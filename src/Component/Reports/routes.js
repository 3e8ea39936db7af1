const roles = ['manager', 'admin'];

export default [
  {
    name: 'Home',
    path: '',
    title: 'Home',
    roles,
    load: () => import('./TeamHomeScreen'),
  },
  {
    name: 'Reports',
    path: 'reports',
    title: 'Reports',
    roles,
    load: () => import('./ReportsScreen'),
    menu: { group: 'Reports', icon: 'chart-box-outline', order: 10 },
  },
  {
    name: 'Report',
    path: 'reports/:name',
    title: 'Report',
    roles,
    load: () => import('./ReportScreen'),
  },
];
