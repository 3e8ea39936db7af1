export const CSV_TYPE = 'text/csv';

// A download is given up after this long without a byte.
export const STALL_MS = 60000;

const BYTE_ORDER_MARK = '\uFEFF';

// Without the mark, Excel reads UTF-8 as the computer's own code page.
export const forExcel = text =>
  text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;

export const safeFileName = name => name.replace(/[\\/:*?"<>|\r\n]+/g, '-');

export const interrupted = cause =>
  new Error('The download stopped. Check the connection and try again.', {
    cause,
  });

function serverMessage(body) {
  try {
    return JSON.parse(body).message;
  } catch {
    return undefined;
  }
}

// `status` lets the caller renew an expired session and try again.
export const refused = (status, body) =>
  Object.assign(
    new Error(
      serverMessage(body) ?? `The server refused the download (${status}).`,
    ),
    { status },
  );

// A Wi-Fi sign-in page answers 200 to any address.
export function rejectWebPage(contentType = '') {
  if (contentType.includes('text/html')) {
    throw new Error(
      'The network sent a web page instead of the file. Sign in to the Wi-Fi and try again.',
    );
  }
}
