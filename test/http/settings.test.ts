import { presetOf, PRESETS } from "@fantamates/domain/rules/presets";
import { describe, expect, test } from "vitest";

import { createClub, createEmptyClub, inHours, joinClub } from "../support/club";
import { startTestServer } from "../support/server";

const server = await startTestServer();

async function clubWithMatch() {
  const club = await createClub(server);
  const { coach, teamId, picks } = club;
  const matchId = await club.addMatch();
  const ratings = picks.map((memberId) => ({ memberId, played: true, vote: 6 }));
  return {
    ...club,
    matchId,
    isLocked: async () => (await coach.api.getMe()).memberships[0]?.team.settingsLocked,
    setBudget: async (budget: number) =>
      (await coach.attempt("updateSettings", { teamId, body: { budget } })).status,
    edit: async (memberId: string, body: object) =>
      (await coach.attempt("updateMember", { teamId, memberId, body })).status,
    rate: () => coach.api.publishRatings({ teamId, matchId, body: { ratings } }),
  };
}

describe("settings", () => {
  test("change only what is named", async () => {
    const { coach, team, teamId } = await createEmptyClub(server);
    const body = { budget: 120, scoring: { assist: 1.3 }, houseRules: { reserves: true } };
    expect(await coach.api.updateSettings({ teamId, body })).toEqual({
      ...team,
      budget: 120,
      scoring: { ...team.scoring, assist: 1.3 },
      houseRules: { ...team.houseRules, reserves: true },
    });
  });

  test("take each preset", async () => {
    const { coach, teamId } = await createEmptyClub(server);
    for (const [name, body] of Object.entries(PRESETS))
      expect(presetOf(await coach.api.updateSettings({ teamId, body }))).toBe(name);
  });

  test("refuse what is out of range or does not add up, and stay as they were", async () => {
    const { coach, team, teamId } = await createEmptyClub(server);
    for (const [wrong, status] of [
      [{ lineupSize: 6 }, 422],
      [{ roleSlots: { GK: 2, DEF: 1, MID: 2, FWD: 1 } }, 422],
      [{ lineupSize: 12, roleSlots: { GK: 1, DEF: 4, MID: 4, FWD: 3 } }, 400],
      [{ scoring: { goal: 10.1 } }, 400],
      [{ scoring: { goal: 0.25 } }, 400],
      [{ scoring: { goals: 2 } }, 400],
      [{ modifiers: { captainMultiplier: 3.5 } }, 400],
    ] as const) {
      const reply = await coach.attempt("updateSettings", {
        teamId,
        body: { budget: 80, ...wrong },
      });
      expect(reply.status, JSON.stringify(wrong)).toBe(status);
    }
    expect((await coach.api.getMe()).memberships[0]?.team).toEqual(team);
  });
});

describe("the lock", () => {
  test("falls at kickoff with nobody writing, and spares roles", async () => {
    const { matchId, picks, isLocked, setBudget, edit } = await clubWithMatch();
    expect(await isLocked()).toBe(false);
    await server.db
      .updateTable("events")
      .set("starts_at", new Date(inHours(-1)))
      .where("id", "=", matchId)
      .execute();

    expect(await isLocked()).toBe(true);
    expect(await setBudget(120)).toBe(409);
    expect(await edit(picks[0]!, { cost: 11 })).toBe(409);
    expect(await edit(picks[0]!, { role: "FWD", cost: 10 })).toBe(200);
  });

  test("is not brought on by a training or a cancelled match", async () => {
    const { coach, teamId, matchId, kickOff, setBudget } = await clubWithMatch();
    await coach.api.createEvent({ teamId, body: { type: "training", startsAt: inHours(-2) } });
    await kickOff(matchId);
    await coach.api.updateEvent({ teamId, eventId: matchId, body: { status: "cancelled" } });
    expect(await setBudget(120)).toBe(200);
  });

  test("leaves a late joiner's cost open until their first kickoff", async () => {
    const { code, matchId, addMatch, kickOff, edit, rate } = await clubWithMatch();
    await kickOff(matchId);
    const { memberId } = await joinClub(server, code, "Enzo Riva");
    await rate();
    expect(await edit(memberId, { cost: 30 })).toBe(200);
    await kickOff(await addMatch());
    expect(await edit(memberId, { cost: 31 })).toBe(409);
  });
});

describe("a transfer window", () => {
  test("waits for unrated matches, and names them", async () => {
    const { coach, teamId, matchId, kickOff } = await clubWithMatch();
    await kickOff(matchId);
    const { status, body } = await coach.attempt("openTransferWindow", { teamId });
    expect([status, body.error.details.matches]).toMatchObject([409, [{ id: matchId }]]);
    expect((await coach.api.getTeamSetup({ teamId })).unratedMatches).toEqual(
      body.error.details.matches,
    );
  });

  test("tells the team once, outlasts a correction, and closes at the next kickoff", async () => {
    const club = await clubWithMatch();
    const { coach, player, teamId, picks } = club;
    await club.kickOff(club.matchId);
    await club.rate();
    expect(await club.isLocked()).toBe(true);

    await coach.api.openTransferWindow({ teamId });
    await coach.api.openTransferWindow({ teamId });
    await club.rate();
    expect([await club.setBudget(120), await club.edit(picks[0]!, { cost: 11 })]).toEqual([
      200, 200,
    ]);
    const notices = await server.db
      .selectFrom("notifications")
      .select("notice")
      .where("user_id", "=", player.user.id)
      .execute();
    expect(notices.filter(({ notice }) => notice.kind === "transfer_window_opened")).toHaveLength(
      1,
    );

    await club.kickOff(await club.addMatch());
    expect([await club.setBudget(130), await club.edit(picks[0]!, { cost: 12 })]).toEqual([
      409, 409,
    ]);
  });
});

test("each change that breaks a saved lineup flags it, and undoing it clears the flag", async () => {
  const { coach, player, teamId, code, matchId, picks, setBudget, edit } = await clubWithMatch();
  const { memberId } = player;
  await setBudget(60);
  await coach.api.saveLineup({
    teamId,
    matchId,
    body: { picks: picks.with(2, memberId), modifier: "none" },
  });
  const isFlagged = async () =>
    (await coach.api.getMatch({ teamId, matchId })).myLineup?.needsResave;

  const changes = {
    budget: [() => setBudget(40), () => setBudget(60)],
    cost: [() => edit(memberId, { cost: 21 }), () => edit(memberId, { cost: 20 })],
    role: [() => edit(memberId, { role: "GK" }), () => edit(memberId, { role: "MID" })],
    staff: [() => edit(memberId, { isStaff: true }), () => edit(memberId, { isStaff: false })],
    removal: [
      () => coach.api.removeMember({ teamId, memberId }),
      () => coach.api.restoreMember({ teamId, memberId }),
    ],
    leaving: [
      () => player.api.removeMember({ teamId, memberId }),
      () => player.api.joinTeam({ body: { code } }),
    ],
  } as const;
  for (const [name, [make, undo]] of Object.entries(changes)) {
    await make();
    expect(await isFlagged(), name).toBe(true);
    await undo();
    expect(await isFlagged(), name).toBe(false);
  }
});
