// A salted slow hash of the last user's password, for signing in without a network.
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';

// A few seconds on a phone, whose JavaScript is interpreted.
const COST = { N: 2 ** 13, r: 8, p: 1, dkLen: 32 };
// The hash pauses this often for touches and drawing. A pause can last a frame, so more of them would slow it.
const PAUSE_EVERY_MS = 25;

const hashOf = async (password, { salt, cost }) =>
  bytesToHex(
    await scryptAsync(password.normalize(), salt, {
      ...cost,
      asyncTick: PAUSE_EVERY_MS,
    }),
  );

// Tests give a lower `cost`.
export async function makeVerifier(password, salt, cost = COST) {
  const recipe = { salt, cost };
  return { ...recipe, hash: await hashOf(password, recipe) };
}

export const matchesVerifier = async (password, verifier) =>
  (await hashOf(password, verifier)) === verifier.hash;
