import { migrations } from "@fantamates/server/db/migrations/index";
import { expect, test } from "vitest";

import { createClub, inHours } from "../support/club";
import { deskOf } from "../support/desk";
import { startTestServer } from "../support/server";

const server = await startTestServer();

test("someone who left before departures had a date is away since their last register", async () => {
  const club = await createClub(server);
  const { teamId, coach, player } = club;
  const { addTraining, mark } = deskOf(club);
  const [, lastSeen] = await Promise.all([-72, -48, -24].map(addTraining));
  await mark(lastSeen!, player.memberId, true);
  await coach.api.removeMember({ teamId, memberId: player.memberId });
  await server.db
    .updateTable("memberships")
    .set({ joined_at: inHours(-96) })
    .execute();
  await server.db.schema.alterTable("memberships").dropColumn("away").execute();

  await migrations["20270108150500-time-away"]!.up(server.db);

  const held = async (memberId: string) =>
    (await coach.api.getMemberStats({ teamId, memberId })).trainingsHeld;
  expect([await held(player.memberId), await held(coach.memberId)]).toEqual([2, 3]);
});
