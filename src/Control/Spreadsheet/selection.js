// A selection is {at, to}: the active cell and the opposite corner, each {row, col}.
import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';

export const only = cell => ({ at: cell, to: cell });

export const within = ({ row, col }, size) => ({
  row: clamp(row, 0, size.rows - 1),
  col: clamp(col, 0, size.cols - 1),
});

export const boundsOf = ({ at, to }) => ({
  top: Math.min(at.row, to.row),
  bottom: Math.max(at.row, to.row),
  left: Math.min(at.col, to.col),
  right: Math.max(at.col, to.col),
});

// A list of rows, each a list of cells.
export function cellsOf(selection) {
  const { top, bottom, left, right } = boundsOf(selection);
  return range(top, bottom + 1).map(row =>
    range(left, right + 1).map(col => ({ row, col })),
  );
}

export const fill = (selection, textOf) =>
  cellsOf(selection)
    .flat()
    .map(cell => ({ ...cell, text: textOf(cell) }));

// The next or previous cell in reading order; null past either end.
export function tabbed({ row, col }, step, size) {
  const place = row * size.cols + col + step;
  return place < 0 || place >= size.rows * size.cols
    ? null
    : { row: Math.floor(place / size.cols), col: place % size.cols };
}

export const blockOf = clipboard =>
  clipboard
    .replace(/(\r\n|\r|\n)$/, '')
    .split(/\r\n|\r|\n/)
    .map(line => line.split('\t'));

// Where a block of bare figures lands. As in a spreadsheet, it repeats over a selection that is a
// multiple of its size. `outside` counts the filled cells for which there was no room.
export function pasted(block, selection, size) {
  const width = block.reduce(
    (widest, line) => Math.max(widest, line.length),
    0,
  );
  const { top, bottom, left, right } = boundsOf(selection);
  const extent = (selected, given) => (selected % given ? given : selected);
  const corner = {
    row: top + extent(bottom - top + 1, block.length) - 1,
    col: left + extent(right - left + 1, width) - 1,
  };
  const area = { at: { row: top, col: left }, to: within(corner, size) };
  const outside = block.flatMap((line, row) =>
    line.filter(
      (text, col) =>
        text.trim() && (top + row >= size.rows || left + col >= size.cols),
    ),
  ).length;
  const entries = fill(
    area,
    ({ row, col }) => block[(row - top) % block.length][(col - left) % width],
  );
  return {
    area,
    outside,
    entries: entries.filter(entry => entry.text !== undefined),
  };
}
