import { useRef, useState } from 'react';
import firstFew from '../Display/firstFew';
import { toast } from '../Overlay/toast';
import pasteByName from './pasteByName';
import {
  blockOf,
  boundsOf,
  cellsOf,
  fill,
  only,
  pasted,
  tabbed,
  within,
} from './selection';

const FAR = 1e9;
const PAGE_ROWS = 10;
const STEPS = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  PageUp: [-PAGE_ROWS, 0],
  PageDown: [PAGE_ROWS, 0],
  Home: [0, -FAR],
  End: [0, FAR],
};

function describeLeftOut({ outside, leftOut = [], repeated = [] }) {
  return [
    leftOut.length && `Not in the grid, so left out: ${firstFew(leftOut)}`,
    repeated.length &&
      `Left out where given two different figures: ${firstFew(repeated)}`,
    outside && `${outside} of the pasted cells did not fit in the grid`,
  ]
    .filter(Boolean)
    .join('. ');
}

// The selection, and the handlers of the one input that lies over its active cell.
// `typing` is null, or {text, inPlace}; in place, the arrows move the caret rather than the cell.
export default function useKeys({
  rows,
  size,
  naming,
  onEnter,
  onTyping,
  commands,
}) {
  const textAt = ({ row, col }) => rows[row].cells[col].text;
  const [chosen, select] = useState(only({ row: 0, col: 0 }));
  const [typing, setTypingState] = useState(null);
  // Escape and then Tab leaves the grid.
  const tabLeaves = useRef(false);
  const selection = {
    at: within(chosen.at, size),
    to: within(chosen.to, size),
  };
  const { at } = selection;

  const setTyping = next => {
    setTypingState(next);
    onTyping(Boolean(next));
  };
  const type = ({ target }) => setTyping({ ...typing, text: target.value });
  const editInPlace = () =>
    setTyping({ text: typing?.text ?? textAt(at), inPlace: true });

  // False if the cell refused what was typed.
  function commit(cells = only(at)) {
    if (!typing) return true;
    setTyping(null);
    return onEnter(fill(cells, () => typing.text));
  }

  const goTo = cell => commit() && select(only(within(cell, size)));

  function move({ key, shiftKey }, far) {
    const [down, across] = STEPS[key].map(step => (far ? step * FAR : step));
    const from = shiftKey ? selection.to : at;
    const row = far && ['Home', 'End'].includes(key) ? across : from.row + down;
    const next = within({ row, col: from.col + across }, size);
    if (commit()) select(shiftKey ? { at, to: next } : only(next));
  }

  const clear = () => onEnter(fill(selection, () => ''));

  function fillDown() {
    const { top, bottom } = boundsOf(selection);
    const row = top === bottom ? top - 1 : top;
    if (row >= 0) onEnter(fill(selection, ({ col }) => textAt({ row, col })));
  }

  // What a key does, or nothing to leave it to the browser.
  function actionFor(event) {
    const { key, shiftKey } = event;
    const command = event.ctrlKey || event.metaKey;
    const step = shiftKey ? -1 : 1;
    if (key in STEPS)
      return (
        !(typing?.inPlace && STEPS[key][1]) && (() => move(event, command))
      );
    if (command) {
      const all = { at: { row: 0, col: 0 }, to: { row: FAR, col: FAR } };
      return {
        s: () => commit() && commands.save(),
        ...(typing
          ? { enter: () => commit(selection), z: () => setTyping(null) }
          : {
              a: () => select(all),
              d: fillDown,
              y: commands.redo,
              z: shiftKey ? commands.redo : commands.undo,
            }),
      }[key.toLowerCase()];
    }
    const next = tabbed(at, step, size);
    return {
      Enter: () => goTo({ ...at, row: at.row + step }),
      Tab: next && !tabLeaves.current && (() => goTo(next)),
      F2: editInPlace,
      ...(typing
        ? { Escape: () => setTyping(null) }
        : { Delete: clear, Backspace: clear }),
    }[key];
  }

  function onKeyDown(event) {
    if (event.nativeEvent.isComposing || event.altKey) return;
    const action = actionFor(event);
    if (event.key !== 'Shift')
      tabLeaves.current = event.key === 'Escape' && !typing;
    if (!action) return;
    event.preventDefault();
    action();
  }

  function onCopy(event) {
    if (typing) return;
    event.preventDefault();
    const lines = cellsOf(selection).map(cells => cells.map(textAt).join('\t'));
    event.clipboardData.setData('text/plain', lines.join('\n'));
  }

  function onCut(event) {
    onCopy(event);
    if (!typing) clear();
  }

  function onPaste(event) {
    const text = event.clipboardData.getData('text/plain');
    if (typing && !/[\t\r\n]/.test(text)) return;
    event.preventDefault();
    if (!text) return;
    const block = blockOf(text);
    const { area, entries, ...rest } =
      pasteByName(block, at, { rows, size, ...naming }) ??
      pasted(block, selection, size);
    setTyping(null);
    if (area) select(area);
    if (entries.length) onEnter(entries);
    const warning = describeLeftOut(rest);
    if (warning) toast(warning, { tone: 'warning' });
  }

  return {
    selection,
    typing,
    editInPlace,
    extendTo: to => !typing && select({ at, to }),
    pick(cell) {
      commit();
      select(only(cell));
    },
    input: {
      onKeyDown,
      onCopy,
      onCut,
      onPaste,
      onBlur: () => commit(),
      // React reports no change when the key typed is the one digit that the cell held.
      onInput: type,
      onChange: type,
    },
  };
}
