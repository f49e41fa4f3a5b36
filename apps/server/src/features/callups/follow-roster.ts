import type { TeamWrite } from "../../team-lock/team-write";

/** In matches not yet locked, passes a joiner's call-up to the player they claimed, and drops a leaver's. */
export async function alignCallupsWithRoster({ db, team }: TeamWrite): Promise<void> {
  await db
    .with("dropped", (cte) =>
      cte
        .deleteFrom("callups as c")
        .using(["events as e", "memberships as m"])
        .whereRef("e.id", "=", "c.event_id")
        .whereRef("m.id", "=", "c.membership_id")
        .where("m.team_id", "=", team.id)
        .where("m.active", "=", false)
        .where("e.locked_at", "is", null)
        .returning(["c.event_id", "c.membership_id"]),
    )
    .insertInto("callups")
    .columns(["event_id", "membership_id"])
    .expression((eb) =>
      eb
        .selectFrom("dropped")
        .innerJoin("member_merges as merge", "merge.merged_id", "dropped.membership_id")
        .innerJoin("memberships as player", "player.id", "merge.kept_id")
        .select(["dropped.event_id", "player.id"])
        .where("player.active", "=", true),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
