// The database and the phone must compare text alike.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { likelyDuplicates } from '../../domain/outlets/duplicates.js';
import {
  createOutletSearch,
  fold,
  matchKey,
  nameKey,
  outletKey,
} from '../../domain/values/search.js';
import { addRep, outletIn } from '../support/company.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.stop);
const { admin } = server;
const namesOf = list => list.map(one => one.name);

test('both fold each character of the living scripts alike', async () => {
  const texts = [
    [0x20, 0x10a0],
    [0x1780, 0x1820],
    [0x1c50, 0x1c80],
    [0x1e00, 0x2100],
    [0x3000, 0x3100],
    [0xabc0, 0xac40],
    [0xfb00, 0xfff0],
  ]
    .flatMap(([from, to]) => range(from, to))
    .map(code => `a${String.fromCodePoint(code)}b`);
  const rows =
    await server.sql`select text, fold(text) from unnest(${texts}::text[]) text`;
  assert.equal(rows.length, texts.length);
  assert.deepEqual(
    rows.filter(row => row.fold !== fold(row.text)),
    [],
  );
});

test('both find a name however it is typed, and sort alike', async () => {
  const rep = await addRep(server);
  const cases = [
    [{ name: 'Dr. Işıl' }, 'IŞIL', 'isil', 'İşil'],
    [{ name: 'د. أمينة' }, 'امينة', 'دكتورة أَمِينه'],
    [{ name: 'लक्ष्मी' }, 'लक्\u200dष्मी'],
    [{ name: 'രാമൻ' }, 'രാമന്\u200d'],
    [{ name: 'Ward २७' }, '27', '٢٧'],
    [{ name: 'Prof. Dr. Søren Groß' }, 'SOREN GROSS'],
    [{ name: 'Νίκος' }, 'ΝΙΚΟΣ'],
    [
      { name: 'Zoya', phone: '9800000003' },
      '+91 98000 00003',
      '\u202a+919800000003\u202c',
      '098000-00003',
      '91 9800000003',
      'zoya +91 980',
    ],
    [{ name: 'Émile', phone: '٠٥٠ ١٢٣ ٤٥٦٧' }, '+971 50 123 4567'],
    [
      {
        name: 'de Souza',
        hospital: 'St. Mary’s',
        address: 'Kiln Lane',
        qualification: 'DGO',
        registrationNo: '2015-03-112345',
        email: 'ds@clinic.example',
      },
      'marys kiln dgo',
      '2015-03-112345',
      'ds@clinic.example',
    ],
    [{ name: 'Omega', type: 'superStockist' }, 'super stockist'],
  ];
  await rep.pushOk({
    outlets: cases.map(([fields]) => outletIn(rep.areas.hq, fields)),
  });
  const list = async q =>
    (await admin.get(`/outlets?${new URLSearchParams({ q })}`)).rows;
  const all = await list('');
  const find = createOutletSearch(all, outlet => outlet.areaName);
  for (const [{ name }, ...queries] of [
    ...cases,
    [rep.outlets.chemist, 'chemist'],
  ]) {
    for (const query of queries) {
      assert.deepEqual(namesOf(await list(query)), [name], query);
      assert.deepEqual(namesOf(find(query)), [name], query);
    }
  }
  for (const outlet of all)
    assert.equal(outlet.searchKey, outletKey(outlet, outlet.areaName));
  assert.deepEqual(all, sortBy(all, 'searchKey'));
  const expected = ['de Souza', 'Émile', 'Dr. Işıl', 'Zoya'];
  assert.deepEqual(
    namesOf(all).filter(name => expected.includes(name)),
    expected,
  );
});

test('a key ignores titles, spacing and punctuation, but not a decimal point', () => {
  assert.equal(nameKey('Prof. Dr. A.K. Rao'), nameKey('AK RAO'));
  assert.equal(nameKey('M/s. Sai Medicals'), nameKey('Sai Medicals'));
  assert.notEqual(nameKey('M. S. Rao'), nameKey('Rao'));
  assert.notEqual(matchKey('Cardiol 2.5'), matchKey('Cardiol 25'));
  assert.notEqual(matchKey('?'), matchKey('*'));
  const stored = [{ id: 1, name: 'Dr. Ram Kumar' }];
  assert.equal(likelyDuplicates({ name: 'RAMKUMAR' }, stored).length, 1);
});
