import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Reply } from "@fantamates/domain/contract/calls";
import type { PendingClaim } from "@fantamates/domain/contract/claims/schemas";
import { areNamesakes, namesakesFirst, onlyNamesake } from "@fantamates/domain/rules/namesakes";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import { byName, MEMBER_COLUMNS } from "../roster/queries";

export async function readOwnClaim(
  db: Database,
  { teamId, memberId }: MemberCaller,
): Promise<Reply<"getOwnClaim">> {
  const unclaimed = db
    .selectFrom("memberships as m")
    .where("m.team_id", "=", teamId)
    .where("m.active", "=", true)
    .where("m.user_id", "is", null);
  const firstAdded = unclaimed.select((eb) => eb.fn.min("m.joined_at").as("at"));

  const { name, players, claimedId, hasAnswered, cameLater } = await db
    .selectFrom("memberships as me")
    .leftJoin("claims as c", "c.membership_id", "me.id")
    .select((eb) => [
      "me.name",
      "c.claimed_id as claimedId",
      eb("c.membership_id", "is not", null).as("hasAnswered"),
      eb("me.joined_at", ">", firstAdded).as("cameLater"),
      jsonArrayFrom(unclaimed.select(MEMBER_COLUMNS)).as("players"),
    ])
    .where("me.id", "=", memberId)
    .executeTakeFirstOrThrow(() => new ApiError("team_not_found"));

  const mayBeListed =
    Boolean(cameLater) || players.some((player) => areNamesakes(name, player.name));
  return {
    players: namesakesFirst(name, players.sort(byName)),
    claimedId: players.find(({ id }) => id === claimedId)?.id ?? null,
    worthAsking: mayBeListed && !hasAnswered,
  };
}

export async function pendingClaims(db: Database, teamId: string): Promise<PendingClaim[]> {
  const rows = await db
    .selectFrom("memberships as m")
    .leftJoin("claims as c", "c.membership_id", "m.id")
    .select(MEMBER_COLUMNS)
    .select(["c.claimed_id as claimedId", "c.created_at as answeredAt"])
    .where("m.team_id", "=", teamId)
    .where("m.active", "=", true)
    .orderBy("m.joined_at")
    .execute();
  const answers = rows.map(({ claimedId, answeredAt, ...member }) => ({
    member,
    claimedId,
    answeredAt,
  }));
  const players = answers.map(({ member }) => member).filter(({ hasAccount }) => !hasAccount);

  return answers.flatMap(({ member: joiner, claimedId, answeredAt }) => {
    if (!joiner.hasAccount) return [];
    const player = answeredAt
      ? players.find(({ id }) => id === claimedId)
      : onlyNamesake(joiner.name, players);
    return player ? { joiner, player, suggested: !answeredAt } : [];
  });
}
