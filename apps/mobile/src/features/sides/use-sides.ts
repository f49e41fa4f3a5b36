import type { SidesPlayer } from "@fantamates/domain/contract/sides/schemas";
import { makeFairSides, type Sides } from "@fantamates/domain/rules/fair-sides";
import { byRole } from "@fantamates/domain/rules/roles";
import { useMemo } from "react";

import { useDraft } from "../../state/drafts";

export const SIDE_NAMES = ["bibs", "shirts"] as const;
export type SideName = (typeof SIDE_NAMES)[number];

interface SidesDraft {
  sides: Sides;
  /** Who was in when the sides were first touched. */
  wereIn: string;
}

export interface SidesState {
  sides: Record<SideName, SidesPlayer[]>;
  isOutdated: boolean;
  /** Makes new sides of these players. */
  split: (players: SidesPlayer[]) => void;
  moveAcross: (playerId: string) => void;
  /** Holds the sides as they stand, so that what was shared is what the screen shows next time. */
  keep: () => void;
  followAnswers: () => void;
}

/** The sides follow the answers until someone touches them. From then on this device keeps them. */
export function useSides(eventId: string, players: SidesPlayer[]): SidesState {
  const [draft, setDraft] = useDraft<SidesDraft>(`sides:${eventId}`);
  const suggested = useMemo(() => makeFairSides(players.filter(({ isIn }) => isIn)), [players]);
  const areIn = suggested.flat().sort().join();
  const [bibs, shirts] = draft?.sides ?? suggested;

  const store = (sides: Sides): void => setDraft({ sides, wereIn: draft?.wereIn ?? areIn });
  const inRoleOrder = (ids: string[]): SidesPlayer[] =>
    players.filter(({ id }) => ids.includes(id)).sort(byRole);

  return {
    sides: { bibs: inRoleOrder(bibs), shirts: inRoleOrder(shirts) },
    isOutdated: draft !== undefined && draft.wereIn !== areIn,
    split: (chosen) => store(makeFairSides(chosen)),
    moveAcross(playerId) {
      const toggled = (ids: string[]): string[] =>
        ids.includes(playerId) ? ids.filter((id) => id !== playerId) : [...ids, playerId];
      store([toggled(bibs), toggled(shirts)]);
    },
    keep: () => store([bibs, shirts]),
    followAnswers: () => setDraft(undefined),
  };
}
