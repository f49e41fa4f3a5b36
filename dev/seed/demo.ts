import type { Api } from "@fantamates/domain/contract/calls";
import type { Member } from "@fantamates/domain/contract/roster/member";
import type { Team } from "@fantamates/domain/contract/teams/team";

/** A member with an account, and the calls made in their name. */
export type DemoManager = Member & { email: string; api: Api };

export interface DemoTeam {
  team: Team;
  teamId: string;
  coach: DemoManager;
  /** Everyone with an account, the coach first. */
  managers: DemoManager[];
  /** Everyone who can be picked. */
  players: Member[];
}

/** What each step of the seed is handed. A step reads what earlier ones made through the API. */
export interface Demo {
  /** An 11-a-side club in mid-season. */
  club: DemoTeam;
  /** Ten friends who play five-a-side. */
  friends: DemoTeam;
  /** Like `Math.random`, but the same on every run. */
  random: () => number;
}

/** The Park-Miller generator. */
export function seededRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 2027;
  return () => (state = (state * 48_271) % modulus) / modulus;
}
