import assert from 'node:assert/strict';
import _ from 'lodash';
import { REPORTS } from '../../../server/reports/catalogue.js';
import { runAs } from './run.js';

const ROW_KEYS = [
  'repId',
  'date',
  'month',
  'productId',
  'speciality',
  'visitClass',
  'kind',
];
export const HISTORICAL = REPORTS.filter(({ name }) => name !== 'phone-sync');
const NOT_SUMS = ['gap', 'dueValue', 'sharePct', 'marketPct', 'unitPrice'];

const REGISTER_KEYS = {
  'call-register': ['callId'],
  'sample-register': ['doctorId', 'productId'],
  'visit-register': ['doctorId'],
};

const keyIn = name => row =>
  (REGISTER_KEYS[name] ?? ROW_KEYS)
    .filter(key => key in row)
    .map(key => String(row[key]))
    .join();
export const summedKeys = ({ columns }) =>
  columns
    .filter(
      ({ key, type }) =>
        ['number', 'money'].includes(type) && !NOT_SUMS.includes(key),
    )
    .map(({ key }) => key);

// Runs each report that was `reckoned`, and expects those rows and no others.
export async function assertReckoned(client, query, reckoned) {
  for (const [name, expected] of Object.entries(reckoned)) {
    const { rows } = await runAs(client, name, query);
    const keys = Object.keys(Object.values(expected)[0] ?? {});
    const actual = _.mapValues(_.keyBy(rows, keyIn(name)), row =>
      _.pick(row, keys),
    );
    assert.deepEqual(
      { name, query, rows: actual },
      { name, query, rows: expected },
    );
  }
}
