import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import { sql } from '../db/sql.js';

const PAGE_SIZE = 50;

export default [
  {
    method: 'GET',
    url: '/admin/audit-log',
    summary: 'What admins and managers did, newest first',
    roles: ['admin'],
    query: z.object({
      page: field.typed(field.whole('Page', 0, 1_000_000).default(0)),
    }),
    async handler({ tx, query }) {
      const [rows, { count }] = await Promise.all([
        tx.rows(
          sql`select a.id, at, u.name as user_name, action, details from audit_log a left join users u on u.id = user_id
           order by at desc, a.id limit ${PAGE_SIZE} offset ${query.page * PAGE_SIZE}`,
        ),
        tx.row(sql`select count(*) from audit_log`),
      ]);
      return { rows, count, pageSize: PAGE_SIZE };
    },
  },
];
