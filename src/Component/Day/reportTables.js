// The two tables of the rep's DCR report. The screen and its CSV file share the columns.
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import Papa from 'papaparse';
import { timeIn } from '../../../domain/dates/dates.js';
import { callTotals, isMet, unitsOf } from '../../../domain/days/dayReport.js';
import { callLabeller, productLabel } from '../../../domain/values/labels.js';
import { sumMoney } from '../../../domain/values/money.js';
import { OUTLET_TYPE_LABELS } from '../../../domain/outlets/outlets.js';
import {
  planName,
  productsOf,
  revisionName,
  STATUSES,
  statusName,
} from './words.js';

const text = (key, label, width) => ({ key, label, width });
const figure = (key, label) => ({ key, label, numeric: true });
const inFileOnly = column => ({ ...column, fileOnly: true });
const refusalsIn = days => days.flatMap(day => day.refusals ?? []);
const yesOrBlank = flag => (flag ? 'Yes' : '');

export function dayTable(days) {
  const rows = days
    .filter(day => day.status !== 'none')
    .map(({ date, status, totals, closed, dcr, plan, revision, refusals }) => ({
      ...totals,
      id: date,
      date,
      status: statusName(status),
      planned: revision ? revisionName(revision) : planName({ plan }),
      tone: STATUSES[status].tone,
      km: closed ? dcr.km : null,
      remarks: closed ? dcr.remarks : '',
      refused: refusals?.length ?? 0,
    }));
  const refused = refusalsIn(days).length;
  return {
    columns: [
      text('date', 'Date', 120),
      text('status', 'State', 100),
      text('planned', 'Plan', 100),
      figure('doctorCalls', 'Doctors'),
      figure('chemistCalls', 'Chemists'),
      figure('stockistCalls', 'Stockists'),
      figure('notMet', 'Not met'),
      figure('deviations', 'Deviations'),
      figure('samples', 'Samples'),
      figure('orderValue', 'Order value'),
      figure('km', 'Km'),
      inFileOnly(text('remarks', 'Remarks')),
      { ...figure('refused', 'Refused'), width: 76, fileOnly: !refused },
    ],
    rows,
    totals: {
      ...callTotals(
        days.flatMap(day => day.calls),
        { revisions: days.flatMap(day => day.revision ?? []) },
      ),
      km: sumMoney(rows.map(row => row.km ?? 0)),
      refused,
    },
  };
}

// A refused call is listed without its figures. After a refused change, the server's copy is listed.
export function callTable(days, { productsById, areasById, timeZone }) {
  const counted = days.flatMap(day => day.calls);
  const countedById = keyBy(counted, 'id');
  const refusals = keyBy(refusalsIn(days), 'id');
  const calls = sortBy(
    [
      ...counted,
      ...Object.values(refusals)
        .filter(({ id, data }) => !countedById[id] && !data.deleted)
        .map(({ data }) => data),
    ],
    'time',
  );
  const refusalOf = ({ id }) =>
    refusals[id] &&
    `${countedById[id] ? 'Change refused' : 'Not counted'}: ${refusals[id].message}`;
  const labelOf = callLabeller(calls, areasById);
  const linesOf = lines =>
    lines
      .map(
        line => `${productLabel(productsById, line.productId)} × ${line.qty}`,
      )
      .join(', ');
  const { samples, orderValue } = callTotals(counted);
  return {
    columns: [
      text('date', 'Date', 110),
      text('time', 'Time', 70),
      text('outletName', 'Outlet', 180),
      text('type', 'Type', 100),
      inFileOnly(text('speciality', 'Speciality')),
      inFileOnly(text('visitClass', 'Class')),
      text('area', 'Area'),
      text('outcome', 'Outcome'),
      inFileOnly(text('deviation', 'Deviation')),
      inFileOnly(text('joint', 'Joint with manager')),
      text('detailed', 'Products detailed', 200),
      figure('samples', 'Samples'),
      inFileOnly(text('sampleLines', 'Samples given')),
      figure('orderValue', 'Order value'),
      inFileOnly(text('orderLines', 'Order')),
      inFileOnly(text('notes', 'Notes')),
      inFileOnly(text('nextObjective', 'Next objective')),
      inFileOnly(text('refused', 'Refused')),
    ],
    rows: calls.map(call => ({
      ...call,
      outletName: labelOf(call),
      time: timeIn(call.time, timeZone),
      type: OUTLET_TYPE_LABELS[call.outletType],
      area: areasById[call.routeAreaId]?.name,
      outcome: isMet(call) ? 'Met' : `Not met: ${call.reason}`,
      deviation: yesOrBlank(call.deviation),
      joint: yesOrBlank(call.jointWithManager),
      detailed: productsOf(call.productsDetailed, productsById),
      samples: countedById[call.id] ? unitsOf(call.samples) : null,
      orderValue: countedById[call.id] ? call.orderValue : null,
      refused: refusalOf(call),
      sampleLines: linesOf(call.samples),
      orderLines: linesOf(call.orders),
    })),
    totals: { samples, orderValue },
  };
}

// Papa's own pattern misses a formula that runs over several lines.
const FORMULA = /^[=+\-@\t\r]/;

export const toCsv = ({ columns, rows, totals }) =>
  Papa.unparse(
    {
      fields: columns.map(column => column.label),
      data: [...rows, { ...totals, date: 'Total' }].map(row =>
        columns.map(column => row[column.key]),
      ),
    },
    { escapeFormulae: FORMULA },
  );
