import { id } from "@fantamates/domain/contract/fields";
import { createApp } from "@fantamates/server/app";
import { expect, test } from "vitest";

import { httpClient } from "../support/http";
import { startTestServer } from "../support/server";
import { fingerprint } from "./support/fingerprint";
import { type FurnishedClub, furnishClub } from "./support/furnished-club";
import { type Path, withValueAt } from "./support/paths";
import { everyRoute, sampleCall } from "./support/sample-calls";

const server = await startTestServer();
const [ours, theirs] = [await furnishClub(server), await furnishClub(server)];

const callersIn = (club: FurnishedClub) => ({
  stranger: server.stranger,
  forger: httpClient(server.url, club.coach.refreshToken),
  outsider: theirs.coach,
  removed: club.removed,
  member: club.teammate,
  concerned: club.player,
  admin: club.coach,
});

const SIGNED_OUT = { stranger: 401, forger: 401 };
const NOT_IN_THE_TEAM = { ...SIGNED_OUT, outsider: 404, removed: 404 };
const REFUSED = {
  public: {},
  user: SIGNED_OUT,
  member: NOT_IN_THE_TEAM,
  concerned: { ...NOT_IN_THE_TEAM, member: 403 },
  admin: { ...NOT_IN_THE_TEAM, member: 403, concerned: 403 },
};

const teamRoutes = everyRoute.filter(({ path }) => path.includes(":teamId"));
const namesOf = (chosen: typeof everyRoute) => chosen.map(({ name }) => name).sort();

test("the server answers only the routes of the table, and each declares who may call it", () => {
  const asLine = ({ method, path }) => `${method} ${path}`;
  const mounted = createApp(server.services).routes.filter(({ method }) => method !== "ALL");
  expect(new Set(mounted.map(asLine))).toEqual(new Set(everyRoute.map(asLine)));
  expect(everyRoute.filter(({ access }) => !(access in REFUSED))).toEqual([]);
  expect(teamRoutes.filter(({ access }) => !("outsider" in REFUSED[access]))).toEqual([]);
});

test("these routes alone need no sign-in", () => {
  expect(namesOf(everyRoute.filter(({ access }) => access === "public"))).toMatchInlineSnapshot(`
    [
      "confirmEmailWithPassword",
      "getAvatar",
      "getHealth",
      "getInvitation",
      "getOperator",
      "login",
      "readCalendarFeed",
      "refreshSession",
      "register",
      "requestMagicLink",
      "signOutByKey",
      "unsubscribe",
      "verifyMagicLink",
    ]
  `);
});

test("these changes to a team alone need no admin", () => {
  const open = teamRoutes.filter(({ method, access }) => method !== "GET" && access !== "admin");
  expect(namesOf(open)).toMatchInlineSnapshot(`
    [
      "castVote",
      "createCalendarFeed",
      "removeMember",
      "revokeCalendarFeed",
      "saveLineup",
      "setAvailability",
      "setOwnClaim",
    ]
  `);
});

test.each(everyRoute.filter(({ access }) => access !== "public"))(
  "$name refuses whoever is not $access",
  async (route) => {
    const before = await fingerprint(server.db);
    const answers = {};
    for (const who of Object.keys(REFUSED[route.access])) {
      answers[who] = (
        await callersIn(ours)[who].attempt(route.name, sampleCall(route, ours))
      ).status;
    }
    expect(answers).toEqual(REFUSED[route.access]);
    expect(await fingerprint(server.db)).toEqual(before);
  },
);

test.each(teamRoutes)("$name serves whoever is $access", async (route) => {
  const allowed = Object.keys(callersIn(ours)).filter((who) => !(who in REFUSED[route.access]));
  for (const who of allowed) {
    const club = route.method === "GET" ? ours : await furnishClub(server);
    const { status, code } = await callersIn(club)[who].attempt(
      route.name,
      sampleCall(route, club),
    );
    expect(status, `${who} got ${code}`).toBeLessThan(300);
  }
});

function idsIn(value: unknown, path: Path = []): [Path, string][] {
  if (typeof value === "string") return id.safeParse(value).success ? [[path, value]] : [];
  if (Array.isArray(value)) return idsIn(value[0], [...path, 0]);
  if (!value || value instanceof Uint8Array) return [];
  return Object.entries(value).flatMap(([key, inner]) => idsIn(inner, [...path, key]));
}

const smuggled = teamRoutes.flatMap((route) =>
  idsIn(sampleCall(route, theirs))
    .filter(([path]) => path[0] !== "teamId")
    .map(([path, theirId]) => ({ route, path, theirId, field: path.join(".") })),
);

test.each(smuggled)(
  "$route.name neither shows nor changes anything for another team's $field",
  async ({ route, path, theirId }) => {
    const before = await fingerprint(server.db);
    const { status } = await ours.coach.attempt(
      route.name,
      withValueAt(sampleCall(route, ours), path, theirId),
    );
    // Deleting what is not there may succeed, so that a retry does.
    expect(route.method === "DELETE" ? [204, 404] : [404, 409, 422]).toContain(status);
    expect(await fingerprint(server.db)).toEqual(before);
  },
);
