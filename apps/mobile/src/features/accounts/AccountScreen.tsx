import { Row, RowGroup, Section } from "@fantamates/ui";
import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Languages from "lucide-react-native/icons/languages";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../data/me";
import { useLanguage } from "../../i18n/language";
import { StackScreen } from "../../shell/StackScreen";
import { OwnAvatar } from "../avatars/OwnAvatar";
import { AddressRow } from "./address/AddressRow";
import { LANGUAGE_NAMES, LanguageSheet } from "./LanguageSheet";
import { OwnDataRows } from "./own-data/OwnDataRows";
import { SignOutRows } from "./SignOutRows";

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useMe();
  const { language } = useLanguage();
  const [isChoosingLanguage, setChoosingLanguage] = useState(false);
  const languages = { app: LANGUAGE_NAMES[language], mail: LANGUAGE_NAMES[user.language] };

  return (
    <StackScreen title={t("accounts.title")} backTo="/profile">
      <RowGroup>
        <Row
          leading={<OwnAvatar size={44} />}
          title={user.displayName}
          subtitle={t("accounts.profile.title")}
          chevron
          onPress={() => router.push("/account/profile")}
        />
      </RowGroup>
      <RowGroup>
        <AddressRow />
        <Row
          icon={KeyRound}
          title={t(user.hasPassword ? "accounts.password.change" : "accounts.password.set")}
          subtitle={!user.hasPassword && t("accounts.password.none")}
          chevron
          onPress={() => router.push("/account/password")}
        />
        <Row
          icon={Languages}
          title={t("accounts.language.title")}
          subtitle={
            language === user.language ? languages.app : t("accounts.language.split", languages)
          }
          chevron
          onPress={() => setChoosingLanguage(true)}
        />
      </RowGroup>
      <SignOutRows />
      <Section title={t("privacy.yourData")}>
        <OwnDataRows />
      </Section>
      <LanguageSheet open={isChoosingLanguage} onClose={() => setChoosingLanguage(false)} />
    </StackScreen>
  );
}
