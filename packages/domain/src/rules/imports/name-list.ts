import { isRoleHeading, isRoleWord } from "./role-words";
import { mostly, type SheetRow } from "./table";
import { tidy, withoutBrackets, withoutEmoji } from "./text";

export interface ListedName {
  row: number;
  name: string;
  role: string;
  isChatter: boolean;
}

const LONGEST_LINE = 10_000;
const SENT_AT =
  /^(?:\[[\d\s.,/:apm-]{8,30}\]|[\d./]{6,10},? [\d:.]{4,8}(?: [ap]m)? -) [^:]{1,60}: /i;
const NUMBER = /^(?:(?:\d\uFE0F?\u20E3){1,3}|[#(]?\d{1,3}(?:[°º]? ?[.):–—-](?!\d)|[°º]? |$)) ?/;
const BULLET = /^[-–—•·*▪●◦‣>+@~_ ]{1,6}/;
const BETWEEN_NAMES = /[,;]/;
const CHATTER = /\d[:./]\d|\?|https?:/;

const withoutMarks = (text: string): string =>
  withoutEmoji(withoutEmoji(text.replace(NUMBER, "")).replace(BULLET, "").replace(NUMBER, ""))
    .replace(BULLET, "")
    .replace(/[*_~;]{1,3}$/, "");

export function isItem(line: string): boolean {
  return [line, withoutEmoji(line)].some((text) => NUMBER.test(text) || /^[-–—•·*] /.test(text));
}

/** "Gigi (GK)", "Gigi - portiere", "GK - Gigi" and "Gigi GK" all name a role. "Luca D" does not. */
function nameAndRole(text: string): { name: string; role?: string } {
  const bracketed = /[([]([^()[\]]*)[)\]]/.exec(text)?.[1];
  if (bracketed && isRoleWord(bracketed)) return { name: withoutBrackets(text), role: bracketed };

  const parts = text.split(/ [-–—] |: /);
  const role = parts.length > 1 ? parts.find(isRoleWord) : undefined;
  if (role) return { name: parts.find((part) => part !== role) ?? "", role };

  const [, name, code] = /^(.*\p{Ll}.?) ([A-Z]{2,3})$/u.exec(text) ?? [];
  return name && code && isRoleWord(code) ? { name, role: code } : { name: text };
}

function namesInLine(line: string): { name: string; role?: string }[] {
  const named: { name: string; role?: string }[] = [];
  for (const part of line.split(BETWEEN_NAMES).map(tidy).map(withoutMarks).filter(Boolean)) {
    const previous = named.at(-1);
    if (previous && isRoleWord(part)) previous.role = part;
    else named.push(nameAndRole(part));
  }
  return named;
}

/** One line can hold many. Counting them is far quicker than reading them. */
export function entriesIn(rows: SheetRow[]): number {
  return rows.reduce((count, { cells }) => count + cells.join().split(BETWEEN_NAMES).length, 0);
}

/** The names in a message: numbered, bulleted or between commas, perhaps under role headings. */
export function readNameList(rows: SheetRow[]): ListedName[] {
  const lines = rows.map(({ row, cells }) => ({
    row,
    text: cells.filter(Boolean).join(", ").slice(0, LONGEST_LINE).replace(SENT_AT, ""),
  }));
  const isItemised = mostly(lines, ({ text }) => isItem(text));

  let sectionRole = "";
  return lines.flatMap(({ row, text }): ListedName[] => {
    const bare = withoutMarks(text);
    const [label = "", ...afterLabel] = bare.split(/:[*_]?/);
    const namesRole = afterLabel.length > 0 ? isRoleWord(label) : isRoleHeading(label);
    if (namesRole) sectionRole = label;
    else if (bare.endsWith(":")) {
      sectionRole = "";
      return [];
    } else if (CHATTER.test(bare) || (isItemised && !isItem(text) && bare !== "")) {
      return [{ row, name: bare, role: "", isChatter: true }];
    }
    return namesInLine(namesRole ? afterLabel.join(":") : bare).map(({ name, role }) => ({
      row,
      name,
      role: role ?? sectionRole,
      isChatter: false,
    }));
  });
}
