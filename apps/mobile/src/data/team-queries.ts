import type { CallInput, Params, Reply, RouteName } from "@fantamates/domain/contract/calls";
import type { Membership } from "@fantamates/domain/contract/teams/team";
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Account } from "../state/account";
import { useAccount } from "../state/runtime";
import { useAction, type Action, type Variables } from "./actions";
import { useApi } from "./api";
import { callQuery, useCallQuery, type CallQuery, type QueryArguments } from "./call-query";
import { callRoute } from "./call-route";
import { useMembership } from "./membership";
import { waitBriefly } from "./patience";
import { refreshTeam, standingOf } from "./query-keys";

export type TeamRouteName = {
  [Name in RouteName]: "teamId" extends keyof Params<Name> ? Name : never;
}[RouteName];

type TeamInput<Name extends RouteName> = Omit<CallInput<Name>, "teamId">;

export function teamQuery<Name extends TeamRouteName>(
  { account, membership }: { account: Account; membership: Membership },
  name: Name,
  input?: TeamInput<Name>,
): CallQuery<Name> {
  const teamId = membership.team.id;
  return callQuery(account.client.api, {
    accountId: account.id,
    teamId,
    standing: standingOf(membership),
    name,
    input: { ...input, teamId },
  });
}

/** Reads from the team on screen. The reply is stored, and refetched when the team changes. */
export function useTeamQuery<Name extends TeamRouteName>(
  name: Name,
  ...[input, choices]: QueryArguments<TeamInput<Name>>
): UseQueryResult<Reply<Name>> {
  const viewer = { account: useAccount(), membership: useMembership() };
  return useCallQuery(teamQuery(viewer, name, input), choices);
}

/** Writes to the team on screen. It resolves once the team's screens show the change. */
export function useTeamMutation<Name extends TeamRouteName>(
  name: Name,
): UseMutationResult<Reply<Name>, Error, Variables<TeamInput<Name>>> {
  const api = useApi();
  const queryClient = useQueryClient();
  const teamId = useMembership().team.id;
  return useMutation({
    mutationFn: (input) => callRoute(api, name, { ...input, teamId }),
    onSuccess: () => waitBriefly(refreshTeam(queryClient, teamId)),
  });
}

export function useTeamAction<Name extends TeamRouteName>(
  name: Name,
): Action<Variables<TeamInput<Name>>> {
  return useAction(useTeamMutation(name));
}
