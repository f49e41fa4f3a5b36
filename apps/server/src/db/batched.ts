import DataLoader from "dataloader";
import { type Expression, sql } from "kysely";

import { type Placeholders, precompile } from "./precompile";
import type { Database } from "./tables";

// Small enough that a burst is still spread over several connections.
const MOST_KEYS = 12;

/**
 * For the busiest reads. Those made in one turn of the event loop share a round trip, in which the
 * database runs the query once for each key. Nothing is kept, so nothing can be stale.
 */
export function batched<Key extends object, Row>(
  types: NoInfer<Record<keyof Key, "uuid" | "bytea">>,
  build: (db: Database, given: Placeholders<Key>) => Expression<Row>,
): (db: Database, key: Key) => Promise<Row[]> {
  const names = Object.keys(types) as (keyof Key & string)[];
  const byName = <Value>(make: (name: keyof Key & string) => Value): Record<string, Value> =>
    Object.fromEntries(names.map((name) => [name, make(name)]));

  const select = precompile((db, lists: Placeholders<Record<string, unknown[]>>) => {
    const given = byName((name) => sql.ref(`given.${name}`)) as Placeholders<Key>;
    // Without `offset 0` the planner may trade the index lookups for one scan of a whole table.
    const query = sql<Row & { keyIndex?: number }>`
      select given.ordinality::int - 1 as "keyIndex", found.*
      from unnest(${sql.join(names.map((name) => sql`${lists[name]}::${sql.raw(types[name])}[]`))})
        with ordinality as given(${sql.join(names.map((name) => sql.id(name)))}),
        lateral (${build(db, given)} offset 0) as found`;
    return { compile: () => query.compile(db) };
  });

  async function selectFor(db: Database, keys: readonly Key[]): Promise<Row[][]> {
    const answers = keys.map((): Row[] => []);
    for (const row of await select(
      db,
      byName((name) => keys.map((key) => key[name])),
    )) {
      answers[row.keyIndex ?? -1]?.push(row);
      row.keyIndex = undefined;
    }
    return answers;
  }

  const loaders = new WeakMap<Database, DataLoader<Key, Row[]>>();
  return (db, key) => {
    const loader =
      loaders.get(db) ??
      new DataLoader((keys: readonly Key[]) => selectFor(db, keys), {
        cache: false,
        maxBatchSize: MOST_KEYS,
        batchScheduleFn: setImmediate,
      });
    loaders.set(db, loader);
    return loader.load(key);
  };
}
