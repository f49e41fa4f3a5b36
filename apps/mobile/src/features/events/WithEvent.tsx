import type { EventDetail } from "@fantamates/domain/contract/events/schemas";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";

import { useTeamQuery } from "../../data/team-queries";
import { QueryScreen } from "../../shell/QueryScreen";

interface WithEventProps {
  /** Shown until the event is there. */
  title: string;
  screen: ComponentType<{ event: EventDetail }>;
}

/** Loads the event that the address names, for a screen whose header needs it too. */
export function WithEvent({ title, screen: Screen }: WithEventProps): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const query = useTeamQuery("getEvent", { eventId });
  return (
    <QueryScreen title={title} query={query}>
      {(event) => <Screen key={eventId} event={event} />}
    </QueryScreen>
  );
}
