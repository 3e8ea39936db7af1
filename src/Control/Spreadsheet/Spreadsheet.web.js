import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../Themes/theme';
import layOut from './layOut';
import { BodyRow, EdgeRow } from './Rows';
import { boundsOf } from './selection';
import { ROW, sheetStyles } from './sheetStyles';
import useKeys from './useKeys';

const SPARE_ROWS = 6;

const cellUnder = ({ target: { dataset } }) =>
  dataset.col && { row: Number(dataset.row), col: Number(dataset.col) };

// A grid of figures, edited by keyboard and clipboard. Only the rows in view are drawn.
// `rows` are {key, label, detail, total, cells: [{figure, text, changed, note, error}]}, and `totals`
// is {cells, total, after}, where `after` maps a row's key to the subtotal {label, cells, total} below it.
// `onEnter([{row, col, text}])` returns false if a cell refused its text.
// `naming` says what pasted names and headings mean; see pasteByName.js.
export default function Spreadsheet({
  label,
  corner,
  columns,
  rows,
  totals,
  format,
  ...editing
}) {
  const theme = useTheme();
  const css = useMemo(() => sheetStyles(theme), [theme]);
  const input = useRef();
  const farCorner = useRef();
  const dragging = useRef(false);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [topRow, setTopRow] = useState(0);

  const size = { rows: rows.length, cols: columns.length };
  const keys = useKeys({ rows, size, ...editing });
  const { selection, typing } = keys;
  const { at, to } = selection;
  const { top, bottom, left, right } = boundsOf(selection);
  const active = rows[at.row].cells[at.col];
  const error = !typing && active.error;

  const { lines, box, widthRules } = layOut(
    { rows, totals, format },
    frame.width,
  );
  const first = Math.max(0, Math.min(topRow, lines.length - 1) - SPARE_ROWS);
  const drawn = lines.slice(
    first,
    first + Math.ceil(frame.height / ROW) + 2 * SPARE_ROWS,
  );

  // While the text is selected, the first key typed replaces it.
  useLayoutEffect(() => {
    if (!typing && document.activeElement === input.current)
      input.current.select();
  });
  const inPlace = typing?.inPlace;
  useLayoutEffect(() => {
    const { length } = input.current.value;
    if (inPlace) input.current.setSelectionRange(length, length);
  }, [inPlace]);
  useLayoutEffect(() => {
    farCorner.current.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }, [to.row, to.col]);

  function onMouseDown(event) {
    const cell = cellUnder(event);
    if (!cell) return;
    event.preventDefault();
    input.current.focus({ preventScroll: true });
    dragging.current = true;
    window.addEventListener('mouseup', () => (dragging.current = false), {
      once: true,
    });
    (event.shiftKey ? keys.extendTo : keys.pick)(cell);
  }

  function onMouseOver(event) {
    const cell = cellUnder(event);
    if (cell && dragging.current) keys.extendTo(cell);
  }

  const here = box(at);
  const onLeft = at.col < size.cols / 2;
  const bubble = {
    top: here.top + (here.top / ROW - topRow > 2 ? -34 : ROW + 2),
    left: here.left + (onLeft ? 0 : here.width),
    translate: onLeft ? undefined : '-100%',
  };
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width && setFrame(nativeEvent.layout)
      }
    >
      <style>{css}</style>
      <style>{widthRules}</style>
      <div
        className="sheet"
        onScroll={({ currentTarget }) =>
          setTopRow(Math.floor(currentTarget.scrollTop / ROW))
        }
      >
        <div
          role="grid"
          aria-label={label}
          aria-rowcount={lines.length + 2}
          aria-multiselectable
          {...{ onMouseDown, onMouseOver }}
          onDoubleClick={event => cellUnder(event) && keys.editInPlace()}
        >
          <EdgeRow
            side="top"
            index={1}
            head={corner}
            texts={columns}
            total="Total"
            lit={at.col}
          />
          <div
            role="rowgroup"
            style={{ height: lines.length * ROW, paddingTop: first * ROW }}
          >
            {drawn.map(({ row, index, subtotal }, offset) => {
              const place = first + offset + 2;
              return subtotal ? (
                <EdgeRow
                  key={subtotal.label}
                  side="between"
                  index={place}
                  head={subtotal.label}
                  texts={subtotal.cells.map(format)}
                  total={format(subtotal.total)}
                />
              ) : (
                <BodyRow
                  key={row.key}
                  {...{ row, index, place, format }}
                  {...(index >= top && index <= bottom && { left, right })}
                  lit={index === at.row}
                />
              );
            })}
          </div>
          <EdgeRow
            side="bottom"
            index={lines.length + 2}
            head="Total"
            texts={totals.cells.map(format)}
            total={format(totals.total)}
          />
        </div>
        <div
          className="range"
          style={box({ row: top, col: left }, { row: bottom, col: right })}
        />
        <div ref={farCorner} className="corner" style={box(to)} />
        <input
          ref={input}
          aria-label={`${rows[at.row].label}, ${columns[at.col]}`}
          aria-invalid={Boolean(error)}
          autoComplete="off"
          inputMode="decimal"
          className={typing ? undefined : 'idle'}
          style={here}
          value={typing?.text ?? active.text}
          onFocus={({ target }) => target.select()}
          {...keys.input}
        />
        {error ? (
          <div role="alert" style={bubble}>
            {error}
          </div>
        ) : null}
      </div>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
