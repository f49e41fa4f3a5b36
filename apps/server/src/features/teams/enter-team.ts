import { randomUUID } from "node:crypto";

import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body } from "@fantamates/domain/contract/calls";
import type { Membership } from "@fantamates/domain/contract/teams/team";
import { DEFAULT_COST, DEFAULT_ROLE } from "@fantamates/domain/rules/roles";
import { defaultSettings } from "@fantamates/domain/rules/settings";
import type { Insertable } from "kysely";

import { refuseDeleted } from "../../db/deleted-ids";
import { repeatableId } from "../../db/repeatable-id";
import type { Database, Tables } from "../../db/tables";
import { lockTeam } from "../../team-lock/lock-team";
import { lockAccount } from "../accounts/account";
import { notify } from "../notifications/notify";
import { resumeMembership } from "../roster/departures";
import { requireRoomForTeam, requireRoomInTeam } from "../roster/limits";
import { unusedInviteCode } from "./invite-codes";
import { readMembership } from "./memberships";
import { settingsColumns } from "./settings";

type Newcomer = Omit<Insertable<Tables["memberships"]>, "team_id">;

/** Locks the user's row, so that their name and their number of teams hold until we commit. */
async function lockNewcomer(db: Database, userId: string): Promise<Newcomer> {
  const account = await lockAccount(db, { id: userId });
  if (!account) throw new ApiError("unauthorized");
  const { display_name: name, avatar_url } = account;
  return { user_id: userId, name, avatar_url, role: DEFAULT_ROLE, cost: DEFAULT_COST };
}

export async function createTeam(
  db: Database,
  userId: string,
  body: Body<"createTeam">,
): Promise<Membership> {
  const creator = await lockNewcomer(db, userId);
  const teamId = repeatableId(userId, body);
  const earlier = await db
    .selectFrom("teams")
    .select("id")
    .where("id", "=", teamId)
    .executeTakeFirst();
  if (earlier) return readMembership(db, { userId, teamId });
  await refuseDeleted(db, teamId, "team_not_found");
  await requireRoomForTeam(db, userId);

  const { name, format, season, timeZone } = body;
  const seasonId = randomUUID();
  await db
    .insertInto("teams")
    .values({
      id: teamId,
      name,
      format,
      season_id: seasonId,
      time_zone: timeZone,
      invite_code: await unusedInviteCode(db),
      ...settingsColumns(defaultSettings(format)),
    })
    .execute();
  await db.insertInto("seasons").values({ id: seasonId, team_id: teamId, label: season }).execute();
  await db
    .insertInto("memberships")
    .values({ ...creator, team_id: teamId, is_admin: true })
    .execute();
  // Taking the lock is what announces the team to the creator's other devices.
  await lockTeam(db, teamId);
  return readMembership(db, { userId, teamId });
}

export async function joinTeam(db: Database, userId: string, teamId: string): Promise<Membership> {
  const newcomer = await lockNewcomer(db, userId);
  const write = await lockTeam(db, teamId);
  const earlier = await db
    .selectFrom("memberships")
    .select(["id", "active", "removed"])
    .where("team_id", "=", teamId)
    .where("user_id", "=", userId)
    .executeTakeFirst();
  if (earlier?.removed) throw new ApiError("removed_from_team");

  if (!earlier?.active) {
    await requireRoomInTeam(write, 1);
    await requireRoomForTeam(db, userId);
    const membership = { ...newcomer, team_id: teamId };
    if (earlier) await resumeMembership(write, earlier.id);
    else await db.insertInto("memberships").values(membership).execute();
  }
  const joined = await readMembership(db, { userId, teamId });
  // Before the first kickoff, admins are expecting a whole squad.
  if (!earlier && joined.team.settingsLocked)
    await notify(write, "admins", { kind: "member_joined", memberId: joined.member.id });
  return joined;
}
