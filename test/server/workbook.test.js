import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { LIMITS } from '../../domain/values/limits.js';
import { requireRowsFit } from '../../server/exports/download.js';
import { workbookStream } from '../../server/exports/workbook.js';
import { readWorkbook } from '../support/workbook.js';

const written = async table =>
  readWorkbook(await buffer(workbookStream({ title: 'Sheet', ...table })));

test('figures and dates are numbers with a format, under a frozen header', async () => {
  const cases = [
    ['number', -5, -5, '-5'],
    ['money', 1234.5, 1234.5, '1,234.50'],
    ['average', 1.7, 1.7, '1.70'],
    ['percent', 66.7, 0.667, '66.7%'],
    ['date', '2027-03-04', 46450, '4 Mar 2027'],
    ['month', '2027-03', 46447, 'Mar 2027'],
    ['time', '18:00', 0.75, '18:00'],
    ['instant', '2027-03-03T21:30:00Z', 46450.125, '4 Mar 2027 03:00'],
    ['state', 'notMet', 'Not met', 'Not met'],
    ['flag', false, 'No', 'No'],
  ];
  const part = index => cases.map(parts => parts[index]);
  const { values, shown, xml } = await written({
    about: ['Title', 'Filters'],
    timeZone: 'Asia/Kolkata',
    columns: part(0).map(type => ({ key: type, type })),
    rows: [Object.fromEntries(cases), { number: 0, money: null }],
  });
  assert.deepEqual(values, [['Title'], ['Filters'], [], part(0), part(2), [0]]);
  assert.deepEqual(shown[4], part(3));
  assert.match(xml, /<pane [^>]*ySplit="4"[^>]*state="frozen"/);
});

test('users’ text stays text', async () => {
  const texts = [
    '=SUM(A1)',
    '+91 98',
    '007',
    '1-2',
    '<b>&amp;',
    'डॉ. राव 🙂',
    ' two\nlines',
    'bell\u0007 \uffff',
    '_x0041_',
  ];
  const { values, xml } = await written({
    columns: [{ key: 'name', label: 'Name' }],
    rows: texts.map(name => ({ name })),
  });
  assert.deepEqual(values.flat(), ['Name', ...texts]);
  assert.doesNotMatch(xml, /<f>|\uffff/);
});

test('rows are drawn only as the workbook is read', async () => {
  let drawn = 0;
  function* rows() {
    while (++drawn < LIMITS.workbookRows) yield { drawn };
  }
  const columns = [{ key: 'drawn' }];
  await workbookStream({ title: 'Sheet', columns, rows: rows() })
    .take(3)
    .toArray();
  assert.ok(drawn < LIMITS.workbookRows / 10, `${drawn} rows were drawn`);
});

test('more rows than a sheet holds are refused', () => {
  requireRowsFit('xlsx', LIMITS.workbookRows);
  requireRowsFit('csv', LIMITS.workbookRows + 1);
  assert.throws(
    () => requireRowsFit('xlsx', LIMITS.workbookRows + 1),
    /at most 1,000,000 rows/,
  );
});
