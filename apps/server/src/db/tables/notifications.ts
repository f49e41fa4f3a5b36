import type { Notice } from "@fantamates/domain/contract/notifications/notice";
import type { MailTopic } from "@fantamates/domain/rules/notices/mail-topics";
import type { Generated } from "kysely";

export interface NotificationsTables {
  notifications: {
    id: Generated<string>;
    user_id: string;
    team_id: string;
    notice: Notice;
    /** Set on reminders, which each person gets once. */
    once_key: string | null;
    created_at: Generated<Date>;
    read: boolean;
    sent: Generated<boolean>;
  };
  muted_mail: { user_id: string; topic: MailTopic };
  unsubscribe_tokens: { token_hash: Buffer; user_id: string; created_at: Generated<Date> };
  push_tokens: {
    token: string;
    user_id: string;
    /** The sign-in that registered it. */
    family_hash: Buffer;
    updated_at: Generated<Date>;
  };
}
