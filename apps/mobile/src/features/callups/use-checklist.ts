import { ApiError } from "@fantamates/domain/contract/api-error";
import type { CallupSheet } from "@fantamates/domain/contract/callups/schemas";
import { meetingAt } from "@fantamates/domain/rules/event-times";
import { toLocal } from "@fantamates/domain/rules/zoned-time";
import { useState } from "react";

import { useMembership } from "../../data/membership";
import { useTeamMutation } from "../../data/team-queries";
import { useLeaveGuard } from "../../forms/leave-guard";
import { useErrorText } from "../../i18n/error-text";

interface Edits {
  ticks?: Record<string, boolean>;
  meetTime?: string;
}

export interface Checklist {
  ticked: ReadonlySet<string>;
  meetTime: string;
  hasChanges: boolean;
  isSaving: boolean;
  meetingProblem: string | undefined;
  /** Why the last save failed. */
  problem: string | undefined;
  setMeetTime: (meetTime: string) => void;
  tick: (memberId: string, isTicked: boolean) => void;
  tickOnly: (memberIds: readonly string[]) => void;
  /** Whether the server now holds what is on screen. */
  save: () => Promise<boolean>;
}

/** The call-up being edited. What has not been touched follows the server. */
export function useChecklist({ match, calledUp, candidates }: CallupSheet): Checklist {
  const { timeZone } = useMembership().team;
  const errorText = useErrorText();
  const mutation = useTeamMutation("setCallups");
  const [edits, setEdits] = useState<Edits>({});

  const storedTime = match.meetAt ? toLocal(match.meetAt, timeZone).time : "";
  const { ticks, meetTime = storedTime } = edits;
  const everyone = [...calledUp, ...candidates.map(({ id }) => id)];
  const ticked = new Set(everyone.filter((id) => ticks?.[id] ?? calledUp.includes(id)));
  const isRetimed = meetTime !== storedTime;
  const hasChanges =
    isRetimed || ticked.size !== calledUp.length || calledUp.some((id) => !ticked.has(id));
  useLeaveGuard(hasChanges);

  const kickoff = new Date(match.startsAt);
  const meeting = meetTime ? meetingAt(meetTime, kickoff, timeZone) : null;
  const isMeetingWrong = meetTime !== "" && (!meeting || meeting > kickoff);
  const edit = (change: Edits): void => setEdits((earlier) => ({ ...earlier, ...change }));

  return {
    ticked,
    meetTime,
    hasChanges,
    isSaving: mutation.isPending,
    meetingProblem: isMeetingWrong
      ? errorText(new ApiError(meeting ? "meeting_after_start" : "local_time_missing"))
      : undefined,
    problem: mutation.error && hasChanges ? errorText(mutation.error) : undefined,
    setMeetTime: (time) => edit({ meetTime: time }),
    tick: (memberId, isTicked) => edit({ ticks: { ...ticks, [memberId]: isTicked } }),
    tickOnly: (memberIds) =>
      edit({ ticks: Object.fromEntries(everyone.map((id) => [id, memberIds.includes(id)])) }),
    async save() {
      if (!hasChanges) return true;
      const meetAt = isRetimed ? (meeting?.toISOString() ?? null) : undefined;
      try {
        await mutation.mutateAsync({ matchId: match.id, body: { memberIds: [...ticked], meetAt } });
      } catch {
        return false;
      }
      // A tick made while the save was on its way is still to be saved.
      setEdits((latest) => (latest === edits ? {} : latest));
      return true;
    },
  };
}
