import type { Api, Reply, RouteName } from "@fantamates/domain/contract/calls";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { NavigationRouteContext } from "expo-router/react-navigation";
import { use } from "react";

import { callRoute } from "./call-route";
import type { CallKey } from "./query-keys";

interface QueryChoices {
  enabled?: boolean;
  /** Goes on showing the last reply while one for a changed input loads. */
  keepPrevious?: boolean;
  staleTime?: number;
}

/** A call's input may be left out when all of it is optional. */
export type QueryArguments<Input> = object extends Input
  ? [input?: Input, choices?: QueryChoices]
  : [input: Input, choices?: QueryChoices];

export interface CallQuery<Name extends RouteName> {
  queryKey: [CallKey];
  queryFn: () => Promise<Reply<Name>>;
}

export function callQuery<Name extends RouteName>(
  api: Api,
  key: CallKey & { name: Name },
): CallQuery<Name> {
  // With this, leaving `query` out and passing one that holds nothing are the same key.
  const input = { query: {}, ...key.input };
  return { queryKey: [{ ...key, input }], queryFn: () => callRoute(api, key.name, input) };
}

export function useCallQuery<Name extends RouteName>(
  query: CallQuery<Name>,
  { keepPrevious, ...choices }: QueryChoices = {},
): UseQueryResult<Reply<Name>> {
  return useQuery({
    ...query,
    ...choices,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    // The offline note finds a screen's own queries by this.
    meta: { screen: use(NavigationRouteContext)?.key },
  });
}
