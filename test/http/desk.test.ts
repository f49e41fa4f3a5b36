import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { createClub, inHours } from "../support/club";
import { deskOf } from "../support/desk";
import { startTestServer } from "../support/server";

const server = await startTestServer();

async function setUp() {
  const club = await createClub(server);
  const { teamId, coach, player } = club;
  const todos = () => coach.api.getTodos({ teamId });
  return { ...club, ...deskOf(club), api: coach.api, luca: player.memberId, todos };
}

describe("the to-dos", () => {
  test("never nag a group that records no attendance, fees or medical checks", async () => {
    const { addTraining, todos } = await setUp();
    await addTraining(-24);
    expect(await todos()).toEqual({
      matchesToRate: [],
      callupsToSend: [],
      trainingsToRecord: [],
      medicals: { expired: 0, expiring: 0, missing: 0 },
      fees: { debtors: 0, owed: [] },
      pendingClaims: 0,
    });
  });

  test("follow a match from its call-up to its ratings", async () => {
    const { api, teamId, luca, addMatch, kickOff, todos } = await setUp();
    const matchId = await addMatch();
    await addMatch(inHours(24 * 10));
    await api.updateEvent({ teamId, eventId: await addMatch(), body: { status: "cancelled" } });
    expect(await todos()).toMatchObject({ callupsToSend: [{ id: matchId }], matchesToRate: [] });

    await api.setCallups({ teamId, matchId, body: { memberIds: [luca] } });
    expect((await todos()).callupsToSend).toEqual([]);
    await kickOff(matchId);
    expect((await todos()).matchesToRate).toMatchObject([
      { id: matchId, opponent: "Real Navigli" },
    ]);
    await api.publishRatings({
      teamId,
      matchId,
      body: { ratings: [{ memberId: luca, played: true, vote: 6 }] },
    });
    expect((await todos()).matchesToRate).toEqual([]);
  });

  test("ask for recent attendance once a team takes it", async () => {
    const { luca, addTraining, mark, todos } = await setUp();
    const [recorded, forgotten] = await Promise.all([-72, -24, -24 * 30, 24].map(addTraining));
    await mark(recorded!, luca, true);
    expect((await todos()).trainingsToRecord).toMatchObject([{ id: forgotten }]);
  });

  test("warn of medical checks, except for staff and the exempt", async () => {
    const { api, teamId, coach, luca, picks, examine, todos } = await setUp();
    await examine(luca, 10);
    await examine(picks[0]!, -10);
    expect((await todos()).medicals).toEqual({ expired: 1, expiring: 1, missing: 5 });
    await api.updateMember({ teamId, memberId: coach.memberId, body: { isStaff: true } });
    await api.setExemptions({ teamId, memberId: picks[0]!, body: { medical: true } });
    expect((await todos()).medicals).toEqual({ expired: 0, expiring: 1, missing: 4 });
  });

  test("count a claim until it is answered", async () => {
    const { api, teamId, player, luca, picks, todos } = await setUp();
    await player.api.setOwnClaim({ teamId, body: { playerId: picks[2]! } });
    expect((await todos()).pendingClaims).toBe(1);
    await api.declineClaim({ teamId, memberId: luca });
    expect((await todos()).pendingClaims).toBe(0);
  });
});

describe("when a joiner and a roster player become one", () => {
  async function setUpClaim() {
    const club = await setUp();
    const { api, teamId, luca } = club;
    const tom = club.picks[2]!;
    return {
      ...club,
      tom,
      link: () => api.linkMember({ teamId, memberId: luca, body: { playerId: tom } }),
    };
  }

  test("every payment and check is kept, with one amount due a season", async () => {
    const { api, teamId, luca, tom, charge, pay, examine, link } = await setUpClaim();
    await charge(luca, "10.00");
    await api.startSeason({ teamId, body: { label: "2027/28" } });
    await Promise.all([
      charge(luca, "80.00"),
      charge(tom, "50.00"),
      pay(luca, "20.00"),
      pay(tom, "5.00"),
    ]);
    await Promise.all([examine(luca, 200), examine(tom, -5)]);
    await api.setExemptions({ teamId, memberId: luca, body: { fees: true } });
    await api.setExemptions({ teamId, memberId: tom, body: { medical: true } });
    await link();

    const { fee, medical } = await api.getPaperwork({ teamId, memberId: tom });
    expect(fee).toMatchObject({
      amountDue: "50.00",
      amountPaid: "25.00",
      exempt: true,
      arrears: [{ amount: "10.00" }],
    });
    expect(medical).toMatchObject({ status: "valid", exempt: true, checks: { length: 2 } });
    expect(await api.listFees({ teamId })).toMatchObject({
      collected: "25.00",
      outstanding: "25.00",
      members: { length: 6 },
    });
  });

  test("a training counts once, as attended if either was there", async () => {
    const { api, teamId, luca, tom, addTraining, mark, link } = await setUpClaim();
    for (const [joiner, player] of [
      [true, false],
      [false, true],
      [true, true],
      [false, false],
    ]) {
      const training = await addTraining(-24);
      await Promise.all([mark(training, luca, joiner!), mark(training, tom, player!)]);
    }
    await link();
    const { members, trainings } = await api.getSeasonAttendance({ teamId });
    expect(members.filter(({ attended }) => attended > 0)).toMatchObject([
      { id: tom, attended: 3, held: 4 },
    ]);
    expect(trainings.map(({ recorded }) => recorded)).toEqual([1, 1, 1, 1]);
  });

  test("the joiner's place in a trial formation is kept", async () => {
    const { api, teamId, luca, tom, addMatch, link } = await setUpClaim();
    const match = { teamId, matchId: await addMatch() };
    await api.setCallups({ ...match, body: { memberIds: [luca, tom] } });
    await api.saveFormation({
      ...match,
      formationId: randomUUID(),
      body: {
        name: "Plan A",
        items: [
          { memberId: luca, position: "FWD" },
          { memberId: tom, position: "SUB" },
        ],
      },
    });
    await link();
    expect((await api.listFormations(match)).formations[0]?.items).toEqual([
      { memberId: tom, position: "FWD" },
    ]);
  });
});
