import sortBy from 'lodash/sortBy.js';
import admin from '../Component/Admin/routes';
import approvals from '../Component/Approvals/routes';
import auth from '../Component/Auth/routes';
import call from '../Component/Call/routes';
import day from '../Component/Day/routes';
import detailing from '../Component/Detailing/routes';
import expenses from '../Component/Expenses/routes';
import finalExpenses from '../Component/FinalExpenses/routes';
import home from '../Component/Home/routes';
import leave from '../Component/Leave/routes';
import plan from '../Component/Plan/routes';
import reports from '../Component/Reports/routes';
import repReports from '../Component/RepReports/routes';
import review from '../Component/Review/routes';
import sales from '../Component/Sales/routes';
import sync from '../Component/Sync/routes';
import targets from '../Component/Targets/routes';
import territory from '../Component/Territory/routes';
import unlocks from '../Component/Unlocks/routes';
import unsentWork from '../Component/UnsentWork/routes';
import uploads from '../Component/Uploads/routes';

const ROUTES = [
  auth,
  home,
  sync,
  day,
  call,
  territory,
  uploads,
  reports,
  review,
  targets,
  sales,
  plan,
  leave,
  expenses,
  approvals,
  detailing,
  repReports,
  admin,
  unlocks,
  unsentWork,
  finalExpenses,
].flat();

const GROUPS = [
  'Daily work',
  'Team',
  'Planning',
  'Reports',
  'Targets',
  'Masters',
  'Company',
  'Account',
];

export const firstRouteOf = role => (role === 'guest' ? 'SignIn' : 'Home');

// A stack opens on the first of its screens.
export const routesOf = role =>
  sortBy(
    ROUTES.filter(route => route.roles.includes(role)),
    route => route.name !== firstRouteOf(role),
  );

// The menu entry that a screen belongs to: its own, or the one whose address begins its address.
export function entryOf(role, name) {
  const routes = routesOf(role);
  const { path } = routes.find(route => route.name === name);
  return routes.find(
    route =>
      (route.menu || route.name === 'Home') &&
      (route.name === name || path.startsWith(`${route.path}/`)),
  )?.name;
}

export function menuOf(role) {
  const entries = routesOf(role)
    .filter(route => route.menu && route.name !== 'Home')
    .map(({ name, title, menu }) => ({ name, label: title, ...menu }));
  // An unlisted group goes just before the last one, Account.
  const rank = ({ group }) =>
    GROUPS.includes(group) ? GROUPS.indexOf(group) : GROUPS.length - 1.5;
  return [
    { name: 'Home', label: 'Home', group: '', icon: 'home-outline' },
    ...sortBy(entries, rank, 'order'),
  ];
}
