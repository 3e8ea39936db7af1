import { notFound } from '../errors.js';
import callRegister from './definitions/callRegister.js';
import dailyActivity from './definitions/dailyActivity.js';
import daysWorked from './definitions/daysWorked.js';
import exceptions from './definitions/exceptions.js';
import expenses from './definitions/expenses.js';
import orderBooking from './definitions/orderBooking.js';
import phoneSync from './definitions/phoneSync.js';
import planAdherence from './definitions/planAdherence.js';
import prescriptionAudit from './definitions/prescriptionAudit.js';
import productDetailing from './definitions/productDetailing.js';
import reportingStatus from './definitions/reportingStatus.js';
import repScorecard from './definitions/repScorecard.js';
import sampleDispatch from './definitions/sampleDispatch.js';
import sampleRegister from './definitions/sampleRegister.js';
import secondarySales from './definitions/secondarySales.js';
import specialityCoverage from './definitions/specialityCoverage.js';
import targetAchievement from './definitions/targetAchievement.js';
import visitFrequency from './definitions/visitFrequency.js';
import visitRegister from './definitions/visitRegister.js';

// Whatever can be added up by team can be added up at any level, and by product likewise by brand.
const SUBTOTALS = {
  team: ['team', 'hierarchy'],
  product: ['product', 'brand'],
};
const withSubtotals = report => ({
  ...report,
  groupings: report.groupings.flatMap(by => SUBTOTALS[by] ?? by),
});

export const REPORTS = [
  repScorecard,
  dailyActivity,
  reportingStatus,
  daysWorked,
  planAdherence,
  exceptions,
  specialityCoverage,
  visitFrequency,
  productDetailing,
  prescriptionAudit,
  targetAchievement,
  secondarySales,
  orderBooking,
  sampleDispatch,
  expenses,
  phoneSync,
  callRegister,
  sampleRegister,
  visitRegister,
].map(withSubtotals);

export function findReport(name) {
  const report = REPORTS.find(other => other.name === name);
  if (!report) throw notFound('There is no such report');
  return report;
}
