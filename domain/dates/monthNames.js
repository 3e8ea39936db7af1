const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

// The number of the month that a lower-case name or its first three or more letters mean, else 0.
export const monthNamed = name =>
  name.length < 3 ? 0 : MONTHS.findIndex(month => month.startsWith(name)) + 1;
