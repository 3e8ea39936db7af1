export default [
  {
    name: 'Leave',
    path: 'leave',
    title: 'Leave',
    roles: ['rep'],
    load: () => import('./LeaveScreen'),
    menu: { group: 'Planning', icon: 'beach', order: 20 },
  },
];
