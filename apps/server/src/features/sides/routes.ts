import type { sidesRoutes } from "@fantamates/domain/contract/sides/routes";
import type { SidesPlayer } from "@fantamates/domain/contract/sides/schemas";

import type { Database } from "../../db/tables";
import type { Handlers } from "../../http/handler";
import { requireEvent } from "../events/stored-event";
import { byName } from "../roster/queries";
import { formOf } from "../standings/form";

async function listPlayers(db: Database, teamId: string, eventId: string): Promise<SidesPlayer[]> {
  const rows = await db
    .selectFrom("memberships as m")
    .leftJoin("availability as a", (join) =>
      join.onRef("a.membership_id", "=", "m.id").on("a.event_id", "=", eventId),
    )
    .leftJoin("callups as c", (join) =>
      join.onRef("c.membership_id", "=", "m.id").on("c.event_id", "=", eventId),
    )
    .select([
      "m.id",
      "m.name",
      "m.avatar_url as avatarUrl",
      "m.role",
      "m.cost",
      "a.answer",
      "c.event_id as calledTo",
    ])
    .select((eb) => formOf(eb.ref("m.id")).as("form"))
    .where((eb) => eb.and({ "m.team_id": teamId, "m.active": true, "m.is_staff": false }))
    .execute();

  return rows.sort(byName).map(({ answer, calledTo, ...player }) => ({
    ...player,
    isIn: answer ? answer === "in" : calledTo !== null,
  }));
}

export const sidesHandlers: Handlers<typeof sidesRoutes> = {
  async getSidesPlayers({ services: { db }, caller: { teamId }, params: { eventId } }) {
    const { startsAt, place } = await requireEvent(db, teamId, eventId);
    return {
      startsAt: startsAt.toISOString(),
      place,
      players: await listPlayers(db, teamId, eventId),
    };
  },
};
