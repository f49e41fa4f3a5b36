import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { ROLES } from "@fantamates/domain/rules/roles";

import { peopleNamed } from "../../lineups/people";

export function calledUpPeople({ people, callups }: MatchDetail): MatchPerson[] {
  const called = new Set(callups);
  return ROLES.flatMap((role) =>
    people.filter((person) => person.role === role && called.has(person.id)),
  );
}

/** Those who have a lineup in the match. */
export function managersOf({ people, managers }: MatchDetail): MatchPerson[] {
  const ids = managers.map(({ memberId }) => memberId);
  return peopleNamed(ids, people);
}
