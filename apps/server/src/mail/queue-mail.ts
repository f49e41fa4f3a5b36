import { randomUUID } from "node:crypto";

import type { Database } from "../db/tables";
import { dropJobsTagged, type Job, queueJob } from "../jobs/job";
import { digestOf } from "../secrets";
import type { Mail } from "./mail";

function isUnknownRecipient(error: unknown): boolean {
  if (!(error instanceof Error && "command" in error && "responseCode" in error)) return false;
  return error.command === "RCPT TO" && Number(error.responseCode) >= 500;
}

export const sendMailJob: Job<{ mail: Mail; id?: string; uselessAfter?: string }> = {
  name: "send_mail",
  async run({ mailer, log }, { mail, id, uselessAfter }) {
    if (uselessAfter && new Date(uselessAfter) < new Date()) return;
    await mailer.send(mail, id).catch((err: unknown) => {
      if (!isUnknownRecipient(err)) throw err;
      log.warn({ err }, "the mail server refused a recipient");
    });
  },
};

const tagOf = (address: string): string => digestOf(address).toString("hex");

/** Retries until the mail server takes it, or until `uselessAfter` has passed. */
export function queueMail(db: Database, mail: Mail, uselessAfter?: Date): Promise<void> {
  return queueJob(
    db,
    sendMailJob,
    { mail, id: randomUUID(), uselessAfter: uselessAfter?.toISOString() },
    tagOf(mail.to),
  );
}

export function dropMailTo(db: Database, address: string): Promise<void> {
  return dropJobsTagged(db, tagOf(address));
}
