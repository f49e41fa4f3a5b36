import { clubMatcher } from "./club-names";
import { isLabel, isSideWord } from "./entry-words";
import { FIXTURE_FIELDS, type FixtureField } from "./fields";
import { findTable, headerWords, mostly, samplesOf, type Sheet, type Table } from "./table";
import { titleReaderFor } from "./titles";
import { readDate } from "./written-date";
import { readTime } from "./written-time";

type Fields = (FixtureField | null)[];

const HEADERS = headerWords(FIXTURE_FIELDS, {
  date: `date startdate matchdate gamedate fixturedate datetime dateandtime startsat data datagara
    datapartita datainizio dataora dataeora fecha fechadeinicio fechadelpartido fechahora fechayhora
    datum spieldatum startdatum datumuhrzeit datumunduhrzeit datumzeit termin when quando cuando wann
    day giorno dia tag`,
  time: `time starttime kickofftime kickoff ko gametime matchtime ora orario orainizio oragara
    calciodinizio ore hora horario horadeinicio uhrzeit anstoss anstosszeit anpfiff startzeit zeit
    start inizio inicio comienzo beginn`,
  opponent: `opponent opponents opponentname opponentteam opposition avversario avversaria avversari
    squadraavversaria rival equiporival oponente adversario contrario contrincante gegner against vs
    versus contro contra gegen`,
  home: `hometeam squadradicasa squadracasa squadraincasa squadraospitante equipolocal heimmannschaft
    heimteam home casa incasa locali ospitante local heim gastgeber team1 teama squadra1 squadraa
    equipo1 mannschaft1`,
  away: `awayteam visitingteam squadraospite equipovisitante gastmannschaft auswartsmannschaft
    gastteam away visitor visitors ospite ospiti trasferta fuoricasa fuori visitante fuera gast
    auswarts team2 teamb squadra2 squadrab equipo2 mannschaft2`,
  title: `title subject summary eventname opponenteventname fixture titolo oggetto incontro titulo
    asunto encuentro titel betreff begegnung paarung spielpaarung match game event partita gara
    partido evento spiel name nome nombre`,
  place: `place venue venuename location locationname ground stadium pitch field luogo campo
    campodigioco impianto stadio sede lugar estadio cancha instalacion ubicacion spielort spielstatte
    sportstatte sportplatz stadion ort platz gelanderaumlichkeiten where dove donde wo address
    locationaddress indirizzo direccion adresse`,
  type: "eventtype gameevent type matchtype tipo tipologia tipoevento spieltyp terminart typ art",
  status: "status stato estado",
});

/** What a column of these values may be, the likeliest first. */
function candidatesFor(values: string[], teamName: string, isLeague: boolean): FixtureField[] {
  if (mostly(values, (value) => /\d\D/.test(value) && readTime(value) !== null)) return ["time"];
  if (mostly(values, (value) => readDate(value) !== null)) return ["date"];
  if (!mostly(values, (value) => /\p{L}{4}|\p{L} \S/u.test(value) && !isLabel(value))) return [];
  const readTitle = titleReaderFor(teamName);
  if (mostly(values, (value) => readTitle(value).sides.length === 2)) return ["title", "place"];
  return isLeague ? ["home", "away", "place"] : ["opponent", "place"];
}

function fieldsByContent(table: Table<FixtureField>, teamName: string): Fields {
  const samples = samplesOf(table);
  const isLeague = samples.flat().some(clubMatcher(teamName));
  const fields: Fields = [];
  for (const values of samples) {
    const isFree = (field: FixtureField): boolean =>
      !fields.includes(field) && !(field === "opponent" && fields.includes("title"));
    fields.push(candidatesFor(values, teamName, isLeague).find(isFree) ?? null);
  }
  return fields;
}

/** "Kickoff" may hold the date too, "Match" only a number, and "Venue" only Home or Away. */
function checkedAgainstContent(table: Table<FixtureField>): Fields {
  const samples = samplesOf(table);
  const holdsDates = (field: FixtureField): boolean =>
    mostly(
      samples[table.fields.indexOf(field)] ?? [],
      (value) => readDate(value) !== null && (field === "date" || readTime(value) === null),
    );
  const datesAreUnderTime = !holdsDates("date") && holdsDates("time");

  return table.fields.map((field, column) => {
    const values = samples[column] ?? [];
    if (field === "title" && !values.some((value) => /\p{L}/u.test(value))) return null;
    if (field === "place" && values.length > 0 && values.every(isSideWord)) return null;
    if (!datesAreUnderTime) return field;
    if (field === "date") return null;
    return field === "time" ? "date" : field;
  });
}

export function findFixtureTable(sheets: Sheet[], teamName: string): Table<FixtureField> {
  const table = findTable(sheets, HEADERS, (cell) => readDate(cell) !== null);
  const hasHeader = table.header.length > 0;
  return {
    ...table,
    fields: hasHeader ? checkedAgainstContent(table) : fieldsByContent(table, teamName),
  };
}
