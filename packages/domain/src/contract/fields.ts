import { z } from "zod";

import { LANGUAGES } from "../rules/languages";
import { LIMITS } from "../rules/limits";
import { ROLES } from "../rules/roles";
import { isTimeZone } from "../rules/zone-names";
import type { MessageValues } from "./api-error";
import type { ErrorCode } from "./errors";

interface Range {
  min: number;
  max: number;
}

interface Refinement {
  error: ErrorCode;
  path?: string[];
  params?: MessageValues;
}

/** The options of a `.refine` that fails with this code, beside `field` when one is named. */
export function problem(code: ErrorCode, field?: string, values?: MessageValues): Refinement {
  return { error: code, path: field ? [field] : undefined, params: values };
}

// PostgreSQL cannot store NUL or half a surrogate pair, and line breaks do not belong in a name.
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;

export function line({ min, max }: Range): z.ZodString {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((text) => !UNPRINTABLE.test(text), problem("text_unprintable"));
}

export function wholeNumber({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max).int();
}

export function steppedNumber({ min, max, step }: Range & { step: number }): z.ZodNumber {
  return z.number().min(min).max(max).multipleOf(step);
}

function hasNoRepeats(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

const blankAsNull = (text: string): string | null => text || null;

/** A place or an opponent. Left blank, it is null. */
export const optionalLine = line({ min: 0, max: LIMITS.shortText })
  .transform(blankAsNull)
  .nullish();

/** Like `optionalLine`, but it may run over several lines. */
export const optionalNote = z
  .string()
  .trim()
  .max(LIMITS.shortText)
  .refine((text) => !UNPRINTABLE.test(text.replace(/[\r\n\t]/g, "")), problem("text_unprintable"))
  .transform(blankAsNull)
  .nullish();

export const id = z.guid().toLowerCase();

export const memberIds = z
  .array(id)
  .max(LIMITS.activeMembers)
  .refine(hasNoRepeats, problem("list_has_repeats"));

/** A list in which no member has two entries. */
export function onePerMember<Entry extends z.ZodType<{ memberId: string }>>(
  entry: Entry,
  max: number,
): z.ZodArray<Entry> {
  return z
    .array(entry)
    .max(max)
    .refine(
      (entries) => hasNoRepeats(entries.map(({ memberId }) => memberId)),
      problem("list_has_repeats"),
    );
}

const hasPlausibleYear = (text: string): boolean => text >= "1970" && text < "2200";

/** ISO 8601 lets a time leave out its seconds, and some libraries write an offset with no colon. */
const inFull = (text: string): string =>
  text.replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00").replace(/([+-]\d\d)(\d\d)$/, "$1:$2");

export const instant = z
  .string()
  .overwrite(inFull)
  .check(z.iso.datetime({ offset: true, error: "date_invalid" }))
  .refine(hasPlausibleYear, problem("date_invalid"));

export const calendarDate = z.iso
  .date({ error: "date_invalid" })
  .refine(hasPlausibleYear, problem("date_invalid"));

export const timeZone = line({ min: 1, max: 64 }).refine(isTimeZone, problem("time_zone_invalid"));

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ error: "email_invalid" }));

export const personName = line(LIMITS.personName);
export const role = z.enum(ROLES);
export const cost = wholeNumber(LIMITS.cost);
export const language = z.enum(LANGUAGES);

/** For writes that a client may repeat, or make over a version that it has not seen. */
export const versionedSave = {
  saveId: line({ min: 1, max: LIMITS.shortText })
    .optional()
    .describe("Any text unique to this save, such as a uuid."),
  baseVersion: wholeNumber({ min: 0, max: 2 ** 31 - 1 }).optional(),
};

/** For reads of one season. Without it they read the current one. */
export const seasonQuery = z.object({ seasonId: id.optional() });
