import { EVENT_TYPES } from "@fantamates/domain/rules/event-status";
import { monthOf, plusMonths, weeksOf } from "@fantamates/domain/rules/months";
import {
  Button,
  CONFINED_TEXT_SCALE,
  Icon,
  IconButton,
  space,
  TAP,
  Text,
  XStack,
  YStack,
} from "@fantamates/ui";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/format";
import { useDateHeadings } from "../date-headings";
import { DAY_LOOKS, DayCell } from "./DayCell";
import type { Days } from "./days";

interface MonthGridProps extends Days {
  /** Its month is the one shown. */
  selected: string;
  onSelect: (date: string) => void;
}

function MonthHeading({ today, eventsByDate, selected, onSelect }: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const headings = useDateHeadings();

  function turn(months: number): void {
    const month = plusMonths(monthOf(selected), months);
    const worthOpening = [today, ...eventsByDate.keys()].find((date) => monthOf(date) === month);
    onSelect(worthOpening ?? `${month}-01`);
  }

  return (
    <XStack alignItems="center" marginRight={-space.md}>
      <Text flex={1} variant="heading" role="heading" aria-level={2} aria-live="polite">
        {headings.month(monthOf(selected))}
      </Text>
      {selected !== today && (
        <Button compact variant="quiet" label={t("common.today")} onPress={() => onSelect(today)} />
      )}
      <IconButton
        icon={ChevronLeft}
        label={t("events.calendar.previousMonth")}
        onPress={() => turn(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t("events.calendar.nextMonth")}
        onPress={() => turn(1)}
      />
    </XStack>
  );
}

function Legend(): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack aria-hidden justifyContent="center" gap={space.page} paddingTop={space.sm}>
      {EVENT_TYPES.map((type) => (
        <XStack key={type} alignItems="center" gap={space.xs}>
          <Icon icon={DAY_LOOKS[type].icon} size={13} color="muted" />
          <Text variant="micro">{t(`events.types.${type}`)}</Text>
        </XStack>
      ))}
    </XStack>
  );
}

export function MonthGrid(props: MonthGridProps): ReactNode {
  const { today, eventsByDate, selected, onSelect } = props;
  const { calendarDate } = useFormat();
  const month = monthOf(selected);
  const weeks = weeksOf(month);

  return (
    <YStack>
      <MonthHeading {...props} />
      {/* On a narrow phone the days spread into the margins rather than shrink under a thumb. */}
      <YStack width="100%" minWidth={7 * TAP} alignSelf="center">
        <XStack aria-hidden paddingBottom={space.xs}>
          {weeks[0]?.map((date) => (
            <Text
              key={date}
              flex={1}
              flexBasis={0}
              variant="tag"
              color="$muted"
              textAlign="center"
              numberOfLines={1}
              maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
            >
              {calendarDate(date, "EEE")}
            </Text>
          ))}
        </XStack>
        {weeks.map((week) => (
          <XStack key={week[0]}>
            {week.map((date) => (
              <DayCell
                key={date}
                date={date}
                events={eventsByDate.get(date) ?? []}
                isToday={date === today}
                isSelected={date === selected}
                isInMonth={monthOf(date) === month}
                onPress={() => onSelect(date)}
              />
            ))}
          </XStack>
        ))}
      </YStack>
      <Legend />
    </YStack>
  );
}
