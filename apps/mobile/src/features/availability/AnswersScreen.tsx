import type { EventDetail } from "@fantamates/domain/contract/events/schemas";
import { byAnswer } from "@fantamates/domain/rules/availability";
import { GroupedList, MainAction, StatGrid } from "@fantamates/ui";
import Megaphone from "lucide-react-native/icons/megaphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePublicUrl } from "../../data/api";
import { useMembership } from "../../data/membership";
import { useRefresh } from "../../data/refresh";
import { useSharing } from "../../device/sharing/use-sharing";
import { useFormat } from "../../i18n/format";
import { StackScreen } from "../../shell/StackScreen";
import { eventTitle } from "../events/event-title";
import { WithEvent } from "../events/WithEvent";
import { InviteeRow } from "./InviteeRow";
import { useIsOpenToAnswers, useLatestAnswers } from "./use-answer";

const COUNTED = ["in", "out", "silent"] as const;
// The silent come first, so that answering for one leaves the next under the thumb.
const LISTED = ["silent", "out", "in"] as const;

function Answers({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const { team, member } = useMembership();
  const format = useFormat();
  const publicUrl = usePublicUrl();
  const refresh = useRefresh();
  const { share } = useSharing();
  const isOpen = useIsOpenToAnswers(event);
  const groups = byAnswer(useLatestAnswers(event.id, event.invitees));
  const answersForAnyone = member.isAdmin && event.status !== "cancelled";
  const title = eventTitle(t, event);
  const when = format.dayAndTime(event.startsAt);

  function remind(): Promise<void> {
    const names = format.list(groups.silent.map(({ name }) => name));
    const lines = [
      `${team.name} – ${title}, ${when}`,
      t("availability.reminder", { names }),
      publicUrl(`/event/${event.id}?team=${team.id}`),
    ];
    return share(lines.join("\n"));
  }

  return (
    <StackScreen
      title={t("availability.title")}
      subtitle={`${title} · ${when}`}
      backTo={`/event/${event.id}`}
      scroll={false}
      footer={
        member.isAdmin &&
        isOpen &&
        groups.silent.length > 0 && (
          <MainAction icon={Megaphone} label={t("availability.remind")} onPress={remind} />
        )
      }
    >
      <GroupedList
        onRefresh={refresh}
        above={
          <StatGrid
            stats={COUNTED.map((key) => ({
              label: t(`availability.groups.${key}`),
              value: format.number(groups[key].length),
            }))}
          />
        }
        sections={(member.isAdmin ? LISTED : COUNTED).map((key) => ({
          key,
          title: t(`availability.groups.${key}`),
          data: groups[key],
        }))}
        keyOf={({ id }) => id}
        renderItem={(invitee) => (
          <InviteeRow
            event={event}
            invitee={invitee}
            canAnswer={answersForAnyone || (isOpen && invitee.id === member.id)}
          />
        )}
      />
    </StackScreen>
  );
}

export function AnswersScreen(): ReactNode {
  const { t } = useTranslation();
  return <WithEvent title={t("availability.title")} screen={Answers} />;
}
