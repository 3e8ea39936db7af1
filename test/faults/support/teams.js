// A demo company of two teams. The first team's rep and manager must learn nothing of the second.
import { listTables } from '../../../server/backup/catalogue.js';
import { identifier, raw } from '../../../server/db/sql.js';
import { startDemoServer } from '../../support/demo.js';

export const TODAY = '2027-03-10';

const OTHERS = `select id from users where email in ('manager2@example.com', 'rep3@example.com', 'rep4@example.com')`;
const THEIR_TERRITORIES = `select unnest(territory_ids) from users where id in (${OTHERS})`;

function conditionFor({ name, types }) {
  if (name === 'users') return `id in (${OTHERS})`;
  if (name === 'territories') return `id in (${THEIR_TERRITORIES})`;
  if (types.rep_id) return `rep_id in (${OTHERS})`;
  if (types.territory_id) return `territory_id in (${THEIR_TERRITORIES})`;
  return types.user_id && `user_id in (${OTHERS})`;
}

export async function startTeams() {
  const server = await startDemoServer({
    now: `${TODAY}T18:00:00+05:30`,
    reps: 4,
    teamSize: 2,
    outletsPerRep: 20,
    products: 3,
    months: 1,
    callsPerDay: 3,
  });
  const [{ id: repId }] =
    await server.sql`select id from users where email = 'rep3@example.com'`;
  await server.admin.post('/admin/dcr-unlocks', {
    repId,
    date: '2027-03-02',
    reason: 'To fix it',
  });

  const tables = await server.database.maintain(listTables);
  const theirTables = tables
    .map(table => ({ name: table.name, condition: conditionFor(table) }))
    .filter(table => table.condition);
  async function theirRows() {
    const found = {};
    for (const { name, condition } of theirTables) {
      const rows =
        await server.sql`select to_json(t) as row from ${identifier(name)} t
        where ${raw(condition)} order by t::text`;
      found[name] = rows.map(({ row }) => row);
    }
    return found;
  }

  const theirs = await theirRows();
  const secrets = new Set(
    Object.values(theirs)
      .flat()
      .flatMap(row => [row.id, row.email]),
  );
  return {
    server,
    tables,
    theirTables,
    theirRows,
    theirs,
    // The second team's ids and e-mails that a text holds.
    secretsIn: text =>
      (text.match(/[0-9a-f-]{36}|\w+@example\.com/g) ?? []).filter(word =>
        secrets.has(word),
      ),
    rep: await server.signIn('rep1@example.com'),
    manager: await server.signIn('manager1@example.com'),
  };
}
