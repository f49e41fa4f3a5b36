import { readdirSync } from "node:fs";
import { join } from "node:path";

export const ROUTE_FOLDER = join(__dirname, "../../apps/mobile/app");

/** Every screen and layout of the app, such as `./manage/fees/[memberId].tsx`. */
export const ROUTE_FILES = readdirSync(ROUTE_FOLDER, { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".tsx"))
  .map((file) => `./${file}`)
  .sort();
