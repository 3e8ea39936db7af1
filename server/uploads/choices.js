// What an admin may say about a file. It travels in the query, since the body is the file itself.
import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import { invalid } from '../errors.js';
import { quoted } from './faults.js';
import { CODE_PAGES } from './reader/encoding.js';

const text = label => field.text(label, 500);
const byName = value => z.record(text('A name in the mapping'), value);

const mapping = z
  .strictObject({
    columns: byName(text('A column').nullable()),
    values: byName(field.requiredText('A value for the whole file')),
    answers: byName(byName(z.union([text('An answer'), z.boolean()]))),
    confirmed: z.boolean(),
  })
  .partial();

function fromJson(json, context) {
  try {
    return JSON.parse(json);
  } catch {
    context.addIssue({ code: 'custom', message: 'The mapping must be JSON' });
    return z.NEVER;
  }
}

export const choices = z
  .object({
    fileName: text('File name'),
    // Not trimmed, since a sheet's name may end in a space.
    sheet: z.string().max(100),
    encoding: z.enum(Object.keys(CODE_PAGES)),
    mapping: z.string().transform(fromJson).pipe(mapping),
  })
  .partial();

export function checkMapping({ columns = {}, values = {} } = {}, upload) {
  const keys = Object.keys(upload.columns);
  const unknown = [...Object.values(columns), ...Object.keys(values)].find(
    key => key !== null && !keys.includes(key),
  );
  if (unknown !== undefined) {
    throw invalid(
      `The mapping names ${quoted(unknown)}, but the columns are ${keys.join(', ')}`,
    );
  }
}
