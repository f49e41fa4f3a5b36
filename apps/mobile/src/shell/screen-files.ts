import { Platform } from "react-native";

import { loadLanguage, shownLanguage } from "../i18n/language-packs";
import type { Runtime } from "../state/runtime";

type LoadRoute = (file: string) => unknown;

const LAYOUTS = ["./_layout.tsx", "./(tabs)/_layout.tsx"];
const SIGNED_IN = ["./(tabs)/index.tsx"];
const SIGNED_OUT = ["./(auth)/_layout.tsx", "./(auth)/sign-in.tsx"];
const EVERYDAY = [
  ...SIGNED_IN,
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
  { device, session }: Runtime,
  loadRoute: LoadRoute,
): Promise<void> {
  await Promise.allSettled([
    loadLanguage[shownLanguage(device.getState().language)](),
    loadRoutes([...LAYOUTS, ...(session.getState().account ? SIGNED_IN : SIGNED_OUT)], loadRoute),
  ]);
}

/** React holds a screen back for 300 ms once it has waited for its file, however briefly. */
export function loadEverydayScreensSoon(loadRoute: LoadRoute): void {
  if (Platform.OS !== "web") return;
  setTimeout(() => void loadRoutes(EVERYDAY, loadRoute), AFTER_FIRST_SCREEN_MS);
}
