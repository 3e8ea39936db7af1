// The building blocks of every input's rules, with the messages that forms and the API show.
import mapValues from 'lodash/mapValues.js';
import * as z from 'zod';
import { isDate, isMonth } from '../dates/dates.js';
import { latinDigits } from './digits.js';
import { LIMITS } from './limits.js';
import { fromMinor, toMinor } from './money.js';

// Compiled parsers need eval, which the web app's content security policy forbids.
z.config({ jitless: typeof window !== 'undefined' });

const grouped = number => String(number).replace(/\B(?=(\d{3})+$)/g, ',');
const isBlank = value => value === undefined || value === null || value === '';
const requiredOr = (label, message) => issue =>
  isBlank(issue.input) ? `${label} is required` : `${label} ${message}`;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const storable = value =>
  !value.includes('\0') && !/[\uD800-\uDFFF]/u.test(value);
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const formatted = (label, isValid, message) =>
  z
    .string({ error: requiredOr(label, message) })
    .refine(isValid, { error: requiredOr(label, message), abort: true });

export const text = (label, max = LIMITS.noteLength) =>
  z
    .string({ error: requiredOr(label, 'must be text') })
    .trim()
    .max(max, `${label} is longer than ${grouped(max)} characters`)
    .refine(storable, `${label} has a character that cannot be stored`);

export const requiredText = (label, max) =>
  text(label, max).min(1, `${label} is required`);
export const name = (label = 'Name') => requiredText(label, LIMITS.nameLength);

// Blank becomes null. Left out stays left out, which an edit takes for "unchanged".
export const optional = schema =>
  z
    .preprocess(
      value => (typeof value === 'string' && !value.trim() ? null : value),
      schema.nullable(),
    )
    .optional();

// Null counts as left out, since many JSON writers cannot leave a field out.
export const orElse = (schema, fallback) =>
  schema
    .nullable()
    .default(fallback)
    .overwrite(value => value ?? (Array.isArray(fallback) ? [] : fallback));

// An edit of what `schema` describes: a field that is left out stays as it is, and gets no default.
export const changeOf = schema =>
  z.object(
    mapValues(schema.shape, rule =>
      (rule instanceof z.ZodDefault ? rule.unwrap() : rule).optional(),
    ),
  );

export const id = (label = 'Id') =>
  z
    .string({ error: requiredOr(label, 'is not a valid id') })
    .regex(UUID, { error: requiredOr(label, 'is not a valid id'), abort: true })
    .toLowerCase();

export const date = (label = 'Date') =>
  formatted(label, isDate, 'must be a real date, as yyyy-mm-dd');
export const month = (label = 'Month') =>
  formatted(label, isMonth, 'must be a month, as yyyy-mm');

const INSTANT =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/;
export const instant = label =>
  formatted(
    label,
    value =>
      INSTANT.test(value) &&
      isDate(value.slice(0, 10)) &&
      !Number.isNaN(Date.parse(value)),
    'must be an ISO 8601 time with its zone',
  ).overwrite(value => new Date(value).toISOString());

export const oneOf = (label, values) =>
  z.enum(values, {
    error: requiredOr(label, `must be one of ${values.join(', ')}`),
  });

export const flag = label =>
  z.boolean({ error: `${label} must be true or false` });

const number = (label, min, max) => {
  const range = {
    error: `${label} must be between ${grouped(min)} and ${grouped(max)}`,
    abort: true,
  };
  return z
    .number({ error: requiredOr(label, 'must be a number') })
    .min(min, range)
    .max(max, range);
};

export const whole = (label, min, max) =>
  number(label, min, max).int(`${label} must be a whole number`);

export const decimal = (label, min = 0, max = LIMITS.amount) =>
  number(label, min, max).refine(
    value => Math.abs(fromMinor(toMinor(value)) - value) < 1e-6,
    `${label} can have at most 2 decimals`,
  );

export const list = (label, item, max) =>
  z
    .array(item, { error: requiredOr(label, 'must be a list') })
    .max(max, `${label} can have at most ${grouped(max)} entries`);

// A number as a person types it: 1,200, 1,23,456.50, 12,5 or ४५०. Anything else is returned as it came.
export function readNumber(value) {
  if (typeof value !== 'string') return value;
  const typedText = latinDigits(value).trim();
  if (!typedText) return undefined;
  if (/^-?\d+,\d{1,2}$/.test(typedText))
    return Number(typedText.replace(',', '.'));
  const plain =
    /^-?([1-9]\d{0,2}(,\d{2,3})*,\d{3}|\d+)(\.\d*)?$|^-?\.\d+$/.test(typedText);
  return plain ? Number(typedText.replace(/,/g, '')) : value;
}

// A numeric rule that also takes the text of a form field or a query string.
export const typed = schema => z.preprocess(readNumber, schema);

const DECIMAL_MARK = /\.|,\d{0,2}$/;

// The same for a whole number. 1.000 and 1,00 would be read as 1, which is seldom what was meant.
export const typedWhole = (label, min, max) =>
  z.preprocess(
    (value, context) => {
      if (
        typeof value === 'string' &&
        DECIMAL_MARK.test(latinDigits(value).trim())
      )
        context.addIssue(`${label} must be a whole number`);
      return readNumber(value);
    },
    whole(label, min, max),
  );

// Listing every fault of a large input would take seconds, and only the first is ever shown.
// zod does not promise this option, so a test watches it.
export const parseToFirstFault = (schema, input) =>
  schema.safeParse(input, { abortEarly: true });

// The first fault, in words. Messages of ours name their field; zod's own need the path.
export function describeFault({ issues: [{ message, path }] }) {
  const generic = /^(Invalid|Too |Unrecognized)/.test(message) && path.length;
  return generic ? `${path.join('.')}: ${message}` : message;
}
