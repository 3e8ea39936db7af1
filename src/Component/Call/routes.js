export default [
  {
    name: 'Call',
    path: 'call/:outletId',
    title: 'Call',
    roles: ['rep'],
    load: () => import('./CallScreen'),
  },
  {
    name: 'CallDetail',
    path: 'calls/:callId',
    title: 'Call',
    roles: ['rep'],
    load: () => import('./CallDetailScreen'),
  },
  {
    name: 'CallDetail',
    path: 'calls/:callId',
    title: 'Call',
    roles: ['manager', 'admin'],
    load: () => import('./RemoteCallScreen'),
  },
];
