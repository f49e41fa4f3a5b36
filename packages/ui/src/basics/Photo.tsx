import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

/** Covers its parent. A reused row never shows the photo that it held before. */
export function Photo({ uri }: { uri: string }): ReactNode {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
