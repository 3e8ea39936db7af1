// Well-formed requests to any route, made from its schemas alone.
import assert from 'node:assert/strict';
import { REPORTS } from '../../../server/reports/catalogue.js';
import { TODAY } from './teams.js';

const PLAIN_VALUES = [
  TODAY,
  TODAY.slice(0, 7),
  'any words at all',
  1,
  true,
  [],
];
const fits = (schema, value) => schema.safeParse(value).success;
const takesAnyText = schema => fits(schema, 'any words at all');

// The values to try in a field. The first is undefined if it can be left out.
function choicesFor(route, name, schema, { ids, idsByField }) {
  if (route.url.includes('/reports/') && name === 'name')
    return REPORTS.map(report => report.name);
  const required = !fits(schema, undefined);
  const leftOut = required ? [] : [undefined];
  if (!takesAnyText(schema) && fits(schema, ids[0])) {
    return [...leftOut, ...(idsByField[name] ?? ids)];
  }
  if (fits(schema, [ids[0]])) return [...leftOut, ids];
  if (!required) return leftOut;
  const values =
    schema.options ??
    PLAIN_VALUES.filter(value => fits(schema, value)).slice(0, 1);
  assert.ok(
    values.length,
    `Add a value that suits ${name} of ${route.method} ${route.url} to PLAIN_VALUES`,
  );
  return values;
}

const withField = (inputs, { part, name, values }) =>
  inputs.flatMap(input =>
    values.map(value => ({
      ...input,
      [part]: { ...input[part], [name]: value },
    })),
  );

// Every combination of the required fields, alone and with each optional id in turn.
// `known.ids` are tried in any id field for which `known.idsByField` has none.
export function requestsTo(route, known) {
  const fields = ['params', 'query', 'body'].flatMap(part =>
    Object.entries(route[part]?.shape ?? {}).map(([name, schema]) => ({
      part,
      name,
      values: choicesFor(route, name, schema, known),
    })),
  );
  const isOptional = field => field.values[0] === undefined;
  const bare = fields
    .filter(field => !isOptional(field))
    .reduce(withField, [{}]);
  const narrowed = fields
    .filter(isOptional)
    .flatMap(field =>
      withField(bare, { ...field, values: field.values.slice(1) }),
    );

  return [...bare, ...narrowed].map(input => {
    for (const part of ['params', 'query', 'body'])
      assert.ok(
        !route[part] || fits(route[part], input[part] ?? {}),
        `No well-formed ${part} was found for ${route.method} ${route.url}`,
      );
    const path = route.url.replace(
      /:(\w+)/g,
      (match, name) => input.params[name],
    );
    const body = route.method === 'GET' ? undefined : (input.body ?? {});
    return [route.method, `${path}?${new URLSearchParams(input.query)}`, body];
  });
}
