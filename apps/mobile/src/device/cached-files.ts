import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";

// The last export, and the copies that choosing and resizing a photo leave behind.
const FOLDERS = ["outgoing", "ImagePicker", "ImageManipulator"];

export async function clearCachedFiles(): Promise<void> {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  await Image.clearDiskCache();
}
