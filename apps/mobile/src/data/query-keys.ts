import { isTemporary } from "@fantamates/client";
import type { RouteName } from "@fantamates/domain/contract/calls";
import type { Membership } from "@fantamates/domain/contract/teams/team";
import type { QueryClient, QueryFilters } from "@tanstack/react-query";

/** Who is asking is part of a key, so that no reply is ever shown to anyone it was not made for. */
export interface CallKey {
  accountId: string | null;
  teamId?: string;
  /** The caller's place in that team: see `standingOf`. */
  standing?: string;
  name: RouteName;
  input: object;
}

export function standingOf({ member }: Membership): string {
  return `${member.id}/${member.isAdmin ? "admin" : "member"}`;
}

export function callKeyOf(query: { queryKey: readonly unknown[] }): Partial<CallKey> {
  return query.queryKey[0] as Partial<CallKey>;
}

/**
 * Refetches what a change to a team may have touched: its own queries and the account's.
 * Resolves to false if the server could not be reached.
 */
export async function refreshTeam(queryClient: QueryClient, teamId: string): Promise<boolean> {
  const touched: QueryFilters = {
    predicate: (query) => (callKeyOf(query).teamId ?? teamId) === teamId,
  };
  await queryClient.invalidateQueries(touched);
  const refetched = queryClient.getQueryCache().findAll({ ...touched, type: "active" });
  return !refetched.some(({ state }) => state.error && isTemporary(state.error));
}
