import { Card, Icon, type LucideIcon, Section, space, Text, XStack } from "@fantamates/ui";
import Bug from "lucide-react-native/icons/bug";
import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import Server from "lucide-react-native/icons/server";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "../../../shell/StackScreen";

const TOPIC_ICONS = {
  team: Users,
  admins: ShieldCheck,
  you: Lock,
  server: Server,
  device: Smartphone,
  mail: Mail,
  crashes: Bug,
} satisfies Record<string, LucideIcon>;

function Topic({ name }: { name: keyof typeof TOPIC_ICONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap={space.sm}>
      <XStack alignItems="center" gap={space.sm}>
        <Icon icon={TOPIC_ICONS[name]} size={18} color="action" />
        <Text variant="strong" role="heading" aria-level={3}>
          {t(`privacy.topics.${name}.title`)}
        </Text>
      </XStack>
      <Text color="$muted">{t(`privacy.topics.${name}.text`)}</Text>
    </Card>
  );
}

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("privacy.title")} subtitle={t("privacy.subtitle")}>
      <Text>{t("privacy.intro")}</Text>
      <Section title={t("privacy.whoSees")}>
        <Topic name="team" />
        <Topic name="admins" />
        <Topic name="you" />
      </Section>
      <Section title={t("privacy.whereKept")}>
        <Topic name="server" />
        <Topic name="device" />
        <Topic name="mail" />
        <Topic name="crashes" />
      </Section>
    </StackScreen>
  );
}
