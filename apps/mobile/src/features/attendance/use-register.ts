import type { AttendanceSheet, Attendee } from "@fantamates/domain/contract/attendance/schemas";
import type { BodyInput } from "@fantamates/domain/contract/calls";
import { useToast } from "@fantamates/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useQueuedWrite } from "../../data/queued-writes";
import { useFormat } from "../../i18n/format";
import { useDraft } from "../../state/drafts";

type Marks = Partial<Record<string, boolean>>;

export interface Register {
  state: "blank" | "unsaved" | "unsent" | "saved";
  isSaving: boolean;
  refusal: Error | undefined;
  /** Null for someone who is neither ticked nor recorded. */
  markOf: (member: Attendee) => boolean | null;
  mark: (members: readonly Attendee[], isPresent: (member: Attendee) => boolean) => void;
  save: () => Promise<void>;
  discard: () => void;
}

function marksIn(body: BodyInput<"saveAttendance"> | undefined): Marks {
  return Object.fromEntries(
    body?.entries.map(({ memberId, present }) => [memberId, present]) ?? [],
  );
}

/** Ticks are a draft on the device until saved, and then wait in the outbox for signal. */
export function useRegister({ training, members }: AttendanceSheet): Register {
  const { t } = useTranslation();
  const toast = useToast();
  const [isSaving, setIsSaving] = useState(false);
  const [draft, setDraft] = useDraft<Marks>(`attendance:${training.id}`);
  const write = useQueuedWrite(
    "saveAttendance",
    { eventId: training.id },
    {
      title: t("attendance.of", { day: useFormat().day(training.startsAt) }),
      screen: `/event/${training.id}/attendance`,
      merge(older, newer) {
        const changed = marksIn(newer);
        return {
          entries: [
            ...older.entries.filter(({ memberId }) => !(memberId in changed)),
            ...newer.entries,
          ],
        };
      },
    },
  );

  const queued = marksIn(write.body);
  const refused = marksIn(write.refusedBody);
  const savedMarkOf = ({ id, present }: Attendee): boolean | null => queued[id] ?? present;
  const markUnder = (marks: Marks | undefined, member: Attendee): boolean | null =>
    marks?.[member.id] ?? refused[member.id] ?? savedMarkOf(member);
  const markOf = (member: Attendee): boolean | null => markUnder(draft, member);

  function stateOf(): Register["state"] {
    if (members.some((member) => markOf(member) !== savedMarkOf(member))) return "unsaved";
    if (write.isUnsent) return "unsent";
    return members.some((member) => savedMarkOf(member) !== null) ? "saved" : "blank";
  }

  async function save(): Promise<void> {
    // Only what changed is sent, so that another admin's ticks stand. Unticked means absent.
    const entries = members
      .filter((member) => markOf(member) !== null || !member.joinedLater)
      .filter((member) => (markOf(member) ?? false) !== savedMarkOf(member))
      .map((member) => ({ memberId: member.id, present: markOf(member) ?? false }));
    setIsSaving(true);
    const outcome = await write.send({ entries }, () => setDraft(undefined));
    setIsSaving(false);
    if (outcome === "failed" || outcome === "refused") return;
    if (outcome === "sent") toast(t("attendance.saved"));
    else toast(t("attendance.queued"), "warning");
  }

  return {
    state: stateOf(),
    isSaving,
    refusal: write.refusal,
    markOf,
    mark(chosen, isPresent) {
      const marks = Object.fromEntries(chosen.map((member) => [member.id, isPresent(member)]));
      setDraft((earlier) => {
        const next = { ...earlier, ...marks };
        const changesAnything = members.some(
          (member) => markUnder(next, member) !== markUnder(undefined, member),
        );
        return changesAnything ? next : undefined;
      });
    },
    save,
    discard() {
      write.discard();
      setDraft(undefined);
    },
  };
}
