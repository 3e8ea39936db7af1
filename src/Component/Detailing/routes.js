export default [
  {
    name: 'Detailing',
    path: 'detailing',
    title: 'Detailing',
    roles: ['rep'],
    load: () => import('./DetailingScreen'),
    menu: { group: 'Daily work', icon: 'presentation-play', order: 40 },
  },
  {
    name: 'ProductAssets',
    path: 'products/:productId/assets',
    title: 'Detailing assets',
    roles: ['admin'],
    load: () => import('./ProductAssetsScreen'),
  },
];
