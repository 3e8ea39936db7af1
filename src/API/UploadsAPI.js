export const listUploads = api => api.get('/admin/master');

// `step` is 'preview' or 'commit'.
export const sendFile = (api, entity, step, file, onProgress) =>
  api.upload(`/admin/master/${entity}/${step}`, file, { onProgress });

export const saveTemplate = (api, files, entity) =>
  api.authorized(headers =>
    files.saveDownload({
      name: `${entity}.csv`,
      url: api.urlOf(`/admin/master/${entity}/template`),
      headers,
    }),
  );
