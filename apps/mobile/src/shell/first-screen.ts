import { loadLanguage, shownLanguage } from "../i18n/language-packs";
import type { Runtime } from "../state/runtime";

const LAYOUTS = ["./_layout.tsx", "./(tabs)/_layout.tsx"];
const SIGNED_IN = ["./(tabs)/index.tsx"];
const SIGNED_OUT = ["./(auth)/_layout.tsx", "./(auth)/sign-in.tsx"];

/**
 * On the web each of these is a file, and the router would ask for one only when it had the last.
 * Any that fails here is asked for again when it is needed.
 */
export async function loadFirstScreen(
  { device, session }: Runtime,
  loadRoute: (file: string) => unknown,
): Promise<void> {
  const files = [...LAYOUTS, ...(session.getState().account ? SIGNED_IN : SIGNED_OUT)];
  await Promise.allSettled([
    loadLanguage[shownLanguage(device.getState().language)](),
    ...files.map(async (file) => loadRoute(file)),
  ]);
}
