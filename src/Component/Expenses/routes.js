export default [
  {
    name: 'Expenses',
    path: 'expenses',
    title: 'Expenses',
    roles: ['rep'],
    load: () => import('./ExpensesScreen'),
    menu: { group: 'Planning', icon: 'receipt-text-outline', order: 30 },
  },
];
