import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { ROLES } from "@fantamates/domain/rules/roles";
import { Row } from "@fantamates/ui";
import type { ReactNode } from "react";

import { RoleBadge } from "../../roster/RoleBadge";
import { usePersonRow } from "./person-row";

export function calledUpPeople({ people, callups }: MatchDetail): MatchPerson[] {
  const called = new Set(callups);
  return ROLES.flatMap((role) =>
    people.filter((person) => person.role === role && called.has(person.id)),
  );
}

export function CallupRow({ person }: { person: MatchPerson }): ReactNode {
  return <Row {...usePersonRow(person)} trailing={<RoleBadge role={person.role} />} />;
}
