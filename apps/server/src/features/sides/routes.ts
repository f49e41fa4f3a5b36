import type { sidesRoutes } from "@fantamates/domain/contract/sides/routes";
import type { SidesPlayer } from "@fantamates/domain/contract/sides/schemas";

import type { Database } from "../../db/tables";
import type { Handlers } from "../../http/handler";
import { selectInvitees } from "../availability/invitees";
import { requireEvent } from "../events/stored-event";
import { byName } from "../roster/queries";
import { formOf } from "../standings/form";
import { isPickable } from "../teams/game-queries";

async function listPlayers(db: Database, teamId: string, eventId: string): Promise<SidesPlayer[]> {
  const rows = await selectInvitees(db, teamId, eventId)
    .select((eb) => ["m.cost", formOf(eb.ref("m.id")).as("form")])
    .where(isPickable)
    .execute();
  return rows.sort(byName).map(({ answer, calledUp, isStaff: _isStaff, ...player }) => ({
    ...player,
    isIn: answer ? answer === "in" : calledUp,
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
