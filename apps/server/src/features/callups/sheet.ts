import type { CallupSheet } from "@fantamates/domain/contract/callups/schemas";
import { byRole } from "@fantamates/domain/rules/roles";

import { arrayOf } from "../../db/rows";
import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import { listInvitees } from "../availability/invitees";
import { currentIds } from "../claims/merges";
import { presentEvent, requireEvent, type StoredEvent } from "../events/stored-event";
import { medicalWarnings } from "../medical/standing";

type MemberLists = Record<"calledUp" | "calledUpLast" | "sentOff", string[]>;

function readMemberLists(db: Database, teamId: string, match: StoredEvent): Promise<MemberLists> {
  const previous = db
    .selectFrom("events")
    .select("id")
    .where("team_id", "=", teamId)
    .where("type", "=", "match")
    .where("status", "!=", "cancelled")
    .where("starts_at", "<", match.startsAt)
    .orderBy("starts_at", "desc")
    .limit(1);
  const previousWithCallup = previous.where((eb) =>
    eb.exists(eb.selectFrom("callups").select("event_id").whereRef("event_id", "=", "events.id")),
  );
  const callups = db.selectFrom("callups").select("membership_id");
  const redCards = db.selectFrom("ratings").select("membership_id").where("red", "=", true);

  return db
    .selectNoFrom([
      arrayOf(callups.where("event_id", "=", match.id)).as("calledUp"),
      arrayOf(callups.where("event_id", "=", previousWithCallup)).as("calledUpLast"),
      arrayOf(redCards.where("event_id", "=", previous)).as("sentOff"),
    ])
    .executeTakeFirstOrThrow();
}

export async function readCallupSheet(
  db: Database,
  caller: MemberCaller,
  matchId: string,
): Promise<CallupSheet> {
  const match = await requireEvent(db, caller.teamId, matchId, "match");
  const [invitees, lists, warnings] = await Promise.all([
    listInvitees(db, caller, matchId),
    readMemberLists(db, caller.teamId, match),
    medicalWarnings(db, { ...caller, now: match.startsAt }),
  ]);
  const currentId = await currentIds(db, [...lists.calledUpLast, ...lists.sentOff]);
  const calledUpLast = new Set(lists.calledUpLast.map(currentId));
  const sentOff = new Set(lists.sentOff.map(currentId));
  const expired = new Set(
    warnings.filter(({ status }) => status === "expired").map(({ id }) => id),
  );

  const candidates = invitees
    .filter(({ isStaff, calledUp }) => !isStaff || calledUp)
    .sort(byRole)
    .map((invitee) => ({
      ...invitee,
      calledUpLast: calledUpLast.has(invitee.id),
      sentOff: sentOff.has(invitee.id),
      medicalExpired: expired.has(invitee.id),
    }));
  return { match: presentEvent(match, caller.now), calledUp: lists.calledUp, candidates };
}
