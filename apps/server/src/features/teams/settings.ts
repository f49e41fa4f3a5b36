import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body } from "@fantamates/domain/contract/calls";
import type { GameSettings } from "@fantamates/domain/rules/settings";
import { slotTotal } from "@fantamates/domain/rules/team-setup";

import type { Tables } from "../../db/tables";
import type { TeamWrite } from "../../team-lock/team-write";
import { reviewLineups } from "../lineups/review";
import { notify } from "../notifications/notify";
import { areSettingsLocked } from "./settings-lock";
import { requireMatchesRated } from "./setup";

type SettingsColumns = Pick<
  Tables["teams"],
  "budget" | "lineup_size" | "role_slots" | "scoring" | "modifiers" | "house_rules"
>;

export function settingsColumns(settings: GameSettings): SettingsColumns {
  return {
    budget: settings.budget,
    lineup_size: settings.lineupSize,
    role_slots: settings.roleSlots,
    scoring: settings.scoring,
    modifiers: settings.modifiers,
    house_rules: settings.houseRules,
  };
}

export async function updateSettings(
  write: TeamWrite,
  change: Body<"updateSettings">,
): Promise<void> {
  if (await areSettingsLocked(write)) throw new ApiError("settings_locked");

  const team = {
    ...write.team,
    ...change,
    scoring: { ...write.team.scoring, ...change.scoring },
    modifiers: { ...write.team.modifiers, ...change.modifiers },
    houseRules: { ...write.team.houseRules, ...change.houseRules },
  };
  const slots = slotTotal(team.roleSlots);
  if (slots !== team.lineupSize)
    throw new ApiError("slots_do_not_add_up", { slots, size: team.lineupSize });

  await write.db
    .updateTable("teams")
    .set(settingsColumns(team))
    .where("id", "=", team.id)
    .execute();
  await reviewLineups(write);
}

export async function openTransferWindow(write: TeamWrite): Promise<void> {
  if (!(await areSettingsLocked(write))) return;
  await requireMatchesRated(write);
  await write.db
    .updateTable("seasons")
    .set("window_opened_at", write.now)
    .where("id", "=", write.team.seasonId)
    .execute();
  await notify(write, "team", { kind: "transfer_window_opened" });
}
