import type { CalendarEntry } from "@fantamates/domain/contract/events/schemas";
import {
  type ColorName,
  CONFINED_TEXT_SCALE,
  Icon,
  radius,
  TAP,
  Tappable,
  Text,
  useColors,
  XStack,
  YStack,
} from "@fantamates/ui";
import Ban from "lucide-react-native/icons/ban";
import Shirt from "lucide-react-native/icons/shirt";
import TrafficCone from "lucide-react-native/icons/traffic-cone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDateHeadings } from "../date-headings";
import { eventTitle } from "../event-title";

export const DAY_LOOKS = {
  match: { icon: Shirt, fill: "navy", ink: "onNavy" },
  training: { icon: TrafficCone, fill: "goodFill", ink: "good" },
  cancelled: { icon: Ban, fill: "card", ink: "muted" },
} as const;

/** The first of these that a day holds gives it its colours. */
const MARKS = ["match", "training", "cancelled"] as const;
const MARK_SIZE = 12;

type Paint = Record<"fill" | "ink", ColorName>;
const FREE_DAY: Paint = { fill: "card", ink: "text" };
const OTHER_MONTH: Paint = { fill: "page", ink: "muted" };

interface DayCellProps {
  date: string;
  events: CalendarEntry[];
  isToday: boolean;
  isSelected: boolean;
  isInMonth: boolean;
  onPress: () => void;
}

export function DayCell({
  date,
  events,
  isToday,
  isSelected,
  isInMonth,
  onPress,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const headings = useDateHeadings();
  const marks = MARKS.filter((mark) =>
    events.some(({ type, status }) => mark === (status === "cancelled" ? status : type)),
  ).slice(0, 2);
  const paint = marks[0] ? DAY_LOOKS[marks[0]] : FREE_DAY;
  const { fill, ink } = isInMonth ? paint : OTHER_MONTH;

  const titles = events.map((event) =>
    event.status === "cancelled"
      ? `${eventTitle(t, event)} (${t("events.cancelled")})`
      : eventTitle(t, event),
  );

  return (
    <Tappable
      label={[headings.day(date), ...(isToday ? [t("common.today")] : []), ...titles].join(", ")}
      selected={isSelected}
      onPress={onPress}
      style={{
        flex: 1,
        padding: 1,
        borderWidth: 2,
        borderRadius: radius.card,
        borderColor: isSelected ? colors.text : "transparent",
      }}
    >
      <YStack
        flexGrow={1}
        minHeight={TAP - 2}
        alignItems="center"
        justifyContent="center"
        gap={1}
        borderRadius={radius.control}
        backgroundColor={`$${fill}`}
      >
        <YStack
          minWidth={24}
          borderRadius={radius.card}
          backgroundColor={isToday ? "$action" : undefined}
        >
          <Text
            variant="strong"
            maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
            textAlign="center"
            color={isToday ? "$onAction" : `$${ink}`}
          >
            {Number(date.slice(8))}
          </Text>
        </YStack>
        <XStack height={MARK_SIZE} gap={2}>
          {marks.map((mark) => (
            <Icon key={mark} icon={DAY_LOOKS[mark].icon} size={MARK_SIZE} color={ink} />
          ))}
        </XStack>
      </YStack>
    </Tappable>
  );
}
