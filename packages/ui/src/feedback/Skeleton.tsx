import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { View } from "react-native";

import { rowStyle } from "../rows/Row";
import { RowGroup } from "../rows/RowGroup";
import { radius, space } from "../theme/measures";
import { useUi } from "../theme/ui-context";

const Bone = styled(YStack, { backgroundColor: "$track", borderRadius: radius.badge });

export function Skeleton({ rows = 5, feature }: { rows?: number; feature?: boolean }): ReactNode {
  const { labels } = useUi();
  return (
    <View accessible role="progressbar" aria-label={labels.loading} style={{ gap: space.md }}>
      {feature && <Bone height={180} borderRadius={radius.feature} />}
      {rows > 0 && (
        <RowGroup>
          {Array.from({ length: rows }, (_, index) => (
            <View key={index} style={rowStyle}>
              <Bone width={36} height={36} borderRadius={18} />
              <YStack flex={1} gap={space.sm}>
                <Bone height={12} width={index % 2 ? "45%" : "60%"} />
                <Bone height={10} width="30%" />
              </YStack>
            </View>
          ))}
        </RowGroup>
      )}
    </View>
  );
}
