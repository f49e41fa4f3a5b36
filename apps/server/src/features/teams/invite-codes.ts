import { randomInt } from "node:crypto";

import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Reply } from "@fantamates/domain/contract/calls";
import { drawInviteCode } from "@fantamates/domain/rules/invite-code";

import type { Database } from "../../db/tables";
import { clientAddress } from "../../http/client-address";
import type { Call } from "../../http/handler";
import { limitFailures, type RateLimit } from "../../http/throttle";
import type { TeamWrite } from "../../team-lock/team-write";

type Invitation = Reply<"getInvitation">;

const WRONG_CODES_BY_USER: RateLimit = { name: "join-user", tries: 10, minutes: 10 };
// Room for a whole squad on the clubhouse Wi-Fi to mistype twice each.
const WRONG_CODES_BY_NETWORK: RateLimit = { name: "join-network", tries: 120, minutes: 10 };

function findInvitation(db: Database, code: string): Promise<Invitation | undefined> {
  return db
    .selectFrom("teams as t")
    .innerJoin("seasons as s", "s.id", "t.season_id")
    .select(["t.id", "t.name", "t.format", "s.label as season"])
    .where("t.invite_code", "=", code)
    .executeTakeFirst();
}

export function tryInviteCode(
  call: Call<"getInvitation"> | Call<"joinTeam">,
  code: string,
): Promise<Invitation> {
  const { db, throttle } = call.services;
  const limits: [RateLimit, string][] = [[WRONG_CODES_BY_NETWORK, clientAddress(call)]];
  // One's own limit comes first, so that one person cannot use up the network's.
  if (call.caller) limits.unshift([WRONG_CODES_BY_USER, call.caller.userId]);

  return limitFailures(throttle, limits, async () => {
    const invitation = await findInvitation(db, code);
    if (!invitation) throw new ApiError("code_not_found");
    return invitation;
  });
}

export async function unusedInviteCode(db: Database): Promise<string> {
  const code = drawInviteCode(randomInt);
  return (await findInvitation(db, code)) ? unusedInviteCode(db) : code;
}

export async function renewInviteCode({ db, team }: TeamWrite): Promise<{ inviteCode: string }> {
  const inviteCode = await unusedInviteCode(db);
  await db.updateTable("teams").set("invite_code", inviteCode).where("id", "=", team.id).execute();
  return { inviteCode };
}
