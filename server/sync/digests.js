// Digests of applied records make a push idempotent: they tell a retry from a different edit.
// They are stored, so a record must keep its digest when its schema gains a field.
import crypto from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import { innerRule } from '../../domain/records/describe.js';
import { firstFields } from '../../domain/records/firstFields.js';

const DIGESTS_KEPT = 20;

// When and from what an edit was made is no part of its content.
const NOT_CONTENT = ['recordedAt', 'baseRev', 'resent'];

export const digestOf = content =>
  crypto.hash('sha1', JSON.stringify(content), 'base64url').slice(0, 12);
export const withDigest = (digests, digest) =>
  [...digests, digest].slice(-DIGESTS_KEPT);

// Gives a function from a parsed value to what is hashed of it: the first release's fields,
// then in alphabetical order each later field that does not have its default.
function contentReader(path, schema) {
  const { shape } = innerRule(schema);
  if (!shape) return value => value;
  const first = firstFields(path);
  const later = Object.keys(shape)
    .filter(name => !first.includes(name) && !NOT_CONTENT.includes(name))
    .sort();
  const fields = [...first, ...later].map(name => ({
    name,
    read: contentReader(`${path}.${name}`, shape[name]),
    fallback: later.includes(name)
      ? shape[name].safeParse(undefined).data
      : undefined,
  }));

  return function contentOf(value) {
    if (Array.isArray(value)) return value.map(contentOf);
    if (!value) return value;
    const content = {};
    for (const { name, read, fallback } of fields) {
      if (fallback === undefined || !isEqual(value[name], fallback))
        content[name] = read(value[name]);
    }
    return content;
  };
}

// Gives `parsedRecord → digest` for the list `entity` of a push.
export const recordDigester = memoize((schema, entity) => {
  const contentOf = contentReader(entity, schema);
  return record => digestOf(contentOf(record));
});
