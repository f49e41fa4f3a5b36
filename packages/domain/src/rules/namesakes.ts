function wordsOf(name: string): string[] {
  return name
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase()
    .split(/[\s.,-]+/)
    .filter(Boolean);
}

/** Whether each word of `short` is a word of `long`, or its initial. Initials alone are too little. */
function abbreviates(short: string[], long: string[]): boolean {
  const unused = [...long];
  const fits = [...short]
    .sort((a, b) => b.length - a.length)
    .every((word) => {
      const at = unused.findIndex((other) => other === word || other[0] === word);
      return at >= 0 && unused.splice(at, 1).length > 0;
    });
  return fits && short.some((word) => word.length > 1);
}

/** "Rossi Luca", "L. Rossi" and "luca" may all be Luca Rossi. A hint only: an admin decides. */
export function areNamesakes(one: string, other: string): boolean {
  const [first, second] = [wordsOf(one), wordsOf(other)];
  return abbreviates(first, second) || abbreviates(second, first);
}

/** The one person who may be `name`, unless several may be. */
export function onlyNamesake<Person extends { name: string }>(
  name: string,
  people: readonly Person[],
): Person | undefined {
  const [namesake, another] = people.filter((person) => areNamesakes(name, person.name));
  return another ? undefined : namesake;
}

interface Claim extends Record<"joiner" | "player", { id: string; name: string }> {
  suggested: boolean;
}

/** Those that need no second look: the joiner said so, the names agree, and there is no rival. */
export function plainClaims<Pending extends Claim>(claims: readonly Pending[]): Pending[] {
  return claims.filter(
    ({ joiner, player, suggested }) =>
      !suggested &&
      areNamesakes(joiner.name, player.name) &&
      claims.every((other) => other.joiner.id === joiner.id || other.player.id !== player.id),
  );
}

export function namesakesFirst<Person extends { name: string }>(
  name: string,
  people: readonly Person[],
): Person[] {
  const isNamesake = (person: Person): boolean => areNamesakes(name, person.name);
  return [...people.filter(isNamesake), ...people.filter((person) => !isNamesake(person))];
}
