import { areNamesakes, namesakesFirst, plainClaims } from "@fantamates/domain/rules/namesakes";
import fc from "fast-check";
import { expect, test } from "vitest";

const SEEDED = { seed: 2027 };
const words = fc.array(fc.stringMatching(/^[a-z]{2,8}$/), { minLength: 1, maxLength: 4 });

test.each([
  ["Luca Rossi", "ROSSI, Luca", true],
  ["Luca Rossi", "L. Rossi", true],
  ["Luca Lanza", "L. Luca", true],
  ["Luca Rossi", "luca", true],
  ["Niccolò D’Amico", "Niccolo D'Amico", true],
  ["Luca Rossi", "Marco Rossi", false],
  ["Luca Rossi", "Luca Rossini", false],
  ["Luca Rossi", "L. R.", false],
  ["Luca Rossi", "..", false],
])("%s and %s: %s", (one, other, expected) => {
  expect([areNamesakes(one, other), areNamesakes(other, one)]).toEqual([expected, expected]);
});

test("some of a name's words, in any order and case, are a namesake", () => {
  const nameAndPart = words.chain((name) =>
    fc.tuple(fc.constant(name), fc.shuffledSubarray(name, { minLength: 1 })),
  );
  fc.assert(
    fc.property(nameAndPart, ([name, part]) => {
      expect(areNamesakes(name.join(" "), part.join(" ").toUpperCase())).toBe(true);
    }),
    SEEDED,
  );
});

test("putting namesakes first loses nobody", () => {
  const people = fc.array(words.map((name) => ({ name: name.join(" ") })));
  fc.assert(
    fc.property(people, (others) => {
      const all = [...others, { name: "Rossi 99" }];
      expect(namesakesFirst("99", all)).toEqual([{ name: "Rossi 99" }, ...others]);
    }),
    SEEDED,
  );
});

test("a claim is plain only if it was made, the names agree and nobody else wants the player", () => {
  const names = ["Luca Rossi", "Tom Keller", "Gigi Ferri"];
  const anyName = fc.constantFrom(...names);
  fc.assert(
    fc.property(fc.array(fc.tuple(anyName, anyName, fc.boolean()), { maxLength: 4 }), (drawn) => {
      const claims = drawn.map(([joiner, player, suggested], at) => ({
        joiner: { id: String(at), name: joiner },
        player: { id: player, name: player },
        suggested,
      }));
      const expected = names.filter((name) => {
        const [only, rival] = drawn.filter(([, player]) => player === name);
        return only?.[0] === name && !only[2] && !rival;
      });
      expect(
        plainClaims(claims)
          .map(({ player }) => player.name)
          .sort(),
      ).toEqual(expected.sort());
    }),
    SEEDED,
  );
});
