export default [
  {
    name: 'Sync',
    path: 'sync',
    title: 'Sync',
    roles: ['rep'],
    load: () => import('./SyncScreen'),
    menu: { group: 'Account', icon: 'sync', order: 10 },
  },
];
