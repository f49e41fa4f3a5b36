import { type Language, LANGUAGES } from "@fantamates/domain/rules/languages";
import { ChoiceSheet } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiAction } from "../../data/account-queries";
import { useLanguage } from "../../i18n/language";
import { shownLanguage } from "../../i18n/language-packs";
import { useSession } from "../../state/session";

/** Each in its own words, so that it can be found from any of the others. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  it: "Italiano",
  es: "Español",
};

export function LanguageSheet(sheet: { open: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { choice, choose } = useLanguage();
  const { isSignedIn } = useSession();
  const saveForMail = useApiAction("updateProfile");

  async function change(next: Language | null): Promise<void> {
    const body = { language: shownLanguage(next) };
    if (!isSignedIn || (await saveForMail.run({ body }))) choose(next);
  }

  return (
    <ChoiceSheet<Language | "device">
      {...sheet}
      title={t("accounts.language.title")}
      options={[
        { value: "device", label: t("accounts.language.device") },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={choice ?? "device"}
      onChoose={(chosen) => change(chosen === "device" ? null : chosen)}
    />
  );
}
