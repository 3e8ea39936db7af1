// Sends lines of CSV, or a file's bytes, to an upload as the admin. `with` adds the admin's choices.
export function uploader(server, { mapping, ...choices } = {}) {
  const query = new URLSearchParams({
    ...choices,
    ...(mapping && { mapping: JSON.stringify(mapping) }),
  });
  const step =
    (name, send) =>
    (entity, ...lines) =>
      send(
        `/admin/master/${entity}/${name}?${query}`,
        Buffer.isBuffer(lines[0]) ? lines[0] : lines.join('\n'),
      );
  const post = (...given) => server.admin.post(...given);
  return {
    preview: step('preview', post),
    commit: step('commit', post),
    // Gives {status, body}, for a file that may be refused.
    tryCommit: step('commit', (...given) =>
      server.admin.request('POST', ...given),
    ),
    with: given => uploader(server, given),
  };
}

// Created, updated and unchanged rows, then the rows with errors.
export const outcome = ({ created, updated, unchanged, errors }) => [
  created,
  updated,
  unchanged,
  errors.map(error => error.row),
];
