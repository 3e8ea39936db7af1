// How text is compared in searches, duplicate checks, uploads and sorting.
// The database has fold() and key_outlet() too, and test/server/folding.test.js holds the two equal.
import sortBy from 'lodash/sortBy.js';
import { latinDigits } from './digits.js';

const NOT_ASCII = /[\u0080-\uffff]/;
const APOSTROPHES = /['`\u00b4\u02bb\u02bc\u2018\u2019]/g;
// Accents, Hebrew and Arabic vowel signs, the nukta, and invisible characters.
const IGNORED =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0610-\u061a\u064b-\u065f\u0670\u093c\u09bc\u0a3c\u0abc\u0b3c\u0cbc\ufe00-\ufe0f\u00ad\u061c\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Letters that keyboards and habits spell in more than one way.
const VARIANTS = {
  ı: 'i',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ħ: 'h',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  // Arabic alef, yeh, kaf and heh.
  '\u0671': '\u0627',
  '\u0649': '\u064a',
  '\u06cc': '\u064a',
  '\u06a9': '\u0643',
  '\u0629': '\u0647',
  '\u06c1': '\u0647',
  '\u06d5': '\u0647',
  // Devanagari's two nasal signs.
  '\u0901': '\u0902',
  // Bengali and Malayalam letters that older keyboards type with a joiner.
  '\u09ce': '\u09a4\u09cd',
  '\u0d7a': '\u0d23\u0d4d',
  '\u0d7b': '\u0d28\u0d4d',
  '\u0d7c': '\u0d30\u0d4d',
  '\u0d7d': '\u0d32\u0d4d',
  '\u0d7e': '\u0d33\u0d4d',
  '\u0d7f': '\u0d15\u0d4d',
  // Other scripts' commas and full stops.
  '\u060c': ' ',
  '\u06d4': ' ',
  '\u0964': ' ',
  '\u0970': ' ',
  '\u3001': ' ',
  '\u3002': ' ',
};
const VARIANT = new RegExp(`[${Object.keys(VARIANTS).join('')}]`, 'g');
// Everything above the Latin punctuation is kept, so that any script can be searched.
const GAPS = /[^a-z0-9\u00c0-\u1fff\u2070-\uffff]+/g;

// The first half of `fold`, for codes and product names, whose punctuation counts.
export const plainLetters = text =>
  latinDigits(text.normalize('NFKD').toLowerCase())
    .replace(IGNORED, '')
    .replace(VARIANT, letter => VARIANTS[letter]);

// Text as it is compared: small letters without accents, in words one space apart.
export function fold(text) {
  const joined = text.replace(APOSTROPHES, '');
  return (NOT_ASCII.test(joined) ? plainLetters(joined) : joined.toLowerCase())
    .replace(GAPS, ' ')
    .trim();
}

// As they are once folded.
const TITLE =
  'dr|doctor|prof|mr|mrs|smt|डॉ|डा|डॉक्टर|د|دكتور|دكتوره|الدكتور|الدكتوره';
const TITLES = TITLE.split('|');
const LEADING_TITLES = new RegExp(`^((${TITLE}) )+`);
const MESSRS = /^\s*m\/s\b/i;

// A name as lists are sorted by it.
export const sortKey = name => fold(name).replace(LEADING_TITLES, '');

// Sorts by name, after any other `keys`.
export const sortByName = (list, ...keys) =>
  sortBy(list, [...keys, item => sortKey(item.name)]);

// A space between digits stays, since 2.5 is not 25.
const closedUp = words => words.replace(/(\d )(?=\d)| /g, '$1');

// Equal for texts that differ only in spacing or in what `fold` ignores.
export const matchKey = text => closedUp(fold(text)) || text.trim();

// The same for the name of a person or a firm, whose title means nothing either.
export const nameKey = name =>
  closedUp(sortKey(name.replace(MESSRS, ''))) || name.trim();

// The words of a name that tell records apart.
export const wordsOf = text =>
  fold(text)
    .split(' ')
    .filter(word => word && !TITLES.includes(word));

export const digitsOf = phone => latinDigits(phone ?? '').replace(/\D/g, '');

const NATIONAL_DIGITS = 10;
// No country's calling code is the start of another's.
const COUNTRY_CODE =
  /^(00)?([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{1,3})/;

// A phone number without its country code or trunk prefix.
export function nationalDigits(phone) {
  const digits = digitsOf(phone);
  const isInternational = /^[\s(]*\+/.test(phone) || digits.startsWith('00');
  return (isInternational ? digits.replace(COUNTRY_CODE, '') : digits)
    .replace(/^0/, '')
    .slice(-NATIONAL_DIGITS);
}

const TYPED_PHONE = /(^|\s)(\(?\+\d[\d\s()-]*|\(?\d[\d\s()-]{9,})/g;

// The groups stay apart, since what looks like a phone number may be a code.
function withoutPrefix(phone) {
  let extra = digitsOf(phone).length - nationalDigits(phone).length;
  return phone.replace(/\d/g, digit => (extra-- > 0 ? '' : digit));
}

// The words that a key must hold to be found by `query`.
export const queryWords = query =>
  wordsOf(
    latinDigits(query).replace(IGNORED, '').replace(TYPED_PHONE, withoutPrefix),
  );

const keyOf = texts => fold(texts.filter(Boolean).join(' '));

// A plain loop, since it runs for every row at each keystroke, on an engine without a JIT.
export function holdsAll(key, words) {
  for (let index = 0; index < words.length; index += 1) {
    if (key.indexOf(words[index]) < 0) return false;
  }
  return true;
}

const searchBy = (items, keys) => query => {
  const words = queryWords(query);
  return words.length
    ? items.filter((_, index) => holdsAll(keys[index], words))
    : items;
};

// Indexes a list once, and returns `query => items`: those whose texts hold every word typed, in their order.
//   const find = createSearch(products, product => [product.name, product.code]);
export const createSearch = (items, textsOf) =>
  searchBy(
    items,
    items.map(item => keyOf(textsOf(item))),
  );

// What an outlet is found and sorted by. Two spaces end the name, so that Anil comes before Anil Kumar.
export const outletKey = (outlet, areaName) =>
  `${sortKey(outlet.name)}  ${keyOf([
    outlet.speciality,
    areaName,
    outlet.code,
    digitsOf(outlet.phone),
    outlet.type !== 'doctor' && outlet.type,
    outlet.hospital,
    outlet.address,
    outlet.qualification,
    outlet.registrationNo,
    outlet.email,
  ])}`;

// `areaNameOf(outlet)` gives the name of its route area.
export const createOutletSearch = (outlets, areaNameOf) =>
  searchBy(
    outlets,
    outlets.map(outlet => outletKey(outlet, areaNameOf(outlet))),
  );
