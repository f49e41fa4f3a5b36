import { keyOf, vocabulary, withoutBrackets, wordsOf } from "./text";

const AFFIXES = vocabulary(`asd ssd usd gsd acd ac as us gs ss pol polisportiva calcio fc afc cf
  cd ud sd ad club sv sc tsv tus vfb vfl fsv spvgg ev`);

/** The name without "ASD", "FC" and the like. */
export function bareClubKey(name: string): string {
  const words = wordsOf(withoutBrackets(name).replace(/(?<=\b\p{L})\./gu, ""));
  return words.filter((word) => !AFFIXES.has(word)).join("");
}

/** "Pizza Party FC" is a club, whatever its other words suggest. "Club dinner" is not. */
export function isStyledAsClub(name: string): boolean {
  const words = wordsOf(name);
  return words.some((word, place) => AFFIXES.has(word) && (word !== "club" || place > 0));
}

/** "Aurora" and "A.S.D. Aurora" are "ASD Aurora". "US Aurora" and "ASD Aurora B" are not. */
export function clubMatcher(club: string): (name: string) => boolean {
  const [key, bare] = [keyOf(club), bareClubKey(club)];
  return (name) => {
    const other = keyOf(name);
    if (key === "" || other === "") return name === club;
    return other === key || other === bare || (other.includes(key) && bareClubKey(name) === key);
  };
}

/** Every club in these pairings, under its first spelling, the most frequent first. */
export function clubsIn(pairings: readonly string[][]): string[] {
  const clubs = new Map<string, { name: string; count: number }>();
  for (const name of pairings.flat()) {
    const key = keyOf(name);
    const club = clubs.get(key) ?? { name, count: 0 };
    clubs.set(key, { name: club.name, count: club.count + 1 });
  }
  return [...clubs.values()].sort((a, b) => b.count - a.count).map(({ name }) => name);
}

/** The club with the team's name, or else the only one that is in every pairing. */
export function findOwnClub(pairings: readonly string[][], teamName: string): string | null {
  const clubs = clubsIn(pairings);
  const alike = clubs.filter(clubMatcher(teamName));
  const exact = alike.filter((club) => keyOf(club) === keyOf(teamName));
  const named = [exact, alike].find((found) => found.length === 1)?.[0];
  // A few rows of a league can have a stranger in common; a longer run is a club's own list.
  if (named !== undefined || pairings.length <= 3) return named ?? null;

  const [everywhere = null, another] = (pairings[0] ?? []).filter((club) => {
    const isClub = clubMatcher(club);
    return pairings.every((sides) => sides.some(isClub));
  });
  return another === undefined ? everywhere : null;
}
