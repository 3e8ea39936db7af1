import _ from 'lodash';

export const reportPath = (name, query = {}) =>
  `/admin/reports/${name}?${new URLSearchParams(query)}`;

export const runAs = (client, name, query) =>
  client.get(reportPath(name, query));

// What must stay put in a finished month. A namesake's address is today's, and a manager loses it with the outlet.
export async function lastingPartOf(client, name, query) {
  const { rows, totals } = await runAs(client, name, query);
  const isPlace = (value, key) => key.endsWith('Place');
  return { name, query, rows: rows.map(row => _.omitBy(row, isPlace)), totals };
}
