// The review's figures: their names, how each is written, and the report that it comes from.
import { percent } from '../../../domain/values/money.js';
import { reportLink } from '../Reports/useOpenLink';
import { goalTone } from '../Reports/words';

const figure = (label, writer, report, more) => ({
  label,
  writer,
  report,
  ...more,
});
const MONTH_GOAL = {
  norm: () => 100,
  tone: (value, { gonePct }) => goalTone(value, true, gonePct),
};
const GOAL = { norm: () => 100, tone: value => goalTone(value) };

export const FIGURES = {
  fieldDays: figure('Field days', 'number', 'daily-activity'),
  callAverage: figure('Call average', 'average', 'daily-activity', {
    norm: ({ callNorm }) => callNorm || null,
    tone: (value, { callNorm }) => goalTone(percent(value, callNorm)),
  }),
  coveragePct: figure('Coverage', 'percent', 'speciality-coverage', MONTH_GOAL),
  attainmentPct: figure('Attainment', 'percent', 'visit-frequency', MONTH_GOAL),
  productivePct: figure('Productive calls', 'percent', 'rep-scorecard'),
  jointDays: figure('Joint work days', 'number', 'rep-scorecard'),
  orderValue: figure('Orders', 'wholeMoney', 'order-booking'),
  achievedValue: figure('Sales', 'wholeMoney', 'target-achievement', {
    norm: ({ figures }) => figures.targetValue || null,
  }),
  achievementPct: figure(
    'Achievement',
    'percent',
    'target-achievement',
    MONTH_GOAL,
  ),
  expenses: figure('Expenses', 'wholeMoney', 'expenses'),
  onTimePct: figure('Reported on time', 'percent', 'reporting-status', GOAL),
};

export const toneOf = (key, value, review) =>
  value === null ? undefined : FIGURES[key].tone?.(value, review);

export const linkFrom = ({ filters }, name, more) =>
  reportLink(name, { ...filters, ...more });

export const partOf = ({ rows, count }, format) =>
  count > rows.length && `The first ${rows.length} of ${format.number(count)}`;
