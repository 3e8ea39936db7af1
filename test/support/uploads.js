// Sends lines of CSV to an upload, as the admin.
export function uploader(server) {
  const step =
    name =>
    (entity, ...lines) =>
      server.admin.post(`/admin/master/${entity}/${name}`, lines.join('\n'));
  return { preview: step('preview'), commit: step('commit') };
}

// Created, updated and unchanged rows, then the rows with errors.
export const outcome = ({ created, updated, unchanged, errors }) => [
  created,
  updated,
  unchanged,
  errors.map(error => error.row),
];
