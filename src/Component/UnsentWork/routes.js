export default [
  {
    name: 'UnsentWork',
    path: 'unsent-work',
    title: 'Unsent work',
    roles: ['admin'],
    load: () => import('./UnsentWorkScreen'),
    menu: { group: 'Team', icon: 'cellphone-arrow-down', order: 35 },
  },
];
