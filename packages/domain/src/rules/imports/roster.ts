import { LIMITS } from "../limits";
import type { Role } from "../roles";
import type { RosterField } from "./fields";
import { readNameList } from "./name-list";
import type { Cause, Reading } from "./problems";
import { isPosition, isRoleHeading, roleReaderFor } from "./role-words";
import { cellOf, overflowsHeader, type Table } from "./table";
import { fold, keyOf, vocabulary } from "./text";

export interface PlayerDraft {
  name: string;
  role: Role | null;
  cost: number | null;
  isStaff: boolean;
}

export interface PlayerRow extends PlayerDraft {
  row: number;
}

interface WrittenPlayer {
  row: number;
  name: string;
  role: string;
  cost?: string;
  staff?: string;
  fault?: Cause["code"];
}

const NAME_PARTS = ["name", "givenName", "familyName", "secondFamilyName"] as const;
const TOTALS = vocabulary("total totals sum totale totali somma suma summe gesamt");
const YES = vocabulary("yes y true x 1 si ja");
const NO_COST = /^(?:|[-–—]|n\/?a)$/;
const COST =
  /^(?:[€$£] ?)?(\d{1,3}(?:[.,]0{1,2})?|\d(?:\.\d{1,15})?e\+?\d{1,2}) ?(?:[€$£]|cr[a-z]{0,6}\.?)?$/;

/** Null for a blank, undefined for what is no cost. */
function readCost(text: string): number | null | undefined {
  const folded = fold(text);
  if (NO_COST.test(folded)) return null;
  const cost = Number(COST.exec(folded)?.[1]?.replace(",", "."));
  const { min, max } = LIMITS.cost;
  return Number.isInteger(cost) && cost >= min && cost <= max ? cost : undefined;
}

function nameFault(name: string): Cause["code"] | undefined {
  const { min, max } = LIMITS.personName;
  if (name === "") return "nameMissing";
  const { length } = Array.from(name.slice(0, LIMITS.shortText));
  return length < min || length > max ? "nameLength" : undefined;
}

function readPlayers(written: WrittenPlayer[]): Reading<PlayerRow, PlayerDraft> {
  const readRole = roleReaderFor(written.map(({ role }) => role));
  const reading: Reading<PlayerRow, PlayerDraft> = { rows: [], problems: [] };

  for (const { row, name, ...text } of written) {
    const role = keyOf(text.role) === "" ? "any" : readRole(text.role);
    const cost = readCost(text.cost ?? "");
    const draft: PlayerDraft = {
      name: name.slice(0, LIMITS.shortText).replace(/(\p{L})’(?=\p{L})/gu, "$1'"),
      role: isPosition(role) ? role : null,
      cost: cost ?? null,
      isStaff: role === "staff" || YES.has(keyOf(text.staff ?? "")),
    };

    const fault = text.fault ?? nameFault(name);
    const causes: Cause[] = fault ? [{ code: fault, value: name }] : [];
    if (role === undefined) causes.push({ code: "roleUnknown", value: text.role });
    if (cost === undefined) causes.push({ code: "costInvalid", value: text.cost });

    if (causes.length === 0) reading.rows.push({ row, ...draft });
    reading.problems.push(...causes.map((cause) => ({ row, ...cause, draft })));
  }
  if (written.length === 0) reading.problems.push({ row: null, code: "noRows" });
  return reading;
}

export function readRosterList(table: Table<RosterField>): Reading<PlayerRow, PlayerDraft> {
  return readPlayers(
    readNameList(table.rows).map(({ isChatter, ...listed }) => ({
      ...listed,
      fault: isChatter ? "notAName" : undefined,
    })),
  );
}

export function readRosterTable(table: Table<RosterField>): Reading<PlayerRow, PlayerDraft> {
  if (!NAME_PARTS.some((part) => table.fields.includes(part))) {
    return { rows: [], problems: [{ row: null, code: "noNameColumn" }] };
  }

  let sectionRole = "";
  const written = table.rows.flatMap((line): WrittenPlayer[] => {
    const cell = (field: RosterField): string => cellOf(table, line, field);
    const name = NAME_PARTS.map(cell)
      .filter(Boolean)
      .join(" ")
      .replace(/^(?:\d{1,3}[.)]|\d{1,3} -|•) /, "");
    const [role, cost] = [cell("role"), cell("cost")];

    if (name + role + cost === "" || TOTALS.has(keyOf(name))) return [];
    if (role + cost === "" && isRoleHeading(name)) {
      sectionRole = name;
      return [];
    }
    const fault = overflowsHeader(table, line) ? "extraCells" : undefined;
    return [{ row: line.row, name, role: role || sectionRole, cost, staff: cell("staff"), fault }];
  });
  return readPlayers(written);
}
