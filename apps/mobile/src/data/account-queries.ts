import type { CallInput, Reply, RouteName } from "@fantamates/domain/contract/calls";
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useOptionalAccount } from "../state/runtime";
import { useAction, type Action, type Variables } from "./actions";
import { useApi } from "./api";
import { callQuery, useCallQuery, type QueryArguments } from "./call-query";
import { callRoute } from "./call-route";
import { waitBriefly } from "./patience";

/** Reads something that belongs to no one team. */
export function useApiQuery<Name extends RouteName>(
  name: Name,
  ...[input, choices]: QueryArguments<CallInput<Name>>
): UseQueryResult<Reply<Name>> {
  const accountId = useOptionalAccount()?.id ?? null;
  return useCallQuery(callQuery(useApi(), { accountId, name, input: { ...input } }), choices);
}

/** Writes outside the team on screen. It resolves once every screen shows the change. */
export function useApiMutation<Name extends RouteName>(
  name: Name,
): UseMutationResult<Reply<Name>, Error, Variables<CallInput<Name>>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => callRoute(api, name, input),
    onSuccess: () => waitBriefly(queryClient.invalidateQueries()),
  });
}

export function useApiAction<Name extends RouteName>(
  name: Name,
): Action<Variables<CallInput<Name>>> {
  return useAction(useApiMutation(name));
}
