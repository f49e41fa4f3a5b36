import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { createClub, createEmptyClub, signUp } from "../support/club";
import { startTestServer } from "../support/server";

const server = await startTestServer();

describe("players without an account", () => {
  test("are added once by a repeated call, and twice by two calls", async () => {
    const { coach, teamId } = await createEmptyClub(server);
    const add = (saveId: string) =>
      coach.api.addMember({ teamId, body: { name: "Luca Rossi", saveId } });

    const [first, repeat, namesake] = await Promise.all([add("a"), add("a"), add("b")]);

    expect(repeat).toEqual(first);
    expect(namesake.id).not.toBe(first.id);
    expect((await coach.api.listMembers({ teamId })).members).toHaveLength(3);

    await coach.api.removeMember({ teamId, memberId: first.id });
    await add("a");
    expect((await coach.api.listMembers({ teamId })).members).toHaveLength(2);
  });

  test("start as midfielders at 10, and can be renamed but not made admins", async () => {
    const { coach, teamId } = await createEmptyClub(server);
    const guest = await coach.api.addMember({ teamId, body: { name: " Ángel Ruiz " } });
    expect(guest).toMatchObject({ name: "Ángel Ruiz", role: "MID", cost: 10, hasAccount: false });

    const [memberId, body] = [guest.id, { name: "Ángel Ruz", role: "GK", cost: 50 } as const];
    await coach.api.updateMember({ teamId, memberId, body });
    expect((await coach.api.listMembers({ teamId })).members).toMatchObject([
      body,
      { name: "Carla Conti" },
    ]);
    const promotion = await coach.attempt("updateMember", {
      teamId,
      memberId,
      body: { isAdmin: true },
    });
    expect(promotion.code).toBe("admin_needs_account");
  });
});

test("the name that an admin gives holds in that team, until its owner takes another", async () => {
  const { coach, player, teamId } = await createClub(server);
  const named = (displayName: string, name: string) => ({
    user: { displayName },
    memberships: [{ member: { name } }],
  });
  await coach.api.updateMember({ teamId, memberId: player.memberId, body: { name: "Rossi Sr" } });
  await player.api.setAvatar({
    body: await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
      .png()
      .toBuffer(),
  });
  expect(await player.api.getMe()).toMatchObject(named("Luca Rossi", "Rossi Sr"));

  for (const displayName of ["Luca Rossi", "Luca Neri"]) {
    await player.api.updateProfile({ body: { displayName } });
    expect(await player.api.getMe()).toMatchObject(named(displayName, displayName));
  }
});

test("many roles and costs change together, or not at all", async () => {
  const { coach, teamId, picks } = await createClub(server);
  const outsider = (await createEmptyClub(server)).coach;
  const change = { memberId: picks[0]!, cost: 25 };
  const keeper = async () =>
    (await coach.api.listMembers({ teamId })).members.find(({ id }) => id === picks[0]);

  for (const [wrong, status] of [
    [{ memberId: outsider.memberId, cost: 5 }, 404],
    [{ memberId: picks[1], cost: 51 }, 400],
    [change, 400],
  ] as const) {
    const reply = await coach.attempt("updatePlayers", {
      teamId,
      body: { changes: [change, wrong] },
    });
    expect(reply.status).toBe(status);
  }
  expect(await keeper()).toMatchObject({ cost: 10 });
  await coach.api.updatePlayers({ teamId, body: { changes: [change] } });
  expect(await keeper()).toMatchObject({ role: "GK", cost: 25 });
});

test("staff play the game, but cannot be picked", async () => {
  const { coach, teamId, picks, addMatch } = await createClub(server);
  const matchId = await addMatch();
  await coach.api.updateMember({ teamId, memberId: coach.memberId, body: { isStaff: true } });
  await coach.api.saveLineup({ teamId, matchId, body: { picks, modifier: "none" } });

  const body = { picks: picks.with(2, coach.memberId), modifier: "none" };
  expect((await coach.attempt("saveLineup", { teamId, matchId, body })).code).toBe(
    "lineup_unavailable",
  );
  expect((await coach.api.getTeamSetup({ teamId })).players).toHaveLength(6);
});

describe("the last admin", () => {
  test("must name a successor before leaving or stepping down", async () => {
    const { coach, player, teamId } = await createClub(server);
    const self = { teamId, memberId: coach.memberId };
    expect((await coach.attempt("removeMember", self)).code).toBe("last_admin");
    expect(
      (await coach.attempt("updateMember", { ...self, body: { isAdmin: false } })).status,
    ).toBe(409);

    await coach.api.updateMember({ teamId, memberId: player.memberId, body: { isAdmin: true } });
    await coach.api.removeMember(self);
    expect((await coach.api.getMe()).memberships).toEqual([]);
  });

  test("remains when two admins remove each other at once", async () => {
    const { coach, player, teamId } = await createClub(server);
    await coach.api.updateMember({ teamId, memberId: player.memberId, body: { isAdmin: true } });
    const replies = await Promise.all([
      coach.attempt("removeMember", { teamId, memberId: player.memberId }),
      player.attempt("removeMember", { teamId, memberId: coach.memberId }),
    ]);
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([204, 404]));
  });
});

