import { isRoleHeading, isRoleWord } from "./role-words";
import { mostly, type SheetRow } from "./table";
import { tidy, withoutBrackets, withoutEmoji } from "./text";

interface Entry {
  name: string;
  role?: string;
  cost?: string;
}

interface ListedName extends Entry {
  row: number;
  role: string;
  isChatter: boolean;
}

const LONGEST_LINE = 10_000;
const SENT_AT =
  /^(?:\[[\d\s.,/:apm-]{8,30}\]|[\d./]{6,10},? [\d:.]{4,8}(?: [ap]m)? -) [^:]{1,60}: /i;
const NUMBER = /^(?:(?:\d\uFE0F?\u20E3){1,3}|[#(]?\d{1,3}(?:[°º]? ?[.):–—-](?!\d)|[°º]? |$)) ?/;
const BULLET = /^[-–—•·*▪●◦‣>+@~_ ]{1,6}/;
const BETWEEN_NAMES = /[,;]/;
// A capitalised word is a role only if it is too long to be a likely surname, as "Porta" is.
const TRAILING_ROLE = /^(.*\p{Ll}\S?) ([A-Z]{2,3}|\p{Ll}{5,}|\p{L}{8,})(?: (\d\d?))?$/u;
const PHONE = / (?:- )?\+?\d[\d -]{7,20}$/;
const CHATTER = /\d[:./]\d|\?|https?:|^(?:name|nome|nombre) /i;

const withoutMarks = (text: string): string =>
  withoutEmoji(withoutEmoji(text.replace(NUMBER, "")).replace(BULLET, "").replace(NUMBER, ""))
    .replace(BULLET, "")
    .replace(/[*_~;]{1,3}$/, "");

export function isItem(line: string): boolean {
  return [line, withoutEmoji(line)].some((text) => NUMBER.test(text) || /^[-–—•·*] /.test(text));
}

/** "Gigi (GK)", "GK - Gigi", "Gigi portiere" and "Gigi GK 12" name a role. "Luca D" does not. */
function entryOf(text: string): Entry {
  const bracketed = /[([]([^()[\]]*)[)\]]/.exec(text)?.[1];
  if (bracketed && isRoleWord(bracketed)) return { name: withoutBrackets(text), role: bracketed };

  const parts = text.split(/ [-–—] |: /);
  const role = parts.length > 1 ? parts.find(isRoleWord) : undefined;
  if (role) {
    const name = parts.find((part) => part !== role) ?? "";
    return { name, role, cost: parts.slice(2).find((part) => /^\d\d?$/.test(part)) };
  }

  const [, name, word, cost] = TRAILING_ROLE.exec(text) ?? [];
  return name && word && isRoleWord(word) ? { name, role: word, cost } : { name: text };
}

function entriesInLine(line: string): Entry[] {
  const parts = line.split(BETWEEN_NAMES);
  const last = parts.length > 1 ? (parts.pop()?.split(/ (?:and|e|y|und|&) /) ?? []) : [];
  const entries: Entry[] = [];
  for (const part of [...parts, ...last].map(tidy).map(withoutMarks).filter(Boolean)) {
    const previous = entries.at(-1);
    if (previous && isRoleWord(part)) previous.role = part;
    else entries.push(entryOf(part.replace(PHONE, "")));
  }
  return entries;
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
    return entriesInLine(namesRole ? afterLabel.join(":") : bare).map((entry) => ({
      ...entry,
      row,
      role: entry.role ?? sectionRole,
      isChatter: false,
    }));
  });
}
