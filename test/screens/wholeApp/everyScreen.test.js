import { act, fireEvent, screen } from '@testing-library/react-native';
import LazyScreen from '../../../src/Navigation/LazyScreen';
import { routesOf } from '../../../src/Navigation/routes';
import { press } from './controls';
import { clientOf, launch, signIn, withCompany } from './phone';
import { settle, takeProblems, until } from './watch';

const TODAY = '2027-03-10';
const LOGINS = {
  guest: null,
  rep: 'rep1',
  manager: 'manager1',
  admin: 'admin',
};
// Buttons that open a form, and change nothing yet.
const OPENS_FORM = /^(Add|Request|Unlock days|Set HQ|Standard plan)\b/;

withCompany('demo', `${TODAY}T16:30:00+05:30`);

// What to put for each `:param` of a path. A screen is opened once for each value.
let examples;
beforeAll(async () => {
  const rep = await clientOf('rep1@example.com');
  const admin = await clientOf('admin@example.com');
  const { outlets, calls, products } = (await rep.pull()).changes;
  const outletOf = type => outlets.find(outlet => outlet.type === type);
  const someOutlets = ['doctor', 'chemist', 'stockist'].map(outletOf);
  const fullCalls = ['samples', 'rcpa'].map(lines =>
    calls.findLast(call => call[lines].length),
  );
  examples = {
    callId: fullCalls.map(call => call.id),
    date: [TODAY, fullCalls[0].date],
    name: (await admin.get('/admin/reports')).map(report => report.name),
    outletId: someOutlets.map(outlet => outlet.id),
    productId: [products[0].id],
    repId: [rep.id],
  };
});

function paramsFor({ path }) {
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  return names.reduce(
    (sets, name) => {
      if (!examples[name])
        throw new Error(`Add an example of :${name} for ${path}`);
      return sets.flatMap(set =>
        examples[name].map(value => ({ ...set, [name]: value })),
      );
    },
    [undefined],
  );
}

const screens = () => screen.UNSAFE_queryAllByType(LazyScreen);

// Replacing the whole stack asks no form whether it may be left.
async function open(route, params) {
  const { navigation } = await until('a screen', () => screens()[0]?.props);
  act(() =>
    navigation.reset({ index: 0, routes: [{ name: route.name, params }] }),
  );
  await settle();
  expect(screens().at(-1).props.definition).toBe(route);
}

async function tour(route, params) {
  await open(route, params);
  const tabs = () => screen.queryAllByRole('tab');
  for (let index = 1; index < tabs().length; index++) {
    fireEvent.press(tabs()[index]);
    await settle();
  }
  const forms = () => screen.queryAllByRole('button', { name: OPENS_FORM });
  if (forms().length) {
    fireEvent.press(forms().at(-1));
    await settle();
  }
}

async function openMenu(role) {
  await open(routesOf(role)[0]);
  await press('Open menu');
  // Reanimated shows the drawer outside React, so to Jest it stays hidden.
  await until('the menu', () =>
    screen.queryByText('Sign out', { includeHiddenElements: true }),
  );
}

// To save time, a screen that two roles share gets all its examples from the first only.
const toured = new Set();

test.each(Object.keys(LOGINS))(
  'every screen of the %s opens, with its tabs and its form',
  async role => {
    await (LOGINS[role] ? signIn(`${LOGINS[role]}@example.com`) : launch());
    const problems = [];
    for (const route of routesOf(role)) {
      const sets = paramsFor(route);
      if (toured.has(route)) sets.length = 1;
      toured.add(route);
      for (const params of sets) {
        await tour(route, params);
        problems.push(...takeProblems().map(text => `${route.name}: ${text}`));
      }
    }
    expect(problems).toEqual([]);
    if (LOGINS[role]) await openMenu(role);
  },
);
