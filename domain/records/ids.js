// Deterministic ids for records of which a rep has only one, so that two phones name the same record.
import { v5 } from 'uuid';

export const dayId = (repId, date) => v5(date, repId);
export const revisionId = (repId, date) => v5(`revision:${date}`, repId);
export const statementId = (repId, month) => v5(`statement:${month}`, repId);
export const templateId = (repId, weekday) => v5(`template:${weekday}`, repId);

export const saleId = (
  repId,
  { kind, month, productId, fromOutletId, toOutletId },
) =>
  v5(
    ['sale', kind, month, productId, fromOutletId, toOutletId].join(':'),
    repId,
  );
