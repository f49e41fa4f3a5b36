import { type Formation, inLineOrder, type Placing, type Position, POSITIONS } from "./formation";
import { type Role, ROLES } from "./roles";
import type { Format } from "./settings";

type Line = Exclude<Position, "SUB">;

/** How many play in each outfield line. */
type Shape = Partial<Record<Exclude<Line, "GK">, number>>;

export const SHAPES: Record<Format, readonly [Shape, ...Shape[]]> = {
  5: [
    { DEF: 1, MID: 2, FWD: 1 },
    { DEF: 2, FWD: 2 },
    { DEF: 2, MID: 1, FWD: 1 },
    { DEF: 1, MID: 1, FWD: 2 },
  ],
  7: [
    { DEF: 2, MID: 3, FWD: 1 },
    { DEF: 3, MID: 2, FWD: 1 },
    { DEF: 3, MID: 1, FWD: 2 },
    { DEF: 2, MID: 2, FWD: 2 },
  ],
  11: [
    { DEF: 4, MID: 4, FWD: 2 },
    { DEF: 4, MID: 3, FWD: 3 },
    { DEF: 3, MID: 5, FWD: 2 },
    { DEF: 4, DM: 2, AM: 3, FWD: 1 },
  ],
};

export const ROLE_OF_LINE: Record<Line, Role> = {
  GK: "GK",
  DEF: "DEF",
  DM: "MID",
  MID: "MID",
  AM: "MID",
  FWD: "FWD",
};

export const LINES = POSITIONS.filter((position) => position !== "SUB");
const OUTFIELD = LINES.filter((line) => line !== "GK");

/** `4-2-3-1` */
export function shapeName(shape: Shape): string {
  return OUTFIELD.flatMap((line) => shape[line] || []).join("-");
}

export function shapeOf(formation: Formation): Shape {
  return Object.fromEntries(
    OUTFIELD.map((line) => [line, formation.filter(({ position }) => position === line).length]),
  );
}

interface Candidate {
  id: string;
  role: Role;
}

const SPARE_KEEPER = ROLES.length;

function misfit(role: Role, line: Line): number {
  if (role === "GK" && line !== "GK") return SPARE_KEEPER;
  return Math.abs(ROLES.indexOf(role) - ROLES.indexOf(ROLE_OF_LINE[line]));
}

/**
 * Gives each place to a player of its role, then to the nearest role left. Among equals the
 * earlier in `squad` plays, and the rest sit on the bench.
 */
export function fillShape(shape: Shape, squad: readonly Candidate[]): Placing[] {
  const sizes = { GK: 1, ...shape };
  const placed: Placing[] = [];
  let waiting = squad;

  for (let allowed = 0; allowed <= SPARE_KEEPER; allowed += 1) {
    for (const line of LINES) {
      const free = (sizes[line] ?? 0) - placed.filter(({ position }) => position === line).length;
      const chosen = waiting.filter(({ role }) => misfit(role, line) === allowed).slice(0, free);
      placed.push(...chosen.map(({ id }) => ({ memberId: id, position: line })));
      waiting = waiting.filter((player) => !chosen.includes(player));
    }
  }
  const bench = waiting.map(({ id }): Placing => ({ memberId: id, position: "SUB" }));
  return inLineOrder([...placed, ...bench]);
}
