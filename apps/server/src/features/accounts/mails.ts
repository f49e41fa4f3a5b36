import type { Language } from "@fantamates/domain/rules/languages";
import { MAGIC_LINK } from "@fantamates/domain/rules/magic-link";

import type { Mail } from "../../mail/mail";
import { translators } from "../../translate";

// These go to addresses that nobody has confirmed, so they quote nothing that a caller typed.

interface Recipient {
  email: string;
  language: Language;
}

export function magicLinkMail({ email, language }: Recipient, url: string, code: string): Mail {
  const { t } = translators[language];
  return {
    to: email,
    subject: t("accounts.mail.signIn.subject"),
    paragraphs: [t("accounts.mail.signIn.body", { minutes: MAGIC_LINK.minutes })],
    code,
    action: { label: t("accounts.mail.signIn.action"), url },
    footnote: t("accounts.mail.signIn.footnote"),
  };
}

export function confirmationMail({ email, language }: Recipient, url: string): Mail {
  const { t } = translators[language];
  return {
    to: email,
    subject: t("accounts.mail.confirm.subject"),
    paragraphs: [t("accounts.mail.confirm.body")],
    action: { label: t("accounts.mail.confirm.action"), url },
    footnote: t("accounts.mail.confirm.footnote"),
  };
}

export function newAddressMail({ email, language }: Recipient, code: string): Mail {
  const { t } = translators[language];
  return {
    to: email,
    subject: t("accounts.mail.newAddress.subject"),
    paragraphs: [t("accounts.mail.newAddress.body", { minutes: MAGIC_LINK.minutes })],
    code,
    footnote: t("accounts.mail.signIn.footnote"),
  };
}

export function addressChangedMail({ email, language }: Recipient, contact: string): Mail {
  const { t } = translators[language];
  return {
    to: email,
    subject: t("accounts.mail.addressChanged.subject"),
    paragraphs: [
      t("accounts.mail.addressChanged.body"),
      t("accounts.mail.addressChanged.notYou", { contact }),
    ],
  };
}
