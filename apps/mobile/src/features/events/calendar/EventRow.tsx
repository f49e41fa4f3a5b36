import type { CalendarEntry } from "@fantamates/domain/contract/events/schemas";
import { Badge, Row, Text } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useFormat } from "../../../i18n/format";
import { dotted } from "../../../i18n/phrases";
import { AvailabilityButtons } from "../../availability/AvailabilityButtons";
import { UnsentBadge } from "../../availability/UnsentBadge";
import { useAnswer, useIsOpenToAnswers } from "../../availability/use-answer";
import { CallupBadge } from "../CallupBadge";
import { eventTitle } from "../event-title";
import { EventDate } from "../EventDate";

interface EventRowProps {
  event: CalendarEntry;
  /** Puts In and Out at the end of the row instead of beneath it. */
  compact?: boolean;
}

export function EventRow({ event, compact }: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const { pattern, time } = useFormat();
  const { isUnsent } = useAnswer(event, { id: useMembership().member.id, answer: event.answer });
  const isOpen = useIsOpenToAnswers(event);
  const { startsAt, place, inCount } = event;
  const buttons = isOpen && <AvailabilityButtons event={event} compact={compact} />;

  return (
    <Row
      title={eventTitle(t, event)}
      leading={<EventDate startsAt={startsAt} />}
      subtitle={
        <>
          <Text variant="caption" width="100%" numberOfLines={3}>
            {dotted(`${pattern(startsAt, "EEE")} ${time(startsAt)}`, place)}
          </Text>
          {event.status === "cancelled" && <Badge tone="bad" label={t("events.cancelled")} />}
          {isOpen && <CallupBadge calledUp={event.calledUp} />}
          {isOpen && inCount > 0 && <Badge label={t("availability.inCount", { count: inCount })} />}
          {isUnsent && (compact || !isOpen) && <UnsentBadge />}
        </>
      }
      chevron={!compact || !isOpen}
      control={compact && buttons}
      below={!compact && buttons}
      onPress={() => router.push(`/event/${event.id}`)}
    />
  );
}
