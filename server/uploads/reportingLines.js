// Who reports to whom once a file of users is stored, whatever the order of its rows.
import { attempt, quoted, reject } from './faults.js';
import { indexBy, preferring } from './matching.js';
import { fold } from './reader/text.js';

const MOST_LEVELS = 30;

function managerFinder(people) {
  const finders = ['email', 'employeeCode', 'name'].map(key =>
    indexBy(people, person => fold(person[key] ?? '')),
  );
  return text => {
    const found = preferring(
      finders.map(find => find(fold(text))).find(some => some.length) ?? [],
      person => person.active && person.role !== 'rep',
    );
    if (!found.length)
      reject(
        `Unknown manager ${quoted(text)}. Add their row, or put it right if it was left out.`,
      );
    if (found.length > 1)
      reject(
        `${found.length} users are called ${quoted(text)}. Give the manager’s e-mail or code.`,
      );
    return found[0];
  };
}

function levelOf(person, people) {
  let level = 0;
  for (let at = person; at.managerId; at = people.get(at.managerId)) {
    if (at.managerId === person.id)
      reject('A user cannot report to themselves or to someone under them');
    if (++level > MOST_LEVELS)
      reject(
        `The managers above this user form a loop, or more than ${MOST_LEVELS} levels`,
      );
  }
  return level;
}

function tryLinks(users, drafts, faults) {
  const people = new Map(
    [...users, ...drafts.map(draft => draft.after)].map(person => [
      person.id,
      { ...person },
    ]),
  );
  const findManager = managerFinder([...people.values()]);
  for (const { row, reportsTo, before, after } of drafts) {
    if (!reportsTo) continue;
    attempt(faults, row, () => {
      const manager = findManager(reportsTo);
      if (manager.id === before?.managerId) return;
      if (manager.role === 'rep')
        reject(`${manager.name} is a rep, so nobody can report to them`);
      if (!manager.active) reject(`${manager.name} is deactivated`);
      people.get(after.id).managerId = manager.id;
    });
  }
  const reportsOf = indexBy(people.values(), person => person.managerId);
  return drafts.map(({ row, after }) =>
    attempt(faults, row, () => {
      const person = people.get(after.id);
      const [report] = reportsOf(person.id);
      if (person.role === 'rep' && report)
        reject(`${report.name} reports to this user, who cannot be a rep`);
      const level = levelOf(person, people);
      return { row, managerId: person.managerId, level };
    }),
  );
}

// `drafts` are [{row, before, after, reportsTo}]. Gives [{row, managerId, level}] for those that hold
// together, and adds the rest to `faults`. Leaving a row out may break others, so it tries again.
export function linkManagers(users, drafts, faults) {
  const found = [];
  const links = tryLinks(users, drafts, found);
  if (!found.length) return links;
  faults.push(...found);
  const failed = new Set(found.map(fault => fault.row));
  const rest = drafts.filter(draft => !failed.has(draft.row));
  return linkManagers(users, rest, faults);
}
