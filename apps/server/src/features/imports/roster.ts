import type { Body, Query } from "@fantamates/domain/contract/calls";
import type { ImportOutcome, RosterPreview } from "@fantamates/domain/contract/imports/schemas";
import { recognisePlayers } from "@fantamates/domain/rules/imports/known-players";
import type { ImportProblem } from "@fantamates/domain/rules/imports/problems";
import type { PlayerDraft } from "@fantamates/domain/rules/imports/roster";

import type { MemberCaller } from "../../http/handler";
import type { Services } from "../../services";
import type { TeamWrite } from "../../team-lock/team-write";
import { addPlayers, updatePlayers } from "../roster/edit-members";
import { readRoster } from "../roster/read-roster";

type Preview = Omit<RosterPreview, "problems"> & { problems: ImportProblem<PlayerDraft>[] };

export async function previewRoster(
  { db, fileReaderFor }: Services,
  { userId, teamId }: MemberCaller,
  file: Uint8Array,
  choices: Query<"previewRoster">,
): Promise<Preview> {
  const reading = await fileReaderFor(userId).roster(file, choices);
  const { members, former } = await readRoster(db, teamId);
  return { ...reading, rows: recognisePlayers(reading.rows, [...members, ...former]) };
}

/** The roster is compared again under the lock, so a repeated request adds nobody twice. */
export async function importRoster(
  write: TeamWrite,
  { rows }: Body<"importRoster">,
): Promise<ImportOutcome> {
  const { members } = await readRoster(write.db, write.team.id);
  const players = recognisePlayers(
    rows.map((row) => ({ ...row, role: row.role ?? undefined, cost: row.cost ?? undefined })),
    members,
  );
  const added = players.filter(({ standing }) => standing === "new");
  const changed = players.flatMap(({ standing, memberId, role, cost }) =>
    standing === "changed" && memberId ? { memberId, role, cost } : [],
  );

  if (changed.length > 0) await updatePlayers(write, changed);
  await addPlayers(write, added);
  return {
    added: added.length,
    changed: changed.length,
    skipped: rows.length - added.length - changed.length,
  };
}
