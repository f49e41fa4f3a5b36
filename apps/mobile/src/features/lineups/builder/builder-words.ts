import type { BuilderPlayer } from "@fantamates/domain/contract/lineups/schemas";
import type { LineupProblem } from "@fantamates/domain/rules/lineup-validity";
import type { Obstacle } from "@fantamates/domain/rules/playability";
import type { TFunction } from "i18next";

function excessText(t: TFunction, problem: LineupProblem): string | undefined {
  switch (problem.kind) {
    case "slots":
    case "size": {
      if (problem.picked < problem.needed) return undefined;
      const who = problem.kind === "slots" ? problem.role : "any";
      return t(`lineups.tooMany.${who}`, { picked: problem.picked, needed: problem.needed });
    }
    case "budget":
      return t("lineups.overBudget", { count: problem.over });
    default:
      return t(`errors.lineup_${problem.kind}`);
  }
}

/** The next thing to mend: what is too much comes before what is missing. */
export function problemText(t: TFunction, problems: readonly LineupProblem[]): string | undefined {
  const size = problems.find((problem) => problem.kind === "size");
  const sizeLast = [...problems].sort((a, b) => Number(a === size) - Number(b === size));
  const excess = sizeLast.map((problem) => excessText(t, problem)).find(Boolean);
  if (excess || !size) return excess;

  const [short, ...others] = problems.filter((problem) => problem.kind === "slots");
  const who = short && others.length === 0 ? short.role : "any";
  return t(`lineups.pickMore.${who}`, { count: size.needed - size.picked });
}

export function obstacleText(t: TFunction, obstacle: Obstacle): string {
  switch (obstacle.kind) {
    case "players":
      return t("lineups.obstacles.players", obstacle);
    case "role":
      return t("lineups.obstacles.role", { ...obstacle, role: t(`common.roles.${obstacle.role}`) });
    case "budget":
      return t("lineups.obstacles.budget", obstacle);
  }
}

/** Why a player is unlikely to score, if they are. */
export function doubtAbout(t: TFunction, player: BuilderPlayer): string | undefined {
  if (!player.pickable) return t("lineups.unavailable");
  if (player.isOut) return t("lineups.out");
  return player.calledUp === false ? t("matches.notCalledUp") : undefined;
}
