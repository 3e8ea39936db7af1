const collator = new Intl.Collator(undefined, { numeric: true });

const compare = (a, b) =>
  typeof a === 'string' ? collator.compare(a, b) : a - b;

// Blanks come last in both directions.
export default function sortRows(rows, column, descending) {
  const valueOf = column.sortValue ?? (row => row[column.key]);
  return [...rows].sort((left, right) => {
    const [a, b] = [valueOf(left), valueOf(right)];
    if (a == null || b == null) {
      return (a == null) - (b == null);
    }
    return descending ? compare(b, a) : compare(a, b);
  });
}
