const NAMES_SHOWN = 3;

// “A, B, C and 4 more”.
export default function firstFew(names) {
  const more = names.length - NAMES_SHOWN;
  return `${names.slice(0, NAMES_SHOWN).join(', ')}${more > 0 ? ` and ${more} more` : ''}`;
}
