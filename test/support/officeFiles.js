// A made-up company's lists, kept as untidily as an office keeps them.
import times from 'lodash/times.js';
import { workbookOf } from './workbooks.js';

const TERRITORIES = 120;
const AREAS = [
  ['Bazaar', 'Local', 0],
  ['Mill Road', 'Ex-HQ', 24.5],
  ['Ghat', 'OS', 110],
];
const SYLLABLES = 'ka ri mo ta ne su la vi do pa'.split(' ');

// A different name for each number.
const nameFor = number =>
  String(number + 1000)
    .replace(/\d/g, digit => SYLLABLES[digit])
    .replace(/./, first => first.toUpperCase());
const townOf = number => `${nameFor(number % TERRITORIES)}pur`;
const areaOf = number =>
  AREAS[Math.floor(number / TERRITORIES) % AREAS.length][0];
const csvOf = (rows, separator, encoding) =>
  Buffer.from(
    `\uFEFF${rows.map(row => row.join(separator)).join('\r\n')}`,
    encoding,
  );

const routes = () => [
  ['Route list 2026-27'],
  [],
  ['Sl No', 'Territory Name', 'Patch', 'Territory Type', 'Kms'],
  ...times(TERRITORIES).flatMap(at =>
    AREAS.map((area, stop) => [
      at * AREAS.length + stop + 1,
      townOf(at),
      ...area,
    ]),
  ),
];

const doctors = () => [
  [
    'Doctor Name',
    'Surname',
    'Territory',
    'Patch',
    'Speciality',
    'Category',
    'Mobile No',
  ],
  ...times(14_000, at => [
    `${at % 2 ? 'Dr' : 'DR. '} ${nameFor(at % 97)}`,
    nameFor(at + 100),
    at % 7 ? townOf(at) : ` ${townOf(at).toUpperCase()}`,
    areaOf(at),
    at % 3 ? 'Cardiology' : 'ENT',
    at % 11 ? 'B' : 'Super Core',
    9_700_000_000 + at,
  ]),
];

const shops = (kind, count, trade) => [
  [`${kind} Name`, 'Territory', 'Beat', 'Remarks'],
  ...times(count, at => [
    `M/s ${nameFor(at)} ${trade} `,
    townOf(at).toLowerCase(),
    areaOf(at),
    '-',
  ]),
];

const prices = () => [
  ['Item Code', 'Item Name', 'Packing', 'MRP', 'PTR', 'PTS'],
  ...times(12, at => [`P${at}`, `${nameFor(at)}x`, '10 tablets', 100, 80, 72]),
];

function staff() {
  const person = (at, designation, managerAt, town) => [
    `E${at}`,
    `${nameFor(at)}  ${nameFor(at + 500)}`,
    `Staff${at}@Example.com `,
    9_800_000_000 + at,
    designation,
    managerAt ? `e${managerAt}` : 'NA',
    town,
    at % 2 ? '15-Jun-2026' : '25/04/2025',
  ];
  return [
    ['Field staff'],
    [
      'Emp Code',
      'Employee Name',
      'Email ID',
      'Mobile',
      'Designation',
      'Reporting To',
      'HQ',
      'DOJ',
    ],
    ...times(TERRITORIES, at =>
      person(
        at,
        at % 9 ? 'M.R.' : 'Field Officer',
        120 + (at % 16),
        townOf(at),
      ),
    ),
    ...times(16, at =>
      person(120 + at, 'Area Manager', 136 + (at % 3), townOf(at)),
    ),
    ...times(3, at => person(136 + at, 'RSM', 139, 'Head office')),
    person(139, 'Sales Head', null, 'Head office'),
  ];
}

// 120 territories, 20,000 outlets, 12 products and 140 people.
export const officeFiles = () => ({
  'Routes.xlsx': workbookOf({ Sheet1: routes() }),
  'Doctors.xlsx': workbookOf({ Sheet1: doctors() }),
  'Chemists.csv': csvOf(shops('Chemist', 5_760, 'Medicals'), ';', 'utf8'),
  'Stockists.csv': csvOf(shops('Stockist', 240, 'Agency'), '\t', 'utf16le'),
  'Prices.csv': csvOf(prices(), ',', 'utf8'),
  'Staff.xlsx': workbookOf({ Sheet1: staff() }),
});
