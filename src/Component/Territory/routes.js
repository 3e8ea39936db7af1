const OFFICE = ['manager', 'admin'];
const icon = 'map-marker-radius-outline';
const territory = { name: 'Territory', path: 'territory', title: 'Territory' };
const outlet = { name: 'Outlet', path: 'outlets/:outletId', title: 'Outlet' };
const form = { name: 'OutletForm', path: 'outlet-form', title: 'Outlet' };

export default [
  {
    ...territory,
    roles: ['rep'],
    load: () => import('./RepTerritoryScreen'),
    menu: { group: 'Daily work', icon, order: 20 },
  },
  {
    ...territory,
    roles: ['manager'],
    load: () => import('./OfficeTerritoryScreen'),
    menu: { group: 'Team', icon, order: 30 },
  },
  {
    ...territory,
    roles: ['admin'],
    load: () => import('./OfficeTerritoryScreen'),
    menu: { group: 'Masters', icon: 'doctor', label: 'Outlets', order: 20 },
  },
  { ...outlet, roles: ['rep'], load: () => import('./RepOutletScreen') },
  { ...outlet, roles: OFFICE, load: () => import('./OfficeOutletScreen') },
  { ...form, roles: ['rep'], load: () => import('./RepOutletFormScreen') },
  { ...form, roles: ['admin'], load: () => import('./AdminOutletFormScreen') },
  {
    name: 'Duplicates',
    path: 'duplicates',
    title: 'Duplicates',
    roles: ['admin'],
    load: () => import('./DuplicatesScreen'),
    menu: { group: 'Masters', icon: 'call-merge', order: 22 },
  },
  {
    name: 'ListChanges',
    path: 'list-changes',
    title: 'List changes',
    roles: OFFICE,
    load: () => import('./ListChangesScreen'),
    menu: { group: 'Team', icon: 'playlist-edit', order: 35 },
  },
  {
    name: 'Territories',
    path: 'territories',
    title: 'Territories',
    roles: ['admin'],
    load: () => import('./TerritoriesScreen'),
    menu: { group: 'Masters', icon, order: 10 },
  },
];
