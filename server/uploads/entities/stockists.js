import { outletUpload } from '../outlets.js';
import * as cell from '../reader/cells.js';

export default outletUpload({
  label: 'Stockists',
  types: ['stockist', 'superStockist'],
  nouns: ['stockist', 'stockists', 'distributor', 'wholesaler'],
  own: {
    type: {
      label: 'Type',
      names: ['type, stockist type, outlet type'],
      cell: cell.choice([
        ['stockist', 'Stockist, Distributor, Wholesaler'],
        ['superStockist', 'Super stockist, Super, SS, Super distributor'],
      ]),
      help: 'Stockist or Super stockist. A new one is a stockist if blank.',
    },
  },
});
