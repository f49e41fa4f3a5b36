import { ROSTER_FIELDS, type RosterField } from "./fields";
import { isItem } from "./name-list";
import { isRoleWord } from "./role-words";
import { findTable, headerWords, mostly, samplesOf, type Sheet, type Table } from "./table";

type Fields = (RosterField | null)[];

const HEADERS = headerWords(ROSTER_FIELDS, {
  name: `fullname playername membername displayname nomecompleto nomeecognome nomecognome
    cognomeenome cognomenome nomegiocatore nominativo nombrecompleto nombreyapellidos
    nombreyapellido apellidosynombre apellidosnombre nombredeljugador spielername vollstandigername
    vorundnachname namevorname name nome nombre names nomi nombres namen player giocatore
    calciatore atleta tesserato jugador jugadora futbolista spieler spielerin member miembro
    mitglied players giocatori jugadores`,
  givenName: "firstname givenname forename first playerfirstname nombredepila vorname",
  familyName: `lastname familyname surname last playerlastname cognome apellidos apellido apellido1
    primerapellido nachname familienname`,
  secondFamilyName: "apellido2 segundoapellido",
  role: `position positions playingposition mainposition pos posizione posicion demarcacion puesto spielposition
    spielerposition role ruolo rol rolle r`,
  cost: `cost credits price costo crediti quotazione quot qt qta prezzo coste creditos precio kosten
    preis value valore valor marktwert wert fantasycost`,
  staff: "staff cuerpotecnico nonplayer",
});

/** "Nome" beside "Cognome" is the given name, and "Name" beside "Vorname" the family name. */
function withNamePartsSettled(fields: Fields): Fields {
  const hasGiven = fields.includes("givenName");
  const hasFamily = fields.includes("familyName");
  if (!hasGiven && !hasFamily) return fields;
  const missingPart = hasGiven ? "familyName" : "givenName";
  const plainName = hasGiven && hasFamily ? null : missingPart;
  return fields.map((field) => (field === "name" ? plainName : field));
}

function fieldsByContent(table: Table<RosterField>): Fields {
  const fields: Fields = [];
  for (const values of samplesOf(table)) {
    const candidates: RosterField[] = [];
    if (mostly(values, isRoleWord)) candidates.push("role");
    else if (mostly(values, (value) => /\p{L}{2}/u.test(value) && !value.includes("@"))) {
      candidates.push("name");
      if (fields.at(-1) === "name") candidates.push("familyName");
    } else if (fields.at(-1) === "role" && mostly(values, (value) => /^\d{1,2}\b/.test(value))) {
      // A number anywhere else is as likely to be a shirt's.
      candidates.push("cost");
    }
    fields.push(candidates.find((field) => !fields.includes(field)) ?? null);
  }
  return fields;
}

/** Lines of text as a chat has them, in which a comma does not start a column. */
export function isNameList({ header, rows }: Table<RosterField>): boolean {
  if (header.length > 1) return false;
  if (header.length === 1) return mostly(rows, ({ cells }) => isItem(cells[0] ?? ""));
  const inColumns = rows.filter(({ cells }) => cells.length > 1 && !cells[0]?.includes(":"));
  if (inColumns.length * 2 <= rows.length) return true;
  const holdsOnlyNames = inColumns.every(({ cells }) =>
    cells.every((cell) => /\p{L}/u.test(cell) && !isRoleWord(cell) && !cell.includes("@")),
  );
  const holdsWholeNames = mostly(inColumns, ({ cells }) =>
    cells.every((cell) => cell.includes(" ")),
  );
  const isTwoColumns = rows.length > 1 && mostly(inColumns, ({ cells }) => cells.length === 2);
  return holdsOnlyNames && (holdsWholeNames || !isTwoColumns);
}

export function findRosterTable(sheets: Sheet[]): Table<RosterField> {
  const table = findTable(sheets, HEADERS, (cell) => cell.includes("@"));
  const [onlyHeader = "", ...others] = table.header;
  const header = others.length === 0 && onlyHeader.endsWith(":") ? [] : table.header;
  const fields = header.length > 0 ? table.fields : fieldsByContent(table);
  return { ...table, header, fields: withNamePartsSettled(fields) };
}
