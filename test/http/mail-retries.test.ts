import { pino } from "pino";
import { expect, test, vi } from "vitest";

import { confirmAddress } from "../support/account-mail";
import { createClub, joinClub } from "../support/club";
import { jobsDone } from "../support/jobs";
import { startTestServer } from "../support/server";

const server = await startTestServer({ log: pino({ level: "silent" }) });
const { mailbox, services } = server;

test("a call-up is mailed again only where it may have failed, under the same Message-ID", async () => {
  const { teamId, code, coach, player, addMatch } = await createClub(server);
  const teammate = await joinClub(server, code, "Enzo Riva");
  for (const person of [player, teammate]) await confirmAddress(mailbox, person);
  const matchId = await addMatch();
  await jobsDone(server);

  const send = services.mailer.send.bind(services.mailer);
  vi.spyOn(services.mailer, "send").mockImplementationOnce(async (mail, id) => {
    await send(mail, id);
    throw new Error("the mail server's answer was lost");
  });
  const memberIds = [player.memberId, teammate.memberId];
  await coach.api.setCallups({ teamId, matchId, body: { memberIds } });
  await jobsDone(server);

  const [once, twice] = [player, teammate]
    .map(({ email }) => mailbox.allTo(email).filter(({ subject }) => /called up/i.test(subject!)))
    .map((mails) => mails.map(({ messageId }) => messageId))
    .sort((one, other) => one.length - other.length);
  expect(once).toEqual([expect.stringMatching(/^<[\w-]+@fantamates\.test>$/)]);
  expect(twice).toEqual([twice![0], twice![0]]);
  expect(twice).not.toContain(once![0]);
});
