import { describe, expect, test } from "vitest";

import { createClub, inHours, joinClub, type Person } from "../support/club";
import { aPayment, deskOf } from "../support/desk";
import { startTestServer } from "../support/server";

const server = await startTestServer();

/** Tom Keller is on the roster without an account, and has just joined as himself. */
async function tomJoins() {
  const club = await createClub(server);
  const { teamId, coach } = club;
  const tom = await joinClub(server, club.code, "Keller T.");
  const playerId = club.picks[2]!;
  return {
    ...club,
    tom,
    playerId,
    claim: (by = tom) => by.api.setOwnClaim({ teamId, body: { playerId } }),
    link: () => coach.api.linkMember({ teamId, memberId: tom.memberId, body: { playerId } }),
  };
}

async function noticesOf({ api }: Pick<Person, "api">) {
  return (await api.listNotifications()).notifications.map(({ notice }) => notice.kind);
}

describe("until an admin confirms", () => {
  test("a joiner is asked once, with their namesake first; the creator is not", async () => {
    const { teamId, coach, tom } = await tomJoins();
    const asked = await tom.api.getOwnClaim({ teamId });
    expect([asked.worthAsking, asked.players.length, asked.players[0]?.name]).toEqual([
      true,
      5,
      "Tom Keller",
    ]);
    expect((await coach.api.getOwnClaim({ teamId })).worthAsking).toBe(false);

    await tom.api.setOwnClaim({ teamId, body: { playerId: null } });
    expect((await tom.api.getOwnClaim({ teamId })).worthAsking).toBe(false);
  });

  test("admins are told once, and the joiner sees nothing private", async () => {
    const { teamId, coach, tom, playerId, claim } = await tomJoins();
    await claim();
    await claim();

    expect(await noticesOf(coach)).toEqual(["claim_requested"]);
    expect((await coach.api.listClaims({ teamId })).claims).toMatchObject([
      { joiner: { id: tom.memberId }, player: { id: playerId } },
    ]);
    expect((await tom.api.getOwnClaim({ teamId })).claimedId).toBe(playerId);
    for (const route of ["getFee", "getMedical"] as const)
      expect((await tom.attempt(route, { teamId, memberId: playerId })).status).toBe(403);
    const own = await tom.attempt("linkMember", {
      teamId,
      memberId: tom.memberId,
      body: { playerId },
    });
    expect(own.status).toBe(403);
  });

  test("one notice stands for every claim, and goes with the last of them", async () => {
    const { teamId, coach, player, picks, claim, link } = await tomJoins();
    await claim();
    await player.api.setOwnClaim({ teamId, body: { playerId: picks[0] } });
    expect(await noticesOf(coach)).toEqual(["claim_requested"]);

    await link();
    expect(await noticesOf(coach)).toEqual(["claim_requested"]);
    await coach.api.declineClaim({ teamId, memberId: player.memberId });
    expect(await noticesOf(coach)).toEqual([]);
  });

  test("a namesake who has not answered is suggested, until an admin says no", async () => {
    const { teamId, coach, tom, playerId } = await tomJoins();
    expect((await coach.api.listClaims({ teamId })).claims).toMatchObject([
      { joiner: { id: tom.memberId }, player: { id: playerId }, suggested: true },
    ]);

    await coach.api.declineClaim({ teamId, memberId: tom.memberId });
    expect((await coach.api.listClaims({ teamId })).claims).toEqual([]);
    expect(await noticesOf(tom)).toEqual([]);
  });

  test("a claim ends when declined, withdrawn or its joiner leaves", async () => {
    const { teamId, coach, tom, claim } = await tomJoins();
    const endings = [
      () => coach.api.declineClaim({ teamId, memberId: tom.memberId }),
      () => tom.api.setOwnClaim({ teamId, body: { playerId: null } }),
      async () => {
        expect(await noticesOf(tom)).toEqual(["claim_declined"]);
        await tom.api.removeMember({ teamId, memberId: tom.memberId });
      },
    ];
    for (const end of endings) {
      await claim();
      await end();
      expect((await coach.api.listClaims({ teamId })).claims).toEqual([]);
    }
  });

  test("only this team's players without an account can be claimed or linked", async () => {
    const { teamId, coach, player, tom, picks, playerId } = await tomJoins();
    const outsider = (await createClub(server)).picks[0];
    const claim = (id?: string) => tom.attempt("setOwnClaim", { teamId, body: { playerId: id } });
    const link = (memberId?: string, id?: string) =>
      coach.attempt("linkMember", { teamId, memberId, body: { playerId: id } });

    expect((await claim(player.memberId)).code).toBe("player_has_account");
    expect((await claim(outsider)).status).toBe(404);
    expect((await link(tom.memberId, tom.memberId)).code).toBe("player_has_account");
    expect((await link(picks[0], playerId)).code).toBe("member_has_no_account");
    expect((await link(tom.memberId, outsider)).status).toBe(404);
  });
});

