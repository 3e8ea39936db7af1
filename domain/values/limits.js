const MB = 1024 * 1024;

export const LIMITS = {
  uploadBytes: 20 * MB,
  uploadRows: 100_000,
  pushBytes: 5 * MB,
  pushRecords: 2_000,
  // The most that a former rep's phone hands over, within the size limit of one push.
  unsentRecords: 10_000,
  linesPerCall: 200,
  nameLength: 200,
  noteLength: 2_000,
  callQty: 100_000,
  // Of a target, a sale or a dispatch.
  bulkQty: 100_000_000,
  bulkValue: 10_000_000_000_000,
  // Of a price, a rate or an expense line.
  amount: 10_000_000,
  km: 1_000,
  leaveDays: 366,
  assetBytes: 200 * MB,
  reportYears: 3,
  // A sheet holds 1,048,576.
  workbookRows: 1_000_000,
  registerCalls: 500_000,
  // A list of calls is exported in parts of this size, which keep no order but that of their dates.
  exportPartRows: 2_000,
  sortedExportRows: 20_000,
};
