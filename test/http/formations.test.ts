import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { createClub } from "../support/club";
import { startTestServer } from "../support/server";

const server = await startTestServer();

async function setUp() {
  const { teamId, coach, player, picks, addMatch } = await createClub(server);
  const match = { teamId, matchId: await addMatch() };
  const callUp = (memberIds: string[]) => coach.api.setCallups({ ...match, body: { memberIds } });
  await callUp(picks.slice(0, 3));
  return {
    coach,
    player,
    picks,
    match,
    callUp,
    save: (name: string, items: object[] = [], formationId: string = randomUUID()) =>
      coach.attempt("saveFormation", { ...match, formationId, body: { name, items } }),
    list: async () => (await coach.api.listFormations(match)).formations,
  };
}

test("a match keeps several named formations, which can be changed and deleted for good", async () => {
  const { coach, match, picks, save, list } = await setUp();
  const items = [
    { memberId: picks[0], position: "GK" },
    { memberId: picks[2], position: "DEF" },
    { memberId: picks[1], position: "DEF" },
  ];
  const formationId = randomUUID();
  await save("Plan A", [], formationId);
  await save("Plan B");
  await save("Low block", items, formationId);
  expect(await list()).toMatchObject([
    { id: formationId, name: "Low block", items },
    { name: "Plan B" },
  ]);

  await coach.api.deleteFormation({ ...match, formationId });
  expect((await save("Low block", items, formationId)).code).toBe("formation_not_found");
  expect(await list()).toMatchObject([{ name: "Plan B" }]);
});

test("a formation follows the call-up", async () => {
  const { picks, callUp, save, list } = await setUp();
  const keeper = { memberId: picks[0], position: "GK" };
  await save("Plan A", [keeper, { memberId: picks[1], position: "DEF" }]);
  await callUp([picks[0]!, picks[4]!]);
  expect((await list())[0]?.items).toEqual([keeper, { memberId: picks[4], position: "SUB" }]);
});

test("only admins see formations", async () => {
  const { player, match } = await setUp();
  expect((await player.attempt("listFormations", match)).status).toBe(403);
});

test("a nameless formation, a player twice and one not called up are refused", async () => {
  const { picks, save, list } = await setUp();
  const keeper = { memberId: picks[0], position: "GK" };
  expect((await save(" ")).status).toBe(400);
  expect((await save("Twice", [keeper, keeper])).status).toBe(400);
  expect((await save("Ringer", [{ memberId: picks[4], position: "FWD" }])).code).toBe(
    "formation_not_called_up",
  );
  expect(await list()).toEqual([]);
});

test("the 21st is refused with the limit, and the 20 can still be changed", async () => {
  const { save, list } = await setUp();
  const answers = await Promise.all(
    Array.from({ length: 21 }, (_, index) => save(`Plan ${index}`)),
  );
  const refusals = answers.filter(({ status }) => status !== 204);
  expect(refusals.map(({ body }) => body.error.message)).toEqual([expect.stringContaining("20")]);
  expect((await save("Renamed", [], (await list())[0]!.id)).status).toBe(204);
});

test("another team's formation cannot be replaced or deleted", async () => {
  const [ours, theirs] = await Promise.all([setUp(), setUp()]);
  const formationId = randomUUID();
  await theirs.save("Theirs", [], formationId);
  const foreign = { ...theirs.match, teamId: ours.match.teamId, formationId };
  expect((await ours.save("Ours", [], formationId)).status).toBe(404);
  expect((await ours.coach.attempt("deleteFormation", foreign)).status).toBe(404);
  expect((await ours.coach.attempt("listFormations", foreign)).status).toBe(404);
  expect(await theirs.list()).toMatchObject([{ name: "Theirs" }]);
});
