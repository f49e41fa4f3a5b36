import { openURL } from "expo-linking";
import { Share } from "react-native";

import type { ShareOutcome } from "./types";

export async function shareText(text: string): Promise<ShareOutcome> {
  await Share.share({ message: text });
  return "shared";
}

// `canOpenURL` says no to any scheme that the build does not declare, so only trying tells.
export function shareOnWhatsApp(text: string): Promise<ShareOutcome> {
  return openURL(`whatsapp://send?text=${encodeURIComponent(text)}`).then(
    () => "shared",
    () => shareText(text),
  );
}
