import type { RouteName } from "@fantamates/domain/contract/calls";
import { errorStatuses } from "@fantamates/domain/contract/errors";
import type { Access, Route, RouteSchemas } from "@fantamates/domain/contract/route";
import { routes } from "@fantamates/domain/contract/routes";
import { schemas } from "@fantamates/domain/contract/schemas";
import type { z } from "zod";

type JsonSchema = z.core.JSONSchema.JSONSchema;

const CALLERS: Record<Access, string> = {
  public: "Anyone",
  user: "Anyone signed in",
  member: "Members",
  concerned: "Admins, and the member concerned",
  admin: "Admins",
};

function describeFields({ properties = {}, required = [] }: JsonSchema): string {
  const fields = Object.entries(properties).map(
    ([name, field]) => `${name}${required.includes(name) ? "" : "?"}: ${describe(field)}`,
  );
  return `{ ${fields.join(", ")} }`;
}

function describe(schema: JsonSchema["items"]): string {
  if (typeof schema !== "object" || Array.isArray(schema)) return "unknown";
  const forms = schema.anyOf ?? schema.oneOf;
  if (forms) return forms.map(describe).join(" | ");
  const values = schema.const === undefined ? schema.enum : [schema.const];
  if (values) return values.map((value) => JSON.stringify(value)).join(" | ");
  if (schema.type === "array") return `[${describe(schema.items)}]`;
  if (schema.propertyNames)
    return `{ [${describe(schema.propertyNames)}]: ${describe(schema.additionalProperties)} }`;
  return schema.type === "object"
    ? describeFields(schema)
    : (schema.format ?? [schema.type].flat().join(" | "));
}

function describeRoute(name: RouteName): string {
  const { method, path, access, sends, returns }: Route = routes[name];
  const { summary, query, body, reply }: RouteSchemas = schemas[name];
  const shapeOf = (schema: z.ZodType | undefined, io: "input" | "output"): string | undefined =>
    schema && `\`${describe(schema.toJSONSchema({ io, unrepresentable: "any" }))}\``;
  const facts = Object.entries({
    Who: CALLERS[access],
    Query: shapeOf(query, "input"),
    Body: sends ? "the file's bytes" : shapeOf(body, "input"),
    Reply: returns ?? shapeOf(reply, "output"),
  }).flatMap(([label, fact]) => (fact ? `- ${label}: ${fact}` : []));
  return `### \`${method} ${path}\`\n\n${summary}\n\n${facts.join("\n")}`;
}

function describeErrors(): string {
  const rows = [...new Set(Object.values(errorStatuses))]
    .sort((one, other) => one - other)
    .map((status) => {
      const codes = Object.entries(errorStatuses).filter(([, each]) => each === status);
      return `| ${status} | ${codes.map(([code]) => `\`${code}\``).join(", ")} |`;
    });
  return ["| Status | Codes |", "| --- | --- |", ...rows].join("\n");
}

export function apiReference(): string {
  return `${[
    "# API reference",
    "Generated from the contract by `npm run docs:api`. [The HTTP API](api.md) gives the conventions.",
    "## Calls",
    ...(Object.keys(routes) as RouteName[]).map(describeRoute),
    "## Error codes",
    describeErrors(),
  ].join("\n\n")}\n`;
}
