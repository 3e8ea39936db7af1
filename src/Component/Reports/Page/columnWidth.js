import { isFigure } from '../words';

// Generous for the table's fonts, since a figure must never wrap.
const CHARACTER = 8.4;
const HEADING_CHARACTER = 7.6;
const PADDING = 16;
const SORT_ARROW = 16;
const PROGRESS_BAR = 72;
const BLANK_TEXT = 60;
const TEXT_WRAPS_AT = 104;
const FIXED = { state: 116, date: 108 };
const SENTENCE = 340;

const longest = texts => Math.max(0, ...texts.map(text => text.length));

// The least width of a column that shows `texts`. Its heading may wrap between words.
export function columnWidth(column, texts, isSorted) {
  if (column.long) return SENTENCE;
  if (FIXED[column.type]) return FIXED[column.type];
  const content = longest(texts) * CHARACTER;
  return Math.ceil(
    PADDING +
      Math.max(
        isFigure(column) ? content : Math.min(content, TEXT_WRAPS_AT),
        longest(column.label.split(' ')) * HEADING_CHARACTER +
          (isSorted ? SORT_ARROW : 0),
        column.progress ? PROGRESS_BAR : 0,
        column.blank ? BLANK_TEXT : 0,
      ),
  );
}
