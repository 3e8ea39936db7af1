// The zero of each script whose digits a keyboard may give. Its other nine follow it in Unicode.
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6,
  0xd66, 0xde6, 0xe50, 0xed0, 0xf20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1c50,
  0xabf0, 0xff10,
];
// The Arabic and the full-width decimal and thousands marks.
const MARKS = { '\u066b': '.', '\u066c': ',', '\uff0e': '.', '\uff0c': ',' };

// ४५० and ٤٥٠ become 450. Everything else stays.
export const latinDigits = text =>
  text.replace(/[\u0660-\uff19]/g, character => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find(first => first <= code && code < first + 10);
    return zero ? String(code - zero) : (MARKS[character] ?? character);
  });
