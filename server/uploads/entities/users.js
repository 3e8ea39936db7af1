import { randomUUID } from 'node:crypto';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import upperFirst from 'lodash/upperFirst.js';
import * as account from '../../../domain/accounts/accounts.js';
import { MOST_USERS_AT_ONCE } from '../../../domain/accounts/codes.js';
import { sql } from '../../db/sql.js';
import { tooLarge } from '../../errors.js';
import {
  changeUser,
  createUser,
  lockUsers,
  USER_FIELDS,
} from '../../users/users.js';
import { attempt, checked, reject } from '../faults.js';
import { territoryFinder } from '../heldTerritories.js';
import { changeOf, Claims, indexBy, spelling } from '../matching.js';
import { fold, isBlank } from '../reader/text.js';
import * as cell from '../reader/cells.js';
import { linkManagers } from '../reportingLines.js';
import { userColumns } from '../userColumns.js';

const asRow = (user, byId) => ({
  ...user,
  role: upperFirst(user.role),
  reportsTo: byId(user.managerId)?.email ?? null,
  territories: user.territoryIds.map(id => byId(id).name).join('; ') || null,
  joinedOn: user.hiredOn ?? user.joinedOn,
  status: user.active ? 'Active' : 'Left',
});

// Nobody loses or regains their access by a file.
function checkAccess(before, { role, status, leftOn }) {
  const hasLeft = status ? status === 'left' : Boolean(leftOn);
  if (hasLeft && !before) reject('Someone who has left is not added');
  if (hasLeft && before.active)
    reject('An upload deactivates nobody. Do that under Users.');
  if (status === 'active' && before?.active === false)
    reject('This user is deactivated. Activate them under Users.');
  if (before?.role === 'admin' && role !== 'admin')
    reject('This user is an admin. Change their role under Users.');
}

// Reports are due from `joinedOn`, so an earlier date is kept apart, or years of days would count as missed.
function joiningDates(date, before, today) {
  if (!date || date === before?.hiredOn) return {};
  const dueFrom = before?.joinedOn < today ? before.joinedOn : today;
  return date < dueFrom
    ? { hiredOn: date, joinedOn: dueFrom }
    : { hiredOn: null, joinedOn: date };
}

function userMatcher(users) {
  const withEmail = indexBy(users, user => user.email);
  const withCode = indexBy(users, user => user.employeeCode?.toLowerCase());
  const claims = ['e-mail', 'employee code', 'user'].map(
    what => new Claims(what),
  );
  const { read } = cell.digits()('Employee code');

  // A stored code may look like a blank or a rounded number.
  function codeOf(text = '') {
    const [owner] = withCode(text.toLowerCase());
    if (owner) return { owner, employeeCode: owner.employeeCode };
    return isBlank(text)
      ? {}
      : { employeeCode: checked(account.employeeCode, read(text)) };
  }

  return (values, row) => {
    const { owner, employeeCode } = codeOf(values.employeeCode);
    const [before = owner] = withEmail(values.email);
    // Offices give a leaver's code to a newcomer, who must not get the leaver's account.
    const isOwner =
      before === owner &&
      (owner?.email === values.email ||
        fold(owner?.name ?? '') === fold(values.name));
    if (owner && !isOwner)
      reject(`${owner.name} already has this employee code`);
    if (before?.employeeCode && employeeCode && !owner) {
      if (fold(before.name) !== fold(values.name))
        reject(`${before.name} already has this e-mail`);
    }
    const keys = [values.email, employeeCode?.toLowerCase(), before?.id];
    keys.forEach((key, at) => claims[at].check(key));
    keys.forEach((key, at) => key && claims[at].add(key, row));
    return { before, employeeCode };
  };
}

async function store(tx, changes) {
  for (const { before, after, fields } of changes)
    await (before ? changeUser(tx, before.id, fields) : createUser(tx, after));
}

function planner({ users, territories, today }, rows, { ask }) {
  const match = userMatcher(users);
  const findTerritories = territoryFinder(territories, ask);

  // Undefined keeps those held. A staff list may still show a leaver in what they handed over.
  function territoryIdsOf(values, before) {
    if (values.role !== 'rep')
      return before?.territoryIds.length ? [] : undefined;
    if (before?.active === false) return undefined;
    return findTerritories(values, before?.territoryIds);
  }

  function draftOf(values, row) {
    const { name, email, role, mobile, joinedOn } = values;
    const { before, employeeCode } = match(values, row);
    checkAccess(before, values);
    if (
      before?.leftOn &&
      joinedOn !== before.joinedOn &&
      joinedOn > before.leftOn
    )
      reject(
        'This user left before that joining date. Activate them under Users.',
      );
    const given = {
      name: spelling(before?.name, name),
      email,
      role,
      employeeCode,
      mobile,
      ...joiningDates(joinedOn, before, today),
      managerId: role === 'admin' ? null : undefined,
      territoryIds: territoryIdsOf(values, before),
    };
    const fresh = {
      id: randomUUID(),
      active: true,
      managerId: null,
      territoryIds: [],
    };
    const reportsTo = role === 'admin' ? undefined : values.reportsTo;
    return { ...changeOf(before, given, fresh), row, given, reportsTo };
  }

  const faults = [];
  const drafts = rows
    .map(({ row, values }) => attempt(faults, row, () => draftOf(values, row)))
    .filter(Boolean);
  const links = linkManagers(users, drafts, faults);
  const [draftAt, linkAt, faultAt] = [drafts, links, faults].map(list =>
    keyBy(list, 'row'),
  );
  const records = keyBy(
    [...territories, ...users, ...drafts.map(draft => draft.after)],
    'id',
  );
  const show = user => asRow(user, id => records[id]);
  const changes = [];

  function place(values, row) {
    if (faultAt[row]) reject(faultAt[row].message, faultAt[row]);
    const { before, after, given } = draftAt[row];
    const { managerId, level } = linkAt[row];
    const change = changeOf(before, { ...given, managerId }, after);
    // Managers are stored from the top down. Reps go last, since one may have been a manager.
    changes.push({ ...change, turn: after.role === 'rep' ? Infinity : level });
    return {
      changes: [change],
      show: () => show(change.after),
      showBefore: () => show(before),
    };
  }

  return { place, writes: () => [[store, sortBy(changes, 'turn')]] };
}

async function load(tx, rows) {
  if (rows.length > MOST_USERS_AT_ONCE)
    throw tooLarge(
      `The file has more than ${MOST_USERS_AT_ONCE.toLocaleString('en')} users. Split it into several, with the managers in the first.`,
    );
  return {
    ...(await tx.row(sql`select app_today() as today`)),
    users: await tx.rows(sql`select ${USER_FIELDS} from users`),
    territories: await tx.rows(
      sql`select id, name, headquarters from territories`,
    ),
  };
}

export default {
  label: 'Users',
  summary:
    'A row with the e-mail or employee code of a stored user updates them. New users choose their own password, with a one-time code.',
  columns: userColumns,
  lock: lockUsers,
  load,
  planner,
  asRow,
};
