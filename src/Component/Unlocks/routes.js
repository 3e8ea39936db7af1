export default [
  {
    name: 'Unlocks',
    path: 'unlocks',
    title: 'DCR unlock',
    roles: ['admin'],
    load: () => import('./UnlocksScreen'),
    menu: { group: 'Team', icon: 'lock-open-variant-outline', order: 30 },
  },
];
