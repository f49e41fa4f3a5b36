import type { ReactNode } from "react";
import { type StyleProp, Text, View, type ViewStyle } from "react-native";

import { fontFamily } from "../theme/config";
import { useColors } from "../theme/ui-context";

interface MarkProps {
  text: string;
  size?: number;
  alert?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A letter or count on a disc. Whatever carries it says the same in its own label. */
export function Mark({ text, size = 36, alert, style }: MarkProps): ReactNode {
  const colors = useColors();
  const disc: ViewStyle = {
    minWidth: size,
    height: size,
    paddingHorizontal: 3,
    borderRadius: size / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: alert ? colors.alert : colors.gold,
  };
  return (
    <View aria-hidden style={[disc, style]}>
      <Text
        allowFontScaling={false}
        style={{
          color: alert ? colors.onNavy : colors.onGold,
          fontFamily: fontFamily.bold,
          fontSize: size > 24 ? 14 : 11,
        }}
      >
        {text}
      </Text>
    </View>
  );
}
