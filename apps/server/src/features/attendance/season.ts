import type { SeasonAttendance } from "@fantamates/domain/contract/attendance/schemas";

import { isoInstant } from "../../db/expressions";
import type { Database } from "../../db/tables";
import { PERSON_COLUMNS } from "../desk/people";
import { byName } from "../roster/queries";
import { requireSeason } from "../seasons/season-scope";
import { isTraining, trainingCounts, wasHeld } from "./training-counts";

type Trainee = SeasonAttendance["members"][number];

const shareOf = ({ attended, held }: Trainee): number => (held === 0 ? -1 : attended / held);

export async function readSeasonAttendance(
  db: Database,
  teamId: string,
  seasonId: string,
): Promise<SeasonAttendance> {
  await requireSeason(db, { teamId, seasonId });

  const members = await db
    .selectFrom("memberships as m")
    .innerJoin(trainingCounts(db, seasonId).as("counts"), "counts.memberId", "m.id")
    .select([...PERSON_COLUMNS, "counts.attended", "counts.held"])
    .where("m.team_id", "=", teamId)
    .where((eb) => eb("m.active", "=", true).or("counts.attended", ">", 0))
    .execute();

  const trainings = db
    .selectFrom("events as training")
    .select((eb) => [
      "training.id",
      "training.place",
      isoInstant(eb.ref("training.starts_at")).as("startsAt"),
    ])
    .where("training.season_id", "=", seasonId)
    .where(isTraining);
  const held = await trainings
    .leftJoin("attendance as taken", "taken.event_id", "training.id")
    .select((eb) => [
      eb.cast<number>(eb.fn.count("taken.present"), "integer").as("recorded"),
      eb
        .cast<number>(eb.fn.countAll().filterWhere("taken.present", "=", true), "integer")
        .as("present"),
    ])
    .where(wasHeld)
    .groupBy("training.id")
    .orderBy("training.starts_at", "desc")
    .execute();
  const next = await trainings
    .where((eb) => eb.not(wasHeld))
    .orderBy("training.starts_at")
    .limit(1)
    .executeTakeFirst();

  return {
    members: members.sort(
      (first, second) => shareOf(second) - shareOf(first) || byName(first, second),
    ),
    trainings: held,
    next: next ?? null,
  };
}
