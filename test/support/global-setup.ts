import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { migrate } from "@fantamates/server/db/migrate";
import { createPool } from "@fantamates/server/db/pool";
import { createLog } from "@fantamates/server/log";
import type { TestProject } from "vitest/node";

import { createTestDatabase } from "./databases";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabase: string;
  }
}

export default async function prepare(project: TestProject) {
  execFileSync("npm", ["run", "build:server"], {
    cwd: join(import.meta.dirname, "../.."),
    stdio: "pipe",
  });

  const template = await createTestDatabase();
  const log = createLog("silent");
  const pool = createPool({ databaseUrl: template.url, databasePoolSize: 3 }, log);
  await migrate(pool, log).finally(() => pool.end());
  project.provide("templateDatabase", template.name);
  return template.drop;
}
