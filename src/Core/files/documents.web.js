import { CSV_TYPE, forExcel, safeFileName } from './conventions';
import { download } from './download';

const ACCEPT = {
  csv: '.csv,.tsv,.txt,.xls,.xlsx,text/csv',
  image: 'image/*',
  video: 'video/*',
  pdf: '.pdf,application/pdf',
};

// The browser reads the link some time after the click, and never says when.
const LINK_LIFE_MS = 60000;

export async function pickFile({ kinds }) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: kinds.map(kind => ACCEPT[kind]).join(','),
    hidden: true,
  });
  // Safari sends no events to an input that is outside the page.
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const [file] = input.files;
  if (!file) {
    return null;
  }
  return {
    name: file.name,
    size: file.size,
    type: file.type || 'application/octet-stream',
    body: file,
  };
}

function save(name, blob) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), {
    href,
    download: safeFileName(name),
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
  return true;
}

export const saveText = async (name, text) =>
  save(name, new Blob([forExcel(text)], { type: CSV_TYPE }));

export const saveDownload = async ({ name, ...request }) =>
  save(name, await download(request));
