// A rep leaves or moves, and their work passes to a successor or falls vacant.
import difference from 'lodash/difference.js';
import union from 'lodash/union.js';
import { isLaterRequest } from '../../domain/accounts/handover.js';
import { addDays } from '../../domain/dates/dates.js';
import { decide, listWaiting } from '../approvals/approvals.js';
import { audit } from '../audit.js';
import { sql } from '../db/sql.js';
import { handOverStock, stockInHand } from '../dispatches/handOver.js';
import { conflict, invalid } from '../errors.js';
import { changeUser, lockUsers, requireRep } from './users.js';

async function requireActiveRep(tx, id) {
  const rep = await requireRep(tx, id);
  if (!rep.active || rep.role !== 'rep')
    throw conflict(`${rep.name} is no longer an active rep`);
  return rep;
}

// Such days would be paid, though they fall outside the rep's time in the reports.
async function requireNoCallsAfter(tx, rep, date) {
  const { last } = await tx.row(
    sql`select max(date) as last from calls where rep_id = ${rep.id} and date > ${date} and not deleted`,
  );
  if (last)
    throw invalid(
      `${rep.name} reported calls on ${last}, so their last working day cannot be earlier`,
    );
}

const requestsOf = async (tx, repId) =>
  (await listWaiting(tx)).filter(request => request.repId === repId);

export async function previewHandover(tx, repId, date) {
  await requireRep(tx, repId);
  return {
    stock: await stockInHand(tx, { repId, date }),
    requests: await requestsOf(tx, repId),
  };
}

async function rejectLaterRequests(tx, admin, repId, given, today) {
  const later = (await requestsOf(tx, repId)).filter(request =>
    isLaterRequest(request, given, today),
  );
  const comment =
    given.reason === 'leaves'
      ? 'This is after your last working day.'
      : 'Your territory has changed. Plan this month again.';
  for (const { kind, id } of later)
    await decide(tx, admin, { kind, id, decision: 'rejected', comment });
  return later.length;
}

function changeOfRep({ reason, date, successorId, ...move }) {
  // A vacant territory stays in the leaver's name, so that their manager still sees it.
  if (reason === 'leaves')
    return { leftOn: date, ...(successorId && { territoryIds: [] }) };
  return {
    effectiveOn: date,
    territoryIds: move.territoryIds ?? [],
    ...(move.managerId && { managerId: move.managerId }),
  };
}

export async function handOver(tx, admin, repId, given) {
  const { reason, date, stockTo, successorId = null } = given;
  if (successorId === repId)
    throw invalid('Choose another rep as the successor');
  lockUsers(tx);
  const { today } = await tx.row(sql`select app_today() as today`);
  const rep = await requireActiveRep(tx, repId);
  const successor = successorId && (await requireActiveRep(tx, successorId));
  const moves = reason === 'moves';
  const territoryIds = difference(
    rep.territoryIds,
    moves ? given.territoryIds : [],
  );
  if (moves && !territoryIds.length)
    throw invalid(`${rep.name} gives up no territory in this move`);
  if (date < rep.joinedOn)
    throw invalid(`The date cannot be before ${rep.name} joined`);
  if (!moves) await requireNoCallsAfter(tx, rep, date);

  await changeUser(tx, repId, changeOfRep(given));
  if (successor && territoryIds.length) {
    const vacantFrom = moves ? date : addDays(date, 1);
    const from = [vacantFrom, successor.joinedOn].sort().at(-1);
    await changeUser(tx, successorId, {
      territoryIds: union(successor.territoryIds, territoryIds),
      effectiveOn: from < today ? from : today,
    });
  }
  const toRepId = stockTo === 'successor' ? successorId : null;
  const stock =
    stockTo === 'rep'
      ? []
      : (await handOverStock(tx, { repId, toRepId, date })).lines;
  const rejected = given.rejectLater
    ? await rejectLaterRequests(tx, admin, repId, given, today)
    : 0;
  audit(tx, 'handover.save', {
    repId,
    reason,
    date,
    successorId,
    territoryIds,
  });
  return { territoryIds, stock, rejected };
}
