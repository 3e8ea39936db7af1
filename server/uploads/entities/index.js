import chemists from './chemists.js';
import dispatches from './dispatches.js';
import doctors from './doctors.js';
import products from './products.js';
import sales from './sales.js';
import stockists from './stockists.js';
import targets from './targets.js';
import territories from './territories.js';
import users from './users.js';

export const UPLOADS = {
  territories,
  doctors,
  chemists,
  stockists,
  products,
  users,
  targets,
  sales,
  dispatches,
};
