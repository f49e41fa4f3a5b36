// Renders every size of the app's icon from icon.svg: npx tsx dev/icons/draw-icons.ts
import { mkdir } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

const SOURCE = path.join(__dirname, "icon.svg");
const APP = path.join(__dirname, "../../apps/mobile");

const ROUNDED = "#grass { clip-path: url(#tile) }";
// Android crops an adaptive icon to its middle two thirds, over a colour of its own.
const SHIRT_ALONE =
  "#grass { display: none } #shirt { transform: matrix(0.7, 0, 0, 0.7, 154, 154) }";
// Android tints a themed icon and a status-bar icon itself, so the badge becomes a hole.
const SILHOUETTE =
  "#grass, #badge { display: none } #cloth { mask: url(#hole) } #star { fill: #fff; stroke: #fff }";
const CLOSE_UP = "#shirt { transform: matrix(1.4, 0, 0, 1.4, -205, -212) }";

const ICONS = [
  { file: "assets/icon.png", size: 1024 },
  { file: "assets/adaptive-icon.png", size: 1024, stylesheet: SHIRT_ALONE },
  { file: "assets/monochrome-icon.png", size: 1024, stylesheet: SILHOUETTE + SHIRT_ALONE },
  { file: "assets/notification-icon.png", size: 96, stylesheet: SILHOUETTE + CLOSE_UP },
  { file: "assets/splash-icon.png", size: 512, stylesheet: ROUNDED },
  { file: "assets/favicon.png", size: 48, stylesheet: ROUNDED },
  { file: "public/icons/icon-192.png", size: 192, stylesheet: ROUNDED },
  { file: "public/icons/icon-512.png", size: 512, stylesheet: ROUNDED },
  { file: "public/icons/maskable-512.png", size: 512 },
  { file: "public/icons/apple-touch-icon.png", size: 180 },
];

async function draw({ file, size, stylesheet }: (typeof ICONS)[number]): Promise<void> {
  const target = path.join(APP, file);
  await mkdir(path.dirname(target), { recursive: true });
  const image = sharp(SOURCE, { svg: { stylesheet } }).resize(size);
  // The App Store refuses a square icon that has an alpha channel.
  await (stylesheet ? image : image.removeAlpha()).png({ compressionLevel: 9 }).toFile(target);
}

void Promise.all(ICONS.map(draw));
