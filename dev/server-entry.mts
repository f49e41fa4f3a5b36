import { startServer } from "@fantamates/server/server";
import { readSettings } from "@fantamates/server/settings";

import { relayedPushGateway } from "./push/server-gateway";

await startServer(readSettings(process.env), {
  pushGateway: relayedPushGateway(`http://127.0.0.1:${process.env.DEV_TOOLS_PORT}`),
  importThread: new URL("import-thread.mjs", import.meta.url),
});
