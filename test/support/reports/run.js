export const reportPath = (name, query = {}) =>
  `/admin/reports/${name}?${new URLSearchParams(query)}`;

export const runAs = (client, name, query) =>
  client.get(reportPath(name, query));
