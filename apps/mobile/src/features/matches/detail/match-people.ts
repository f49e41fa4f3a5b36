import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { byRole } from "@fantamates/domain/rules/roles";

import { peopleNamed } from "../../lineups/people";

export function calledUpPeople({ people, callups }: MatchDetail): MatchPerson[] {
  const called = new Set(callups);
  return people.filter(({ id }) => called.has(id)).sort(byRole);
}

/** Those who have a lineup in the match. */
export function managersOf({ people, managers }: MatchDetail): MatchPerson[] {
  const ids = managers.map(({ memberId }) => memberId);
  return peopleNamed(ids, people);
}
