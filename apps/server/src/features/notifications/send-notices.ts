import type { Notice } from "@fantamates/domain/contract/notifications/notice";
import { type MailTopic, mailTopicOf } from "@fantamates/domain/rules/notices/mail-topics";
import { screenOf } from "@fantamates/domain/rules/notices/screens";
import { wordNotice } from "@fantamates/domain/rules/notices/wording";
import type { SqlBool } from "kysely";

import { anyOf } from "../../db/expressions";
import type { Database } from "../../db/tables";
import type { Job } from "../../jobs/job";
import { translators } from "../../translate";
import { queuePush } from "./push";
import { type Addressee, queueTeamMail } from "./team-mail";

interface Recipient extends Addressee {
  teamId: string;
  timeZone: string;
  wantsMail: SqlBool;
}

/** Marking them is what makes a second run of the job find nothing. */
function takeUnsent(db: Database, ids: string[], topic: MailTopic | null): Promise<Recipient[]> {
  return db
    .updateTable("notifications as n")
    .from(["users as u", "teams as t"])
    .set({ sent: true })
    .whereRef("u.id", "=", "n.user_id")
    .whereRef("t.id", "=", "n.team_id")
    .where("n.id", "=", anyOf(ids))
    .where("n.sent", "=", false)
    .returning((eb) => {
      const muted = eb
        .selectFrom("muted_mail as m")
        .select("m.topic")
        .whereRef("m.user_id", "=", "u.id")
        .where("m.topic", "=", topic);
      return [
        "u.id as userId",
        "u.email",
        "u.language",
        "t.id as teamId",
        "t.name as teamName",
        "t.time_zone as timeZone",
        eb("u.email_confirmed_at", "is not", null)
          .and(eb.not(eb.exists(muted)))
          .as("wantsMail"),
      ];
    })
    .execute();
}

export const sendNoticesJob: Job<{ ids: string[]; notice: Notice }> = {
  name: "send_notices",
  async run(services, { ids, notice }) {
    const topic = mailTopicOf(notice, new Date());
    if (!topic && !services.pushGateway) return;

    await services.db.transaction().execute(async (db) => {
      for (const to of await takeUnsent(db, ids, topic)) {
        const { title, body } = wordNotice(notice, {
          ...translators[to.language],
          timeZone: to.timeZone,
        });
        const message = {
          title: `${to.teamName}: ${title}`,
          body,
          teamId: to.teamId,
          path: screenOf(notice),
        };
        if (topic && to.wantsMail) await queueTeamMail({ ...services, db }, to, message);
        if (services.pushGateway) await queuePush(db, to.userId, message);
      }
    });
  },
};