test("several are linked together, or not at all", async () => {
  const { teamId, coach, player, tom, picks, playerId } = await tomJoins();
  const linkBoth = (second?: string) =>
    coach.attempt("linkMembers", {
      teamId,
      body: {
        links: [
          { memberId: tom.memberId, playerId },
          { memberId: player.memberId, playerId: second },
        ],
      },
    });
  const rosterSize = async () => (await coach.api.listMembers({ teamId })).members.length;

  expect((await linkBoth(playerId)).code).toBe("player_has_account");
  expect(await rosterSize()).toBe(8);
  await linkBoth(picks[0]);
  expect(await rosterSize()).toBe(6);
});

test("admins hear of a late joiner, who has missed no lineup, even once linked", async () => {
  const { teamId, code, coach, player, picks, addMatch } = await createClub(server);
  await addMatch(inHours(-1));
  const { api, memberId } = await joinClub(server, code, "Tom Keller");
  expect((await coach.api.listNotifications()).notifications).toMatchObject([
    { notice: { kind: "member_joined", memberId }, read: false },
  ]);
  expect((await api.listMatches({ teamId })).matches).toMatchObject([{ joinedLater: true }]);

  await coach.api.linkMember({ teamId, memberId, body: { playerId: picks[2] } });
  expect(await noticesOf(coach)).toEqual([]);
  expect((await api.listMatches({ teamId })).matches).toMatchObject([{ joinedLater: true }]);
  expect((await player.api.listMatches({ teamId })).matches).toMatchObject([
    { joinedLater: false },
  ]);
});

