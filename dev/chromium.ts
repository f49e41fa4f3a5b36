import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** The system's Chromium, for the browser tests and benchmarks. */
export function chromiumPath(): string {
  const found =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? "")
      .split(delimiter)
      .flatMap((folder) => NAMES.map((name) => join(folder, name)))
      .find((file) => existsSync(file));
  if (!found) throw new Error("Chromium was not found: put it on PATH, or set CHROMIUM_PATH.");
  return found;
}
