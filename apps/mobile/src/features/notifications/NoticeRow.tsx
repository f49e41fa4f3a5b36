import type { NoticeKind } from "@fantamates/domain/contract/notifications/notice";
import type { InboxEntry } from "@fantamates/domain/contract/notifications/schemas";
import { screenOf } from "@fantamates/domain/rules/notices/screens";
import { wordNotice } from "@fantamates/domain/rules/notices/wording";
import { Icon, type LucideIcon, Row, Text, type Tone, YStack } from "@fantamates/ui";
import { millisecondsInMinute } from "date-fns/constants";
import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Flag from "lucide-react-native/icons/flag";
import Hand from "lucide-react-native/icons/hand";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Megaphone from "lucide-react-native/icons/megaphone";
import Shirt from "lucide-react-native/icons/shirt";
import Star from "lucide-react-native/icons/star";
import Trophy from "lucide-react-native/icons/trophy";
import UserCheck from "lucide-react-native/icons/user-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useServerNow } from "../../data/server-time";
import { useFormat } from "../../i18n/format";
import { useLoadedLanguage } from "../../i18n/language";

const LOOKS: Record<NoticeKind, { icon: LucideIcon; tone: Tone }> = {
  called_up: { icon: Megaphone, tone: "good" },
  call_up_dropped: { icon: Megaphone, tone: "neutral" },
  called_player_out: { icon: UserX, tone: "warning" },
  answer_missing: { icon: Hand, tone: "warning" },
  event_moved: { icon: CalendarClock, tone: "info" },
  event_cancelled: { icon: CalendarX, tone: "bad" },
  event_deleted: { icon: CalendarX, tone: "bad" },
  event_restored: { icon: CalendarCheck, tone: "good" },
  match_reopened: { icon: CalendarClock, tone: "info" },
  lineup_missing: { icon: Shirt, tone: "warning" },
  lineup_needs_resave: { icon: Shirt, tone: "warning" },
  ratings_waiting: { icon: Star, tone: "warning" },
  scores_published: { icon: Trophy, tone: "good" },
  scores_corrected: { icon: Trophy, tone: "info" },
  medical_expiring: { icon: HeartPulse, tone: "warning" },
  season_started: { icon: Flag, tone: "good" },
  transfer_window_opened: { icon: ArrowLeftRight, tone: "info" },
  member_joined: { icon: UserPlus, tone: "info" },
  claim_requested: { icon: UserCheck, tone: "warning" },
  claim_confirmed: { icon: UserCheck, tone: "good" },
  claim_declined: { icon: UserX, tone: "neutral" },
};

export function NoticeRow({ entry, isNew }: { entry: InboxEntry; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const { dateLocale } = useLoadedLanguage();
  const { timeZone } = useMembership().team;
  const format = useFormat();
  const age = useServerNow(millisecondsInMinute).getTime() - Date.parse(entry.createdAt);
  const { icon, tone } = LOOKS[entry.notice.kind];
  const { title, body } = wordNotice(entry.notice, { t, dateLocale, timeZone });

  return (
    <Row
      title={title}
      subtitle={
        <YStack flex={1} gap={2}>
          <Text variant="caption">{body}</Text>
          <Text variant="micro">{format.ago(age)}</Text>
        </YStack>
      }
      leading={
        <YStack padding={9} borderRadius={18} backgroundColor={`$${tone}Fill`}>
          <Icon icon={icon} size={18} color={tone} />
        </YStack>
      }
      highlight={isNew}
      chevron
      onPress={() => router.navigate(screenOf(entry.notice))}
    />
  );
}
