import type { User } from "@fantamates/domain/contract/accounts/schemas";
import type { Body, Params, Reply, RouteName } from "@fantamates/domain/contract/calls";
import type { TeamEvent } from "@fantamates/domain/contract/events/event";
import type { Rating } from "@fantamates/domain/contract/ratings/schemas";
import type { Member } from "@fantamates/domain/contract/roster/member";
import type { Team } from "@fantamates/domain/contract/teams/team";
import type { Lineup } from "@fantamates/domain/rules/lineup";

export type FakeUser = User & { password?: string };

export interface Versioned<Value> {
  value: Value;
  version: number;
}

export interface FakeMatch {
  event: TeamEvent;
  lineups: Map<string, Versioned<Lineup>>;
  ratings?: Versioned<Rating[]>;
}

export interface FakeClub {
  team: Team;
  /** In the order of joining. */
  members: Member[];
  memberOfUser: Map<string, Member>;
  matches: Map<string, FakeMatch>;
}

/** All that the fake knows. */
export function emptyWorld() {
  return {
    usersByEmail: new Map<string, FakeUser>(),
    sessionTokens: new Map<string, FakeUser>(),
    refreshTokens: new Map<string, FakeUser>(),
    magicLinksByEmail: new Map<string, { token: string; code: string }>(),
    clubs: new Map<string, FakeClub>(),
    repliesBySaveId: new Map<string, unknown>(),
  };
}

export type World = ReturnType<typeof emptyWorld>;

/** `user`, `club` and `member` are there as far as the route's access rule asks for them. */
export interface FakeCall<Name extends RouteName> {
  world: World;
  params: Params<Name>;
  body: Body<Name>;
  user: FakeUser;
  club: FakeClub;
  member: Member;
}

export type FakeHandlers = { [Name in RouteName]?: (call: FakeCall<Name>) => Reply<Name> };
