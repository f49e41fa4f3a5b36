import { type Role, ROLES } from "../roles";
import { keyOf, vocabulary, wordsOf } from "./text";

/** `any` is a word such as "Player", which apps put under Role and which names no position. */
type RoleWord = Role | "staff" | "any";
type RoleReader = (text: string) => RoleWord | undefined;

const LONGEST_ROLE = 80;
const MEANINGS = [...ROLES, "staff", "any"] as const;

const WORDS_BY_LANGUAGE: Record<string, Record<RoleWord, string>> = {
  en: {
    GK: "gk g goalkeeper goalkeepers keeper keepers goalie goal",
    DEF: `def d df cb lb rb wb lwb rwb defender defenders defence defense back centreback
      centerback fullback wingback sweeper`,
    MID: "mid m mf cm dm am cdm cam lm rm midfielder midfielders midfield",
    FWD: "fwd f fw st cf lw rw forward forwards striker strikers attacker attackers attack winger wing",
    staff: "staff coach coaches manager physio",
    any: "player players member admin administrator captain na none",
  },
  it: {
    GK: "p por pt portiere portieri porta",
    DEF: "d dif dc dd ds td ts difensore difensori difesa terzino libero stopper",
    MID: "c cen cc centrocampista centrocampisti centrocampo mediano mezzala regista trequartista esterno laterale",
    FWD: "a att pc attaccante attaccanti attacco dattacco punta centravanti ala pivot",
    staff: "allenatore allenatori mister dirigente dirigenti massaggiatore",
    any: "giocatore giocatori giocatrice membro capitano jolly universale",
  },
  es: {
    GK: "p por po arq portero porteros portera arquero arqueros guardameta",
    DEF: "d def df dfc ld li defensa defensas defensor lateral central zaguero carrilero cierre",
    MID: `m c med mc mcd mco medio medios centrocampista centrocampistas mediocampista mediocentro
      mediocentral mediapunta volante pivote interior`,
    FWD: "del dl dc ed ei delantero delanteros delantera extremo atacante ariete",
    staff: "entrenador entrenadora delegado tecnico",
    any: "jugador jugadores jugadora miembro capitan",
  },
  de: {
    GK: "t tw tor torwart torhuter torhueter torhuterin torfrau",
    DEF: `a v abw iv av lv rv abwehr abwehrspieler verteidiger verteidigerin verteidigung
      innenverteidiger aussenverteidiger`,
    MID: "m mf zm zdm zom om mittelfeld mittelfeldspieler mittelfeldspielerin",
    FWD: `s st ms sturm sturmer stuermer sturmerin angriff angreifer mittelsturmer linksaussen
      rechtsaussen`,
    staff: "trainer trainerin cotrainer betreuer",
    any: "spieler spielerin mitglied kapitan",
  },
};

const LANGUAGES = Object.values(WORDS_BY_LANGUAGE).map(
  (words) =>
    new Map(
      MEANINGS.flatMap((meaning) =>
        [...vocabulary(words[meaning])].map((word) => [word, meaning] as const),
      ),
    ),
);

/** The most telling first: "central midfielder" is no central, and "left wing back" no wing. */
function termsIn(roles: string): string[] {
  const words = wordsOf(roles.split(/[/,;(]/)[0] ?? "");
  const pairs = words.slice(1).map((word, before) => `${words[before]}${word}`);
  // Among whole words, a lone letter is an article and not a role.
  const shortest = wordsOf(roles).some(({ length }) => length > 3) ? 2 : 1;
  return [...pairs, ...words]
    .filter(({ length }) => length >= shortest)
    .sort((a, b) => b.length - a.length);
}

/**
 * "A" is attaccante in Italian and Abwehr in German, so the language that knows most of a
 * file's values is asked first. Of several roles in one value, the first counts.
 */
export function roleReaderFor(values: readonly string[]): RoleReader {
  const keys = [...new Set(values.map(keyOf))];
  const languages = LANGUAGES.map((words) => ({
    words,
    known: keys.filter((key) => words.has(key)).length,
  })).sort((a, b) => b.known - a.known);
  const meaningOf = (key: string): RoleWord | undefined =>
    languages.find(({ words }) => words.has(key))?.words.get(key);

  return (text) => {
    const meanings = termsIn(text.slice(0, LONGEST_ROLE)).flatMap((term) => meaningOf(term) ?? []);
    return meaningOf(keyOf(text)) ?? meanings.find(isPosition) ?? meanings[0];
  };
}

export function isPosition(word: RoleWord | undefined): word is Role {
  return ROLES.some((role) => role === word);
}

/** True only of a role and nothing else, so never of a name such as "Marco Del Piero". */
export function isRoleWord(text: string): boolean {
  const key = keyOf(text);
  return LANGUAGES.some((words) => words.has(key));
}

const HEADINGS = vocabulary(`goalkeepers keepers defenders defence defense midfielders midfield
  forwards strikers attackers attack staff coaches players portieri difensori difesa centrocampisti
  centrocampo attaccanti attacco allenatori dirigenti giocatori porteros arqueros defensas medios
  centrocampistas delanteros jugadores torwart torhuter abwehr mittelfeld angriff`);

/** A line such as "Defenders", which gives its role to the names under it. */
export function isRoleHeading(text: string): boolean {
  return HEADINGS.has(keyOf(text));
}
