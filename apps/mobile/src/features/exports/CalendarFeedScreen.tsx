import { Button, Card, EmptyState, MainAction, Text, useConfirm, useToast } from "@fantamates/ui";
import { openURL } from "expo-linking";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../data/actions";
import { useMembership } from "../../data/membership";
import { useTeamAction, useTeamMutation, useTeamQuery } from "../../data/team-queries";
import { useSharing } from "../../device/sharing/use-sharing";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";

function FeedFrame(props: { footer?: ReactNode; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { team } = useMembership();
  return (
    <StackScreen
      title={t("exports.feed.title")}
      subtitle={team.name}
      backTo="/calendar"
      {...props}
    />
  );
}

function NewLink({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const { copy } = useSharing();
  const toast = useToast();
  const subscribe = (): Promise<unknown> =>
    openURL(url.replace(/^https?:/, "webcal:")).catch(() =>
      toast(t("exports.feed.noApp"), "warning"),
    );

  const footer = (
    <>
      <Button
        variant="secondary"
        icon={Copy}
        label={t("exports.feed.copy")}
        onPress={() => copy(url)}
      />
      <MainAction label={t("exports.feed.subscribe")} onPress={subscribe} />
    </>
  );
  return (
    <FeedFrame footer={footer}>
      <EmptyState
        icon={CalendarCheck}
        title={t("exports.feed.readyTitle")}
        message={t("exports.feed.readyMessage")}
      />
      <Card title={t("exports.feed.link")}>
        <Text variant="caption" copyable>
          {url}
        </Text>
      </Card>
      <Text variant="caption">{t("exports.feed.google")}</Text>
    </FeedFrame>
  );
}

export function CalendarFeedScreen(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const feed = useTeamQuery("getCalendarFeed");
  const creation = useTeamMutation("createCalendarFeed");
  const actions = { renew: useAction(creation), revoke: useTeamAction("revokeCalendarFeed") };
  if (creation.data) return <NewLink url={creation.data.url} />;

  function endingButton(
    name: keyof typeof actions,
    variant: "secondary" | "destructive",
  ): ReactNode {
    const label = t(`exports.feed.${name}`);
    const { run, isPending } = actions[name];
    const question = {
      title: label,
      message: t("exports.feed.ends"),
      confirmLabel: t("common.continue"),
      destructive: true,
    };
    return (
      <Button
        variant={variant}
        label={label}
        busy={isPending}
        onPress={async () => (await confirm(question)) && run()}
      />
    );
  }

  const footer = feed.data?.active === false && (
    <MainAction
      label={t("exports.feed.create")}
      busy={creation.isPending}
      onPress={() => actions.renew.run()}
    />
  );
  return (
    <FeedFrame footer={footer}>
      <QueryView query={feed}>
        {({ active }) =>
          active ? (
            <>
              <EmptyState
                icon={CalendarCheck}
                title={t("exports.feed.onTitle")}
                message={t("exports.feed.onMessage")}
              />
              {endingButton("renew", "secondary")}
              {endingButton("revoke", "destructive")}
            </>
          ) : (
            <EmptyState
              icon={CalendarSync}
              title={t("exports.feed.offTitle")}
              message={t("exports.feed.offMessage")}
            />
          )
        }
      </QueryView>
    </FeedFrame>
  );
}
