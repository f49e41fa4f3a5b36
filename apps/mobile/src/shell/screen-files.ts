import type { Language } from "@fantamates/domain/rules/languages";
import { Platform } from "react-native";

import { loadLanguage, shownLanguage } from "../i18n/language-packs";

type LoadRoute = (file: string) => unknown;

// Matches and Sign in both, so that they are on their way before it is known who is signed in.
const FIRST = [
  "./_layout.tsx",
  "./(tabs)/_layout.tsx",
  "./(tabs)/index.tsx",
  "./(auth)/_layout.tsx",
  "./(auth)/sign-in.tsx",
];
const EVERYDAY = [
  "./match/[matchId]/lineup.tsx",
  "./match/[matchId]/index.tsx",
  "./(tabs)/leaderboard.tsx",
  "./(tabs)/calendar.tsx",
  "./(tabs)/profile.tsx",
  "./(tabs)/manage.tsx",
  "./event/[eventId]/index.tsx",
];
const AFTER_FIRST_SCREEN_MS = 2000;

/** Any that fails here is asked for again when it is needed. */
function loadRoutes(files: string[], loadRoute: LoadRoute): Promise<unknown> {
  return Promise.allSettled(files.map(async (file) => loadRoute(file)));
}

/** On the web each of these is a file, and the router would ask for one only when it had the last. */
export async function loadFirstScreen(
  language: Language | null,
  loadRoute: LoadRoute,
): Promise<void> {
  await Promise.allSettled([loadLanguage[shownLanguage(language)](), loadRoutes(FIRST, loadRoute)]);
}

/** React holds a screen back for 300 ms once it has waited for its file, however briefly. */
export function loadEverydayScreensSoon(loadRoute: LoadRoute): void {
  if (Platform.OS !== "web") return;
  setTimeout(() => void loadRoutes(EVERYDAY, loadRoute), AFTER_FIRST_SCREEN_MS);
}
