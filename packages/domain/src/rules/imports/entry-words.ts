import type { EntryKind } from "./fields";
import { keyOf, vocabulary, wordsOf } from "./text";

const TRAINING = vocabulary(`training trainings practice allenamento allenamenti entrenamiento
  entreno abschlusstraining torwarttraining hallentraining trainingslager`);

const SOCIAL = vocabulary(`event other dinner lunch drinks party bbq barbecue social meeting agm
  birthday photo photos holiday medical evento altro cena pranzo pizzata grigliata festa riunione
  compleanno foto visita visite otro comida fiesta reunion asamblea cumpleanos feier
  weihnachtsfeier mannschaftsabend besprechung versammlung sitzung geburtstag sonstiges`);

const BYE = vocabulary("bye riposo riposa descansa descanso libre spielfrei freilos");

const CANCELLED = vocabulary(`cancelled canceled postponed annullata annullato rinviata rinviato
  cancelado cancelada aplazado suspendido abgesagt abgesetzt ausfall`);

const MATCH = vocabulary(`match game fixture friendly derby partita gara incontro amichevole partido
  encuentro amistoso spiel heimspiel auswartsspiel punktspiel ligaspiel pokalspiel testspiel
  freundschaftsspiel meisterschaftsspiel`);

const COMPETITION = vocabulary(`league cup round matchday week division group tournament final
  semifinal playoff playoffs campionato coppa giornata girone serie torneo turno finale semifinale
  andata ritorno recupero liga copa jornada grupo ida vuelta pokal spieltag runde kreisliga
  kreisklasse bezirksliga kreispokal meisterschaft hinspiel ruckspiel`);

const SIDE = vocabulary("home away h a casa trasferta fuori local visitante fuera heim auswarts");
const VENUE = vocabulary("pitch field stadium campo stadio estadio cancha sportplatz stadion");
const SMALL_WORDS = vocabulary(`the of day semi quarter football soccer di del in ore calcio
  calcetto de en futbol fussball uhr herren ko`);

const LABELS = [MATCH, COMPETITION, SIDE, CANCELLED, SMALL_WORDS];
const isOrdinal = (word: string): boolean => /^(?:[a-z]{0,2}\d{1,2}[a-z]{0,2}|[a-z])$/.test(word);

/** What these words say an entry is; undefined when they do not say. */
export function kindNamed(words: readonly string[]): EntryKind | undefined {
  const has = (known: ReadonlySet<string>): boolean => words.some((word) => known.has(word));
  if (has(TRAINING) && !has(MATCH)) return "training";
  if (has(CANCELLED)) return "cancelled";
  if (has(SOCIAL) || has(BYE)) return "other";
  return has(MATCH) || has(COMPETITION) ? "match" : undefined;
}

/** For "Bye" or "Training" where an opponent should be. */
export function kindInPlaceOfOpponent(text: string): EntryKind | undefined {
  const key = keyOf(text);
  if (BYE.has(key)) return "other";
  return TRAINING.has(key) ? "training" : undefined;
}

export function isSideWord(text: string): boolean {
  return SIDE.has(keyOf(text));
}

/** Nothing but words such as "Cup", "5ª giornata" or "Away". */
export function isLabel(text: string): boolean {
  return wordsOf(text).every((word) => isOrdinal(word) || LABELS.some((known) => known.has(word)));
}

/** "Coppa Lombardia" or "Campo Lambrate": no club, unless nothing else can be one. */
export function isLikelyLabel(text: string): boolean {
  return wordsOf(text).some((word) => COMPETITION.has(word) || VENUE.has(word));
}

export function withoutLeadingLabel(text: string): string {
  const words = text.split(" ");
  const start = words.findIndex((word) => !isLabel(word));
  const label = words.slice(0, Math.max(start, 0));
  return kindNamed(label.flatMap(wordsOf)) ? words.slice(start).join(" ") : text;
}
