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
  /** One pair of tokens. A family is the pairs that descend from one sign-in. */
  sessions: {
    id: Generated<string>;
    user_id: string;
    family_hash: Buffer;
    parent_id: string | null;
    by_magic_link: Generated<boolean>;
    token_hash: Buffer;
    expires_at: Date;
    refresh_hash: Buffer;
    refresh_expires_at: Date;
  };
  magic_links: {
    token_hash: Buffer;
    email: string;
    code_hash: Buffer;
    code_tries: Generated<number>;
    expires_at: Date;
  };
  email_confirmations: {
    token_hash: Buffer;
    user_id: string;
    expires_at: Date;
  };
  /** A new address that awaits its code, from the sign-in that asked for it. */
  address_changes: {
    id: Generated<string>;
    user_id: string;
    family_hash: Buffer;
    email: string;
    code_hash: Buffer;
    code_tries: Generated<number>;
    expires_at: Date;
  };
  avatars: {
    user_id: string;
    file_name: string;
    image: Buffer;
  };
}
