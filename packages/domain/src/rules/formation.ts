/** The lines of the pitch from the goal forwards, then the bench. */
export const POSITIONS = ["GK", "DEF", "DM", "MID", "AM", "FWD", "SUB"] as const;
export type Position = (typeof POSITIONS)[number];

export interface Placing {
  memberId: string;
  position: Position;
}

/** In the order of `POSITIONS`, and from left to right within a line. */
export type Formation = readonly Placing[];

export function inLineOrder(placings: Formation): Placing[] {
  return POSITIONS.flatMap((line) => placings.filter(({ position }) => position === line));
}

/** Drops whoever is no longer called up, and seats the newly called on the bench. */
export function withSquad(formation: Formation, calledUp: readonly string[]): Placing[] {
  const placed = new Set(formation.map(({ memberId }) => memberId));
  const squad = new Set(calledUp);
  return [
    ...formation.filter(({ memberId }) => squad.has(memberId)),
    ...calledUp
      .filter((memberId) => !placed.has(memberId))
      .map((memberId): Placing => ({ memberId, position: "SUB" })),
  ];
}

/** The player at `from` takes the place `to` in the order, and joins that place's line. */
export function movePlayer(formation: Formation, from: number, to: number): Formation {
  const moved = formation[from];
  const place = formation[to];
  if (!moved || !place) return formation;
  const others = formation.filter((placing) => placing !== moved);
  return [...others.slice(0, to), { ...moved, position: place.position }, ...others.slice(to)];
}

export function setPosition(formation: Formation, memberId: string, position: Position): Formation {
  return inLineOrder(
    formation.map((placing) => (placing.memberId === memberId ? { memberId, position } : placing)),
  );
}

export function swapPlayers(formation: Formation, one: string, other: string): Formation {
  const swapped = { [one]: other, [other]: one };
  return formation.map(({ memberId, position }) => ({
    memberId: swapped[memberId] ?? memberId,
    position,
  }));
}
