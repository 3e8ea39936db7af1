import { outletUpload } from '../outlets.js';

export default outletUpload({
  label: 'Chemists',
  types: ['chemist'],
  nouns: ['chemist', 'chemists', 'pharmacy', 'retailer', 'shop', 'store'],
});
