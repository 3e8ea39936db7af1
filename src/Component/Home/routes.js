export default [
  {
    name: 'Home',
    path: '',
    title: 'Home',
    roles: ['rep'],
    load: () => import('./HomeScreen'),
  },
];
