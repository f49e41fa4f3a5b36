import type { EventType } from "@fantamates/domain/rules/event-status";
import type { TFunction } from "i18next";

import { matchTitle } from "../matches/match-words";

export interface Titled {
  /** A match, when left out. */
  type?: EventType;
  opponent: string | null;
}

export function eventTitle(t: TFunction, event: Titled): string {
  return event.type === "training" ? t("events.types.training") : matchTitle(t, event);
}
