import { XStack, YStack } from "@tamagui/stacks";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { memo, type ReactNode } from "react";

import { PINNED_TEXT, Text } from "../basics/Text";
import { IconButton } from "../controls/IconButton";
import { space } from "../theme/measures";
import { useUi } from "../theme/ui-context";

export interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  onBack?: () => void;
  action?: ReactNode;
}

export const Header = memo(function Header({
  title,
  subtitle,
  onBack,
  action,
}: HeaderProps): ReactNode {
  const { labels } = useUi();
  return (
    <XStack alignItems="center" minHeight={66} paddingTop={space.lg} paddingBottom={space.sm}>
      {onBack && (
        <YStack marginLeft={-9}>
          <IconButton icon={ChevronLeft} label={labels.back} onPress={onBack} />
        </YStack>
      )}
      <YStack flex={1} paddingRight={space.sm}>
        <Text variant="heading" role="heading" aria-level={1} {...PINNED_TEXT}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" {...PINNED_TEXT}>
            {subtitle}
          </Text>
        ) : null}
      </YStack>
      <XStack alignItems="center" maxWidth="45%">
        {action}
      </XStack>
    </XStack>
  );
});
