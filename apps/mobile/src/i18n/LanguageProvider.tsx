import { createI18n } from "@fantamates/locales";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useStore } from "zustand";

import { useRuntime } from "../state/runtime";
import { LanguageContext, type LoadedLanguage } from "./language";
import { loadLanguage, shownLanguage } from "./language-packs";

const RETRY_MS = 2000;

/** Loads the one language that is shown, and keeps the last on screen until the next is there. */
export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const language = shownLanguage(useStore(useRuntime().device, (device) => device.language));
  const [loaded, setLoaded] = useState<LoadedLanguage>();

  useEffect(() => {
    let isWanted = true;
    async function load(): Promise<void> {
      try {
        const pack = await loadLanguage[language]();
        const translator = createI18n(language, pack);
        if (isWanted) setLoaded({ language, dateLocale: pack.dateLocale, translator });
      } catch {
        // On the web a language is a file of its own, which may be asked for without signal.
        if (isWanted) setTimeout(() => void load(), RETRY_MS);
      }
    }
    void load();
    return () => {
      isWanted = false;
    };
  }, [language]);

  if (!loaded) return null;
  return (
    <LanguageContext value={loaded}>
      <I18nextProvider i18n={loaded.translator}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
