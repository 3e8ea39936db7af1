// The stored zone is always one that both Node.js and the database know, and take to mean the same.
import {
  namesOfZone,
  zoneMeantBy,
  zoneNamed,
} from '../../domain/dates/timeZones.js';
import { sql } from '../db/sql.js';
import { invalid, Problem } from '../errors.js';

// The first of the names that the database has. Its list of zones may be older than ours.
function firstKnownName(zone) {
  const names = namesOfZone(zone);
  return sql`select name from pg_timezone_names
    where name = any (${names}) order by array_position(${names}::text[], name) limit 1`;
}

const zoneTooNew = zone =>
  `The database does not know the time zone ${zone}. Update its time zone data, or choose a zone that keeps the same time`;

export async function storableZone(tx, zone) {
  const known = await tx.row(firstKnownName(zone));
  if (!known) throw invalid(zoneTooNew(zone));
  return known.name;
}

async function store(client, zone) {
  const { rows } = await client.query(firstKnownName(zone));
  if (!rows.length) throw new Problem(`${zoneTooNew(zone)}.`);
  const { rowCount } = await client.query(
    sql`insert into settings as s (time_zone) values (${rows[0].name})
     on conflict (id) do update set time_zone = excluded.time_zone where s.time_zone <> excluded.time_zone`,
  );
  return rowCount ? rows[0].name : null;
}

const storedZone = async client =>
  (await client.query(sql`select time_zone from settings`)).rows[0]?.time_zone;

// These two run as the system.
export async function storeFirstZone(client, name = 'UTC') {
  if (await storedZone(client)) return;
  const zone = zoneNamed(name);
  if (!zone)
    throw new Problem(
      `TIME_ZONE must be a name such as Asia/Kolkata, not "${name}".`,
    );
  await store(client, zone);
}

// Replaces an abbreviation or an old name with the IANA zone that phones resolve it to.
export async function repairStoredZone(client) {
  const stored = await storedZone(client);
  const timeZone =
    stored && (await store(client, zoneMeantBy(stored) ?? 'UTC'));
  if (timeZone)
    await client.query(
      sql`insert into audit_log (action, details) values ('settings.change', ${{ timeZone }})`,
    );
}
