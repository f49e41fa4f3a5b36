import { Button, Screen, space, Text, useIsCramped, Wrap, YStack } from "@fantamates/ui";
import { router } from "expo-router";
import Languages from "lucide-react-native/icons/languages";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useLanguage } from "../../../i18n/language";
import { useDocumentTitle } from "../../../shell/document-title";
import { LANGUAGE_NAMES, LanguageSheet } from "../LanguageSheet";
import { BrandPanel } from "./BrandPanel";

interface EntranceScreenProps {
  title: string;
  intro?: string;
  /** A smaller brand, to leave room for a longer form. */
  compact?: boolean;
  children: ReactNode;
}

/** The frame of every screen that someone may reach before signing in. */
export function EntranceScreen({
  title,
  intro,
  compact,
  children,
}: EntranceScreenProps): ReactNode {
  const { t } = useTranslation();
  const language = LANGUAGE_NAMES[useLanguage().language];
  const [isChoosingLanguage, setChoosingLanguage] = useState(false);
  const isCramped = useIsCramped();
  useDocumentTitle(title);

  return (
    <Screen>
      <BrandPanel compact={compact || isCramped} />
      <YStack gap={space.xs} marginTop={space.sm}>
        <Text variant="title" role="heading" aria-level={1}>
          {title}
        </Text>
        {intro ? <Text color="$muted">{intro}</Text> : null}
      </YStack>
      {children}
      <Wrap justifyContent="center" columnGap={2 * space.lg} marginTop="auto">
        <Button
          variant="quiet"
          compact
          icon={Languages}
          label={language}
          accessibilityLabel={`${t("accounts.language.title")}: ${language}`}
          onPress={() => setChoosingLanguage(true)}
        />
        <Button
          variant="quiet"
          compact
          icon={ShieldCheck}
          label={t("privacy.title")}
          onPress={() => router.push("/privacy")}
        />
      </Wrap>
      <LanguageSheet open={isChoosingLanguage} onClose={() => setChoosingLanguage(false)} />
    </Screen>
  );
}
