import { memo } from 'react';

export function EdgeRow({ side, index, head, texts, total, lit }) {
  const role = side === 'top' ? 'columnheader' : 'gridcell';
  return (
    <div role="row" aria-rowindex={index} className={`edge ${side}`}>
      <div role={side === 'top' ? role : 'rowheader'} className="head">
        {head}
      </div>
      {texts.map((text, col) => (
        <div key={col} role={role} className={col === lit ? 'lit' : undefined}>
          {text}
        </div>
      ))}
      <div role={role} className="total">
        {total}
      </div>
    </div>
  );
}

// `left` and `right` are the selected columns, in the rows that have any.
export const BodyRow = memo(function BodyRow({
  row,
  index,
  place,
  format,
  lit,
  left,
  right,
}) {
  return (
    <div role="row" aria-rowindex={place}>
      <div
        role="rowheader"
        className={lit ? 'head lit' : 'head'}
        title={row.label}
      >
        <span>{row.label}</span>
        <small>{row.detail}</small>
      </div>
      {row.cells.map((cell, col) => (
        <div
          key={col}
          role="gridcell"
          data-row={index}
          data-col={col}
          aria-selected={col >= left && col <= right}
          className={
            cell.error ? 'fault' : cell.changed ? 'changed' : undefined
          }
          title={cell.error ?? cell.note}
        >
          {cell.error ? cell.text : format(cell.figure)}
        </div>
      ))}
      <div role="gridcell" className="total">
        {format(row.total)}
      </div>
    </div>
  );
});
