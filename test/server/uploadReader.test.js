import assert from 'node:assert/strict';
import { text as textOf } from 'node:stream/consumers';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { addDays } from '../../domain/dates/dates.js';
import { csvStream } from '../../server/csv.js';
import { UPLOADS } from '../../server/uploads/entities/index.js';
import { readFile } from '../../server/uploads/reader/readFile.js';

const SEEDED = { seed: 2027, numRuns: 200, endOnFailure: true };
const read = (entity, file) => readFile(Buffer.from(file), UPLOADS[entity]);
const valuesOf = file => file.rows.map(row => row.values);

// What each cell of one column comes to: its value, or its row's error.
function column(entity, others, key, cells, delimiter = ',') {
  const rows = cells.map(cell => ({ ...others, [key]: cell }));
  const file = read(entity, stringify(rows, { header: true, delimiter }));
  return [...file.rows, ...file.errors]
    .sort((one, other) => one.row - other.row)
    .map(({ values, message }) => message ?? values[key]);
}
const target = {
  rep: 'r@example.com',
  product: 'P1',
  month: '2027-04',
  qty: 1,
};
const prices = (...given) =>
  column('products', { name: 'A' }, 'price', ...given);
const quantities = (...given) => column('targets', target, 'qty', ...given);
const months = cells => column('targets', target, 'month', cells);
const dates = cells => column('dispatches', target, 'date', cells);

test('a price list reads the same however an office saves it', () => {
  const product = fc.record({
    name: fc.constantFrom(
      'Açaí Plus',
      'D’Cold, "forte"',
      'Zinc; 5 µg',
      'Crème',
      'Plain 10',
    ),
    cents: fc.integer({ min: 0, max: 999_999_999 }),
    code: fc.stringMatching(/^0[0-9A-D]{1,6}$/),
  });
  const saving = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    encoding: fc.constantFrom('utf8', 'utf16le', 'utf16be', 'win1252'),
    addBOM: fc.boolean(),
    quoted: fc.boolean(),
    titles: fc.nat(3),
    locale: fc.constantFrom('en-US', 'en-IN', 'de-DE'),
    pad: fc.constantFrom('', ' '),
    order: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
  });
  fc.assert(
    fc.property(
      fc.array(product, { minLength: 1 }),
      saving,
      (products, how) => {
        const locale =
          how.locale === 'de-DE' && how.delimiter !== ';'
            ? 'en-US'
            : how.locale;
        const money = cents =>
          `Rs. ${(cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 })}`;
        const laidOut = cells =>
          how.order.map(at => how.pad + cells[at] + how.pad);
        const text = stringify(
          [
            ...Array(how.titles).fill(['Price list, spring']),
            laidOut(['PRODUCT NAME', 'Rate (Rs.)', 'Item code', 'Division']),
            ...products.flatMap(one => [
              ['', '', '', ''],
              laidOut([one.name, money(one.cents), one.code, 'x']),
            ]),
          ],
          {
            delimiter: how.delimiter,
            record_delimiter: how.lineEnd,
            quoted: how.quoted,
          },
        );
        const addBOM = how.addBOM || how.encoding.startsWith('utf16');
        const file = read(
          'products',
          iconv.encode(text, how.encoding, { addBOM }),
        );
        assert.deepEqual(
          file.rows,
          products.map(({ name, cents, code }, at) => ({
            row: how.titles + 3 + 2 * at,
            values: { name, price: cents / 100, code },
          })),
        );
      },
    ),
    SEEDED,
  );
});

