import type { Language } from "@fantamates/domain/rules/languages";
import { createI18n, type LanguagePack } from "@fantamates/locales";
import * as en from "@fantamates/locales/en";
import * as es from "@fantamates/locales/es";
import * as it from "@fantamates/locales/it";
import type { Locale } from "date-fns";
import type { TFunction } from "i18next";

interface Translator {
  t: TFunction;
  dateLocale: Locale;
}

function createTranslator(language: Language, pack: LanguagePack): Translator {
  return { t: createI18n(language, pack).getFixedT(language), dateLocale: pack.dateLocale };
}

export const translators: Record<Language, Translator> = {
  en: createTranslator("en", en),
  it: createTranslator("it", it),
  es: createTranslator("es", es),
};
