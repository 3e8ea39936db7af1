const ACCENTS = /[\u0300-\u036f]/g;
const NOT_ASCII = /[\u0080-\uffff]/;
const UNSPOKEN = /['\u2018\u2019]/g;
// Everything above the Latin punctuation is kept, so that any script can be searched.
const GAPS = /[^a-z0-9\u00c0-\u1fff\u2070-\uffff]+/g;
const TITLES = ['dr', 'doctor'];
const LEADING_TITLE = /^(dr|doctor) /;

// Text as it is compared: small letters without accents, in words one space apart.
export function fold(text) {
  const plain = NOT_ASCII.test(text)
    ? text.normalize('NFD').replace(ACCENTS, '')
    : text;
  return plain.toLowerCase().replace(UNSPOKEN, '').replace(GAPS, ' ').trim();
}

// The words of a name or a query that tell records apart.
export const wordsOf = text =>
  fold(text)
    .split(' ')
    .filter(word => word && !TITLES.includes(word));

export const digitsOf = phone => (phone ?? '').replace(/\D/g, '');

const keyOf = texts => fold(texts.filter(Boolean).join(' '));

// A plain loop, since it runs for every row at each keystroke, on an engine without a JIT.
export function holdsAll(key, words) {
  for (let index = 0; index < words.length; index += 1) {
    if (key.indexOf(words[index]) < 0) return false;
  }
  return true;
}

// Indexes a list once, and returns `query => items`: those whose texts hold every word typed, in their order.
//   const find = createSearch(products, product => [product.name, product.code]);
export function createSearch(items, textsOf) {
  const keys = items.map(item => keyOf(textsOf(item)));
  return query => {
    const words = wordsOf(query);
    return words.length
      ? items.filter((_, index) => holdsAll(keys[index], words))
      : items;
  };
}

// What an outlet is found by. It starts with the name less its title, so it also sorts by name.
// The database works out the same in key_outlet().
export const outletKey = (outlet, areaName) =>
  keyOf([
    outlet.name,
    outlet.speciality,
    areaName,
    outlet.code,
    digitsOf(outlet.phone),
  ]).replace(LEADING_TITLE, '');

// `areaNameOf(outlet)` gives the name of its route area. Chemists and stockists are found by that word too.
export const createOutletSearch = (outlets, areaNameOf) =>
  createSearch(outlets, outlet => [
    outletKey(outlet, areaNameOf(outlet)),
    outlet.type !== 'doctor' && outlet.type,
  ]);
