// What a rep entered in each kind of record, as {label: words}, so that two versions can be compared.
import isNil from 'lodash/isNil.js';
import lowerCase from 'lodash/lowerCase.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import upperFirst from 'lodash/upperFirst.js';
import { addedFields } from '../../../domain/records/firstFields.js';
import { RECORDS } from '../../../domain/records/index.js';
import { productLabel } from '../../../domain/values/labels.js';
import { OUTLET_TYPE_LABELS } from '../../../domain/outlets/outlets.js';
import { duration } from '../Detailing/words';
import { planName } from '../Day/words';
import { leaveDates } from '../Leave/describeLeave';
import { sittingsOf } from '../Territory/words';

const linesOf = (list, describe) => list?.map(describe).join('\n');
const nameIn = (byId, id) => id && (byId[id]?.name ?? 'No longer listed');
const areaNames = (ids, { areas }) =>
  ids.map(id => nameIn(areas, id)).join(', ');

function describeCall(call, { format, products, outlets }) {
  const product = id => productLabel(products, id);
  const quantity = line =>
    `${product(line.productId)} × ${format.number(line.qty)}`;
  const audited = line =>
    `${line.doctorName}: ${product(line.ownProductId)} ${line.ownQty}` +
    (line.competitorName && `, ${line.competitorName} ${line.competitorQty}`);
  const seconds = call.detailViews.reduce((sum, view) => sum + view.seconds, 0);
  return {
    Outlet: call.outletName,
    Time: format.time(call.time),
    Outcome: call.outcome === 'met' ? 'Met' : `Not met: ${call.reason}`,
    'Joint with manager': call.jointWithManager ? 'Yes' : 'No',
    'Products detailed': linesOf(call.productsDetailed, product),
    'E-detailing': seconds && duration(seconds),
    Samples: linesOf(call.samples, quantity),
    Order: linesOf(call.orders, quantity),
    'Supplied by': nameIn(outlets, call.stockistId),
    Audit: linesOf(call.rcpa, audited),
    Notes: call.notes,
    'Next objective': call.nextObjective,
  };
}

const DESCRIBERS = {
  calls: describeCall,
  outlets: (outlet, { areas, format, outlets, products }) => ({
    Name: outlet.name,
    Type: OUTLET_TYPE_LABELS[outlet.type],
    Area: nameIn(areas, outlet.routeAreaId),
    Speciality: outlet.speciality,
    'Visit class': outlet.visitClass,
    Phone: outlet.phone,
    Notes: outlet.notes,
    Birthday: outlet.birthday && format.birthday(outlet.birthday),
    'When to visit': sittingsOf(outlet),
    'Focus products': linesOf(outlet.focusProductIds, id =>
      productLabel(products, id),
    ),
    'Also sits in': linesOf(outlet.otherAreaIds, id => nameIn(areas, id)),
    'Usual chemists': linesOf(outlet.chemistIds, id => nameIn(outlets, id)),
    Retired: outlet.retired ? outlet.retiredReason || 'Yes' : 'No',
  }),
  dcrs: (day, { format }) => ({
    Kilometres: format.number(day.km),
    Remarks: day.remarks,
  }),
  tourPlans: (plan, known) => ({
    'Sent for approval': plan.state === 'draft' ? 'No' : 'Yes',
    ...Object.fromEntries(
      plan.days.map(day => [
        known.format.day(day.date),
        [planName({ plan: day }), areaNames(day.routeAreaIds, known)]
          .filter(Boolean)
          .join(': '),
      ]),
    ),
  }),
  dayRevisions: (revision, known) => ({
    Areas: areaNames(revision.routeAreaIds, known),
  }),
  dayTemplates: (template, known) => ({
    Areas: areaNames(template.routeAreaIds, known),
  }),
  leaves: (leave, { format }) => ({
    Dates: leaveDates(leave, format),
    Reason: leave.reason,
  }),
  expenses: (line, { format }) => ({
    Date: format.date(line.date),
    Amount: format.money(line.amount),
    Note: line.note,
  }),
  sales: (sale, { format }) => ({
    Units: format.number(sale.qty),
    Value: format.money(sale.value),
  }),
  statements: ({ total }, { format }) => ({ Total: format.money(total) }),
  unlockRequests: ({ reason }) => ({ Reason: reason }),
};

// A field that was added since the first release is shown by its name, if it has one of these types.
const WORDS_BY_TYPE = {
  text: value => value,
  boolean: value => (value ? 'Yes' : 'No'),
  int: (value, format) => format.number(value),
  numeric: (value, format) => format.number(value),
  date: (value, format) => format.date(value),
};

const describeAdded = (kind, record, { format }) =>
  Object.fromEntries(
    addedFields(kind)
      .filter(name => !isNil(record[name]))
      .map(name => [
        upperFirst(lowerCase(name)),
        WORDS_BY_TYPE[kind.fields[name].type]?.(record[name], format),
      ]),
  );

// [{label, mine, theirs}] where the entry that lost a conflict differs from the server's `row`.
export function differences({ entity, data, fields }, row, known) {
  const kind = RECORDS[entity];
  const own = kind.partialEdits ? { ...row, ...pick(data, fields) } : data;
  const [mine, theirs] = [own, row].map(record =>
    !record || record.deleted
      ? { Status: 'Deleted' }
      : {
          Status: 'Kept',
          ...describeAdded(kind, record, known),
          ...DESCRIBERS[entity]?.(record, known),
        },
  );
  return union(Object.keys(mine), Object.keys(theirs))
    .map(label => ({
      label,
      mine: mine[label] || '–',
      theirs: theirs[label] || '–',
    }))
    .filter(line => line.mine !== line.theirs);
}
