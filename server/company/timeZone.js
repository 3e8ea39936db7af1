// The stored zone is always one that both Node.js and the database know, and take to mean the same.
import { namesOfZone, zoneMeantBy, zoneNamed } from '../../domain/timeZones.js';
import { invalid, Problem } from '../errors.js';

// The first of the names that the database has. Its list of zones may be older than ours.
const FIRST_KNOWN_ZONE = `
  select name from pg_timezone_names where name = any ($1) order by array_position($1, name) limit 1`;

const zoneTooNew = zone =>
  `The database does not know the time zone ${zone}. Update its time zone data, or choose a zone that keeps the same time`;

export async function storableZone(tx, zone) {
  const known = await tx.row(FIRST_KNOWN_ZONE, [namesOfZone(zone)]);
  if (!known) throw invalid(zoneTooNew(zone));
  return known.name;
}

function firstZone(name) {
  const zone = zoneNamed(name);
  if (zone) return zone;
  throw new Problem(
    `TIME_ZONE must be a name such as Asia/Kolkata, not "${name}".`,
  );
}

// Stores the first zone, or repairs the stored one to what the phones have been taking it for.
// Runs as the system.
export async function settleTimeZone(client, initial = 'UTC') {
  const { rows } = await client.query('select time_zone from settings');
  const stored = rows[0]?.time_zone;
  const zone = stored
    ? (zoneMeantBy(stored) ?? zoneMeantBy(initial) ?? 'UTC')
    : firstZone(initial);
  const [known] = (await client.query(FIRST_KNOWN_ZONE, [namesOfZone(zone)]))
    .rows;
  if (!known) throw new Problem(`${zoneTooNew(zone)}.`);
  if (known.name === stored) return;
  await client.query(
    'insert into settings (time_zone) values ($1) on conflict (id) do update set time_zone = $1',
    [known.name],
  );
  if (stored)
    await client.query(
      `insert into audit_log (action, details) values ('settings.change', $1)`,
      [{ timeZone: known.name }],
    );
}
