import { subDays } from "date-fns/subDays";

import type { Job } from "../../jobs/job";
import { sendPushJob } from "./push";
import { remindJob } from "./reminders";
import { sendNoticesJob } from "./send-notices";

const NOTICE_DAYS = 90;
const UNSUBSCRIBE_LINK_DAYS = 365;

export const forgetOldNoticesJob: Job = {
  name: "forget_old_notices",
  schedule: "25 3 * * *",
  async run({ db }) {
    const now = new Date();
    await db
      .deleteFrom("notifications")
      .where("created_at", "<", subDays(now, NOTICE_DAYS))
      .execute();
    await db
      .deleteFrom("unsubscribe_tokens")
      .where("created_at", "<", subDays(now, UNSUBSCRIBE_LINK_DAYS))
      .execute();
    await db
      .deleteFrom("push_tokens as p")
      .where((eb) =>
        eb.not(
          eb.exists(
            eb
              .selectFrom("sessions as s")
              .select("s.id")
              .whereRef("s.family_hash", "=", "p.family_hash"),
          ),
        ),
      )
      .execute();
  },
};

export const notificationJobs = [sendNoticesJob, sendPushJob, remindJob, forgetOldNoticesJob];
