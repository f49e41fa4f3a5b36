import type { PricedPlayer } from "@fantamates/domain/rules/lineup";
import { lineupObstacles } from "@fantamates/domain/rules/playability";
import { dearestLineupCost } from "@fantamates/domain/rules/team-setup";
import { Banner } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useObstacleText } from "../../teams/get-ready/obstacle-text";

/** What these prices do to the game: nothing affordable, everything affordable, or a real choice. */
export function BudgetSummary({ players }: { players: readonly PricedPlayer[] }): ReactNode {
  const { t } = useTranslation();
  const obstacleText = useObstacleText();
  const { team } = useMembership();
  const obstacles = lineupObstacles(players, team);
  const firstKind = obstacles[0]?.kind;
  if (firstKind) {
    const message = obstacleText(obstacles.filter(({ kind }) => kind === firstKind));
    return <Banner tone={firstKind === "budget" ? "bad" : "warning"} message={message} />;
  }

  const figures = { cost: dearestLineupCost(players, team), budget: team.budget };
  return figures.cost > figures.budget ? (
    <Banner tone="good" message={t("roster.prices.bites", figures)} />
  ) : (
    <Banner message={t("roster.prices.slack", figures)} />
  );
}
