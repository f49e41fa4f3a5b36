import type { Database } from "../../db/tables";
import type { UserCaller } from "../../http/handler";
import { type Job, queueJob } from "../../jobs/job";
import type { PushMessage } from "./push-gateway";

export const sendPushJob: Job<{ token: string; message: PushMessage }> = {
  name: "send_push",
  async run({ pushGateway }, { token, message }) {
    await pushGateway?.send(token, message);
  },
};

/** One token a sign-in. A token that another account held passes to this one with the device. */
export function storePushToken(pool: Database, caller: UserCaller, token: string): Promise<void> {
  return pool.transaction().execute(async (db) => {
    const family = db
      .selectFrom("sessions")
      .select("family_hash")
      .where("id", "=", caller.sessionId);
    await db
      .deleteFrom("push_tokens")
      .where((eb) => eb("family_hash", "=", family).or("token", "=", token))
      .execute();
    await db
      .insertInto("push_tokens")
      .columns(["family_hash", "user_id", "token"])
      .expression(family.select((eb) => ["user_id", eb.cast(eb.val(token), "text").as("token")]))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

/** A device that was signed out, from wherever, gets nothing more. */
export async function queuePush(db: Database, userId: string, message: PushMessage): Promise<void> {
  const devices = await db
    .selectFrom("push_tokens")
    .select("token")
    .where("user_id", "=", userId)
    .where(
      "family_hash",
      "in",
      db.selectFrom("sessions").select("family_hash").where("user_id", "=", userId),
    )
    .execute();
  for (const { token } of devices) await queueJob(db, sendPushJob, { token, message });
}
