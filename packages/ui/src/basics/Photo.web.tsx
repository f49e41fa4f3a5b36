import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";

/** A browser caches photos itself, so expo-image would only add to the first load. */
export function Photo({ uri }: { uri: string }): ReactNode {
  return <Image key={uri} source={{ uri }} style={StyleSheet.absoluteFill} />;
}
