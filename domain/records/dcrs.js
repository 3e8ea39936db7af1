// A day's report.
import pick from 'lodash/pick.js';
import * as field from '../values/fields.js';
import { LIMITS } from '../values/limits.js';
import {
  areaIds,
  column,
  describeRecord,
  idList,
  orNull,
  STAGES,
} from './describe.js';

const isClosed = day => day.state === 'closed';

export const closeFields = () => ({
  km: field.typed(field.decimal('Kilometres', 0, LIMITS.km)),
  remarks: field.optional(field.text('Remarks')),
  nightAreaId: orNull(field.id('Night away')),
});

export default describeRecord({
  entity: 'dcrs',
  stage: STAGES.days,
  // A close names the day's unlock count instead.
  hasRevisions: false,
  affectsPay: true,
  initial: { state: 'open' },

  fields: () => ({
    date: column('date', field.date()),
    state: column('text', field.oneOf('State', ['open', 'closed'])),
    km: column('numeric', closeFields().km.nullish()),
    remarks: column('text', closeFields().remarks),
    nightAreaId: column('uuid', closeFields().nightAreaId),
    closedAt: column('timestamptz', field.instant('Closing time').nullish()),
    unlockCount: column(
      'int',
      field.orElse(field.whole('Unlock count', 0, 1_000_000), 0),
    ),
    areaIds: column('uuid[]', areaIds().nullish()),
    plannedOutletIds: column(
      'uuid[]',
      idList('Planned calls', 5_000).nullish(),
    ),
  }),
  serverColumns: {
    callCount: 'int',
    late: 'boolean',
    suggestedKm: 'numeric',
    startAreaId: 'uuid',
    closedAs: 'text',
    paidAreaIds: 'uuid[]',
    category: 'text',
  },

  toSend: (day, changed) =>
    isClosed(day)
      ? day
      : { ...pick(day, ['id', 'date', ...changed]), state: 'open' },
  undoIfRefused: day => isClosed(day) && { state: 'open', closedAt: null },

  // An unlocked day that still has a pay category is paid by its last close, so that close is sent again.
  resend: (row, { restored }) =>
    isClosed(row) || row.category
      ? restored?.closedAt !== row.closedAt && { ...row, state: 'closed' }
      : !restored && { ...row, state: 'open' },
  replacesUnsent: (lost, unsent) => isClosed(lost) && !isClosed(unsent),
});
