// Something the operator must fix. The command line prints it without a stack.
export class Problem extends Error {
  constructor(message, code = 'problem') {
    super(message);
    this.code = code;
  }
}

// A request, or one record of a push, that is turned down. `details` are added to the reply.
export class Refusal extends Error {
  constructor(status, code, message, details) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

const refusal =
  (status, code, standard) =>
  (message = standard, details) =>
    new Refusal(status, code, message, details);

export const invalid = refusal(400, 'invalid');
export const wrongCredentials = refusal(401, 'wrongCredentials');
export const signInRequired = refusal(
  401,
  'signInRequired',
  'Your session has ended. Sign in again.',
);
export const forbidden = refusal(403, 'forbidden', 'Your role may not do this');
export const notFound = refusal(404, 'notFound', 'Not found');
export const conflict = refusal(409, 'conflict');
export const tooLarge = refusal(413, 'tooLarge');
export const tooManyAttempts = refusal(429, 'tooManyAttempts');
export const busy = refusal(
  503,
  'busy',
  'The server is busy. Try again in a moment.',
);
export const restored = refusal(
  409,
  'restored',
  'The server was restored from a backup. Pull before pushing.',
);
