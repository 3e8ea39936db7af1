export default [
  {
    name: 'MyTargets',
    path: 'my-targets',
    title: 'My targets',
    roles: ['rep'],
    load: () => import('./MyTargetsScreen'),
    menu: { group: 'Targets', icon: 'bullseye-arrow', order: 10 },
  },
];
