import { preferredLanguage, type Language } from "@fantamates/domain/rules/languages";
import type { LanguagePack } from "@fantamates/locales";

import { deviceLanguages } from "../device/languages";

export const loadLanguage: Record<Language, () => Promise<LanguagePack>> = {
  en: () => import("@fantamates/locales/en"),
  it: () => import("@fantamates/locales/it"),
  es: () => import("@fantamates/locales/es"),
};

export function shownLanguage(choice: Language | null): Language {
  return choice ?? preferredLanguage(deviceLanguages());
}
