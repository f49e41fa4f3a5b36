import type { Locale } from "date-fns";
import { createInstance, type i18n } from "i18next";

import type { messages } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof messages };
  }
}

/** What each language's folder exports. The app loads only the one that it shows. */
export interface LanguagePack {
  messages: object;
  dateLocale: Locale;
}

export function createI18n(language: string, pack: LanguagePack): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: pack.messages } },
    initAsync: false,
    // React and the mail templates escape text themselves.
    interpolation: { escapeValue: false },
  });
  return instance;
}
