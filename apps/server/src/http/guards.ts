import { ApiError } from "@fantamates/domain/contract/api-error";
import { id } from "@fantamates/domain/contract/fields";
import type { Access } from "@fantamates/domain/contract/route";

import { batched } from "../db/batched";
import { databaseNow } from "../db/expressions";
import type { Placeholders } from "../db/precompile";
import type { Database } from "../db/tables";
import { digestOf } from "../secrets";
import type { Http, MemberCaller, UserCaller } from "./handler";

const findCaller = batched(
  { digest: "bytea", teamId: "uuid" },
  (db, given: Placeholders<{ digest: Buffer; teamId: string | null }>) =>
    db
      .selectFrom("sessions as s")
      .leftJoin("memberships as m", (join) =>
        join
          .onRef("m.user_id", "=", "s.user_id")
          .on("m.team_id", "=", given.teamId)
          .on((eb) => eb.ref("m.active")),
      )
      .leftJoin("teams as t", "t.id", "m.team_id")
      .select([
        "s.id as sessionId",
        "s.user_id as userId",
        "m.id as memberId",
        "m.is_admin as isAdmin",
        "t.id as teamId",
        "t.season_id as seasonId",
        "t.time_zone as timeZone",
        databaseNow.as("now"),
      ])
      .where("s.token_hash", "=", given.digest)
      .where("s.expires_at", ">", databaseNow)
      .$castTo<MemberCaller | (UserCaller & { memberId: null })>(),
);

/** Resolves the token and the membership in one query, and applies the route's access rule. */
export async function admit(
  db: Database,
  http: Http,
  access: Access,
): Promise<UserCaller | MemberCaller | undefined> {
  if (access === "public") return undefined;

  const token = /^Bearer +(\S+)$/i.exec(http.env.incoming.headers.authorization ?? "")?.[1];
  if (!token) throw new ApiError("unauthorized");
  const teamId = access === "user" ? null : (id.safeParse(http.req.param("teamId")).data ?? null);
  const [caller] = await findCaller(db, { digest: digestOf(token), teamId });
  if (!caller) throw new ApiError("unauthorized");
  if (access === "user") return caller;

  if (caller.memberId === null) throw new ApiError("team_not_found");
  if (access === "member" || caller.isAdmin) return caller;
  if (access === "concerned" && http.req.param("memberId")?.toLowerCase() === caller.memberId)
    return caller;
  throw new ApiError("forbidden");
}
