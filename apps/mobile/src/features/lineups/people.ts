const SHORTEST_SURNAME = 3;

/** The people whom `ids` name, in that order. */
export function peopleNamed<Person extends { id: string }>(
  ids: readonly string[],
  people: readonly Person[],
): Person[] {
  const byId = new Map(people.map((person) => [person.id, person]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** The name on a shirt: "De Santis" for Luca De Santis, but all of "Marco B." */
export function shortName({ name }: { name: string }): string {
  const surname = name.slice(name.indexOf(" ") + 1);
  return surname.length < SHORTEST_SURNAME ? name : surname;
}

/** The shortest form that is nobody else's in the squad: "Rossi", "L. Rossi" or "Luca Rossi". */
export function shirtName({ name }: { name: string }, squad: readonly { name: string }[]): string {
  const short = shortName({ name });
  const namesakes = squad.filter((other) => other.name !== name && shortName(other) === short);
  if (namesakes.length === 0 || short === name) return short;
  const [initial = ""] = name;
  return namesakes.some((other) => other.name.startsWith(initial)) ? name : `${initial}. ${short}`;
}
