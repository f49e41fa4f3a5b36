import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { chooseDocument } from "./choose-document";
import type { OutgoingFile, PickedFile } from "./types";

/** Null when the person cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const document = await chooseDocument();
  if (!document) return null;

  const cachedCopy = new File(document.uri);
  const bytes = await cachedCopy.bytes();
  cachedCopy.delete();
  return { name: document.name, bytes };
}

/** Opens the share sheet, from which a phone saves or sends a file. */
export async function saveFile({ name, mimeType, contents }: OutgoingFile): Promise<void> {
  // The receiving app may read after the sheet closes, so a file stays until the next one.
  const outgoing = new Directory(Paths.cache, "outgoing");
  if (outgoing.exists) outgoing.delete();
  outgoing.create();

  const file = new File(outgoing, name.replace(/[\\/:*?"<>|#%]/g, "-"));
  file.write(contents);
  await shareAsync(file.uri, { mimeType });
}
