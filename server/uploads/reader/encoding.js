// Turns a text file's bytes into text. A file does not name its code page, and detectors guess
// wrongly on short lists of names, so the admin is asked whenever Windows-1252 reads strangely.
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { LIMITS } from '../../../domain/values/limits.js';
import { invalid } from '../../errors.js';
import { quoted } from '../faults.js';

const WESTERN = 'windows-1252';

export const CODE_PAGES = {
  [WESTERN]: 'Western European',
  'windows-1254': 'Turkish',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1256': 'Arabic',
  'windows-1255': 'Hebrew',
  'windows-1257': 'Baltic',
  'windows-1258': 'Vietnamese',
  'windows-874': 'Thai',
  gb18030: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
  macintosh: 'Mac',
  cp850: 'MS-DOS',
  'utf-8': 'UTF-8',
};

const DETECTION = {
  includeEncodings: ['utf-8', 'utf-16', 'utf-16le', 'utf-16be', WESTERN],
  maxBytes: LIMITS.uploadBytes,
};
const SAMPLE_BYTES = 30;

// The accented letters of French, Spanish and Portuguese, Italian and Catalan, German and the
// Nordic languages. A Western word keeps to one of these.
const WESTERN_WORD = new RegExp(
  `^(${['àâæçéèêëîïôœùûü', 'áàâãçéêíñóôõúü', 'àçèéìíïòóùúü', 'äéöüß', 'åäæéöøü'].map(letters => `[a-zµªº${letters}]+`).join('|')})$`,
  'i',
);
// What the letters of other code pages come to in Windows-1252.
const STRANGE = new RegExp(
  [
    '[À-ÿ]{3}',
    '[\\uFFFD\\x81\\x8D\\x8F\\x90\\x9Dƒˆ˜¤¨¯¸]',
    '[a-zA-Z][‚„†‡‰‹›¡¢£¥¦§«¬±³¶¹»¼¾¿ªº]+[a-zà-ÿ]',
    '[a-z]{3}[‚‡³¹¿]|[a-z][ŠŒŽŸ]|[a-z][‚„]',
    '(?<![\\w.])[ªº£¥¼][a-z]{2}',
    '[a-zA-Z][–—][a-z]',
    '[a-z]{3}’(a|as|n|nez|guez|rez)\\b',
    '[a-z][À-ÖØ-Þ][a-z]',
    'iæ(?![a-z])|õ(?!e)|ã[b-df-hj-np-rt-z]|ç[b-df-hj-np-tv-z]|[èìòùÈ][aeiou]',
  ].join('|'),
);

function firstStrange(text) {
  const at = text.search(STRANGE);
  if (at >= 0) return at;
  for (const { 0: word, index } of text.matchAll(/\p{L}+/gu)) {
    if (!WESTERN_WORD.test(word)) return index;
  }
  return -1;
}

// The cell around a place in a Windows-1252 text, as each code page would read its bytes.
function readingsAt(bytes, text, at) {
  const before = text.slice(Math.max(0, at - SAMPLE_BYTES), at);
  const after = text.slice(at, at + SAMPLE_BYTES);
  const cell = bytes.subarray(
    at - before.split(/[,;\t"\r\n]/).at(-1).length,
    at + after.split(/[,;\t"\r\n]/)[0].length,
  );
  return Object.entries(CODE_PAGES).map(([value, label]) => ({
    value,
    label,
    sample: iconv.decode(cell, value).normalize(),
  }));
}

// Gives the `text` and, where the code page matters, the `encoding` used and the `encodings` on offer.
export function decode(bytes, chosen) {
  const detected = chardet.detect(bytes, DETECTION).encoding?.toLowerCase();
  const encoding = chosen ?? detected ?? WESTERN;
  if (!detected && bytes.includes(0))
    throw invalid('This is not a text file. Upload a workbook or a CSV file.');
  const text = iconv.decode(bytes, encoding);
  if (detected && detected !== WESTERN) return { text };

  const western = iconv.decode(bytes, WESTERN);
  const accented = western.search(/[^\0-~]/);
  if (accented < 0) return { text };
  const strange = firstStrange(western);
  const at = strange < 0 ? accented : strange;
  const encodings = readingsAt(bytes, western, at);
  if (chosen || strange < 0) return { text, encoding, encodings };
  throw invalid(
    `The file seems to be saved in another code page, since it reads ${quoted(encodings[0].sample)}. Choose its code page, or save it as a workbook or as CSV UTF-8.`,
    { source: { encodings } },
  );
}
