import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";

import type { SharePicture } from "./types";

export const sharePicture: SharePicture = async (view) => {
  const file = await captureRef(view, { format: "png", result: "tmpfile" });
  // iOS answers with a bare path, and the share sheet takes only a URL.
  await shareAsync(file.replace(/^\//, "file:///"), { mimeType: "image/png", UTI: "public.png" });
  return "shared";
};
