export default [
  {
    name: 'Approvals',
    path: 'approvals',
    title: 'Approvals',
    roles: ['manager', 'admin'],
    load: () => import('./ApprovalsScreen'),
    menu: { group: 'Team', icon: 'check-decagram-outline', order: 10 },
  },
];
