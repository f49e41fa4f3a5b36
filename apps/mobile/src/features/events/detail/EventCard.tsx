import type { EventDetail, Invitee } from "@fantamates/domain/contract/events/schemas";
import { endOf } from "@fantamates/domain/rules/event-times";
import { dateIn } from "@fantamates/domain/rules/zoned-time";
import {
  Badge,
  FeatureCard,
  Icon,
  type LucideIcon,
  space,
  Text,
  Wrap,
  XStack,
  YStack,
} from "@fantamates/ui";
import Ban from "lucide-react-native/icons/ban";
import Clock from "lucide-react-native/icons/clock";
import Globe from "lucide-react-native/icons/globe";
import MapPin from "lucide-react-native/icons/map-pin";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useFormat } from "../../../i18n/format";
import { AvailabilityButtons } from "../../availability/AvailabilityButtons";
import { Eyebrow } from "../../matches/Eyebrow";
import { CallupBadge } from "../CallupBadge";
import { useDateHeadings } from "../date-headings";
import { useZoneNote } from "../zone-note";

function Fact({ icon, text }: { icon: LucideIcon; text: string | null | undefined }): ReactNode {
  if (!text) return null;
  return (
    <XStack alignItems="center" gap={space.sm}>
      <Icon icon={icon} size={16} color="onNavy" />
      <Text flex={1} color="$onNavy">
        {text}
      </Text>
    </XStack>
  );
}

export function EventCard({ event, me }: { event: EventDetail; me?: Invitee }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMembership().team;
  const { time } = useFormat();
  const headings = useDateHeadings();
  const zoneNote = useZoneNote();
  const hasCallup = event.invitees.some(({ calledUp }) => calledUp);
  const times = [`${time(event.startsAt)}–${time(endOf(event))}`];
  if (event.meetAt) times.push(t("events.detail.meet", { time: time(event.meetAt) }));

  return (
    <FeatureCard>
      <Wrap justifyContent="space-between">
        <Eyebrow>{t(`events.types.${event.type}`)}</Eyebrow>
        {event.status === "cancelled" ? (
          <Badge tone="bad" icon={Ban} label={t("events.cancelled")} />
        ) : (
          <CallupBadge calledUp={hasCallup && me ? me.calledUp : null} />
        )}
      </Wrap>
      <Text
        variant="title"
        color="$onNavy"
        textDecorationLine={event.status === "cancelled" ? "line-through" : "none"}
      >
        {headings.day(dateIn(event.startsAt, timeZone))}
      </Text>
      <YStack gap={space.xs}>
        <Fact icon={Clock} text={times.join(" · ")} />
        <Fact icon={MapPin} text={event.place} />
        <Fact icon={Repeat} text={event.seriesId && t("events.detail.weekly")} />
        <Fact icon={Globe} text={zoneNote} />
      </YStack>
      <AvailabilityButtons event={{ ...event, answer: me?.answer ?? null }} />
    </FeatureCard>
  );
}
