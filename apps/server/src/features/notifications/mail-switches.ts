import { MAIL_TOPICS, type MailTopic } from "@fantamates/domain/rules/notices/mail-topics";

import type { Database } from "../../db/tables";

type MailSwitches = Record<MailTopic, boolean>;

export async function readMailSwitches(db: Database, userId: string): Promise<MailSwitches> {
  const muted = await db
    .selectFrom("muted_mail")
    .select("topic")
    .where("user_id", "=", userId)
    .execute();
  const switches = { callUps: true, answers: true, lineups: true, eventChanges: true };
  for (const { topic } of muted) switches[topic] = false;
  return switches;
}

export async function muteMail(
  db: Database,
  userId: string,
  topics: readonly MailTopic[],
): Promise<void> {
  if (topics.length === 0) return;
  await db
    .insertInto("muted_mail")
    .values(topics.map((topic) => ({ user_id: userId, topic })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function setMailSwitches(
  db: Database,
  userId: string,
  changes: Partial<MailSwitches>,
): Promise<void> {
  const turned = (on: boolean): MailTopic[] => MAIL_TOPICS.filter((topic) => changes[topic] === on);
  await db.transaction().execute(async (tx) => {
    await muteMail(tx, userId, turned(false));
    if (turned(true).length === 0) return;
    await tx
      .deleteFrom("muted_mail")
      .where("user_id", "=", userId)
      .where("topic", "in", turned(true))
      .execute();
  });
}
