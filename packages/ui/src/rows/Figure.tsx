import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../basics/Text";
import { CONFINED_TEXT_SCALE } from "../theme/measures";

export const Figure = memo(function Figure({
  value,
  unit,
}: {
  value: string;
  unit?: string;
}): ReactNode {
  return (
    <View style={{ alignItems: "flex-end" }}>
      <Text variant="heading" fontSize={17}>
        {value}
      </Text>
      {unit ? (
        <Text variant="micro" maxFontSizeMultiplier={CONFINED_TEXT_SCALE}>
          {unit}
        </Text>
      ) : null}
    </View>
  );
});
