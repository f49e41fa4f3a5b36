// Builds all four production bundles, and fails if any holds a file from dev/ or test/.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, posix } from "node:path";

const ROOT = join(import.meta.dirname, "..");
const NOT_FOR_PRODUCTION = /^(dev|test|bench)\/|@fantamates\/(dev|test|bench)\//;

function run(folder: string, command: string, ...args: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  execFileSync(command, args, { cwd: join(ROOT, folder), env, stdio: ["ignore", "ignore", 2] });
}

/** Every file that went into the bundles in a folder, by their source maps. */
function sourcesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".map"))
    .flatMap((file) => JSON.parse(readFileSync(join(folder, file), "utf8")).sources);
}

function check(bundle: string, sources: string[], entry: string) {
  // Were the paths written another way, nothing below would ever match.
  assert(sources.includes(entry), `The ${bundle} bundle's source map does not name ${entry}.`);
  const strays = sources.filter((source) => NOT_FOR_PRODUCTION.test(source));
  assert.deepEqual(strays, [], `The ${bundle} bundle holds ${strays.join(", ")}.`);
  process.stdout.write(`${bundle}: ${sources.length} files, none from dev/ or test/\n`);
}

run(".", "npm", "run", "build:server");
const serverFolder = "apps/server/dist";
const serverSources = sourcesIn(join(ROOT, serverFolder));
check(
  "server",
  serverSources.map((source) => posix.join(serverFolder, source)),
  "apps/server/src/main.ts",
);

const exported = mkdtempSync(join(tmpdir(), "fantamates-export-"));
try {
  run("apps/mobile", "npx", "expo", "export", "--source-maps", "--output-dir", exported);
  for (const platform of ["web", "ios", "android"]) {
    const sources = sourcesIn(join(exported, "_expo/static/js", platform));
    check(
      platform,
      sources.map((source) => source.replace(/^\//, "")),
      "apps/mobile/index.tsx",
    );
  }
} finally {
  rmSync(exported, { recursive: true, force: true });
}
