import {
  Button,
  FeatureCard,
  MainAction,
  radius,
  Row,
  RowGroup,
  space,
  Text,
  themes,
  YStack,
} from "@fantamates/ui";
import Copy from "lucide-react-native/icons/copy";
import Link from "lucide-react-native/icons/link";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import QrCode from "react-native-qrcode-svg";

import { useMembership } from "../../../data/membership";
import { useSharing } from "../../../device/sharing/use-sharing";
import { StackScreen } from "../../../shell/StackScreen";
import { useInvite } from "./invite";

const QR_SIZE = 184;
// Cameras read dark on light best, whatever the theme.
const { page: PAPER, text: INK } = themes.light;

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const { team } = useMembership();
  const { code, link, renew } = useInvite();
  const { share, copy } = useSharing();
  const message = t("invites.message", { team: team.name, link, code });

  return (
    <StackScreen
      title={t("invites.title")}
      subtitle={team.name}
      backTo="/manage"
      footer={
        <MainAction icon={Share2} label={t("invites.share")} onPress={() => share(message)} />
      }
    >
      <FeatureCard alignItems="center">
        <Text color="$onNavy" textAlign="center">
          {t("invites.scan")}
        </Text>
        <YStack
          accessible
          role="img"
          aria-label={t("invites.qrCode", { team: team.name })}
          padding={space.page}
          borderRadius={radius.card}
          style={{ backgroundColor: PAPER }}
        >
          <QrCode value={link} size={QR_SIZE} color={INK} backgroundColor={PAPER} />
        </YStack>
        <Text variant="display" color="$onNavy" letterSpacing={5} copyable>
          {code}
        </Text>
      </FeatureCard>
      <RowGroup>
        <Row icon={Copy} title={t("invites.copyCode")} onPress={() => copy(code)} />
        <Row icon={Link} title={t("invites.copyLink")} subtitle={link} onPress={() => copy(link)} />
      </RowGroup>
      <Text variant="caption" textAlign="center">
        {t("invites.anyone")}
      </Text>
      <Button variant="destructive" label={t("invites.renew.action")} onPress={renew} />
    </StackScreen>
  );
}
