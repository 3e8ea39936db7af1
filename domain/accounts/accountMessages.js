// Apart from accounts.js, so that starting the app does not load the validation library.
export const WRONG_CREDENTIALS = 'Incorrect e-mail or password';
export const DEACTIVATED = 'Your account has been deactivated';
