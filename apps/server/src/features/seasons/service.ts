import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Reply } from "@fantamates/domain/contract/calls";

import type { TeamWrite } from "../../team-lock/team-write";
import { notify } from "../notifications/notify";
import { requireMatchesRated } from "../teams/setup";

async function seasonLabelled({ db, team }: TeamWrite, label: string): Promise<string | undefined> {
  const season = await db
    .selectFrom("seasons")
    .select("id")
    .where("team_id", "=", team.id)
    .where("label", "=", label)
    .executeTakeFirst();
  return season?.id;
}

export async function renameSeason(write: TeamWrite, label: string): Promise<void> {
  const { seasonId } = write.team;
  const holder = await seasonLabelled(write, label);
  if (holder && holder !== seasonId) throw new ApiError("season_label_taken");
  await write.db.updateTable("seasons").set({ label }).where("id", "=", seasonId).execute();
}

export async function startSeason(write: TeamWrite, label: string): Promise<Reply<"startSeason">> {
  const { db, team, now } = write;
  await requireMatchesRated(write);
  // This also keeps a repeated request from ending the season that it has just started.
  if (await seasonLabelled(write, label)) throw new ApiError("season_label_taken");

  const season = await db
    .insertInto("seasons")
    .values({ team_id: team.id, label, started_at: now })
    .returning(["id", "label"])
    .executeTakeFirstOrThrow();
  await db.updateTable("teams").set("season_id", season.id).where("id", "=", team.id).execute();
  await db
    .updateTable("events")
    .set("season_id", season.id)
    .where("season_id", "=", team.seasonId)
    .where("starts_at", ">", now)
    .execute();
  await notify(write, "team", { kind: "season_started", season: label });
  return season;
}
