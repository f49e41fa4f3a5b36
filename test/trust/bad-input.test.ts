import { LIMITS } from "@fantamates/domain/rules/limits";
import fc from "fast-check";
import { expect, test } from "vitest";

import type { LooseInput } from "../support/http";
import { startTestServer } from "../support/server";
import { fingerprint } from "./support/fingerprint";
import { furnishClub } from "./support/furnished-club";
import { type Path, withValueAt } from "./support/paths";
import { everyRoute, sampleCall } from "./support/sample-calls";

const server = await startTestServer();
const club = await furnishClub(server);

const ONE_OF_EACH_TYPE = {
  string: "text",
  number: 7,
  boolean: true,
  array: [[]],
  object: { a: {} },
};
const ODD_VALUES = {
  string: [
    "",
    "a\0b",
    "\ud800 ",
    "'); drop table users; --",
    "x".repeat(5000),
    "0000-01-01",
    "9999-12-31T23:59:59Z",
    "99999999.99",
  ],
  number: [0, -1, 0.123456, 2 ** 31, 1e308],
  array: [[], [null], Array.from({ length: 6000 }, () => 0)],
};
const BROKEN_BODIES = ['{"name":', "\0", "null", "[".repeat(50_000) + "]".repeat(50_000)];

interface Field {
  path: Path;
  types: string[];
}

function fieldsOf(schema, path: Path): Field[] {
  const forms = (schema.anyOf ?? schema.oneOf ?? [schema]).flatMap((form) => form.anyOf ?? form);
  const types = forms
    .flatMap(({ type }) => type)
    .map((type) => (type === "integer" ? "number" : type));
  const inner = forms.flatMap(({ properties = {}, items }) => [
    ...Object.entries(properties).flatMap(([key, each]) => fieldsOf(each, [...path, key])),
    ...(items ? fieldsOf(items, [...path, 0]) : []),
  ]);
  return [{ path, types }, ...inner];
}

function fieldsIn(route: (typeof everyRoute)[number], part: "body" | "query") {
  const schema = route[part]?.toJSONSchema({ io: "input" });
  return schema ? fieldsOf(schema, [part]).slice(1) : [];
}

const describeCall = (input: LooseInput) => JSON.stringify(input).slice(0, 400);

test.each(everyRoute.filter((route) => route.body))(
  "$name refuses wrong types and broken JSON, and changes nothing",
  async (route) => {
    const good = sampleCall(route, club);
    const mistyped = fieldsIn(route, "body").flatMap(({ path, types }) =>
      Object.entries(ONE_OF_EACH_TYPE)
        .filter(([type]) => !types.includes(type))
        .map(([, value]) => withValueAt(good, path, value)),
    );
    const before = await fingerprint(server.db);

    for (const input of [...mistyped, ...BROKEN_BODIES.map((body) => ({ ...good, body }))]) {
      const { status, body } = await club.coach.attempt(route.name, input);
      expect(status, describeCall(input)).toBe(400);
      expect(body.error.message).not.toMatch(/{{|errors\./);
    }
    expect(await fingerprint(server.db)).toEqual(before);
  },
);

test.each(everyRoute.filter((route) => route.body ?? route.sends))(
  "$name refuses an oversize body and names the limit",
  async (route) => {
    const body = new Uint8Array((route.sends ? LIMITS.fileBytes : LIMITS.jsonBytes) + 1);
    const reply = await club.coach.attempt(route.name, { ...sampleCall(route, club), body });
    expect(reply.status).toBe(413);
    expect(reply.body.error.message).toContain(route.sends ? "2 MB" : "256 kB");
  },
);

test("a body that states no length is cut off at the limit too", async () => {
  const body = new Blob([new Uint8Array(LIMITS.jsonBytes + 1)]).stream();
  const { status } = await fetch(`${server.url}/auth/login`, {
    method: "POST",
    body,
    duplex: "half",
  });
  expect(status).toBe(413);
});

const takesInput = everyRoute.filter(
  (route) => route.body ?? route.query ?? route.sends ?? route.path.includes(":"),
);

test.each(takesInput)("$name never fails on odd values", async (route) => {
  // Some of these values are allowed, and change the team.
  const own = route.body ? await furnishClub(server) : club;
  const good = sampleCall(route, own);
  const drawn = { seed: route.path.length, numRuns: 3 };
  const params = (route.path.match(/(?<=:)\w+/g) ?? []).map((name) => ({
    path: [name],
    types: [],
  }));
  const oddFor = ({ types }: Field) => types.flatMap((type) => ODD_VALUES[type] ?? []);
  const inputs = [
    ...fieldsIn(route, "body").flatMap((field) =>
      [...oddFor(field), null, ...fc.sample(fc.jsonValue(), drawn)].map((value) =>
        withValueAt(good, field.path, value),
      ),
    ),
    ...[...params, ...fieldsIn(route, "query")].flatMap(({ path }) =>
      ["a\0b", "'", "%", "x".repeat(3000)].map((value) => withValueAt(good, path, value)),
    ),
    ...(route.sends
      ? fc.sample(fc.uint8Array({ size: "large" }), drawn).map((body) => ({ ...good, body }))
      : []),
  ];

  for (const input of inputs) {
    const { status } = await own.coach.attempt(route.name, input);
    expect(status, describeCall(input)).toBeLessThan(500);
    // A rate limit must not hide what the next values would do.
    if (status === 429) await server.db.deleteFrom("rate_limits").execute();
  }
});
