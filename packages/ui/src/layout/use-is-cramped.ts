import { useWindowDimensions } from "react-native";

const ROOMY_HEIGHT = 700;

/** True on a short screen or with large text, where little can be pinned and leave room to scroll. */
export function useIsCramped(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
