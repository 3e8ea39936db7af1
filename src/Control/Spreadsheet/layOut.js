import sum from 'lodash/sum.js';
import { HEAD, ROW } from './sheetStyles';

const LEAST_CELL = 64;
const SCROLLBAR = 14;
const CHARACTER = 8;
const PADDING = 18;

// No figure is longer than its total, but for decimals that the total may lack.
function widthFor(total, figures, format) {
  const decimals =
    Number.isInteger(total) && figures.some(figure => figure % 1) ? 3 : 0;
  return Math.max(
    LEAST_CELL,
    PADDING + CHARACTER * (format(total).length + decimals),
  );
}

// Each column is as wide as its figures need, and they share what room is left.
// `box(from, to)` is the place of a cell, or of a block between two. `lines` are what is drawn from
// the top down, each {row, index} or {subtotal}.
export default function layOut({ rows, totals, format }, room) {
  const needed = totals.cells.map((total, col) =>
    widthFor(
      total,
      rows.map(row => row.cells[col].figure),
      format,
    ),
  );
  const totalWidth = widthFor(
    totals.total,
    rows.map(row => row.total),
    format,
  );
  const shared = room - HEAD - totalWidth - SCROLLBAR;
  const even = Math.floor(shared / needed.length);
  const spare = Math.max(0, Math.floor((shared - sum(needed)) / needed.length));
  // Equal widths where they fit, so that typing does not move the columns.
  const widths = needed.map(width =>
    Math.max(...needed) <= even ? even : width + spare,
  );
  const lines = [];
  const tops = rows.map((row, index) => {
    const top = lines.push({ row, index }) * ROW;
    const subtotal = totals.after.get(row.key);
    if (subtotal) lines.push({ subtotal });
    return top;
  });
  return {
    lines,
    box: (from, to = from) => ({
      top: tops[from.row],
      left: HEAD + sum(widths.slice(0, from.col)),
      width: sum(widths.slice(from.col, to.col + 1)),
      height: tops[to.row] - tops[from.row] + ROW,
    }),
    widthRules: [
      `.sheet { --total: ${totalWidth}px }`,
      ...widths.map(
        (width, col) =>
          `.sheet [role=row] > :nth-child(${col + 2}) { width: ${width}px }`,
      ),
    ].join(''),
  };
}
