import type { EventDetail, Invitee } from "@fantamates/domain/contract/events/schemas";
import { byAnswer } from "@fantamates/domain/rules/availability";
import { Banner, Button, Row, RowGroup } from "@fantamates/ui";
import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Shirt from "lucide-react-native/icons/shirt";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useRefresh } from "../../../data/refresh";
import { useErrorText } from "../../../i18n/error-text";
import { dotted } from "../../../i18n/phrases";
import { StackScreen } from "../../../shell/StackScreen";
import { ReasonRow } from "../../availability/ReasonRow";
import { useAnswer, useIsOpenToAnswers, useLatestAnswers } from "../../availability/use-answer";
import { AdminLinks } from "../AdminLinks";
import { eventTitle } from "../event-title";
import { EventNote } from "../EventNote";
import { WithEvent } from "../WithEvent";
import { useAddToCalendar } from "./add-to-calendar";
import { EventCard } from "./EventCard";

function RefusedAnswer({ event, me }: { event: EventDetail; me: Invitee }): ReactNode {
  const errorText = useErrorText();
  const { refusal, discard } = useAnswer(event, me);
  return refusal && <Banner tone="bad" message={errorText(refusal)} onDismiss={discard} />;
}

function EventPage({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const { team, member } = useMembership();
  const addToCalendar = useAddToCalendar(event);
  const isOpen = useIsOpenToAnswers(event);
  const invitees = useLatestAnswers(event.id, event.invitees);
  const me = invitees.find(({ id }) => id === member.id);
  const groups = byAnswer(invitees);
  const edit = { label: t("common.edit"), onPress: () => router.push(`/event/${event.id}/edit`) };

  return (
    <StackScreen
      title={eventTitle(t, event)}
      subtitle={team.name}
      backTo="/calendar"
      action={member.isAdmin && <Button compact variant="quiet" {...edit} />}
      onRefresh={useRefresh()}
    >
      {me && <RefusedAnswer event={event} me={me} />}
      <EventCard event={event} me={me} />
      <EventNote note={event.note} />
      <RowGroup>
        {isOpen && me?.answer && <ReasonRow event={event} me={me} />}
        <Row
          icon={Users}
          title={t("availability.title")}
          subtitle={dotted(
            t("availability.inCount", { count: groups.in.length }),
            t("availability.outCount", { count: groups.out.length }),
            isOpen && t("availability.silentCount", { count: groups.silent.length }),
          )}
          chevron
          onPress={() => router.push(`/event/${event.id}/answers`)}
        />
        {event.type === "match" && (
          <Row
            icon={Shirt}
            title={t("events.detail.match")}
            chevron
            onPress={() => router.push(`/match/${event.id}`)}
          />
        )}
        {isOpen && (
          <Row
            icon={CalendarPlus}
            title={t("events.detail.addToCalendar")}
            onPress={addToCalendar}
          />
        )}
      </RowGroup>
      <AdminLinks
        event={event}
        calledUpCount={invitees.filter(({ calledUp }) => calledUp).length}
      />
    </StackScreen>
  );
}

export function EventScreen(): ReactNode {
  const { t } = useTranslation();
  return <WithEvent title={t("events.detail.title")} screen={EventPage} />;
}
