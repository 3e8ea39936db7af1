import { useCallback } from 'react';
import Empty from '../../../Control/Display/Empty';
import List from '../../../Control/List/List';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import useSpreadsheet from '../../../Control/Spreadsheet/useSpreadsheet';
import { useFormat } from '../../../Hooks/useFormat.js';
import { rowSubjectOf, SUBJECTS } from '../choices';
import TargetRow from '../Items/TargetRow';
import pasteNaming from '../pasteNaming.js';
import useTargetRows from '../useTargetRows';

const NO_TARGETS = [];

// A year as a grid where there is one, and otherwise one month as a list under `header`.
// While `targets` are not there, `placeholder` shows instead.
export default function TargetCells({
  targets,
  placeholder,
  header,
  draft,
  month,
  linked,
  onTyping,
  ...shape
}) {
  const Spreadsheet = useSpreadsheet();
  const format = useFormat();
  const { view, measure } = shape;
  const { rows, totals } = useTargetRows({
    ...shape,
    targets: targets ?? NO_TARGETS,
    edits: draft.edits,
  });
  const inCell = useCallback(
    figure => {
      if (figure === undefined) return '';
      return Number.isInteger(figure)
        ? format.number(figure)
        : format.average(figure);
    },
    [format],
  );
  const empty = targets ? (
    <Empty icon="magnify" title="No match" message="Try fewer letters." />
  ) : (
    placeholder
  );
  const shown = targets ? rows : NO_TARGETS;

  if (Spreadsheet) {
    return (
      <>
        {header}
        {shown.length ? (
          <Spreadsheet
            label="Targets"
            corner={SUBJECTS[rowSubjectOf(view)].label}
            columns={view.months.map(format.shortMonth)}
            {...{ rows, totals, onTyping }}
            naming={pasteNaming(shape)}
            format={inCell}
            commands={draft}
            onEnter={entries =>
              draft.enter(
                entries.map(({ row, col, text }) => ({
                  ...rows[row].cells[col].entry,
                  text,
                })),
                { measure, linked },
              )
            }
          />
        ) : (
          empty
        )}
      </>
    );
  }

  const column = view.months.indexOf(month);
  const figure = measure === 'qty' ? format.number : format.money;
  return (
    <List
      data={shown}
      keyOf={row => row.key}
      empty={empty}
      header={
        <>
          {header}
          {shown.length > 0 && (
            <Row justify="space-between" wrap>
              <Text variant="strong">
                Month: {figure(totals.cells[column])}
              </Text>
              <Text variant="strong">Year: {figure(totals.total)}</Text>
            </Row>
          )}
        </>
      }
      renderItem={row => {
        const cell = row.cells[column];
        const subtotal = totals.after.get(row.key);
        return (
          <Stack gap="sm">
            <TargetRow
              {...{ row, cell, measure }}
              name={`${row.label}, ${format.shortMonth(month)}`}
              yearTotal={figure(row.total)}
              onChange={text =>
                draft.enter([{ ...cell.entry, text }], {
                  measure,
                  linked,
                  burst: cell.key + measure,
                })
              }
            />
            {subtotal && (
              <Row justify="space-between" wrap>
                <Text variant="label">
                  {subtotal.label}: {figure(subtotal.cells[column])}
                </Text>
                <Text variant="label">Year: {figure(subtotal.total)}</Text>
              </Row>
            )}
          </Stack>
        );
      }}
    />
  );
}
