import { saveFile } from "../files";
import type { SharePicture } from "./types";

const PNG = "image/png";
const SHARPNESS = 3;

/** Text is measured in a copy of the page, which must set it as the canvas will draw it. */
function matchCanvasText(copy: Document, element: HTMLElement): void {
  document.fonts.forEach((font) => copy.fonts.add(font));
  element.querySelectorAll<HTMLElement>("*").forEach(({ style }) => {
    style.fontVariant = "normal";
  });
}

async function draw(element: HTMLElement): Promise<Uint8Array<ArrayBuffer>> {
  // A whole HTML renderer, which only those who share should have to download.
  const { default: html2canvas } = await import("html2canvas");
  const canvas = await html2canvas(element, {
    scale: SHARPNESS,
    logging: false,
    onclone: matchCanvasText,
  });
  const [, encoded = ""] = canvas.toDataURL(PNG).split(",");
  return Uint8Array.from(atob(encoded), (byte) => byte.charCodeAt(0));
}

export const sharePicture: SharePicture = async (view, fileName) => {
  // In a browser a view is its element.
  const contents = await draw(view as unknown as HTMLElement);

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