test('text that an export escaped comes back as it was', async () => {
  const text = fc.stringMatching(/^[=+@-]?[a-z]{5}[a-z0-9,;"()=]{0,12}$/);
  const outlet = fc.record(
    { name: text, area: text, notes: text.map(one => `${one}\n${one}`) },
    { noNullPrototype: true },
  );
  await fc.assert(
    fc.asyncProperty(fc.array(outlet, { minLength: 1 }), async rows => {
      const columns = Object.keys(rows[0]).map(key => ({ key }));
      const exported = await textOf(csvStream(columns, rows));
      assert.deepEqual(valuesOf(read('chemists', exported)), rows);
    }),
    SEEDED,
  );
});

test('a date in either order is read rightly or called ambiguous', () => {
  const days = fc.array(fc.nat(730), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(
      days,
      fc.constantFrom('$3/$2/$1', '$2/$3/$1'),
      (offsets, layout) => {
        const meant = offsets.map(offset => addDays('2026-01-01', offset));
        const settled = meant.some(date => date.slice(8) > '12');
        dates(
          meant.map(date => date.replace(/(\d+)-(\d+)-(\d+)/, layout)),
        ).forEach((got, at) => {
          if (settled || meant[at].slice(5, 7) === meant[at].slice(8))
            assert.equal(got, meant[at]);
          else assert.match(got, /ambiguous/);
        });
      },
    ),
    SEEDED,
  );
});

test('any bytes are read or refused, and never crash the reader', () => {
  const noise = fc.oneof(
    fc.uint8Array(),
    fc
      .string({ unit: fc.constantFrom(...'",;\n\r1.-(a\'é ') })
      .map(text => Buffer.from(text)),
  );
  fc.assert(
    fc.property(
      fc.constantFrom('', 'rep,product,month,qty\n'),
      noise,
      (header, rest) => {
        try {
          const { rows } = read(
            'targets',
            Buffer.concat([Buffer.from(header), rest]),
          );
          assert.ok(rows.every(({ values }) => Number.isInteger(values.qty)));
        } catch (error) {
          assert.equal(error.status, 400, error.stack);
        }
      },
    ),
    SEEDED,
  );
});

test('numbers are read as offices write them', () => {
  assert.deepEqual(
    prices([
      '1,23,456.50',
      '₹ 85',
      'Rs.120/-',
      '1 250.5',
      '1,200',
      '1.2505E+03',
    ]),
    [123456.5, 85, 120, 1250.5, 1200, 1250.5],
  );
  assert.deepEqual(
    prices(['12,5', '1.250,50', '1.250'], ';'),
    [12.5, 1250.5, 1250],
  );
  assert.deepEqual(quantities(['1,200', '1,000'], ';'), [1200, 1000]);
  assert.deepEqual(prices(['४५०', '٤٥٠٫٥']), [450, 450.5]);
  assert.deepEqual(
    column('sales', { ...target, kind: 'primary' }, 'qty', [
      '-5',
      '(5)',
      '5-',
      '−5',
    ]),
    [-5, -5, -5, -5],
  );
});

test('a doubtful number is an error that names the cause', () => {
  assert.match(
    prices(['1,250'], ';')[0],
    /ambiguous: it could be 1250 or 1.25/,
  );
  assert.match(prices(['1.250'], '\t')[0], /ambiguous/);
  assert.match(prices(['12,50', '3.5'])[0], /decimal comma/);
  assert.match(prices(['1.25E+05'])[0], /shortened by the spreadsheet/);
  assert.match(prices(['12.345'])[0], /at most 2 decimals/);
  assert.match(prices(['1,2,3'])[0], /is not a number/);
  assert.match(quantities(['2.5'])[0], /whole number/);
  assert.match(quantities(['-1'])[0], /between 0 and/);
});

test('months and dates are read in their usual forms', () => {
  const aprils = [
    '2027-04',
    'Apr-27',
    'April 2027',
    "APR'27",
    '04/2027',
    '202704',
    '2027-04-01',
  ];
  assert.deepEqual(
    months(aprils),
    aprils.map(() => '2027-04'),
  );
  assert.deepEqual(months(['01/04/2027', '01/05/2027']), [
    '2027-04',
    '2027-05',
  ]);
  assert.match(months(['03/04/2027'])[0], /ambiguous/);
  assert.match(months(['27-Apr'])[0], /no clear year/);

  const thirds = [
    '3-Apr-27',
    'April 3rd, 2027',
    '03.04.2027',
    '2027/4/3 09:30',
    '20270403',
  ];
  assert.deepEqual(
    dates(thirds),
    thirds.map(() => '2027-04-03'),
  );
  assert.match(dates(['2027-02-30'])[0], /cannot be read/);
  assert.match(dates(['46480'])[0], /saved as a number/);
  assert.match(
    dates(['03/04/2027', '25/04/2027', '04/25/2027'])[0],
    /ambiguous/,
  );
});

test('phones keep their digits or are refused', () => {
  const phones = column('doctors', { name: 'A', area: 'B' }, 'phone', [
    '0201234567',
    '="0201"',
    "'+91 20",
    'Nil',
    '9.87654E+09',
    '#REF!',
  ]);
  assert.deepEqual(phones.slice(0, 4), [
    '0201234567',
    '0201',
    '+91 20',
    undefined,
  ]);
  assert.match(phones[4], /lost its digits/);
  assert.match(phones[5], /spreadsheet error/);
});

test('totals, repeated headings and unread columns are reported', () => {
  const file = read(
    'targets',
    'Plan 2027-28\nE-mail,Brand,Apr-27,May-27 Qty,Total\nr@x.in,P1,5,-,5\nE-mail,Brand,Apr-27,May-27 Qty,Total\nNorth total,,5,,5\nGrand Total,,5,,5',
  );
  assert.deepEqual(valuesOf(file), [
    { rep: 'r@x.in', product: 'P1', months: { '2027-04': 5 } },
  ]);
  assert.deepEqual(
    [file.passedOver, file.ignored, file.errors],
    [[4, 5, 6], ['Total'], []],
  );
  assert.equal(
    read('products', 'name,price\nTotal,5\nDento Total,6').rows.length,
    2,
  );
});

test('rows whose cells may have shifted or disagree are errors', () => {
  const file = read(
    'products',
    'name,price,pack\nA,1,250.50,10s\nB,5,10s\nC, "1,200", 10s',
  );
  assert.match(file.errors[0].message, /more cells than there are headings/);
  assert.deepEqual(
    valuesOf(file).map(one => one.price),
    [5, 1200],
  );
  assert.match(
    read('products', 'name,Price,Price\nA,5,7').errors[0].message,
    /“Price” and “Price \(2\)”/,
  );
  assert.match(
    read('products', 'name,price\nCafÃ©,5').errors[0].message,
    /damaged character/,
  );
});

test('a file that cannot be understood is refused with the reason', () => {
  const refusals = [
    ['products', '', /is empty/],
    ['products', 'name,PTR,MRP\nA,5,7', /could be “PTR” or “MRP”/],
    ['products', '\0\x01\x02\0\0\0\x09', /not a text file/],
    ['products', 'name,pack\nA,B', /no “Price” column/],
    ['chemists', 'Doctor Name,Area\nA,B', /looks like a list of doctors/],
    ['products', 'name,price\n"A,5\nB,6\n', /Row 2 opens a quotation mark/],
    ['targets', 'rep,product,Apr,May\nr,P,1,2', /“Apr” has no clear year/],
    ['targets', 'rep,product,Apr-27,2027-04\nr,P,1,2', /Two columns/],
    ['targets', 'rep,product,month,qty,Value (lakhs)\n', /another unit/],
  ];
  for (const [entity, file, message] of refusals)
    assert.throws(() => read(entity, file), { status: 400, message });
});
