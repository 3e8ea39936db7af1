// Digests of what was applied, by which a repeated push is told from a different edit.
// They are stored, so a record must keep its digest when its schema gains a field.
import crypto from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';

const DIGESTS_KEPT = 20;

// The fields that the first release hashed, in its order. Never change these.
const FIRST_FIELDS = {
  outlets:
    'type name routeAreaId speciality visitClass phone notes retired retiredReason id rev',
  dayTemplates: 'id rev weekday routeAreaIds',
  tourPlans: 'id rev month state days deleted',
  'tourPlans.days': 'date workType routeAreaIds',
  leaves: 'from to reason id rev deleted',
  calls:
    'id rev dcrId outletId time outcome reason jointWithManager notes nextObjective stockistId productsDetailed samples orders rcpa detailViews deleted',
  'calls.samples': 'productId qty',
  'calls.orders': 'productId qty',
  'calls.rcpa': 'doctorId ownProductId ownQty competitorName competitorQty',
  'calls.detailViews': 'assetId seconds',
  unlockRequests: 'id rev date reason',
  expenses: 'date amount note id rev kind deleted',
  sales:
    'id rev kind month productId fromOutletId toOutletId qty value deleted',
  statements: 'id rev month state',
};
// When and from what an edit was made is no part of its content.
const NOT_CONTENT = ['recordedAt', 'baseRev', 'resent'];

export const digestOf = content =>
  crypto.hash('sha1', JSON.stringify(content), 'base64url').slice(0, 12);
export const withDigest = (digests, digest) =>
  [...digests, digest].slice(-DIGESTS_KEPT);

// The fields of an object, or of a list's objects, under any defaults and preprocessing.
function shapeOf(schema) {
  const inner = schema.out ?? schema.unwrap?.();
  return inner ? shapeOf(inner) : schema.shape;
}

// Gives a function from a parsed value to what is hashed of it: the first release's fields,
// then in alphabetical order each later field that does not have its default.
function contentReader(path, schema) {
  const shape = shapeOf(schema);
  if (!shape) return value => value;
  const first = FIRST_FIELDS[path]?.split(' ') ?? [];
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
