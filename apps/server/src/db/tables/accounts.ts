import type { Language } from "@fantamates/domain/rules/languages";
import type { Generated } from "kysely";

export interface AccountsTables {
  users: {
    id: Generated<string>;
    email: string;
    email_confirmed_at: Date | null;
    password_hash: string | null;
    display_name: string;
    language: Generated<Language>;
    avatar_url: string | null;
    created_at: Generated<Date>;
  };
  sessions: {
    id: Generated<string>;
    user_id: string;
    family_id: string;
    token_hash: Buffer;
    expires_at: Date;
    refresh_hash: Buffer;
    refresh_expires_at: Date;
  };
}
