import type { Language } from "@fantamates/domain/rules/languages";

export interface FeedsTables {
  calendar_feeds: {
    user_id: string;
    team_id: string;
    token_hash: Buffer;
    language: Language;
  };
}
