import { chooseDocument } from "./choose-document";
import type { OutgoingFile, PickedFile } from "./types";

const DOWNLOAD_START_MS = 60_000;

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await chooseDocument())?.file;
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}

export async function saveFile({ name, mimeType, contents }: OutgoingFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari asks before it downloads, and reads the address only then.
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
