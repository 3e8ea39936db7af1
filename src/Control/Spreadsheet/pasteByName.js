import groupBy from 'lodash/groupBy.js';

const plain = text => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

// A name → the index of the one row that goes by it, or -1. A figure names no row.
function rowFinder(rows) {
  const named = groupBy(
    rows.flatMap(({ label, detail = '' }, row) =>
      [...new Set([label, detail, label + detail].map(plain))].map(name => ({
        name,
        row,
      })),
    ),
    ({ name }) => `:${name}`,
  );
  return text => {
    const found = /\p{L}/u.test(text) && named[`:${plain(text)}`];
    return found?.length === 1 ? found[0].row : -1;
  };
}

// A block copied with its row names or its headings lands by them, in whatever order it has, and
// from the cell `at` in the direction that has none. Null for a block of bare figures.
// `leftOut` are the names and headings that the grid does not have.
export default function pasteByName(block, at, { rows, size, columnNamed }) {
  const rowNamed = rowFinder(rows);
  const headings = block[0].map(columnNamed);
  const hasHeadings = headings.some(col => col >= 0);
  const lines = hasHeadings ? block.slice(1) : block;
  const hasNames = hasHeadings
    ? headings[0] < 0
    : lines.some(([name]) => rowNamed(name) >= 0);
  if (!hasHeadings && !hasNames) return null;

  const skip = hasNames ? 1 : 0;
  const leftOut = block[0].filter(
    (text, index) => hasHeadings && index >= skip && headings[index] < 0,
  );
  const cells = lines.flatMap((line, down) => {
    const row = hasNames ? rowNamed(line[0]) : at.row + down;
    if (row < 0) {
      leftOut.push(line[0]);
      return [];
    }
    return line
      .map((text, index) => ({
        row,
        col: hasHeadings ? headings[index] : at.col + index - skip,
        text,
      }))
      .slice(skip)
      .filter(({ col }) => col >= 0);
  });
  const fits = ({ row, col }) => row < size.rows && col < size.cols;
  return {
    entries: cells.filter(fits),
    outside: cells.filter(cell => !fits(cell) && cell.text.trim()).length,
    leftOut: leftOut.filter(text => text.trim()),
  };
}
