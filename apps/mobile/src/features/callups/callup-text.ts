import type { TeamEvent } from "@fantamates/domain/contract/events/event";
import type { TFunction } from "i18next";

import type { DateFormats } from "../../i18n/date-formats";

interface Callup {
  team: string;
  match: Pick<TeamEvent, "opponent" | "startsAt" | "meetAt" | "place">;
  names: readonly string[];
}

/** A clause with nothing to say is left out. */
export function callupText(
  t: TFunction,
  format: DateFormats,
  { team, match, names }: Callup,
): string {
  const { opponent, startsAt, meetAt, place } = match;
  const day = format.pattern(startsAt, t("events.patterns.day"));
  const clauses = [
    opponent ? t("callups.text.versus", { opponent }) : t("callups.title"),
    t("callups.text.kickoff", { day, time: format.time(startsAt) }),
  ];
  if (meetAt) clauses.push(t("events.detail.meet", { time: format.time(meetAt) }));

  const where = place ? t("callups.text.place", { place }) : "";
  const numbered = names.map((name, index) => `${index + 1}. ${name}`);
  return [`${team} – ${clauses.join(", ")}${where}:`, ...numbered].join("\n");
}
