const roles = ['admin'];

export default [
  {
    name: 'Users',
    path: 'users',
    title: 'Users',
    roles,
    load: () => import('./UsersScreen'),
    menu: { group: 'Company', icon: 'account-group-outline', order: 10 },
  },
  {
    name: 'Products',
    path: 'products',
    title: 'Products',
    roles,
    load: () => import('./ProductsScreen'),
    menu: { group: 'Masters', icon: 'pill', order: 25 },
  },
  {
    name: 'Allowances',
    path: 'allowances',
    title: 'Allowances and distances',
    roles,
    load: () => import('./AllowancesScreen'),
    menu: {
      group: 'Company',
      icon: 'cash-multiple',
      label: 'Allowances',
      order: 20,
    },
  },
  {
    name: 'Settings',
    path: 'settings',
    title: 'Company settings',
    roles,
    load: () => import('./SettingsScreen'),
    menu: {
      group: 'Company',
      icon: 'cog-outline',
      label: 'Settings',
      order: 30,
    },
  },
  {
    name: 'AuditLog',
    path: 'audit-log',
    title: 'Audit log',
    roles,
    load: () => import('./AuditLogScreen'),
    menu: { group: 'Company', icon: 'history', order: 40 },
  },
];
