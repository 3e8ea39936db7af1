import { isStockist } from '../outlets/outlets.js';

// What is wrong with a sale's seller and buyer, either of which may be unnamed; null if nothing is.
export function saleFault(kind, seller, buyer) {
  if (kind === 'primary') {
    if (seller)
      return 'A primary sale comes from the company, so it has no seller';
    return buyer && !isStockist(buyer.type)
      ? `A primary sale goes to a stockist, which ${buyer.name} is not`
      : null;
  }
  if (seller && !isStockist(seller.type))
    return `A secondary sale comes from a stockist, which ${seller.name} is not`;
  return buyer && buyer.type !== 'chemist'
    ? `A secondary sale goes to a chemist, which ${buyer.name} is not`
    : null;
}
