import type { Reply } from "@fantamates/domain/contract/calls";
import { MOST_UPCOMING_EVENTS } from "@fantamates/domain/rules/notices/phone-reminders";

import { databaseNow } from "../../db/expressions";
import type { Database } from "../../db/tables";
import { answer, hasNoLineup, noticedEvent, selectInvitations } from "./invitations";
import { playableTeams } from "./playable-teams";

export async function listUpcoming(
  db: Database,
  userId: string,
): Promise<Reply<"listUpcomingEvents">> {
  const rows = await selectInvitations(db)
    .innerJoin("teams as t", "t.id", "e.team_id")
    .select(["t.id", "t.name", "t.time_zone as timeZone"])
    .select([noticedEvent.as("event"), hasNoLineup.as("lineupMissing"), answer.as("answered")])
    .where("m.user_id", "=", userId)
    .where("e.status", "=", "scheduled")
    .where("e.starts_at", ">", databaseNow)
    .orderBy("e.starts_at")
    .limit(MOST_UPCOMING_EVENTS)
    .execute();
  const playable = await playableTeams(
    db,
    rows.map((row) => row.id),
  );

  return {
    upcoming: rows.map(({ event, lineupMissing, answered, ...team }) => ({
      team,
      event,
      needsLineup: event.type === "match" && Boolean(lineupMissing) && playable.has(team.id),
      isOut: answered === "out",
    })),
  };
}
