import type { Language } from "@fantamates/domain/rules/languages";
import type { Locale } from "date-fns";
import type { i18n } from "i18next";
import { createContext, use } from "react";
import { useStore } from "zustand";

import { useRuntime } from "../state/runtime";

export interface LoadedLanguage {
  language: Language;
  dateLocale: Locale;
  translator: i18n;
}

export const LanguageContext = createContext<LoadedLanguage | null>(null);

export function useLoadedLanguage(): LoadedLanguage {
  const loaded = use(LanguageContext);
  if (!loaded) throw new Error("This component must be rendered under Root.");
  return loaded;
}

interface LanguageSetting {
  language: Language;
  /** Null follows the device's own language. */
  choice: Language | null;
  choose: (choice: Language | null) => void;
}

export function useLanguage(): LanguageSetting {
  const { device } = useRuntime();
  return {
    language: useLoadedLanguage().language,
    choice: useStore(device, (state) => state.language),
    choose: (language) => device.setState({ language }),
  };
}
