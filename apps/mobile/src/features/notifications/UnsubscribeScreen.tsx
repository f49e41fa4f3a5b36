import { ApiError } from "@fantamates/domain/contract/api-error";
import { Banner, EmptyState, MainAction } from "@fantamates/ui";
import { router, useLocalSearchParams } from "expo-router";
import MailCheck from "lucide-react-native/icons/mail-check";
import MailX from "lucide-react-native/icons/mail-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../data/account-queries";
import { useErrorText } from "../../i18n/error-text";
import { StackScreen } from "../../shell/StackScreen";

/** It waits for a tap, since mail scanners open every link. */
export function UnsubscribeScreen(): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { key } = useLocalSearchParams<{ key?: string }>();
  const { mutate, isPending, isSuccess, error } = useApiMutation("unsubscribe");
  const stage = isSuccess ? "done" : "ask";

  const choose = {
    label: t("notifications.unsubscribe.choose"),
    onPress: () => router.replace("/reminders"),
  };

  if (!key || (error instanceof ApiError && error.code === "unsubscribe_link_unknown")) {
    return (
      <StackScreen title={t("notifications.unsubscribe.title")}>
        <EmptyState
          icon={MailX}
          tone="warning"
          title={t("notifications.unsubscribe.ask.title")}
          message={t("errors.unsubscribe_link_unknown")}
          action={choose}
        />
      </StackScreen>
    );
  }

  const footer = !isSuccess && (
    <MainAction
      label={t("notifications.unsubscribe.action")}
      busy={isPending}
      onPress={() => mutate({ token: key })}
    />
  );
  return (
    <StackScreen title={t("notifications.unsubscribe.title")} footer={footer}>
      {error && <Banner tone="bad" message={errorText(error)} />}
      <EmptyState
        icon={isSuccess ? MailCheck : MailX}
        title={t(`notifications.unsubscribe.${stage}.title`)}
        message={t(`notifications.unsubscribe.${stage}.message`)}
        action={isSuccess ? choose : undefined}
      />
    </StackScreen>
  );
}
