import { millisecondsInWeek } from "date-fns/constants";

import type { Notice, NoticeKind } from "../../contract/notifications/notice";

export const MAIL_TOPICS = ["callUps", "answers", "lineups", "eventChanges"] as const;
export type MailTopic = (typeof MAIL_TOPICS)[number];

const TOPIC_BY_KIND: Partial<Record<NoticeKind, MailTopic>> = {
  called_up: "callUps",
  call_up_dropped: "callUps",
  called_player_out: "callUps",
  answer_missing: "answers",
  lineup_missing: "lineups",
  event_moved: "eventChanges",
  event_cancelled: "eventChanges",
  event_deleted: "eventChanges",
  event_restored: "eventChanges",
  match_reopened: "eventChanges",
};

/** The switch that a notice's mail falls under, or null if it can wait in the inbox. */
export function mailTopicOf(notice: Notice, now: Date): MailTopic | null {
  const topic = TOPIC_BY_KIND[notice.kind];
  if (!topic || !("event" in notice)) return null;

  // A reopened match was due already, however far away its new date is.
  const mayWait = topic === "eventChanges" && notice.kind !== "match_reopened";
  const horizon = mayWait ? millisecondsInWeek : Infinity;
  const cannotWait = (startsAt: string): boolean => {
    const wait = Date.parse(startsAt) - now.getTime();
    return wait > 0 && wait <= horizon;
  };
  const { event, movedFrom = event.startsAt } = notice;
  return cannotWait(event.startsAt) || cannotWait(movedFrom) ? topic : null;
}
