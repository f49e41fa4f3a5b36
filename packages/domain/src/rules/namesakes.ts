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

export function namesakesFirst<Person extends { name: string }>(
  name: string,
  people: readonly Person[],
): Person[] {
  const isNamesake = (person: Person): boolean => areNamesakes(name, person.name);
  return [...people.filter(isNamesake), ...people.filter((person) => !isNamesake(person))];
}
