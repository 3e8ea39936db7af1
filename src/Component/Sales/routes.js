export default [
  {
    name: 'Sales',
    path: 'sales',
    title: 'Sales',
    roles: ['rep'],
    load: () => import('./SalesScreen'),
    menu: { group: 'Targets', icon: 'cart-outline', order: 20 },
  },
  {
    name: 'SalesEntry',
    path: 'sales/entry',
    title: 'Enter sales',
    roles: ['rep'],
    load: () => import('./SalesEntryScreen'),
  },
];
