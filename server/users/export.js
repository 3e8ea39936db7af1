// The users as a table that uploads again unchanged.
import keyBy from 'lodash/keyBy.js';
import { sql } from '../db/sql.js';
import upload from '../uploads/entities/users.js';
import { listUsers } from './users.js';

const columns = Object.entries(upload.columns)
  .filter(([, column]) => column.help)
  .map(([key, { label }]) => ({
    key,
    label,
    type: key === 'joinedOn' ? 'date' : 'text',
  }));

export async function exportUsers(tx) {
  const users = await listUsers(tx);
  const territories = await tx.rows(sql`select id, name from territories`);
  const byId = keyBy([...users, ...territories], 'id');
  const rows = users.map(user => upload.asRow(user, id => byId[id]));
  return { name: 'users', title: 'Users', columns, rows };
}
