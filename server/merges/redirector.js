// Replaces merged duplicates with their survivors wherever a record names an outlet.
import uniq from 'lodash/uniq.js';
import { countedClass } from '../../domain/outlets/outlets.js';
import { prepared, sql } from '../db/sql.js';

// `merges` are [{id, survivor}]. A duplicate whose `survivor` is null keeps its id.
export function redirector(merges) {
  const survivors = new Map(merges.map(({ id, survivor }) => [id, survivor]));
  const idOf = id => survivors.get(id)?.id ?? id;
  const ids = list => list && uniq(list.map(idOf));

  // Where one audit has figures under both names, each keeps its own, so that none are lost.
  function audit(lines) {
    const isAlone = ({ doctorId }) =>
      !lines.some(
        other =>
          other.doctorId !== doctorId &&
          idOf(other.doctorId) === idOf(doctorId),
      );
    return lines.map(line => {
      const survivor = survivors.get(line.doctorId);
      return survivor && isAlone(line)
        ? { ...line, doctorId: survivor.id, doctorName: survivor.name }
        : line;
    });
  }

  const planDays = days =>
    days.map(day => ({ ...day, outletIds: ids(day.outletIds) }));

  // An edit that names the stored call's outlet by another of its ids does not move the call.
  const callEdit = (record, before) =>
    before && idOf(record.outletId) === idOf(before.outletId)
      ? { ...record, outletId: before.outletId }
      : record;

  // What `before` has under a duplicate's id belongs to a month that was finished at the merge, and stays.
  function call(built, before) {
    if (!survivors.size) return built;
    const { outletId, stockistId, rcpa } = built;
    const survivor = outletId !== before?.outletId && survivors.get(outletId);
    const keepsAudit = before?.rcpa.some(line => survivors.has(line.doctorId));
    return {
      ...built,
      ...(survivor && {
        outletId: survivor.id,
        outletName: survivor.name,
        speciality: survivor.speciality,
        visitClass: countedClass(survivor, built.date),
      }),
      stockistId:
        stockistId === before?.stockistId ? stockistId : idOf(stockistId),
      rcpa: keepsAudit ? rcpa : audit(rcpa),
    };
  }

  const isMerged = id => survivors.has(id);
  return { isMerged, idOf, ids, audit, planDays, callEdit, call };
}

const MY_MERGES = prepared(() => sql`select * from my_merges()`);

export const loadRedirector = async tx =>
  redirector(await tx.rows(MY_MERGES()));
