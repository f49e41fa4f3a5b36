import { YStack } from "@tamagui/stacks";
import { memo, type ReactNode } from "react";

import { Text } from "../basics/Text";

export const Figure = memo(function Figure({
  value,
  unit,
}: {
  value: string;
  unit?: string;
}): ReactNode {
  return (
    <YStack alignItems="flex-end">
      <Text variant="heading" fontSize={17}>
        {value}
      </Text>
      {unit ? <Text variant="micro">{unit}</Text> : null}
    </YStack>
  );
});
