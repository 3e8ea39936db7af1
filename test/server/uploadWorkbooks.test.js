import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { UPLOADS } from '../../server/uploads/entities/index.js';
import { readAside } from '../../server/uploads/reader/readAside.js';
import { readFile } from '../../server/uploads/reader/readFile.js';
import { openWorkbook } from '../../server/uploads/reader/workbook.js';
import { workbookOf } from '../support/workbooks.js';

const read = (entity, bytes, choices) =>
  readFile(bytes, UPLOADS[entity], choices, openWorkbook);
const number = (v, z, f) => ({ t: 'n', v, z, f });

// Each row's value for `key`, or its error.
function column(entity, key, rows, options) {
  const file = read(entity, workbookOf({ Sheet1: rows }, options));
  return [...file.rows, ...file.errors]
    .sort((one, other) => one.row - other.row)
    .map(({ values, message }) => message ?? values[key]);
}

test('a workbook’s numbers and formulas are read by their stored values', () => {
  const prices = cells =>
    column('products', 'price', [
      ['Name', 'Price'],
      ...cells.map(cell => ['A', cell]),
    ]);
  assert.deepEqual(
    prices([
      number(1250.5, '"₹"#,##0'),
      number(600 / 7, '0.00', '600/7'),
      0.1 + 0.2,
      1.251,
      '12,5',
    ]),
    [1250.5, 85.71, 0.3, 1.25, 12.5],
  );
  const [failed, unsaved, typed] = prices([
    { t: 'e', v: 42 },
    { t: 'n', f: '1+1' },
    '1.250',
  ]);
  assert.match(failed, /spreadsheet error “#N\/A”/);
  assert.match(unsaved, /formula with no stored result/);
  assert.match(typed, /ambiguous/);

  const codes = column('chemists', 'code', [
    ['Name', 'Area', 'Code'],
    ...[919800000001, number(42, '00000'), 1234567890123456e3].map(code => [
      'A',
      'B',
      code,
    ]),
  ]);
  assert.deepEqual(codes.slice(0, 2), ['919800000001', '00042']);
  assert.match(codes[2], /lost its digits/);
});

test('a workbook’s dates are exact in any format, calendar and kind of file', () => {
  const rows = (key, cells) => [
    ['Rep', 'Product', 'Qty', key],
    ...cells.map(cell => ['r', 'P', 1, cell]),
  ];
  const formats = ['m/d/yy', 'dd/mm/yyyy hh:mm', 'd-mmm'];
  for (const bookType of ['xlsx', 'xls'])
    assert.deepEqual(
      column(
        'dispatches',
        'date',
        rows(
          'Date',
          formats.map(format => number(46480.5, format)),
        ),
        { bookType },
      ),
      Array(3).fill('2027-04-03'),
    );
  assert.deepEqual(
    column('dispatches', 'date', rows('Date', [number(45018, 'm/d/yy')]), {
      date1904: true,
    }),
    ['2027-04-03'],
  );
  const [month, mistyped] = column(
    'targets',
    'month',
    rows('Month', [number(46478, 'mmm-yy'), number(46139, 'd-mmm')]),
  );
  assert.equal(month, '2027-04');
  assert.match(mistyped, /“27-Apr” has no clear year/);
});

test('a merged cell belongs to each of its rows, but a quantity is never counted twice', () => {
  assert.deepEqual(
    column(
      'territories',
      'territory',
      [
        ['Territory'],
        ['Territory', 'Area'],
        ['Agra', 'Fort'],
        [null, 'Cantt'],
        ['Kota', 'Dam'],
      ],
      { merges: ['A1:B1', 'A3:A4', 'A5:A1000000'] },
    ),
    ['Agra', 'Agra', 'Kota'],
  );
  const [first, second] = column(
    'targets',
    'qty',
    [
      ['Rep', 'Product', 'Month', 'Qty'],
      ['r', 'P1', '2027-04', 50],
      ['r', 'P2', '2027-04'],
    ],
    { merges: ['D2:D3'] },
  );
  assert.equal(first, 50);
  assert.match(second, /merged with the row above/);
});

test('the fitting sheet is read, unless another is chosen', () => {
  const list = name => [[], ['Name', 'Area'], [name, 'Fort']];
  const bytes = workbookOf(
    {
      Cover: [['Masters']],
      'Old chemists': list('Old'),
      Doctors: list('Dr A'),
      Chemists: list('Shop'),
      Empty: [],
    },
    { hidden: ['Old chemists'] },
  );
  const { source, rows } = read('chemists', bytes);
  assert.deepEqual(
    [source.sheets, source.sheet, rows],
    [
      ['Cover', 'Doctors', 'Chemists'],
      'Chemists',
      [{ row: 3, values: { name: 'Shop', area: 'Fort' } }],
    ],
  );
  assert.equal(
    read('chemists', bytes, { sheet: 'Doctors' }).rows[0].values.name,
    'Dr A',
  );
  assert.throws(() => read('chemists', bytes, { sheet: 'X' }), /no sheet “X”/);
});

test('a damaged workbook, or one that unpacks too large, is refused', async () => {
  const bytes = workbookOf({
    Sheet1: [
      ['Name', 'Price'],
      ['A', 5],
    ],
  });
  // The unpacked size of the first part, in the archive's directory.
  const claiming = size => {
    const copy = Buffer.from(bytes);
    copy.writeUInt32LE(size, copy.indexOf('PK\x01\x02') + 24);
    return copy;
  };
  await assert.rejects(readAside(claiming(2 ** 30), 'products'), {
    status: 413,
    message: /unpacks to more than 100 MB/,
  });
  for (const damaged of [claiming(10), bytes.subarray(0, 900)])
    await assert.rejects(readAside(damaged, 'products'), {
      status: 400,
      message: /cannot be opened/,
    });
  assert.equal((await readAside(bytes, 'products')).rows.length, 1);
});

test('a CSV file in another code page is asked about, and a Western one is not', () => {
  const nameIn = (name, saved, encoding) =>
    readFile(iconv.encode(`Name;Area\n${name};Fort`, saved), UPLOADS.doctors, {
      encoding,
    }).rows[0].values.name;
  const others = {
    'windows-1254': ['Ayşe Kılıç', 'Oğuz Tan', 'İpek Er'],
    'windows-1250': [
      'Jiří Dvořák',
      'Paweł Wałęsa',
      'Łukasz Nowak',
      'Michał Nowak',
      'Ana Marić',
      'Erdős Pál',
      'Ştefan Pop',
      'Jan Kučera',
    ],
    'windows-1251': ['Иван Петров'],
    'windows-1253': ['Νίκος Παππάς'],
    'windows-1255': ['דוד כהן'],
    'windows-1256': ['أحمد علي'],
    'windows-1257': ['Jānis Bērziņš'],
    'windows-874': ['สมชาย'],
    gb18030: ['王伟'],
    shift_jis: ['山田太郎'],
    macintosh: [
      'José Silva',
      'Ana García',
      'Eva Müller',
      'Luis Muñoz',
      'João Reis',
      'Inês Reis',
    ],
    cp850: ['René Petit', 'Eva Müller'],
  };
  for (const [encoding, names] of Object.entries(others)) {
    for (const name of names) {
      assert.throws(
        () => nameIn(name, encoding),
        ({ message, details }) =>
          /another code page/.test(message) &&
          details.source.encodings.some(
            one => one.value === encoding && one.sample === name,
          ),
        name,
      );
      assert.equal(nameIn(name, encoding, encoding), name);
    }
  }
  const western = [
    'Conceição Simões',
    'João Guimarães',
    'François Lefèvre',
    'Zoë d’Arc',
    'Jürgen Größe',
    'Søren Kjær',
    'Åsa Jääskeläinen',
    'IÑAKI MUÑOZ',
    'Niccolò Cantù',
    'Mª Núñez',
    'St Mary’s – Ward Nº 2',
    'Calmix® 5 µg ½',
    'Créée Noël',
  ];
  for (const name of western) assert.equal(nameIn(name, 'windows-1252'), name);
});
