export const HOW_TO_USE =
  'On the sign-in screen, press “I have a one-time code” and choose a password.';
