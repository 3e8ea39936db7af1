// What is wrong with one row. Not an Error, since a file can have 100,000 and stacks are slow.
export class RowFault {
  constructor(message, details) {
    Object.assign(this, { message, ...details });
  }
}

export function reject(message, details) {
  throw new RowFault(message, details);
}

// The result of `work`, or undefined once its fault is listed in `errors`.
export function attempt(errors, row, work) {
  try {
    return work();
  } catch (fault) {
    if (!(fault instanceof RowFault)) throw fault;
    errors.push({ row, ...fault });
  }
}

export const quoted = text =>
  `“${text.length > 60 ? `${text.slice(0, 60).toWellFormed()}…` : text}”`;

export function checked(schema, value) {
  const { data, error } = schema.safeParse(value);
  return error ? reject(error.issues[0].message) : data;
}
