import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";

import type { ExpoConfig } from "expo/config";
import type { AndroidConfig, InfoPlist } from "expo/config-plugins";
import { expect, test } from "vitest";

interface NativeProjects {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
}

const APP = join(import.meta.dirname, "../../apps/mobile");

const introspected = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
  cwd: APP,
  encoding: "utf8",
  env: {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_API_URL: "https://club.example",
    APP_IDENTIFIER: "example.club",
  },
});
const config: ExpoConfig = JSON.parse(introspected);
const { ios, android }: NativeProjects = config._internal!.modResults;
const { manifest } = android.manifest;

test("both apps take the club's identifier, and open its links and their own scheme", () => {
  expect([config.ios?.bundleIdentifier, manifest.$.package]).toEqual([
    "example.club",
    "example.club",
  ]);
  expect(ios.infoPlist.CFBundleURLTypes?.[0]?.CFBundleURLSchemes).toContain("fantamates");
  expect(ios.entitlements).toMatchObject({
    "com.apple.developer.associated-domains": ["applinks:club.example"],
  });
  const filters = manifest.application![0]!.activity![0]!["intent-filter"]!;
  expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $))).toEqual(
    expect.arrayContaining([
      { "android:scheme": "fantamates" },
      { "android:scheme": "https", "android:host": "club.example", "android:pathPrefix": "/join/" },
      { "android:scheme": "https", "android:host": "club.example", "android:path": "/continue" },
    ]),
  );
});

test("every icon and the splash screen have their picture", () => {
  const pictures = [...new Set(introspected.match(/(?<=\.\/assets\/)[\w-]+\.png/g))].sort();
  expect(pictures).toEqual([
    "adaptive-icon.png",
    "favicon.png",
    "icon.png",
    "monochrome-icon.png",
    "notification-icon.png",
    "splash-icon.png",
  ]);
  expect(pictures.filter((name) => !existsSync(join(APP, "assets", name)))).toEqual([]);
});

test("iOS asks only for the calendar and photos, and says why in each language", () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(asked.sort()).toEqual([
    "NSCalendarsUsageDescription",
    "NSCalendarsWriteOnlyAccessUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);

  const locales = config.locales as Record<string, { ios: Record<string, string> }>;
  expect(Object.keys(locales)).toEqual(ios.infoPlist.CFBundleLocalizations);
  for (const key of asked) {
    const reasons = Object.values(locales).flatMap((locale) => locale.ios[key] ?? []);
    expect(new Set(reasons).size, key).toBe(3);
  }
});

test("iOS allows plain HTTP on the local network only", () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
});

test("Android drops the permissions that libraries bring and the app does not use", () => {
  const permissions = (action?: string) =>
    manifest["uses-permission"]!.filter(({ $ }) => $["tools:node"] === action).map(({ $ }) =>
      $["android:name"].replace("android.permission.", ""),
    );
  expect(permissions()).toEqual(["INTERNET", "VIBRATE"]);
  expect(permissions("remove")).toEqual(
    expect.arrayContaining(["CAMERA", "RECORD_AUDIO", "READ_CALENDAR", "READ_EXTERNAL_STORAGE"]),
  );
});
