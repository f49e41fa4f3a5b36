import { clubMatcher, isStyledAsClub } from "./club-names";
import { isLabel, isLikelyLabel, kindNamed, withoutLeadingLabel } from "./entry-words";
import type { EntryKind } from "./fields";
import { withoutBrackets, withoutEmoji, wordsOf } from "./text";

export interface Billing {
  kind: EntryKind;
  /** Both clubs, or the opponent alone, or nobody. */
  sides: string[];
}

type ClubTest = (name: string) => boolean;

const LONGEST_TITLE = 500;
const MOST_PARTS = 8;
const VERSUS =
  /(?:^| )(?:(?:[Vv][Ss]|v|gg)(?:\. ?| )|(?:[Vv]ersus|[Aa]gainst|[Cc]ontr[oa]|CONTR[OA]|[Gg]egen|GEGEN) )/;
const DASH = / [-:xV] | ?[–—] ?| -|- /;
const CLAUSE = /(?<! ): |[|•·;]|, | \/{1,2} |(?:^| )(?:@ ?|[Aa]t )/;
const DATE_OR_TIME =
  /\b(?:(?:ore|h|um) )?\d{1,2}(?:[:.]\d\d|\/\d{1,2})(?:[./]\d{2,4})?(?: ?(?:[ap]m|uhr|h))?\b/gi;
const SCORE = / \d{1,2}[-–:]\d{1,2}(?= |$)| \d [-–:] \d(?= |$)/;
const MATCH_MARK =
  /⚽|^(?:@|at )|[([](?:[ha]|home|away|casa|trasferta|fuera|local|visitante|heim|auswärts)[)\]]/i;

function undecorated(title: string): string {
  return withoutBrackets(withoutEmoji(title.replaceAll("🆚", " vs ")))
    .replace(DATE_OR_TIME, "|")
    .replace(SCORE, " - ");
}

/** Each clause of a title, as the names that dashes part in it. */
function clausesOf(text: string): string[][] {
  return text.split(CLAUSE, MOST_PARTS).map((clause) =>
    clause
      .split(DASH, MOST_PARTS)
      .map((name) => name.replace(/^[ *-]{1,9}|[ *!:-]{1,9}$/g, ""))
      .filter(Boolean),
  );
}

function sidesAroundVersus(before: string, after: string, isOwn: ClubTest): string[] {
  const away = clausesOf(after).flat()[0];
  const names = clausesOf(before).flat();
  const home = names.filter((name) => isOwn(name) || !isLabel(name)).at(-1);
  if (!away) return [];
  if (!home) return isOwn(away) ? names.slice(-1) : [away];
  if (isOwn(withoutLeadingLabel(home))) return [withoutLeadingLabel(home), away];
  return isLikelyLabel(home) && !isOwn(home) && !isOwn(away) ? [away] : [home, away];
}

/** "Aurora-Real Navigli" parts where one side is our club; "Rot-Weiss Essen" does not part. */
function partedAtHyphen(name: string, isOwn: ClubTest): string[] {
  if (isOwn(name)) return [name];
  const own = withoutLeadingLabel(name);
  if (isOwn(own)) return [own];
  const splits = [...name.matchAll(/-/g)].slice(0, MOST_PARTS);
  const halves = splits.map(({ index }) => [name.slice(0, index), name.slice(index + 1)]);
  return halves.find((sides) => sides.some(isOwn)) ?? [name];
}

function sidesWithoutVersus(text: string, isOwn: ClubTest): string[] {
  const clauses = clausesOf(text).map((names) =>
    names
      .flatMap((name) => partedAtHyphen(name, isOwn))
      .filter((name) => isOwn(name) || !isLabel(name)),
  );
  const pairings = clauses.filter((names) => names.length > 1);
  const everyName = clauses.flat();
  const names = [...pairings, everyName].find((listed) => listed.some(isOwn)) ?? pairings.at(-1);
  if (!names) {
    const lone = everyName.find((name) => !isLikelyLabel(name));
    return lone ? [withoutLeadingLabel(lone)] : [];
  }

  const likely = names.filter((name) => isOwn(name) || !isLikelyLabel(name));
  const clubs = likely.every(isOwn) ? names : likely;
  const position = clubs.findIndex(isOwn);
  const [own, opponent] = [clubs[position], clubs[position + 1] ?? clubs[position - 1]];
  if (!own) return clubs.slice(0, 2);
  return opponent ? [own, opponent] : [];
}

/** Reads calendar titles such as "⚽ Cup: Aurora vs. Real Navigli (H)" for the club named. */
export function titleReaderFor(ownClub: string): (title: string) => Billing {
  const isOwn = clubMatcher(ownClub);
  const ownWords = new Set(wordsOf(ownClub));

  return (fullTitle) => {
    const title = fullTitle.slice(0, LONGEST_TITLE);
    const text = undecorated(title);
    const named = kindNamed(wordsOf(title).filter((word) => !ownWords.has(word)));
    const [before = "", after] = text.split(VERSUS);
    if (after !== undefined) {
      const kind = named === "cancelled" ? named : "match";
      return { kind, sides: sidesAroundVersus(before, after, isOwn) };
    }

    const sides = sidesWithoutVersus(text, isOwn);
    if (named === "training" || named === "other") {
      const areClubs =
        sides.length === 2 && sides.every((side) => isOwn(side) || isStyledAsClub(side));
      return areClubs ? { kind: "match", sides } : { kind: named, sides: [] };
    }
    const looksLikeMatch = sides.length === 2 || MATCH_MARK.test(title);
    return { kind: named ?? (looksLikeMatch ? "match" : "other"), sides };
  };
}

/** An opponent column may still say "vs", "at" or "(H)". */
export function bareOpponent(cell: string): string {
  return cell
    .replace(/^(?:[Vv][Ss]\.?|v\.?|at|@|contr[oa]|gegen) /, "")
    .replace(/ \((?:[ha]|home|away|casa|trasferta|fuera|heim|auswärts)\)$/i, "");
}
