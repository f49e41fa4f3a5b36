import type { Notice } from "../../contract/notifications/notice";

const WITHOUT_EVENT = {
  medical_expiring: "/profile",
  season_started: "/",
  transfer_window_opened: "/scoring",
  claim_requested: "/manage/claims",
  claim_confirmed: "/profile",
  claim_declined: "/claim",
};

/** The address of the screen that a notice opens, from the inbox, a mail or the lock screen. */
export function screenOf(notice: Notice): string {
  if (notice.kind === "member_joined") return `/manage/roster/${notice.memberId}`;
  if (!("event" in notice)) return WITHOUT_EVENT[notice.kind];

  const { kind, event, count = 1 } = notice;
  if (kind === "lineup_missing" || kind === "lineup_needs_resave")
    return `/match/${event.id}/lineup`;
  if (kind === "called_player_out") return `/match/${event.id}/callups`;
  if (kind === "ratings_waiting") return `/match/${event.id}/ratings`;
  if (kind === "event_deleted" || count > 1) return "/calendar";
  return eventScreen(event);
}

export function eventScreen({ id, type }: { id: string; type: string }): string {
  return type === "match" ? `/match/${id}` : `/event/${id}`;
}
