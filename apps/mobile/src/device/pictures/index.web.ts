import { saveFile } from "../files";
import type { SharePicture } from "./types";

const PNG = "image/png";

export const sharePicture: SharePicture = async (view, fileName) => {
  // It brings a whole HTML renderer, which only those who share should have to download.
  const { captureRef } = await import("react-native-view-shot");
  const encoded = await captureRef(view, { format: "png", result: "base64" });
  const contents = Uint8Array.from(atob(encoded), (byte) => byte.charCodeAt(0));

  async function save(): Promise<"saved"> {
    await saveFile({ name: fileName, mimeType: PNG, contents });
    return "saved";
  }

  const files = [new File([contents], fileName, { type: PNG })];
  if (!navigator.canShare?.({ files })) return save();
  return navigator.share({ files }).then(
    () => "shared",
    (error: DOMException) => (error.name === "AbortError" ? "shared" : save()),
  );
};
