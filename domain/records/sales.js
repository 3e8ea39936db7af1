import * as field from '../values/fields.js';
import { LIMITS } from '../values/limits.js';
import { column, describeRecord, STAGES } from './describe.js';

const { bulkQty, bulkValue } = LIMITS;

export default describeRecord({
  entity: 'sales',
  stage: STAGES.entries,
  deletable: true,

  fields: () => ({
    kind: column('text', field.oneOf('Kind', ['primary', 'secondary'])),
    month: column('text', field.month()),
    productId: column('uuid', field.id('Product')),
    fromOutletId: column('uuid', field.optional(field.id('Seller'))),
    toOutletId: column('uuid', field.optional(field.id('Buyer'))),
    qty: column('int', field.whole('Quantity', -bulkQty, bulkQty)),
    value: column(
      'numeric',
      field.decimal('Value', -bulkValue, bulkValue).nullish(),
    ),
    // It describes the value that is sent with it.
    valueTyped: column(
      'boolean',
      field.orElse(field.flag('Value typed'), false),
      { resetIfLeftOut: true },
    ),
  }),
  serverColumns: {
    source: 'text',
    fromName: 'text',
    toName: 'text',
    territoryId: 'uuid',
  },

  resend: (row, { differs }) => row.source !== 'upload' && differs && row,
});
