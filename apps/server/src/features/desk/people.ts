import { expressionBuilder, type ExpressionWrapper } from "kysely";

import type { Tables } from "../../db/tables";

/** For a query over `memberships as m`. */
export const PERSON_COLUMNS = [
  "m.id",
  "m.name",
  "m.avatar_url as avatarUrl",
  "m.is_staff as isStaff",
  "m.active",
] as const;

type WithMember = Tables & { m: Tables["memberships"] };
type MemberCondition = ExpressionWrapper<WithMember, "m", boolean>;

export const aboutMember = expressionBuilder<WithMember, "m">();

export function isExemptFrom(kind: "fees" | "medical"): MemberCondition {
  return aboutMember
    .exists(
      aboutMember
        .selectFrom("exemptions")
        .select("membership_id")
        .whereRef("membership_id", "=", "m.id")
        .where(`exemptions.${kind}`, "=", true),
    )
    .$castTo<boolean>();
}