describe("once confirmed", () => {
  test("the player's name, role and cost meet the joiner's account, and rival claims end", async () => {
    const { teamId, coach, player, tom, playerId, claim, link } = await tomJoins();
    await coach.api.updateMember({ teamId, memberId: playerId, body: { role: "DEF", cost: 17 } });
    await coach.api.updateMember({ teamId, memberId: tom.memberId, body: { isAdmin: true } });
    await claim();
    await claim(player);
    const [linked, repeated] = await Promise.all([link(), link()]);

    expect(linked).toMatchObject({
      id: playerId,
      name: "Tom Keller",
      role: "DEF",
      cost: 17,
      isAdmin: true,
    });
    expect(repeated).toEqual(linked);
    expect((await tom.api.getMe()).memberships).toMatchObject([{ member: linked }]);
    const roster = await coach.api.listMembers({ teamId });
    expect([roster.members.length, roster.former]).toEqual([7, []]);
    expect((await coach.api.listClaims({ teamId })).claims).toEqual([]);
    expect((await tom.api.getOwnClaim({ teamId })).worthAsking).toBe(false);
    expect(await noticesOf(tom)).toContain("claim_confirmed");
    expect(await noticesOf(player)).toEqual(["claim_declined"]);
  });

  test.each([
    ["the roster player's, if set", "80.00", "80.00"],
    ["else the joiner's", undefined, "50.00"],
  ])(
    "every payment and check remains, and one amount due: %s",
    async (_, playersDue, amountDue) => {
      const club = await tomJoins();
      const { teamId, coach, tom, playerId } = club;
      await coach.api.setFee({ teamId, memberId: tom.memberId, body: { amountDue: "50.00" } });
      if (playersDue)
        await coach.api.setFee({ teamId, memberId: playerId, body: { amountDue: playersDue } });
      for (const memberId of [tom.memberId, playerId]) {
        await deskOf(club).pay(memberId, "20.10");
        await coach.api.addMedicalCheck({
          teamId,
          memberId,
          body: { checkDate: "2026-09-01", expiresOn: "2027-09-01" },
        });
      }
      await club.link();

      const own = { teamId, memberId: playerId };
      expect(await tom.api.getFee(own)).toMatchObject({ amountDue, amountPaid: "40.20" });
      expect((await tom.api.getMedical(own)).checks).toHaveLength(2);
    },
  );

  test.each([
    ["both played: the roster player's", true, 6],
    ["only the joiner played: the joiner's", false, 8],
  ])(
    "a locked match keeps its picks, ratings and points; %s counts",
    async (_, played, averageRating) => {
      const { teamId, coach, tom, picks, playerId, addMatch, kickOff, link } = await tomJoins();
      const matchId = await addMatch();
      const both = picks.with(3, tom.memberId);
      await tom.api.saveLineup({
        teamId,
        matchId,
        body: { picks: both, modifier: "captain", modifierTarget: tom.memberId },
      });
      await kickOff(matchId);
      const ratings = [
        { memberId: playerId, played, vote: played ? 6 : undefined },
        { memberId: tom.memberId, played: true, vote: 8 },
      ];
      const publish = () => coach.api.publishRatings({ teamId, matchId, body: { ratings } });
      const points = played ? 22 : 16;
      await publish();

      for (const step of [link, publish]) {
        await step();
        const match = await tom.api.getMatch({ teamId, matchId });
        expect(match.myLineup).toMatchObject({ picks: both, points });
        expect(match.ratings).toHaveLength(2);
        const { rows } = await tom.api.getLeaderboard({ teamId });
        expect(rows).toMatchObject([{ memberId: playerId, total: points, matches: 1 }, {}, {}]);
        const stats = await tom.api.getMemberStats({ teamId, memberId: playerId });
        expect(stats).toMatchObject({ matchesPlayed: 1, averageRating, fantasyTotal: points });
      }
    },
  );

  test("a match that locked before can still be rated, and its lineup carried over", async () => {
    const { teamId, coach, tom, picks, playerId, addMatch, kickOff, link } = await tomJoins();
    await coach.api.updateSettings({ teamId, body: { houseRules: { carryOver: true } } });
    const [before, after] = [
      { teamId, matchId: await addMatch() },
      { teamId, matchId: await addMatch(inHours(99)) },
    ];
    await coach.api.setCallups({ ...before, body: { memberIds: [tom.memberId] } });
    await tom.api.saveLineup({
      ...before,
      body: { picks: picks.with(2, tom.memberId), modifier: "none" },
    });
    await kickOff(before.matchId, 2);
    await link();
    await kickOff(after.matchId);

    const { players } = await coach.api.getRatingsSheet(before);
    expect(players.filter(({ calledUp }) => calledUp)).toMatchObject([{ id: tom.memberId }]);
    for (const [match, memberId] of [
      [before, tom.memberId],
      [after, playerId],
    ] as const)
      await coach.api.publishRatings({
        ...match,
        body: { ratings: [{ memberId, played: true, vote: 7 }] },
      });
    const stats = await tom.api.getMemberStats({ teamId, memberId: playerId });
    expect(stats).toMatchObject({ matchesPlayed: 2, fantasyTotal: 14 });
  });

  test("a training counts once, as attended if either was present", async () => {
    const { teamId, coach, tom, playerId, link } = await tomJoins();
    for (const present of [tom.memberId, playerId, undefined]) {
      const training = await coach.api.createEvent({
        teamId,
        body: { type: "training", startsAt: inHours(-5) },
      });
      const entries = [tom.memberId, playerId].map((memberId) => ({
        memberId,
        present: memberId === present,
      }));
      await coach.api.saveAttendance({ teamId, eventId: training.id, body: { entries } });
    }
    await link();
    const stats = await tom.api.getMemberStats({ teamId, memberId: playerId });
    expect(stats).toMatchObject({ trainingsAttended: 2, trainingsHeld: 3 });
  });

  test("a later lineup follows the player, and one that held both is a pick short", async () => {
    const { teamId, coach, player, tom, picks, playerId, addMatch, link } = await tomJoins();
    const matchId = await addMatch();
    const captain = { modifier: "captain", modifierTarget: tom.memberId } as const;
    await coach.api.saveLineup({
      teamId,
      matchId,
      body: { picks: picks.with(2, tom.memberId), ...captain },
    });
    await player.api.saveLineup({
      teamId,
      matchId,
      body: { picks: picks.with(3, tom.memberId), ...captain },
    });
    await link();

    const followed = (await coach.api.getMatch({ teamId, matchId })).myLineup;
    expect(followed).toMatchObject({ picks, modifierTarget: playerId, needsResave: false });
    const short = (await player.api.getMatch({ teamId, matchId })).myLineup;
    expect(short).toMatchObject({ picks: picks.toSpliced(3, 1), needsResave: true });
    expect(await noticesOf(player)).toContain("lineup_needs_resave");
    const { players } = await player.api.getLineupBuilder({ teamId, matchId });
    expect(players.find(({ id }) => id === playerId)?.formerIds).toEqual([tom.memberId]);

    await player.api.saveLineup({ teamId, matchId, body: { picks, modifier: "none" } });
    expect(await noticesOf(player)).not.toContain("lineup_needs_resave");
  });

  test("the joiner's answer and call-up for a coming match are the player's", async () => {
    const { teamId, coach, tom, playerId, addMatch, link } = await tomJoins();
    const eventId = await addMatch();
    await coach.api.setAvailability({
      teamId,
      eventId,
      memberId: playerId,
      body: { answer: "out" },
    });
    await tom.api.setAvailability({
      teamId,
      eventId,
      memberId: tom.memberId,
      body: { answer: "in" },
    });
    await coach.api.setCallups({ teamId, matchId: eventId, body: { memberIds: [tom.memberId] } });
    await link();

    const { invitees } = await coach.api.getEvent({ teamId, eventId });
    expect(invitees.filter(({ calledUp }) => calledUp)).toMatchObject([
      { id: playerId, answer: "in" },
    ]);
  });
});

