import type { Reply } from "@fantamates/domain/contract/calls";
import type { UseQueryResult } from "@tanstack/react-query";

import { callQuery, useCallQuery } from "../../data/call-query";
import { useMembership } from "../../data/membership";
import { standingOf } from "../../data/query-keys";
import { useAccount } from "../../state/runtime";

/** The route is the account's, but the reply is keyed as the team's, to be wiped with the rest of it. */
export function useInbox(): UseQueryResult<Reply<"listNotifications">> {
  const account = useAccount();
  const membership = useMembership();
  const teamId = membership.team.id;
  const viewer = { accountId: account.id, teamId, standing: standingOf(membership) };
  return useCallQuery(
    callQuery(account.client.api, {
      ...viewer,
      name: "listNotifications",
      input: { query: { teamId } },
    }),
  );
}
