import type { BuilderPlayer } from "@fantamates/domain/contract/lineups/schemas";
import type { Lineup } from "@fantamates/domain/rules/lineup";

import { useWatched } from "../../../state/watchable";
import { peopleNamed } from "../people";
import { limitedTo } from "./lineup-edits";
import type { Builder } from "./use-builder";

/** What is on the pitch. Whoever asks renders again on every change, so keep it out of the list. */
export function useLineup({ chosen, players, settings }: Builder): {
  lineup: Lineup;
  picks: BuilderPlayer[];
} {
  const lineup = limitedTo(useWatched(chosen), players, settings);
  return { lineup, picks: peopleNamed(lineup.picks, players) };
}
