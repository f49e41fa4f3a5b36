import { playersNamed, type Costs, type Lineup, type PricedPlayer } from "./lineup";
import { shapeProblems } from "./lineup-validity";
import { modifierEffect } from "./modifiers";
import type { PlayerScore } from "./player-score";
import { sumPoints } from "./points";
import type { GameSettings } from "./settings";

/** A player as one match knows them: their role at kickoff and how they did. */
export type RatedPlayer = PricedPlayer & Omit<PlayerScore, "bonuses">;

export interface Substitution {
  out: string;
  in: string;
}

export interface LineupScore {
  substitutions: Substitution[];
  modifierEffect: number;
  points: number;
}

/** The picks once the reserves have come on. */
export function fieldedPicks(
  picks: readonly string[],
  substitutions: readonly Substitution[],
): string[] {
  return picks.map((id) => substitutions.find(({ out }) => out === id)?.in ?? id);
}

function bringOnReserves(
  picks: RatedPlayer[],
  reserves: readonly RatedPlayer[],
  settings: GameSettings,
): { fielded: RatedPlayer[]; substitutions: Substitution[] } {
  let fielded = picks;
  const substitutions: Substitution[] = [];
  for (const reserve of reserves.filter((player) => player.played)) {
    const inPlaceOf = (absent: RatedPlayer): RatedPlayer[] =>
      fielded.map((player) => (player === absent ? reserve : player));
    const replaced = fielded.find(
      (player) => !player.played && shapeProblems(inPlaceOf(player), settings).length === 0,
    );
    if (!replaced) continue;
    fielded = inPlaceOf(replaced);
    substitutions.push({ out: replaced.id, in: reserve.id });
  }
  return { fielded, substitutions };
}

/** Underdog and the reserves go by `savedCosts`, whatever the players have cost since. */
export function scoreLineup(
  lineup: Lineup & { savedCosts: Costs },
  players: readonly RatedPlayer[],
  settings: GameSettings,
): LineupScore {
  const picks = playersNamed(lineup.picks, players, lineup.savedCosts);
  const reserves = settings.houseRules.reserves
    ? playersNamed(lineup.reserves, players, lineup.savedCosts)
    : [];
  const { fielded, substitutions } = bringOnReserves(picks, reserves, settings);

  const target = picks.find((player) => player.id === lineup.modifierTarget);
  const effect = target ? modifierEffect(lineup.modifier, target, settings.modifiers) : 0;
  const points = sumPoints([...fielded.map((player) => player.fantaScore), effect]);
  return { substitutions, modifierEffect: effect, points };
}
