import { existsSync } from "node:fs";
import { join } from "node:path";

import linkedPaths from "@fantamates/domain/app-links.json";
import type { ConfigContext, ExpoConfig } from "expo/config";

import en from "../../locales/en/common.json";
import es from "../../locales/es/common.json";
import it from "../../locales/it/common.json";
import { version } from "./package.json";

const IDENTIFIER = process.env.APP_IDENTIFIER || "app.fantamates";
const PAGE = { light: "#FDFDFC", dark: "#0F0E0B" };
const GREEN = "#237A36";

const server = process.env.EXPO_PUBLIC_API_URL;
// Phones hand a link to an app only if it is HTTPS.
const linkedHosts = server?.startsWith("https:") ? [new URL(server).hostname] : [];

const asAndroidPath = (path: string) =>
  path.endsWith("*") ? { pathPrefix: path.slice(0, -1) } : { path };

const permissionTexts = ({ permissions }: Pick<typeof en, "permissions">) => ({
  ios: {
    NSCalendarsUsageDescription: permissions.calendar,
    NSCalendarsWriteOnlyAccessUsageDescription: permissions.calendar,
    NSPhotoLibraryUsageDescription: permissions.photos,
  },
});

const UNUSED_ANDROID_PERMISSIONS = [
  // The system's own calendar form and photo picker need none of these.
  "android.permission.READ_CALENDAR",
  "android.permission.WRITE_CALENDAR",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // expo-notifications brings these for a number on the app's icon, which we never set.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const FIREBASE_PLUGINS = ["@react-native-firebase/app", "@react-native-firebase/crashlytics"];

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const ifPresent = (file: string) => (existsSync(join(projectRoot, file)) ? file : undefined);
  const iosFirebase = ifPresent("./GoogleService-Info.plist");
  const androidFirebase = ifPresent("./google-services.json");

  return {
    name: "Fantamates",
    slug: "fantamates",
    scheme: "fantamates",
    version,
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: GREEN,
    icon: "./assets/icon.png",
    locales: { en: permissionTexts(en), it: permissionTexts(it), es: permissionTexts(es) },
    ios: {
      bundleIdentifier: IDENTIFIER,
      supportsTablet: true,
      associatedDomains: linkedHosts.map((host) => `applinks:${host}`),
      googleServicesFile: iosFirebase,
      infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: IDENTIFIER,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/monochrome-icon.png",
        backgroundColor: GREEN,
      },
      googleServicesFile: androidFirebase,
      // Stored medical dates and fees stay on the phone, where signing out can wipe them.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      intentFilters: linkedHosts.map((host) => ({
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: linkedPaths.map((path) => ({ scheme: "https", host, ...asAndroidPath(path) })),
      })),
    },
    web: { output: "single", favicon: "./assets/favicon.png" },
    plugins: [
      ["expo-router", { asyncRoutes: { web: true }, sitemap: false }],
      [
        "expo-splash-screen",
        {
          image: "./assets/splash-icon.png",
          imageWidth: 160,
          backgroundColor: PAGE.light,
          dark: { backgroundColor: PAGE.dark },
        },
      ],
      [
        "expo-calendar",
        {
          writeOnlyAccess: true,
          calendarPermission: en.permissions.calendar,
          writeOnlyCalendarPermission: en.permissions.calendar,
          remindersPermission: false,
        },
      ],
      [
        "expo-image-picker",
        {
          photosPermission: en.permissions.photos,
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ["expo-notifications", { icon: "./assets/notification-icon.png", color: GREEN }],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-localization", { supportedLocales: ["en", "it", "es"] }],
      // Firebase's pods are linked with or without its files, and install only as frameworks.
      ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
      ...(iosFirebase || androidFirebase ? FIREBASE_PLUGINS : []),
    ],
  };
}
