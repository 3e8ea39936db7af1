import { outletUpload } from '../outlets.js';
import * as cell from '../reader/cells.js';
import { word } from '../reader/text.js';

const stockistType = cell.choice([
  ['stockist', 'Stockist, Distributor, Wholesaler'],
  ['superStockist', 'Super stockist, Super, SS, Super distributor'],
]);

// A doctor or a chemist is read as such, and not offered as a kind of stockist.
function typeCell(label) {
  const { options, read } = stockistType(label);
  return {
    options,
    read: (text, ...more) =>
      ['doctor', 'chemist'].find(type => type === word(text)) ??
      read(text, ...more),
  };
}

export default outletUpload({
  label: 'Stockists',
  types: ['stockist', 'superStockist'],
  nouns: ['stockist', 'stockists', 'distributor', 'wholesaler'],
  own: {
    type: {
      label: 'Type',
      names: ['type, stockist type, outlet type'],
      cell: typeCell,
      help: 'Stockist or Super stockist. A new one is a stockist if blank.',
    },
  },
});
