import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';

const HEADINGS_WITHIN_LINES = 20;
const MOST_NAMES = 8;

const plain = text => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
const isFilled = text => Boolean(text.trim());

// A line's names → the index of the one item that goes by one of them, or by two together, as a
// product and its pack do. Otherwise -1. A figure names nothing.
export function finderOf(items, namesOf) {
  const places = new Map();
  items.forEach((item, index) => {
    for (const name of uniq(namesOf(item).filter(Boolean).map(plain)))
      places.set(name, places.has(name) ? -1 : index);
  });
  return texts => {
    const names = texts
      .filter(text => /\p{L}/u.test(text))
      .slice(-MOST_NAMES)
      .map(plain);
    const pairs = names.flatMap(first => names.map(second => first + second));
    return (
      [...pairs, ...names]
        .map(name => places.get(name))
        .find(index => index >= 0) ?? -1
    );
  };
}

// The line with the most headings, and of equals the lowest, since a title may name a column too.
function findHeadings(block, rowNamed, readHeadings) {
  const top = block.slice(0, HEADINGS_WITHIN_LINES);
  const firstNamed = top.findIndex(line => rowNamed(line) >= 0);
  const found = top
    .slice(0, firstNamed < 0 ? undefined : firstNamed)
    .map((line, index) => ({ ...readHeadings(line), start: index + 1 }));
  return maxBy(found.reverse(), 'count');
}

// Without headings, figures follow the name from the active column on.
const afterName = at => ({
  start: 0,
  nameCount: 1,
  cellsOf: line =>
    line.slice(1).map((text, index) => ({ col: at.col + index, text })),
});

// A block copied with its row names or its headings lands by them, in whatever order it has, and
// from the cell `at` in the direction that has none. Null for a block of bare figures.
// - `namesOf(row)` lists what a row goes by.
// - `strangerIn(names)` is the name, if any, that puts a line in another grid than this.
// - `readHeadings(line)` is null, or {count, nameCount, cellsOf}: how many headings it has, how many
//   columns of names come first, and `line` → [{col, heading, text}], with -1 for a column not shown.
// `leftOut` are the names and headings that the grid lacks, and `repeated` the rows given two figures for a cell.
export default function pasteByName(
  block,
  at,
  { rows, size, namesOf, strangerIn, readHeadings },
) {
  const rowNamed = finderOf(rows, namesOf);
  const layout =
    findHeadings(block, rowNamed, readHeadings) ??
    (block.some(([name]) => rowNamed([name]) >= 0) && afterName(at));
  if (!layout) return null;

  const lines = block.slice(layout.start);
  const namesIn = line => line.slice(0, layout.nameCount).filter(isFilled);
  const hasNames = lines.some(line => namesIn(line).length);
  const leftOut = new Set();
  const cells = lines.flatMap((line, down) => {
    const names = namesIn(line);
    const row = hasNames ? rowNamed(names) : at.row + down;
    const unknown = strangerIn(names) ?? (row < 0 ? names.join(' ') : null);
    if (unknown !== null) {
      leftOut.add(unknown);
      return [];
    }
    const [shown, others] = partition(
      layout.cellsOf(line),
      ({ col }) => col >= 0,
    );
    others.forEach(({ heading }) => leftOut.add(heading));
    return shown.map(({ col, text }) => ({ row, col, text }));
  });

  const [inside, outside] = partition(
    cells,
    ({ row, col }) => row < size.rows && col < size.cols,
  );
  const [agreed, repeated] = partition(
    groupBy(inside, ({ row, col }) => `${row}:${col}`),
    given => given.every(({ text }) => text === given[0].text),
  );
  return {
    entries: agreed.map(([entry]) => entry),
    outside: outside.filter(({ text }) => isFilled(text)).length,
    leftOut: [...leftOut].filter(isFilled),
    repeated: uniq(repeated.map(([{ row }]) => rows[row].label)),
  };
}
