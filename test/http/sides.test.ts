import { expect, it } from "vitest";

import { createClub, inHours } from "../support/club";
import { startTestServer } from "../support/server";

const server = await startTestServer();

it("offers for fair sides those who are in, with their form", async () => {
  const club = await createClub(server);
  const { teamId, coach, player } = club;
  const [gigi = "", samir = ""] = club.picks;
  const ratings = [{ memberId: gigi, played: true, vote: 7.5 }];
  await coach.api.publishRatings({
    teamId,
    matchId: await club.addMatch(inHours(-3)),
    body: { ratings },
  });
  await coach.api.updateMember({ teamId, memberId: coach.memberId, body: { isStaff: true } });

  const eventId = await club.addMatch();
  await coach.api.setCallups({ teamId, matchId: eventId, body: { memberIds: [gigi, samir] } });
  await coach.api.setAvailability({ teamId, eventId, memberId: samir, body: { answer: "out" } });
  await player.api.setAvailability({
    teamId,
    eventId,
    memberId: player.memberId,
    body: { answer: "in" },
  });

  const { players } = await coach.api.getSidesPlayers({ teamId, eventId });
  expect(players).toHaveLength(6);
  expect(players.filter(({ isIn }) => isIn)).toMatchObject([
    { name: "Gigi Ferri", form: 7.5 },
    { name: "Luca Rossi", form: null },
  ]);
});
