import { copyText } from "./copy-text";
import type { ShareOutcome } from "./types";

export async function shareText(text: string): Promise<ShareOutcome> {
  if (!("share" in navigator)) return copyText(text);
  return navigator.share({ text }).then(
    () => "shared",
    (error: DOMException) => (error.name === "AbortError" ? "shared" : copyText(text)),
  );
}

/** A browser cannot tell whether WhatsApp is installed; wa.me offers its app or its web client. */
export async function shareOnWhatsApp(text: string): Promise<ShareOutcome> {
  window.open(`https://wa.me/?text=${encodeURIComponent(text)}`, "_blank", "noopener");
  return "shared";
}
