import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Membership } from "@fantamates/domain/contract/teams/team";
import { jsonBuildObject } from "kysely/helpers/postgres";

import { type Placeholders, precompile } from "../../db/precompile";
import type { Database } from "../../db/tables";
import { MEMBER_COLUMNS } from "../roster/queries";
import { settingsOf } from "./game-queries";
import { lockingKickoff } from "./settings-lock";

const selectMemberships = precompile((db, given: Placeholders<{ userId: string }>) =>
  db
    .selectFrom("memberships as m")
    .innerJoin("teams as t", "t.id", "m.team_id")
    .innerJoin("seasons as s", "s.id", "t.season_id")
    .select(MEMBER_COLUMNS)
    .select((eb) => [
      "t.invite_code as inviteCode",
      settingsOf(eb.ref("t.id")).as("settings"),
      jsonBuildObject({
        id: eb.ref("t.id"),
        name: eb.ref("t.name"),
        format: eb.ref("t.format"),
        seasonId: eb.ref("s.id"),
        season: eb.ref("s.label"),
        timeZone: eb.ref("t.time_zone"),
        currency: eb.ref("t.currency"),

        settingsLocked: eb(lockingKickoff(eb.ref("t.id")), "is not", null).$castTo<boolean>(),
      }).as("team"),
    ])
    .where("m.user_id", "=", given.userId)
    .where("m.active", "=", true)
    .orderBy("m.joined_at"),
);

/** A user's teams, in the order in which they joined. Only admins get the invite code. */
export async function listMemberships(db: Database, userId: string): Promise<Membership[]> {
  const rows = await selectMemberships(db, { userId });
  return rows.map(({ team, settings, inviteCode, ...member }) => ({
    team: { ...team, ...settings, ...(member.isAdmin && { inviteCode }) },
    member,
  }));
}

export async function readMembership(
  db: Database,
  { userId, teamId }: { userId: string; teamId: string },
): Promise<Membership> {
  const membership = (await listMemberships(db, userId)).find(({ team }) => team.id === teamId);
  if (!membership) throw new ApiError("team_not_found");
  return membership;
}
