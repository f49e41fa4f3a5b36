import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import { Row } from "@fantamates/ui";
import type { ReactNode } from "react";

import { RoleBadge } from "../../roster/RoleBadge";
import { usePersonRow } from "./person-row";

export function CallupRow({ person }: { person: MatchPerson }): ReactNode {
  return <Row {...usePersonRow(person)} trailing={<RoleBadge role={person.role} />} />;
}
