import linkedPaths from "@fantamates/domain/app-links.json";
import type { Hono } from "hono";

import type { Settings } from "../settings";
import type { HttpEnv } from "./handler";

/** The files by which iOS and Android let our links open the installed app. */
export function mountAppLinks(app: Hono<HttpEnv>, settings: Settings): void {
  const { iosAppId, androidPackage, androidCertSha256 } = settings;

  if (iosAppId) {
    const components = linkedPaths.map((path) => ({ "/": path }));
    app.get("/.well-known/apple-app-site-association", (http) =>
      http.json({ applinks: { details: [{ appIDs: [iosAppId], components }] } }),
    );
  }

  if (androidPackage && androidCertSha256) {
    const target = {
      namespace: "android_app",
      package_name: androidPackage,
      sha256_cert_fingerprints: [androidCertSha256],
    };
    app.get("/.well-known/assetlinks.json", (http) =>
      http.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }]),
    );
  }
}
