import camelCase from 'lodash/camelCase.js';
import memoize from 'lodash/memoize.js';
import { sql } from './sql.js';

const fieldName = memoize(column =>
  column.includes('_') ? camelCase(column) : column,
);

function camelRows({ fields, rows }) {
  const names = fields.map(field => fieldName(field.name));
  return rows.map(values => {
    const row = {};
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  });
}

// Statements are pipelined: those sent without waiting in between share one round trip.
export class Transaction {
  #client;
  #unawaited = [];

  constructor(client) {
    this.#client = client;
  }

  // One write to the socket for all the statements of an event-loop tick, since each costs a system call.
  #gather() {
    const { stream } = this.#client.connection;
    if (stream.writableCorked) return;
    stream.cork();
    process.nextTick(() => stream.uncork());
  }

  async rows({ name, text, values }) {
    if (!text) throw new TypeError('Write the statement as sql`…`');
    this.#gather();
    return camelRows(
      await this.#client.query({ name, text, values, rowMode: 'array' }),
    );
  }

  async row(statement) {
    return (await this.rows(statement))[0];
  }

  // Sends a statement without waiting for it. If it fails, so does the transaction.
  send(statement) {
    const result = this.rows(statement);
    this.#unawaited.push(
      result.then(
        () => null,
        error => error,
      ),
    );
  }

  // The first failure among the statements sent; later ones only say that the transaction is aborted.
  async failure() {
    return (await Promise.all(this.#unawaited)).find(Boolean);
  }

  // Runs `work` without the user's row-level security, so the caller must check access itself.
  async asSystem(work) {
    const { role } = await this.row(sql`select current_user as role`);
    this.send(sql`set local role crm_system`);
    try {
      return await work();
    } finally {
      this.send(sql`select set_config('role', ${role}, true)`);
    }
  }
}
