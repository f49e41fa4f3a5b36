import {
  type Formation,
  inLineOrder,
  movePlayer,
  POSITIONS,
  setPosition,
  swapPlayers,
  withSquad,
} from "@fantamates/domain/rules/formation";
import {
  fillShape,
  ROLE_OF_LINE,
  shapeName,
  shapeOf,
  SHAPES,
} from "@fantamates/domain/rules/formation-shapes";
import { type Role, ROLES } from "@fantamates/domain/rules/roles";
import { FORMATS } from "@fantamates/domain/rules/settings";
import fc from "fast-check";
import { expect, test } from "vitest";

import { SEEDED } from "./game-arbitraries";

const squadOf = (roles: Role[]) => roles.map((role, index) => ({ id: `p${index}`, role }));
const anySquad = fc
  .array(fc.constantFrom(...ROLES), { minLength: 1, maxLength: 20, size: "max" })
  .map(squadOf);
const anyShape = fc.constantFrom(
  ...FORMATS.flatMap((size) => SHAPES[size].map((shape) => ({ size, shape }))),
);
const idsIn = (formation: Formation) => formation.map(({ memberId }) => memberId).sort();
const spelled = (formation: Formation) =>
  formation.map(({ memberId, position }) => `${memberId}:${position}`).join(" ");

const diamond = fillShape(SHAPES[5][0], squadOf(["GK", "DEF", "MID", "MID", "FWD", "FWD"]));

test("a shape seats everyone once, and fills the pitch as far as the squad goes", () => {
  fc.assert(
    fc.property(anySquad, anyShape, (squad, { size, shape }) => {
      const formation = fillShape(shape, squad);
      expect(idsIn(formation)).toEqual(squad.map(({ id }) => id).sort());
      expect(formation.filter(({ position }) => position !== "SUB")).toHaveLength(
        Math.min(size, squad.length),
      );
      if (squad.length >= size) expect(shapeName(shapeOf(formation))).toBe(shapeName(shape));
    }),
    SEEDED,
  );
});

test("nobody plays out of role while a player of that role sits on the bench", () => {
  fc.assert(
    fc.property(anySquad, anyShape, (squad, { shape }) => {
      const placed = fillShape(shape, squad).map(({ memberId, position }) => ({
        role: squad.find(({ id }) => id === memberId)!.role,
        wanted: position === "SUB" ? null : ROLE_OF_LINE[position],
      }));
      const benched = placed.filter(({ wanted }) => !wanted).map(({ role }) => role);
      expect(
        placed.filter(({ role, wanted }) => wanted && wanted !== role && benched.includes(wanted)),
      ).toEqual([]);
    }),
    SEEDED,
  );
});

test("a second keeper is the last to play outfield", () => {
  const formation = fillShape(SHAPES[5][0], squadOf(["GK", "GK", "FWD", "FWD", "FWD", "FWD"]));
  expect(formation.at(-1)).toEqual({ memberId: "p1", position: "SUB" });
});

test("a dragged player joins the line they are dropped on, and the others keep theirs", () => {
  expect(spelled(movePlayer(diamond, 5, 1))).toBe("p0:GK p5:DEF p1:DEF p2:MID p3:MID p4:FWD");
  expect(spelled(movePlayer(diamond, 2, 3))).toBe("p0:GK p1:DEF p3:MID p2:MID p4:FWD p5:SUB");
});

test("a changed call-up drops who is out and benches who is new", () => {
  expect(spelled(withSquad(diamond, ["p9", "p4", "p0"]))).toBe("p0:GK p4:FWD p9:SUB");
});

test("no run of edits loses a player, doubles one or breaks the order of the lines", () => {
  const anyEdit = fc.tuple(fc.nat({ max: 2 }), fc.nat(), fc.nat(), fc.constantFrom(...POSITIONS));
  fc.assert(
    fc.property(anySquad, anyShape, fc.array(anyEdit), (squad, { shape }, edits) => {
      const start = fillShape(shape, squad);
      const edited = edits.reduce<Formation>((formation, [kind, first, second, position]) => {
        const [from, to] = [first % squad.length, second % squad.length];
        if (kind === 0) return movePlayer(formation, from, to);
        return kind === 1
          ? swapPlayers(formation, `p${from}`, `p${to}`)
          : setPosition(formation, `p${from}`, position);
      }, start);
      expect(idsIn(edited)).toEqual(idsIn(start));
      expect(edited).toEqual(inLineOrder(edited));
    }),
    SEEDED,
  );
});
