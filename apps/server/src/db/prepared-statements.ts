import type { PostgresPool, PostgresPoolClient } from "kysely";
import type { Pool, PoolClient } from "pg";

// Lists and many-row inserts have a new text for each length, and every name costs each connection memory.
const VARIES_WITH_LENGTH = / in \(\$|\), \(\$/;
const MOST_STATEMENTS = 1000;

/** Names Kysely's statements, so that each connection parses and plans one only once. */
export function withPreparedStatements(pool: Pool): PostgresPool {
  const names = new Map<string, string>();
  const wrappers = new WeakMap<PoolClient, PostgresPoolClient>();

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MOST_STATEMENTS && !VARIES_WITH_LENGTH.test(text)) {
      names.set(text, `fantamates_${names.size}`);
    }
    return names.get(text);
  }

  function wrap(client: PoolClient): PostgresPoolClient {
    const query = (text: string, values: unknown[]): unknown =>
      client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
    // Kysely's type also has a cursor form, which it uses only when handed a cursor class.
    const wrapper = { query, release: (destroy) => client.release(destroy) } as PostgresPoolClient;
    wrappers.set(client, wrapper);
    return wrapper;
  }

  return {
    async connect() {
      const client = await pool.connect();
      return wrappers.get(client) ?? wrap(client);
    },
    end: () => pool.end(),
  };
}
