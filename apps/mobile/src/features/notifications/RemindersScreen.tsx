import { MAIL_TOPICS, type MailTopic } from "@fantamates/domain/rules/notices/mail-topics";
import { PHONE_TOPICS, REMINDER_HOURS } from "@fantamates/domain/rules/notices/phone-reminders";
import { Banner, RowGroup, Section, SwitchRow, Text } from "@fantamates/ui";
import { openSettings } from "expo-linking";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiAction, useApiQuery } from "../../data/account-queries";
import { useMe } from "../../data/me";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { PermissionBanner } from "./PermissionBanner";
import { usePhoneSwitches, useReminderPermission } from "./phone-settings";

function PhoneSection(): ReactNode {
  const { t } = useTranslation();
  const { permission } = useReminderPermission();
  const [switches, setSwitches] = usePhoneSwitches();
  if (!permission) return null;

  return (
    <Section title={t("notifications.phone.title")}>
      <PermissionBanner />
      {permission === "denied" ? (
        <Banner
          tone="warning"
          message={t("notifications.phone.denied")}
          action={{ label: t("notifications.phone.openSettings"), onPress: openSettings }}
        />
      ) : (
        <RowGroup>
          {PHONE_TOPICS.map((topic) => (
            <SwitchRow
              key={topic}
              title={t(`notifications.phone.${topic}.title`)}
              subtitle={t(`notifications.phone.${topic}.hint`, { hours: REMINDER_HOURS[topic] })}
              value={switches[topic]}
              onChange={(on) => setSwitches({ [topic]: on })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

function MailSwitch({ topic, isOn }: { topic: MailTopic; isOn: boolean }): ReactNode {
  const { t } = useTranslation();
  const save = useApiAction("setMailSwitches");
  return (
    <SwitchRow
      title={t(`notifications.mail.${topic}.title`)}
      subtitle={t(`notifications.mail.${topic}.hint`)}
      value={isOn}
      disabled={save.isPending}
      onChange={(on) => void save.run({ body: { [topic]: on } })}
    />
  );
}

function MailSection(): ReactNode {
  const { t } = useTranslation();
  const { user } = useMe();
  const query = useApiQuery("getMailSwitches");
  return (
    <Section title={t("notifications.mail.title")}>
      {!user.emailConfirmed && (
        <Banner
          tone="warning"
          message={t("notifications.mail.unconfirmed", { email: user.email })}
          action={{
            label: t("notifications.mail.confirm"),
            onPress: () => router.push("/account"),
          }}
        />
      )}
      <QueryView query={query}>
        {(switches) => (
          <RowGroup>
            {MAIL_TOPICS.map((topic) => (
              <MailSwitch key={topic} topic={topic} isOn={switches[topic]} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("notifications.settings.title")} backTo="/profile">
      <PhoneSection />
      <MailSection />
      <Text variant="caption">{t("notifications.settings.inboxAlways")}</Text>
    </StackScreen>
  );
}
