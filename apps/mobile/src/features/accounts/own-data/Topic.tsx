import { Card, Icon, type LucideIcon, space, Text, XStack } from "@fantamates/ui";
import Archive from "lucide-react-native/icons/archive";
import Bug from "lucide-react-native/icons/bug";
import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import Server from "lucide-react-native/icons/server";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

const TOPIC_ICONS = {
  team: Users,
  admins: ShieldCheck,
  you: Lock,
  server: Server,
  device: Smartphone,
  mail: Mail,
  crashes: Bug,
  erased: Trash,
  kept: Archive,
} satisfies Record<string, LucideIcon>;

export function Topic({ name }: { name: keyof typeof TOPIC_ICONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap={space.sm}>
      <XStack alignItems="center" gap={space.sm}>
        <Icon icon={TOPIC_ICONS[name]} size={18} color="action" />
        <Text variant="strong">{t(`privacy.topics.${name}.title`)}</Text>
      </XStack>
      <Text color="$muted">{t(`privacy.topics.${name}.text`)}</Text>
    </Card>
  );
}
