export default [
  {
    name: 'Targets',
    path: 'targets',
    title: 'Targets',
    roles: ['admin'],
    load: () => import('./TargetsScreen'),
    menu: { group: 'Targets', icon: 'bullseye-arrow', order: 10 },
  },
  {
    name: 'TargetHistory',
    path: 'targets/history',
    title: 'Target history',
    roles: ['admin'],
    load: () => import('./TargetHistoryScreen'),
  },
  {
    name: 'Norms',
    path: 'norms',
    title: 'Activity norms',
    roles: ['admin'],
    load: () => import('./NormsScreen'),
    menu: { group: 'Targets', icon: 'ruler', order: 30 },
  },
  {
    name: 'MyTargets',
    path: 'my-targets',
    title: 'My targets',
    roles: ['rep'],
    load: () => import('./MyTargetsScreen'),
    menu: { group: 'Targets', icon: 'bullseye-arrow', order: 10 },
  },
];
