import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BULK_REQUESTS, monthsFrom } from '../../domain/targets/targets.js';
import pasteNaming from '../../src/Component/Targets/pasteNaming.js';
import pasteByName from '../../src/Control/Spreadsheet/pasteByName.js';

const months = monthsFrom('2026-04', 12);
const rows = [
  { key: 'tablet', label: 'Cardiol' },
  { key: 'syrup', label: 'Tussin (100 ml)' },
];
const choices = {
  productById: {
    tablet: { code: 'P1', packSize: '10 tablets' },
    syrup: { packSize: '100 ml' },
  },
  userById: {
    asha: { email: 'asha@example.com' },
    ravi: { email: 'ravi@example.com' },
  },
  reps: [
    { value: 'asha', label: 'Asha' },
    { value: 'ravi', label: 'Ravi' },
  ],
};

function paste(lines, measure = 'qty') {
  const view = { by: 'rep', id: 'asha', months };
  const result = pasteByName(
    lines.map(line => line.split('|')),
    { row: 0, col: 0 },
    {
      rows,
      size: { rows: 2, cols: 12 },
      ...pasteNaming({ choices, view, measure }),
    },
  );
  return (
    result && [
      ...result.entries.map(
        ({ row, col, text }) => `${rows[row].key} ${months[col]} ${text}`,
      ),
      ...result.leftOut.map(name => `no ${name}`),
      ...result.repeated.map(name => `twice ${name}`),
    ]
  );
}

test('a block lands by its headings, however they are written and whatever title is above them', () => {
  for (const headings of [
    'Jun|July',
    '06/2026|07/2026',
    '1-Jun-26|1-Jul-26',
    'Jun Qty|Jul Qty',
    'Target (Jun-26)|Target (Jul-26)',
    '01/06/2026|01/07/2026',
    '6/1/2026|7/1/2026',
    '202606|202607',
  ]) {
    for (const title of [[], ['Targets 2026-27', ''], ['From|Apr-26|Mar-27']]) {
      assert.deepEqual(
        paste([...title, `Product|${headings}`, 'Cardiol|6|7']),
        ['tablet 2026-06 6', 'tablet 2026-07 7'],
        headings,
      );
    }
  }
});

test('what the grid lacks, or is given twice, is left out and named', () => {
  assert.deepEqual(paste(['Product|Apr-27|May-27', 'Cardiol|1|2']), [
    'no Apr-27',
    'no May-27',
  ]);
  assert.deepEqual(paste(['Apr-27', '1']), ['no Apr-27']);
  assert.deepEqual(paste(['Product|05/06/2026', 'P1|1']), ['no 05/06/2026']);
  const both = ['Product|Jun Qty|Jun Value', 'Cardiol|6|30'];
  assert.deepEqual(paste(both), ['tablet 2026-06 6', 'no Jun Value']);
  assert.deepEqual(paste(both, 'value'), ['tablet 2026-06 30', 'no Jun Qty']);
  assert.deepEqual(paste(['Cardiol|1', 'P1|2']), ['twice Cardiol']);
});

test('figures are never taken for headings', () => {
  for (const line of ['120000|202606', '12.50|6.26', '2026.06', '1,20,000'])
    assert.equal(paste([line, '1|2']), null);
});

test('both layouts of the export paste, without the lines of other reps', () => {
  const names = 'Rep|Product|Pack Size|Description';
  assert.deepEqual(
    paste([
      `${names}|2026-05`,
      'asha@example.com|P1|10 tablets|Cardiol|1',
      'asha@example.com|Tussin|100 ml|Tussin|2',
      'ravi@example.com|P1|10 tablets|Cardiol|9',
    ]),
    ['tablet 2026-05 1', 'syrup 2026-05 2', 'no Ravi'],
  );
  const long = [
    `${names}|Month|Qty|Value`,
    'ravi@example.com|P9|5 ml|Drops|2026-08|9|45',
    'asha@example.com|P1|10 tablets|Cardiol|2026-08|3|15',
  ];
  assert.deepEqual(paste(long), ['tablet 2026-08 3', 'no Ravi']);
  assert.deepEqual(paste(long, 'value'), ['tablet 2026-08 15', 'no Ravi']);
});

test('growth is read with its sign and its percent mark', () => {
  const read = text => BULK_REQUESTS.copy.shape.growthPct.safeParse(text).data;
  assert.deepEqual(
    ['+10', '10%', ' + 7.5 % ', '−5%', '', '+-5', '%', '1%0'].map(read),
    [10, 10, 7.5, -5, 0, undefined, undefined, undefined],
  );
});
