import { build } from "esbuild";

import manifest from "./package.json";

// Workspace packages are TypeScript source, so they are bundled; the rest load from node_modules.
const installed = Object.keys(manifest.dependencies).filter(
  (name) => !name.startsWith("@fantamates/"),
);

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ["src/main.ts", "src/import-thread.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  external: installed,
  logLevel: "info",
});
