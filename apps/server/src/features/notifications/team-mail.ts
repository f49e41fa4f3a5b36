import { ApiError } from "@fantamates/domain/contract/api-error";
import { notificationsRoutes } from "@fantamates/domain/contract/notifications/routes";
import type { Language } from "@fantamates/domain/rules/languages";
import { MAIL_TOPICS } from "@fantamates/domain/rules/notices/mail-topics";

import type { Database } from "../../db/tables";
import { queueMail } from "../../mail/queue-mail";
import { digestOf, newSecret } from "../../secrets";
import type { Services } from "../../services";
import { translators } from "../../translate";
import { muteMail } from "./mail-switches";
import type { PushMessage } from "./push-gateway";

export interface Addressee {
  userId: string;
  email: string;
  language: Language;
  teamName: string;
}

export async function queueTeamMail(
  { db, settings: { publicUrl } }: Pick<Services, "db" | "settings">,
  to: Addressee,
  { title, body, teamId, path }: PushMessage,
): Promise<void> {
  const { t } = translators[to.language];
  const token = newSecret();
  await db
    .insertInto("unsubscribe_tokens")
    .values({ token_hash: digestOf(token), user_id: to.userId })
    .execute();
  await queueMail(db, {
    to: to.email,
    subject: title,
    paragraphs: [body],
    action: { label: t("notifications.mail.open"), url: `${publicUrl}${path}?team=${teamId}` },
    footnote: t("notifications.mail.why", { team: to.teamName }),
    unsubscribe: {
      label: t("notifications.unsubscribe.action"),
      url: `${publicUrl}/unsubscribe?key=${token}`,
      oneClickUrl: publicUrl + notificationsRoutes.unsubscribe.path.replace(":token", token),
    },
  });
}

export async function unsubscribe(db: Database, token: string): Promise<void> {
  const owner = await db
    .selectFrom("unsubscribe_tokens")
    .select("user_id")
    .where("token_hash", "=", digestOf(token))
    .executeTakeFirstOrThrow(() => new ApiError("unsubscribe_link_unknown"));
  await muteMail(db, owner.user_id, MAIL_TOPICS);
}
