import { STARS } from "@fantamates/domain/rules/suggest-prices";
import { Icon, space, TAP, Tappable, Text, useTitleRoom, XStack } from "@fantamates/ui";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ViewStyle } from "react-native";

interface StarsRowProps {
  name: string;
  stars: number;
  onChange: (stars: number) => void;
}

const COUNTS = Array.from({ length: STARS.max }, (_, index) => index + 1);
const target: ViewStyle = {
  width: TAP,
  height: TAP,
  alignItems: "center",
  justifyContent: "center",
};

export function StarsRow({ name, stars, onChange }: StarsRowProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useTitleRoom(name);
  return (
    <XStack flexWrap="wrap" alignItems="center" paddingLeft={space.lg} paddingVertical={space.sm}>
      <Text variant="strong" flexGrow={1} flexBasis={width}>
        {name}
      </Text>
      <XStack role="radiogroup" aria-label={name} marginLeft="auto">
        {COUNTS.map((count) => (
          <Tappable
            key={count}
            role="radio"
            label={t("roster.stars.count", { count })}
            checked={count === stars}
            onPress={() => onChange(count)}
            style={target}
          >
            <Icon
              icon={Star}
              size={24}
              color={count <= stars ? "action" : "muted"}
              filled={count <= stars}
            />
          </Tappable>
        ))}
      </XStack>
    </XStack>
  );
}
