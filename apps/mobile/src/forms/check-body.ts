import "./zod-without-eval";
import type { RouteName } from "@fantamates/domain/contract/calls";
import { parseInput } from "@fantamates/domain/contract/problems";
import type { RouteSchemas } from "@fantamates/domain/contract/route";
import { schemas } from "@fantamates/domain/contract/schemas";

/**
 * Throws what the server would answer to a malformed body.
 * Import this module lazily and from one place only: it is what keeps zod out of the first load.
 */
export function checkBody(route: RouteName, body: unknown): void {
  const { body: schema }: RouteSchemas = schemas[route];
  if (schema) parseInput(schema, body);
}
