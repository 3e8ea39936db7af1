// A salted slow hash of the last user's password, for signing in without a network.
import { scryptAsync } from '@noble/hashes/scrypt';
import { bytesToHex } from '@noble/hashes/utils';

// A few seconds on a phone, whose JavaScript is interpreted.
const COST = { N: 2 ** 13, r: 8, p: 1, dkLen: 32 };

const hashOf = async (password, { salt, cost }) =>
  bytesToHex(await scryptAsync(password.normalize(), salt, cost));

export async function makeVerifier(password, salt) {
  const recipe = { salt, cost: COST };
  return { ...recipe, hash: await hashOf(password, recipe) };
}

export const matchesVerifier = async (password, verifier) =>
  (await hashOf(password, verifier)) === verifier.hash;
