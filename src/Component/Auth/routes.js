const EVERYONE = ['rep', 'manager', 'admin'];

export default [
  {
    name: 'SignIn',
    path: 'sign-in',
    title: 'Sign in',
    roles: ['guest'],
    load: () => import('./SignInScreen'),
  },
  {
    name: 'Setup',
    path: 'setup',
    title: 'Set up',
    roles: ['guest'],
    load: () => import('./SetupScreen'),
  },
  {
    name: 'SignInAgain',
    path: 'sign-in-again',
    title: 'Sign in again',
    roles: EVERYONE,
    load: () => import('./SignInAgainScreen'),
  },
  {
    name: 'Password',
    path: 'password',
    title: 'Change password',
    roles: EVERYONE,
    load: () => import('./PasswordScreen'),
    menu: {
      group: 'Account',
      icon: 'lock-reset',
      label: 'Password',
      order: 20,
    },
  },
];
