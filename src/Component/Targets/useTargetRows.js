import groupBy from 'lodash/groupBy.js';
import unzip from 'lodash/unzip.js';
import { useMemo } from 'react';
import { sumMoney } from '../../../domain/values/money.js';
import { isPending } from '../../../domain/targets/targetDraft.js';
import { amountsOf, cellKey } from '../../../domain/targets/targets.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { describeAmounts, rowSubjectOf, SUBJECTS } from './choices';

// The rows of a view, as saved. An inactive rep or product shows only while it has a target.
function savedRows(targets, choices, view) {
  const { by, id, months } = view;
  const subject = rowSubjectOf(view);
  const stored = new Map(
    targets.map(target => [cellKey(target), amountsOf(target)]),
  );
  return choices[SUBJECTS[subject].list]
    .map(({ value, label, detail, active }) => {
      const whose = { [`${by}Id`]: id, [`${subject}Id`]: value };
      const { price } = choices.productById[whose.productId];
      const cells = months.map(month => {
        const key = cellKey({ ...whose, month });
        const entry = {
          ...whose,
          month,
          price,
          stored: stored.get(key) ?? null,
        };
        return { key, entry };
      });
      return { key: value, label, detail, active, cells };
    })
    .filter(row => row.active || row.cells.some(cell => cell.entry.stored));
}

function shownCell({ key, entry }, edit, measure, format) {
  const changed = isPending(edit);
  const figure = (changed ? edit.after : entry.stored)?.[measure];
  const asTyped =
    edit?.measure === measure && (changed || edit.after?.[measure] === figure);
  return {
    key,
    entry,
    figure,
    changed,
    error: edit?.error,
    text: asTyped || edit?.error ? edit.text : String(figure ?? ''),
    note: changed
      ? `Was ${describeAmounts(edit.before, format).replace('No target', 'blank')}`
      : undefined,
  };
}

const total = cells => sumMoney(cells.map(cell => cell.figure ?? 0));

function totalsOf(rows) {
  const cells = unzip(rows.map(row => row.cells)).map(total);
  return { cells, total: sumMoney(cells) };
}

// A brand's products come together where its first one stood, with a subtotal if there are several.
function byBrand(rows, { productById }) {
  const brandOf = row => productById[row.key]?.brand;
  const groups = Object.values(
    groupBy(rows, row => `:${brandOf(row)?.toLowerCase() ?? row.key}`),
  );
  const after = new Map(
    groups
      .filter(group => group.length > 1)
      .map(group => [
        group.at(-1).key,
        { label: `${brandOf(group[0])} subtotal`, ...totalsOf(group) },
      ]),
  );
  return { rows: groups.flat(), totals: { ...totalsOf(rows), after } };
}

// Gives `edits` → the row as shown, and the same object while its own edits stay, so that a
// keystroke draws one row again rather than all.
function rowViewer(row, measure, format) {
  let shown;
  let shownEdits;
  return edits => {
    const own = row.cells.map(cell => edits.get(cell.key));
    if (!shown || own.some((edit, col) => edit !== shownEdits[col])) {
      const cells = row.cells.map((cell, col) =>
        shownCell(cell, own[col], measure, format),
      );
      shown = { ...row, cells, total: total(cells) };
      shownEdits = own;
    }
    return shown;
  };
}

// {rows, totals} of a view with the unsaved edits over it, narrowed by a search.
export default function useTargetRows({
  targets,
  choices,
  view,
  edits,
  measure,
  search,
}) {
  const format = useFormat();
  const viewers = useMemo(() => {
    const words = search.trim().toLowerCase();
    return savedRows(targets, choices, view)
      .filter(row => `${row.label} ${row.detail}`.toLowerCase().includes(words))
      .map(row => rowViewer(row, measure, format));
  }, [targets, choices, view, search, measure, format]);
  return useMemo(
    () =>
      byBrand(
        viewers.map(show => show(edits)),
        choices,
      ),
    [viewers, edits, choices],
  );
}
