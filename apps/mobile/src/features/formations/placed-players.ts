import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import type { Formation, Position } from "@fantamates/domain/rules/formation";

export type PlacedPlayer = MatchPerson & { position: Position };

export function placedPlayers(
  formation: Formation,
  players: readonly MatchPerson[],
): PlacedPlayer[] {
  const byId = new Map(players.map((player) => [player.id, player]));
  return formation.flatMap(({ memberId, position }) => {
    const player = byId.get(memberId);
    return player ? { ...player, position } : [];
  });
}
