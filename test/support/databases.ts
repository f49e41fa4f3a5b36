import { randomBytes } from "node:crypto";

import { connectionTo } from "@fantamates/server/db/pool";
import pg from "pg";

export function databaseUrl(name: string) {
  const url = new URL(process.env.DATABASE_URL || "postgres://localhost");
  url.pathname = `/${name}`;
  return url.href;
}

export async function administer(statement: string) {
  const client = new pg.Client(connectionTo(databaseUrl("postgres")));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A database of its own for one test file, empty or cloned from a migrated one. */
export async function createTestDatabase(template = "template0") {
  const name = `fantamates_test_${randomBytes(6).toString("hex")}`;
  await administer(`create database ${name} template ${template} encoding 'UTF8'`);
  return {
    name,
    url: databaseUrl(name),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
