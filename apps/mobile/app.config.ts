import { existsSync } from "node:fs";
import { join } from "node:path";

import type { ConfigContext, ExpoConfig } from "expo/config";

import en from "../../locales/en/common.json";
import es from "../../locales/es/common.json";
import it from "../../locales/it/common.json";
import { version } from "./package.json";

const IDENTIFIER = process.env.APP_IDENTIFIER || "app.fantamates";
const PAGE = { light: "#FDFDFC", dark: "#0F0E0B" };
const GREEN = "#237A36";
const LINKED_PATHS = ["/join/", "/continue", "/confirm", "/match/", "/event/"];

const server = process.env.EXPO_PUBLIC_API_URL;
// Phones hand a link to an app only if it is HTTPS.
const linkedHosts = server?.startsWith("https:") ? [new URL(server).hostname] : [];

const permissionTexts = ({ permissions }: Pick<typeof en, "permissions">) => ({
  ios: {
    NSCalendarsUsageDescription: permissions.calendar,
    NSCalendarsWriteOnlyAccessUsageDescription: permissions.calendar,
    NSPhotoLibraryUsageDescription: permissions.photos,
  },
});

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
      // The system's own calendar form and photo picker need none of these.
      blockedPermissions: [
        "READ_CALENDAR",
        "WRITE_CALENDAR",
        "READ_EXTERNAL_STORAGE",
        "WRITE_EXTERNAL_STORAGE",
        "SYSTEM_ALERT_WINDOW",
      ].map((name) => `android.permission.${name}`),
      intentFilters: linkedHosts.map((host) => ({
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: LINKED_PATHS.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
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
