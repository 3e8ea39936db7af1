const grouped = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });

export default function formatFigure(value) {
  return typeof value === 'number' ? grouped.format(value) : (value ?? '–');
}
