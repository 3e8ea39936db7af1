import { describeFault } from '../../domain/values/fields.js';

// The input as its schema reads it. Throws the first fault, in words.
export function checked(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw new Error(describeFault(error));
  return data;
}
