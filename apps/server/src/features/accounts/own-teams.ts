import { lockTeam } from "../../team-lock/lock-team";
import type { TeamWrite } from "../../team-lock/team-write";
import type { AccountWrite } from "./account";

/** Locks every team that the account is or was in, which also tells their open apps. */
export async function lockOwnTeams({ db, account }: AccountWrite): Promise<TeamWrite[]> {
  // Locking here, in one order, skips a team that is being deleted and rules out a deadlock.
  const teams = await db
    .selectFrom("teams")
    .select("id")
    .where("id", "in", (eb) =>
      eb.selectFrom("memberships").select("team_id").where("user_id", "=", account.id),
    )
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();

  const writes: TeamWrite[] = [];
  for (const { id } of teams) writes.push(await lockTeam(db, id));
  return writes;
}
