import { memo, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { type ColorName, memberColor } from "../theme/colors";
import { fontFamily } from "../theme/config";
import { useColors } from "../theme/ui-context";
import { Photo } from "./Photo";

export interface Person {
  id: string;
  name: string;
  uri?: string | null;
}

interface AvatarProps extends Person {
  size?: number;
  ring?: ColorName;
}

function initials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([first = ""]) => first);
  return [letters.shift(), letters.pop()].join("").toUpperCase();
}

/** The initials lie under the photo, so they show while it loads and when it cannot. */
export const Avatar = memo(function Avatar({
  id,
  name,
  uri,
  size = 36,
  ring,
}: AvatarProps): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: memberColor(id) },
        ring && { borderWidth: size > 40 ? 3 : 2, borderColor: colors[ring] },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={{
          color: colors.onNavy,
          fontFamily: fontFamily.bold,
          fontSize: Math.round(size * 0.35),
        }}
      >
        {initials(name)}
      </Text>
      {uri ? <Photo uri={uri} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