describe("leaving and removal", () => {
  async function clubWithSecondAdmin() {
    const club = await createClub(server);
    const second = { teamId: club.teamId, memberId: club.player.memberId };
    await club.coach.api.updateMember({
      ...second,
      body: { isAdmin: true, role: "FWD", cost: 22 },
    });
    return {
      ...club,
      second,
      asBefore: { id: second.memberId, role: "FWD", cost: 22, isAdmin: false },
    };
  }

  test("someone who left comes back by code, and only by their own choice", async () => {
    const { coach, player, code, second, asBefore } = await clubWithSecondAdmin();
    await player.api.removeMember(second);
    expect((await coach.attempt("restoreMember", second)).code).toBe("member_left");
    expect((await player.api.joinTeam({ body: { code } })).member).toMatchObject(asBefore);
  });

  test("someone removed has no access until an admin restores them", async () => {
    const { coach, player, teamId, code, second, asBefore } = await clubWithSecondAdmin();
    await coach.api.removeMember(second);
    expect((await player.attempt("listMembers", { teamId })).status).toBe(404);
    expect((await player.attempt("joinTeam", { body: { code } })).code).toBe("removed_from_team");
    expect((await coach.api.listMembers({ teamId })).former).toMatchObject([{ removed: true }]);

    await coach.api.restoreMember(second);
    expect((await player.api.getMe()).memberships).toMatchObject([{ member: asBefore }]);
  });

  test("a member removes nobody else, and is not told who was removed", async () => {
    const { coach, player, teamId, picks } = await createClub(server);
    const keeper = { teamId, memberId: picks[0]! };
    expect((await player.attempt("removeMember", keeper)).status).toBe(403);
    await coach.api.removeMember(keeper);
    expect((await player.api.listMembers({ teamId })).former).toEqual([]);
  });

  test("a calendar feed stays ended after a rejoin", async () => {
    const { player, teamId, code } = await createClub(server);
    const { url } = await player.api.createCalendarFeed({ teamId });
    const read = async () => (await fetch(server.url + new URL(url).pathname)).status;
    expect(await read()).toBe(200);
    await player.api.removeMember({ teamId, memberId: player.memberId });
    await player.api.joinTeam({ body: { code } });
    expect(await read()).toBe(404);
  });

  test("only coming call-ups are dropped", async () => {
    const { coach, player, teamId, addMatch, kickOff } = await createClub(server);
    const { memberId } = player;
    const [played, coming] = [await addMatch(), await addMatch()];
    for (const matchId of [played, coming])
      await coach.api.setCallups({ teamId, matchId, body: { memberIds: [memberId] } });
    await kickOff(played);

    await coach.api.removeMember({ teamId, memberId });
    const callups = server.db
      .selectFrom("callups")
      .select("event_id")
      .where("membership_id", "=", memberId);
    expect(await callups.execute()).toEqual([{ event_id: played }]);
  });
});

test("a team stops at 200 members, whichever way they come", async () => {
  const { coach, teamId, code, picks } = await createClub(server);
  const removed = { teamId, memberId: picks[0]! };
  await coach.api.removeMember(removed);
  const extra = { team_id: teamId, name: "Extra", role: "MID", cost: 10 } as const;
  await server.db.insertInto("memberships").values(Array(193).fill(extra)).execute();
  await coach.api.addMember({ teamId, body: { name: "Two Hundredth" } });

  for (const { body } of [
    await coach.attempt("addMember", { teamId, body: { name: "One More" } }),
    await coach.attempt("restoreMember", removed),
    await (await signUp(server)).attempt("joinTeam", { body: { code } }),
  ])
    expect(body.error.message).toBe("A team can have at most 200 members.");
});

test("someone who comes back has a locked cost only if they were there for a kickoff", async () => {
  const { teamId, coach, picks, addMatch, kickOff } = await createClub(server);
  const leavers = picks.slice(0, 2).map((memberId) => ({ teamId, memberId }));
  for (const leaver of leavers) {
    await coach.api.removeMember(leaver);
    await kickOff(await addMatch());
  }

  const statuses: number[] = [];
  for (const leaver of leavers) {
    await coach.api.restoreMember(leaver);
    statuses.push((await coach.attempt("updateMember", { ...leaver, body: { cost: 7 } })).status);
  }
  expect(statuses).toEqual([200, 409]);
});
