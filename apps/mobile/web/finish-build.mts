import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

import { generateSW } from "workbox-build";

const DIST = join(import.meta.dirname, "../dist");

async function writeServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(DIST, "service-worker.js"),
    globDirectory: DIST,
    globPatterns: ["**/*.{html,js,woff2,ico}", "manifest.json"],
    // Expo puts the fonts under assets/__node_modules, which the default would leave out.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 4 * 1024 * 1024,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/(auth|me|teams|feeds|avatars|health|\.well-known)([/?]|$)/],
    // No skipWaiting: an open page goes on needing the files of its own release.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

/** The server sends these in a file's place to browsers that accept them. */
async function writeCompressedCopies(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

await writeServiceWorker();
const files = await readdir(DIST, { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(html|js|json)$/.test(file))
    .map((file) => writeCompressedCopies(join(DIST, file))),
);
