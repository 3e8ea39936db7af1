const ACCENTS = /[\u0300-\u036f]/g;
const NOT_ASCII = /[\u0080-\uffff]/;
const UNSPOKEN = /['\u2018\u2019]/g;
// Everything above the Latin punctuation is kept, so that any script can be searched.
const GAPS = /[^a-z0-9\u00c0-\u1fff\u2070-\uffff]+/g;
const TITLES = ['dr', 'doctor'];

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

// Indexes a list once, and returns `query => items`: those whose texts hold every word typed, in their order.
//   const find = createSearch(products, product => [product.name, product.code]);
export function createSearch(items, textsOf) {
  const keys = items.map(item => fold(textsOf(item).filter(Boolean).join(' ')));
  return query => {
    const words = wordsOf(query);
    if (words.length === 0) {
      return items;
    }
    // Plain loops: this runs at each keystroke, on an engine without a JIT.
    const found = [];
    for (let index = 0; index < keys.length; index += 1) {
      const key = keys[index];
      let held = 0;
      while (held < words.length && key.indexOf(words[held]) >= 0) {
        held += 1;
      }
      if (held === words.length) {
        found.push(items[index]);
      }
    }
    return found;
  };
}

// `areaNameOf(outlet)` gives the name of its route area.
export const createOutletSearch = (outlets, areaNameOf) =>
  createSearch(outlets, outlet => [
    outlet.name,
    outlet.speciality,
    areaNameOf(outlet),
    outlet.code,
    digitsOf(outlet.phone),
  ]);
