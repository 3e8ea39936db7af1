import { DIRECTORY, mutation, query } from './endpoints.js';

export const listUploads = query(api => api.get('/admin/master'));

const send =
  step =>
  (api, entity, file, { sheet, encoding, ...mapping }, onProgress) =>
    api.upload(`/admin/master/${entity}/${step}`, file, {
      params: {
        fileName: file.name,
        sheet,
        encoding,
        mapping: JSON.stringify(mapping),
      },
      onProgress,
    });

export const previewFile = send('preview');
export const commitFile = mutation(send('commit'), [DIRECTORY]);

export const saveTemplate = (api, files, entity) =>
  api.authorized(headers =>
    files.saveDownload({
      name: `${entity}.csv`,
      url: api.urlOf(`/admin/master/${entity}/template`),
      headers,
    }),
  );
