import type { ErrorDetails } from "@fantamates/domain/contract/api-error";
import type { RouteName } from "@fantamates/domain/contract/calls";
import type { ErrorCode } from "@fantamates/domain/contract/errors";

/** A body that names its `baseVersion` is a versioned save. */
export type QueuedBody = object & { baseVersion?: number };

interface Write {
  /** Also the `saveId` of a versioned save. */
  id: string;
  route: RouteName;
  params: Record<string, string> & { teamId: string };
  body: QueuedBody;
  /** What to call it, and where to mend it, if it is refused. */
  title: string;
  screen: string;
}

interface Refusal {
  code: ErrorCode;
  details?: ErrorDetails;
}

export interface Entry extends Write {
  /**
   * - `waiting` was never sent, so a newer write may replace it.
   * - `unanswered` may have reached the server, and is repeated as it is.
   * - `accepted` stays until the stored queries show it.
   * - `refused` stays as a draft for its form.
   */
  state: "waiting" | "unanswered" | "accepted" | "refused";
  /** The version that an accepted save made. */
  version?: number;
  /** Why it was refused, until the person dismisses that. */
  refusal?: Refusal;
}

type Subject = Pick<Write, "route" | "params">;

export function sameSubject(one: Subject, other: Subject): boolean {
  return (
    one.route === other.route &&
    Object.entries(one.params).every(([name, value]) => other.params[name] === value)
  );
}

export function isUnsent({ state }: Entry): boolean {
  return state === "waiting" || state === "unanswered";
}

export function latestFor(entries: Entry[], subject: Subject): Entry | undefined {
  return entries.filter((entry) => sameSubject(entry, subject)).pop();
}

function basedOn<Queued extends Write>(write: Queued, baseVersion: number | undefined): Queued {
  if (write.body.baseVersion === undefined || baseVersion === undefined) return write;
  return { ...write, body: { ...write.body, baseVersion } };
}

/** The version that the person was really editing, which their screen's query may not show. */
function baseAfter(previous: Entry | undefined, claimed = 0): number | undefined {
  if (!previous || previous.state === "refused") return claimed;
  return isUnsent(previous) ? previous.body.baseVersion : Math.max(claimed, previous.version ?? 0);
}

export function withWrite(entries: Entry[], write: Write): Entry[] {
  const base = baseAfter(latestFor(entries, write), write.body.baseVersion);
  const kept = entries.filter(
    (entry) => entry.state === "unanswered" || !sameSubject(entry, write),
  );
  return [...kept, { ...basedOn(write, base), state: "waiting" }];
}

export function withChange(entries: Entry[], id: string, change: Partial<Entry>): Entry[] {
  return entries.map((entry) => (entry.id === id ? { ...entry, ...change } : entry));
}

const BEYOND_MENDING: ErrorCode[] = [
  "lineup_locked",
  "answer_too_late",
  "answer_to_cancelled",
  "event_not_found",
];

/** A refused write stays as its form's draft, unless it could never be sent again. */
export function withDismissal(entries: Entry[], { id, refusal }: Entry): Entry[] {
  return refusal && BEYOND_MENDING.includes(refusal.code)
    ? entries.filter((entry) => entry.id !== id)
    : withChange(entries, id, { refusal: undefined });
}

export type Answer = Pick<Entry, "state" | "version" | "refusal">;

/** An entry that a newer one follows makes way for it, and hands it the version it made. */
export function withAnswer(entries: Entry[], sent: Entry, answer: Answer): Entry[] {
  if (latestFor(entries, sent)?.id === sent.id) return withChange(entries, sent.id, answer);
  return entries
    .filter((entry) => entry.id !== sent.id)
    .map((entry) => (sameSubject(entry, sent) ? basedOn(entry, answer.version) : entry));
}