describe("what still names the joiner afterwards", () => {
  test("attendance, a payment and a check that were on their way are the player's", async () => {
    const club = await tomJoins();
    const { teamId, coach, tom, playerId, link } = club;
    const { addTraining, examine } = deskOf(club);
    const eventId = await addTraining(-1);
    const repeated = { teamId, memberId: tom.memberId, body: aPayment("20.00") };
    await coach.api.addPayment(repeated);
    await link();

    const entries = [
      { memberId: tom.memberId, present: true },
      { memberId: playerId, present: false },
    ];
    await coach.api.saveAttendance({ teamId, eventId, body: { entries } });
    await coach.api.addPayment(repeated);
    await coach.api.addPayment({ ...repeated, body: aPayment("5.00") });
    await examine(tom.memberId, 100);

    const own = { teamId, memberId: playerId };
    expect((await tom.api.getMemberStats(own)).trainingsAttended).toBe(1);
    expect(await tom.api.getPaperwork(own)).toMatchObject({
      fee: { amountPaid: "25.00" },
      medical: { status: "valid" },
    });
  });

  test("their red card and last call-up show on the next sheet", async () => {
    const { teamId, coach, tom, playerId, addMatch, link } = await tomJoins();
    const ratings = [{ memberId: tom.memberId, played: true, vote: 5, red: true }];
    await coach.api.publishRatings({
      teamId,
      matchId: await addMatch(inHours(-1)),
      body: { ratings },
    });
    await link();

    const { candidates } = await coach.api.getCallupSheet({ teamId, matchId: await addMatch() });
    expect(candidates.filter(({ sentOff }) => sentOff)).toMatchObject([
      { id: playerId, calledUpLast: true },
    ]);
  });

  test("a locked match that is postponed calls up the player, and nobody who has left", async () => {
    const { teamId, coach, player, tom, playerId, addMatch, link } = await tomJoins();
    const matchId = await addMatch(inHours(-1));
    const memberIds = [tom.memberId, player.memberId];
    await coach.api.setCallups({ teamId, matchId, body: { memberIds } });
    await link();
    await coach.api.removeMember({ teamId, memberId: player.memberId });

    await coach.api.updateEvent({ teamId, eventId: matchId, body: { startsAt: inHours(48) } });
    expect((await tom.api.getMatch({ teamId, matchId })).callups).toEqual([playerId]);
  });
});
