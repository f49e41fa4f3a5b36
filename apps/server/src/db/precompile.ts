import { type Compilable, type CompiledQuery, type RawBuilder, sql } from "kysely";

import type { Database } from "./tables";

export type Placeholders<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

/** For the busiest queries: building and compiling a large one costs more than running it. */
export function precompile<Values extends object, Row>(
  build: (db: Database, given: Placeholders<Values>) => Compilable<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const placeholders = new Proxy({} as Placeholders<Values>, {
    get: (_, name) => sql.val(new Placeholder<Values>(name as keyof Values)),
  });
  let compiled: CompiledQuery<Row> | undefined;

  return async (db, values) => {
    compiled ??= build(db, placeholders).compile();
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
