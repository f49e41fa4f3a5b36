import type { Notice } from "@fantamates/domain/contract/notifications/notice";
import type { Generated } from "kysely";

export interface NotificationsTables {
  notifications: {
    id: Generated<string>;
    user_id: string;
    team_id: string;
    notice: Notice;
    created_at: Generated<Date>;
    read_at: Date | null;
  };
}
