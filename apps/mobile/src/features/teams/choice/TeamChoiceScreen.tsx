import {
  Button,
  FeatureCard,
  LargeHeader,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
} from "@fantamates/ui";
import { router } from "expo-router";
import ShieldPlus from "lucide-react-native/icons/shield-plus";
import UserCog from "lucide-react-native/icons/user-cog";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../../data/me";
import { useDocumentTitle } from "../../../shell/document-title";
import { useSignOut } from "../../../shell/sign-out";
import { StackScreen } from "../../../shell/StackScreen";
import { HowToPlay } from "../HowToPlay";

function Choices(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FeatureCard>
        <Text variant="heading" color="$onNavy" role="heading" aria-level={2}>
          {t("teams.choice.invited")}
        </Text>
        <Text color="$onNavy">{t("teams.choice.invitedHint")}</Text>
        <Button
          variant="onNavy"
          label={t("teams.join.title")}
          onPress={() => router.push("/start/join")}
        />
      </FeatureCard>
      <RowGroup>
        <Row
          icon={ShieldPlus}
          title={t("teams.create.title")}
          subtitle={t("teams.choice.createHint")}
          chevron
          onPress={() => router.push("/start/create")}
        />
      </RowGroup>
    </>
  );
}

function FirstTeam(): ReactNode {
  const { t } = useTranslation();
  const { user } = useMe();
  const signOut = useSignOut();
  const title = t("teams.choice.title");
  useDocumentTitle(title);
  const welcome = t("teams.choice.welcome", { name: user.displayName });

  return (
    <Screen header={<LargeHeader title={title} overline={welcome} />}>
      <Choices />
      <HowToPlay />
      <Section title={t("teams.choice.account")}>
        <RowGroup>
          <Row
            icon={UserCog}
            title={user.displayName}
            subtitle={user.email}
            chevron
            onPress={() => router.push("/account")}
          />
        </RowGroup>
        <Button variant="quiet" label={t("teams.choice.signOut")} onPress={() => signOut()} />
      </Section>
    </Screen>
  );
}

export function TeamChoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const { memberships } = useMe();
  if (memberships.length === 0) return <FirstTeam />;
  return (
    <StackScreen title={t("teams.choice.another")}>
      <Choices />
    </StackScreen>
  );
}
