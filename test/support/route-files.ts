import { readdirSync } from "node:fs";
import { join } from "node:path";

export const ROUTE_FOLDER = join(__dirname, "../../apps/mobile/app");

/** Every screen and layout of the app, such as `./manage/fees/[memberId].tsx`. */
export const ROUTE_FILES = readdirSync(ROUTE_FOLDER, { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".tsx"))
  .map((file) => `./${file}`)
  .sort();

export const SCREEN_FILES = ROUTE_FILES.filter((file) => !file.endsWith("_layout.tsx"));

export function addressOf(file: string, params: Record<string, string>) {
  const path = file
    .replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, "")
    .replace("+not-found", "nowhere")
    .replace(/\[(\w+)]/g, (_, name: string) => {
      if (!params[name]) throw new Error(`${file} needs a value for ${name}.`);
      return params[name];
    });
  return path || "/";
}
