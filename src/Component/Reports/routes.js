const roles = ['manager', 'admin'];

export default [
  {
    name: 'Home',
    path: '',
    title: 'Home',
    roles,
    load: () => import('./TeamHomeScreen'),
  },
];
