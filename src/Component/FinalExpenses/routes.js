export default [
  {
    name: 'FinalExpenses',
    path: 'final-expenses',
    title: 'Final expenses',
    roles: ['admin'],
    load: () => import('./FinalExpensesScreen'),
    menu: { group: 'Team', icon: 'receipt-text-outline', order: 36 },
  },
];
