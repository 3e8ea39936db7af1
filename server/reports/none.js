// As a filter's value, this picks the rows that have no value, such as the reps without a manager.
export const NONE = 'none';

export const nullIfNone = value => (value === NONE ? null : value);
