import { databaseNow } from "../../db/expressions";
import type { Job } from "../../jobs/job";

export const forgetExpiredTokens: Job = {
  name: "forget_expired_tokens",
  schedule: "17 * * * *",
  async run({ db }) {
    await db.deleteFrom("sessions").where("refresh_expires_at", "<", databaseNow).execute();
    await db.deleteFrom("magic_links").where("expires_at", "<", databaseNow).execute();
    await db.deleteFrom("email_confirmations").where("expires_at", "<", databaseNow).execute();
    await db.deleteFrom("address_changes").where("expires_at", "<", databaseNow).execute();
  },
};

export const accountJobs: Job[] = [forgetExpiredTokens];
