import * as z from 'zod';
import * as field from '../values/fields.js';
import { LIMITS } from '../values/limits.js';
import { column, describeRecord, idList, orNull, STAGES } from './describe.js';

const { orElse } = field;

// A field with `onlyIfMet` is blanked on a call that was not met.
const lines = (label, lineKey, shape) =>
  column(
    'jsonb',
    orElse(field.list(label, z.object(shape), LIMITS.linesPerCall), []),
    { lineKey, onlyIfMet: true },
  );
const productLine = () => ({
  productId: field.id('Product'),
  qty: field.whole('Quantity', 1, LIMITS.callQty),
});
const lineCount = call =>
  call.samples.length +
  call.orders.length +
  call.rcpa.length +
  call.detailViews.length;

export default describeRecord({
  entity: 'calls',
  stage: STAGES.days,
  partOf: 'dcrs',
  deletable: true,
  affectsPay: true,
  draftPrefix: 'call:',

  fields: () => ({
    dcrId: column('uuid', field.id('Day')),
    outletId: column('uuid', field.id('Outlet')),
    time: column('timestamptz', field.instant('Time')),
    outcome: column(
      'text',
      orElse(field.oneOf('Outcome', ['met', 'notMet']), 'met'),
    ),
    reason: column('text', orNull(field.name('Reason')), { blank: null }),
    jointWithManager: column(
      'boolean',
      orElse(field.flag('Joint with manager'), false),
    ),
    notes: column('text', orNull(field.text('Notes'))),
    nextObjective: column('text', orNull(field.text('Next objective'))),
    stockistId: column('uuid', orNull(field.id('Stockist'))),
    productsDetailed: column(
      'uuid[]',
      orElse(idList('Products detailed', LIMITS.linesPerCall), []),
      { onlyIfMet: true },
    ),
    samples: lines('Samples', ['productId'], productLine()),
    overLimitReason: column(
      'text',
      orNull(field.text('Reason for passing the limit')),
      { onlyIfMet: true, blank: null },
    ),
    orders: lines('The order', ['productId'], productLine()),
    rcpa: lines('The audit', ['doctorId', 'ownProductId', 'competitorName'], {
      doctorId: field.id('Doctor'),
      ownProductId: field.id('Own product'),
      ownQty: field.whole('Own quantity', 0, LIMITS.callQty),
      competitorName: orElse(field.text('Competitor', LIMITS.nameLength), ''),
      competitorQty: orElse(
        field.whole('Competitor quantity', 0, LIMITS.callQty),
        0,
      ),
    }),
    detailViews: lines('Detailing', ['assetId'], {
      assetId: field.id('Asset'),
      seconds: field.whole('Seconds', 0, 86_400),
    }),
  }),
  serverColumns: {
    date: 'date',
    recordedAt: 'timestamptz',
    // Null until the call is edited, which moves `recordedAt` on.
    firstRecordedAt: 'timestamptz',
    outletType: 'text',
    outletName: 'text',
    routeAreaId: 'uuid',
    territoryId: 'uuid',
    speciality: 'text',
    visitClass: 'text',
    category: 'text',
    distanceKm: 'numeric',
    deviation: 'boolean',
    orderValue: 'numeric',
  },

  refine: schema =>
    schema
      .refine(
        call => lineCount(call) <= LIMITS.linesPerCall,
        `A call can have at most ${LIMITS.linesPerCall} lines`,
      )
      .refine(call => call.outcome === 'met' || call.reason, {
        path: ['reason'],
        error: 'Say why the outlet was not met',
      })
      .refine(
        call =>
          call.outcome === 'met' ||
          !(lineCount(call) || call.productsDetailed.length),
        'A call that was not met cannot have products, samples, orders or an audit',
      )
      .refine(
        call =>
          call.rcpa.every(line => line.competitorName || !line.competitorQty),
        {
          path: ['rcpa'],
          error: 'Name each competitor that has a quantity',
        },
      ),
});
