import { YStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { Icon } from "../basics/Icon";
import type { Action } from "../basics/Tappable";
import { Text } from "../basics/Text";
import { Button } from "../controls/Button";
import type { Tone } from "../theme/colors";
import { space } from "../theme/measures";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = "good",
}: EmptyStateProps): ReactNode {
  return (
    <YStack alignItems="center" gap={space.sm} paddingVertical={36} paddingHorizontal={space.page}>
      <YStack
        padding={space.page}
        marginBottom={space.sm}
        borderRadius={32}
        backgroundColor={`$${tone}Fill`}
      >
        <Icon icon={icon} size={28} color={tone} />
      </YStack>
      <Text variant="heading" textAlign="center" role="heading" aria-level={2}>
        {title}
      </Text>
      {message ? (
        <Text color="$muted" textAlign="center" maxWidth={320}>
          {message}
        </Text>
      ) : null}
      {action && (
        <YStack marginTop={space.md} minWidth={180} maxWidth="100%">
          <Button {...action} />
        </YStack>
      )}
    </YStack>
  );
}
