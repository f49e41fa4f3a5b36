import type { MatchHeader, MatchResult } from "@fantamates/domain/contract/matches/match";
import type { MatchSummary } from "@fantamates/domain/contract/matches/schemas";
import type { TFunction } from "i18next";

import type { Format } from "../../i18n/format";

export function matchTitle(t: TFunction, { opponent }: Pick<MatchHeader, "opponent">): string {
  return opponent ? t("matches.versus", { opponent }) : t("matches.match");
}

export function resultText(
  t: TFunction,
  { result, opponent }: Pick<MatchHeader, "opponent"> & { result: MatchResult | null },
): string | null {
  if (!result) return null;
  // Among themselves, half of the readers won and half lost.
  if (!opponent) return t("matches.result.score", result);
  if (result.goalsFor === result.goalsAgainst) return t("matches.result.drew", result);
  return t(`matches.result.${result.goalsFor > result.goalsAgainst ? "won" : "lost"}`, result);
}

export function noLineupText(t: TFunction, { joinedLater }: MatchSummary): string {
  return t(joinedLater ? "lineups.status.beforeJoining" : "lineups.status.missed");
}

export function placeText(t: TFunction, format: Format, match: MatchSummary): string {
  if (match.rank === null) return noLineupText(t, match);
  return t("matches.place", { place: format.ordinal(match.rank), total: match.managerCount });
}
