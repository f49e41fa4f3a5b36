import { ApiError } from "@fantamates/domain/contract/api-error";
import { AVATAR } from "@fantamates/domain/rules/avatar";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { type ImagePickerAsset, launchImageLibraryAsync } from "expo-image-picker";

import { takeBytes } from "./take-bytes";

// Twice what the server keeps, so that encoding it again there loses little.
const UPLOAD_SIDE = 2 * AVATAR.side;

/** Always encodes anew: an iPhone may hand over HEIC, which the server cannot read. */
async function asSmallJpeg({ uri, width, height }: ImagePickerAsset): Promise<Uint8Array> {
  const editor = ImageManipulator.manipulate(uri);
  try {
    editor.resize(width < height ? { width: UPLOAD_SIDE } : { height: UPLOAD_SIDE });
    const image = await editor.renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
      .finally(() => image.release());
    return await takeBytes(saved.uri);
  } finally {
    editor.release();
  }
}

/** Null when the person cancels. The system's picker needs no permission. */
export async function pickAvatarPhoto(): Promise<Uint8Array | null> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsEditing: true,
      aspect: [1, 1],
    });
    return assets?.[0] ? await asSmallJpeg(assets[0]) : null;
  } catch {
    throw new ApiError("image_unreadable");
  }
}
