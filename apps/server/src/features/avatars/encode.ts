import { ApiError } from "@fantamates/domain/contract/api-error";
import { AVATAR } from "@fantamates/domain/rules/avatar";
import type { Sharp } from "sharp";

const DECODERS = [
  "VipsForeignLoadJpegBuffer",
  "VipsForeignLoadPngBuffer",
  "VipsForeignLoadWebpBuffer",
];

type OpenImage = (bytes: Uint8Array) => Sharp;

async function loadDecoder(): Promise<OpenImage> {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  // The other formats' parsers, SVG's above all, have no business reading strangers' files.
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: DECODERS });
  // Phones write JPEGs that raise harmless warnings. The size is checked by name below.
  return (bytes) => sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: false });
}

// Loaded on first use: photos are rare, and libvips takes memory in every process that has it.
let decoder: Promise<OpenImage> | undefined;

async function asSquareJpeg(image: Sharp): Promise<Buffer> {
  const { width, height } = await image.metadata();
  if (width * height > AVATAR.mostMegapixels * 1_000_000)
    throw new ApiError("image_too_large", { megapixels: AVATAR.mostMegapixels });
  return image
    .resize(AVATAR.side, AVATAR.side)
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .timeout({ seconds: 10 })
    .toBuffer();
}

/** Only the pixels survive, so a photo's location and camera data are gone. */
export async function encodeAvatar(bytes: Uint8Array): Promise<Buffer> {
  const open = await (decoder ??= loadDecoder());
  try {
    return await asSquareJpeg(open(bytes));
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError("image_unreadable");
  }
}
