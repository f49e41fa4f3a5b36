import type { EventDetail } from "@fantamates/domain/contract/events/schemas";
import type { SeriesScope } from "@fantamates/domain/rules/weekly-repeats";

export interface EventInScope {
  event: EventDetail;
  scope: SeriesScope;
}

export function countInScope({ event, scope }: EventInScope): number {
  return scope === "following" ? event.following + 1 : 1;
}
