// Phones lay a table out with the page; only browsers can pin a part of it.
export default { top: null, left: null };
