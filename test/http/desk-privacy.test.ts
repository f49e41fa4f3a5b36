import type { RouteName } from "@fantamates/domain/contract/calls";
import type { Route } from "@fantamates/domain/contract/route";
import { routes } from "@fantamates/domain/contract/routes";
import { expect, test } from "vitest";

import { createClub, joinClub, type Person } from "../support/club";
import { deskOf, inDays } from "../support/desk";
import { startTestServer } from "../support/server";
import { openStream } from "../support/stream";

const server = await startTestServer();
const club = await createClub(server);
const { teamId, code, coach, player: concerned, picks } = club;
const { charge, pay, examine, addTraining } = deskOf(club);
const teammate = await joinClub(server, code, "Enzo Riva");

const reads = (Object.entries(routes) as [RouteName, Route][]).filter(
  ([, route]) => route.method === "GET" && route.returns !== "stream",
);
const INSTANTS = /\d{4}-?\d\d-?\d\dT[\d:.]+Z/g;

async function playAndPlan() {
  const [scored, upcoming] = [await club.addMatch(), await club.addMatch()];
  for (const matchId of [scored, upcoming]) {
    await coach.api.setCallups({ teamId, matchId, body: { memberIds: [concerned.memberId] } });
    await concerned.api.saveLineup({ teamId, matchId, body: { picks, modifier: "none" } });
  }
  await club.kickOff(scored);
  const ratings = [{ memberId: concerned.memberId, played: true, vote: 7 }];
  await coach.api.publishRatings({ teamId, matchId: scored, body: { ratings } });
  return [scored, upcoming, await addTraining(-24)];
}

/** Asks every GET route about the member concerned, the reader and each event. */
async function readerOf(reader: Person, eventIds: string[]) {
  const feed = await reader.api.createCalendarFeed({ teamId });
  const token = new URL(feed.url).pathname.split("/")[2];
  const inputs = [concerned, reader].flatMap(({ memberId }) =>
    eventIds.map((eventId): Record<string, unknown> => ({
      teamId,
      memberId,
      eventId,
      matchId: eventId,
      token,
      query: { code },
    })),
  );
  return async () => {
    const seen: Record<string, string> = {};
    for (const [name, { path }] of reads) {
      for (const input of inputs) {
        const address = path.replace(/:(\w+)/g, (_, param) => String(input[param]));
        seen[address] ??= (await reader.attempt(name, input)).bytes
          .toString()
          .replace(INSTANTS, "");
      }
    }
    return seen;
  };
}

test("a member's fees and medical data change no response that a teammate can get", async () => {
  const eventIds = await playAndPlan();
  await examine(teammate.memberId, 300);
  const readAsTeammate = await readerOf(teammate, eventIds);
  const before = await readAsTeammate();

  await charge(concerned.memberId, "731.19");
  await pay(concerned.memberId, "412.37", "Paid by his uncle");
  await examine(concerned.memberId, -40, "Heart murmur");
  const secrets = ["731.19", "412.37", "Paid by his uncle", inDays(-40), "Heart murmur"];
  const secretsIn = (seen: object) =>
    secrets.filter((secret) => JSON.stringify(seen).includes(secret));

  const after = await readAsTeammate();
  expect(after).toEqual(before);
  expect(secretsIn(after)).toEqual([]);
  for (const allowed of [coach, concerned]) {
    const read = await readerOf(allowed, eventIds);
    expect(secretsIn(await read())).toEqual(secrets);
  }
});

test("nor does a teammate's live stream tell that they changed", async () => {
  const [own, other] = await Promise.all([
    openStream(server.url, concerned),
    openStream(server.url, teammate),
  ]);
  await charge(concerned.memberId, "50.00");
  await pay(concerned.memberId, "20.00");
  await examine(concerned.memberId, 100);
  await coach.api.updateTeam({ teamId, body: { name: "Told to everyone" } });

  await expect.poll(() => own.changes()).toHaveLength(4);
  await expect.poll(() => other.changes()).toHaveLength(1);
});
