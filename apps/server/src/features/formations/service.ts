import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body, Params } from "@fantamates/domain/contract/calls";
import type { FormationBoard } from "@fantamates/domain/contract/formations/schemas";
import { withSquad } from "@fantamates/domain/rules/formation";
import { LIMITS } from "@fantamates/domain/rules/limits";

import { refuseDeleted, rememberDeleted } from "../../db/deleted-ids";
import { isoInstant } from "../../db/expressions";
import type { Database } from "../../db/tables";
import type { TeamWrite } from "../../team-lock/team-write";
import { requireEvent } from "../events/stored-event";
import { byName } from "../roster/queries";
import { fromStored, toStored } from "./stored-items";

export async function readBoard(
  db: Database,
  teamId: string,
  matchId: string,
): Promise<FormationBoard> {
  const { opponent, startsAt } = await requireEvent(db, teamId, matchId, "match");
  const players = await db
    .selectFrom("callups")
    .innerJoin("memberships as m", "m.id", "callups.membership_id")
    .select(["m.id", "m.name", "m.avatar_url as avatarUrl", "m.role"])
    .where("callups.event_id", "=", matchId)
    .execute();
  const formations = await db
    .selectFrom("trial_formations")
    .select((eb) => ["id", "name", "items", isoInstant(eb.ref("updated_at")).as("updatedAt")])
    .where("event_id", "=", matchId)
    .orderBy("created_at")
    .execute();

  const calledUp = players.sort(byName).map(({ id }) => id);
  return {
    match: { id: matchId, opponent, startsAt: startsAt.toISOString() },
    players,
    formations: formations.map((stored) => ({
      ...stored,
      items: withSquad(fromStored(stored.items), calledUp),
    })),
  };
}

export async function saveFormation(
  { db, team, now }: TeamWrite,
  { matchId, formationId }: Params<"saveFormation">,
  { name, items }: Body<"saveFormation">,
): Promise<void> {
  const { players, formations } = await readBoard(db, team.id, matchId);
  await refuseDeleted(db, formationId, "formation_not_found");
  const calledUp = new Set(players.map(({ id }) => id));
  if (items.some(({ memberId }) => !calledUp.has(memberId)))
    throw new ApiError("formation_not_called_up");
  if (formations.filter(({ id }) => id !== formationId).length >= LIMITS.formationsPerMatch)
    throw new ApiError("too_many_formations", { max: LIMITS.formationsPerMatch });

  const details = { name, items: toStored(items), updated_at: now };
  await db
    .insertInto("trial_formations")
    .values({ id: formationId, event_id: matchId, ...details })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet(details).where("trial_formations.event_id", "=", matchId),
    )
    .returning("id")
    .executeTakeFirstOrThrow(() => new ApiError("formation_not_found"));
}

export async function deleteFormation(
  { db, team }: TeamWrite,
  { matchId, formationId }: Params<"deleteFormation">,
): Promise<void> {
  await db
    .deleteFrom("trial_formations as f")
    .using("events as e")
    .whereRef("e.id", "=", "f.event_id")
    .where((eb) => eb.and({ "f.id": formationId, "e.id": matchId, "e.team_id": team.id }))
    .returning("f.id")
    .executeTakeFirstOrThrow(() => new ApiError("formation_not_found"));
  await rememberDeleted(db, [formationId]);
}
