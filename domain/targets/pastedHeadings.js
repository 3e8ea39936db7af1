// What the headings of a block pasted into the targets grid mean.
import { addMonths, monthOf } from '../dates/dates.js';
import {
  looksLikeMonth,
  monthInHeading,
  monthOfParts,
  ordersShown,
  partsOf,
  readingsOf,
  settledDate,
} from '../dates/written.js';
import { readNumber } from '../values/fields.js';

const MEASURE_WORDS = {
  qty: /\b(qty|quantity|units)\b/i,
  value: /\b(value|amount)\b/i,
};
const MONTH_COLUMN = /^\s*((target )?month|period)\s*$/i;

const isFigure = text => typeof readNumber(text) === 'number';

// A month with no year is the one that the grid shows.
function columnOf(text, months, orders) {
  const written = partsOf(text);
  if (written.shape === 'M')
    return months.findIndex(
      month => Number(month.slice(5)) === written.parts[0],
    );
  const date = settledDate(readingsOf(text), orders);
  return months.indexOf(monthOfParts(written) ?? (date && monthOf(date)));
}

// 202704 is a figure, unless 202705 follows it.
function areMonths(figures) {
  const months = figures.map(
    text => /^\d{6}$/.test(text) && monthOfParts(partsOf(text)),
  );
  return (
    months.length > 1 &&
    months.every(
      (month, index) => month && month === addMonths(months[0], index),
    )
  );
}

function monthsAcross(headings, { months, measure }) {
  const texts = headings.map(heading =>
    monthInHeading(heading.replace(MEASURE_WORDS.value, '')),
  );
  const numbered = areMonths(texts.filter(isFigure));
  const isMonth = text => looksLikeMonth(text) && (numbered || !isFigure(text));
  const found = texts.filter(isMonth);
  if (!found.length) return null;

  const orders = ordersShown(found, { asMonths: true });
  const otherMeasure = MEASURE_WORDS[measure === 'qty' ? 'value' : 'qty'];
  const columns = headings.map((heading, index) => ({
    heading,
    col:
      isMonth(texts[index]) && !otherMeasure.test(heading)
        ? columnOf(texts[index], months, orders)
        : -1,
  }));
  const nameCount = texts.findIndex(isMonth);
  return {
    count: found.length,
    nameCount,
    cellsOf: line =>
      columns
        .map((column, index) => ({ ...column, text: line[index] }))
        .slice(nameCount, line.length),
  };
}

function monthsDown(headings, { months, measure }) {
  const monthAt = headings.findIndex(heading => MONTH_COLUMN.test(heading));
  const placeOf = words => headings.findIndex(heading => words.test(heading));
  const places = Object.values(MEASURE_WORDS)
    .map(placeOf)
    .filter(place => place >= 0);
  if (monthAt < 0 || !places.length) return null;

  const figureAt = placeOf(MEASURE_WORDS[measure]);
  return {
    // More than the one month that each line below it has.
    count: 2,
    nameCount:
      Math.min(...places) - Number(monthAt === Math.min(...places) - 1),
    cellsOf(line) {
      if (figureAt < 0) return [{ col: -1, heading: headings[places[0]] }];
      const heading = line[monthAt] ?? '';
      const col = columnOf(heading.trim(), months, new Set());
      return [{ col, heading, text: line[figureAt] ?? '' }];
    },
  };
}

// Null unless `line` is a row of headings, for a grid of {months, measure}.
export const readHeadings = (line, grid) =>
  monthsAcross(line, grid) ?? monthsDown(line, grid);
