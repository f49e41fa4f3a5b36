import type { Reply } from "@fantamates/domain/contract/calls";
import type { UseQueryResult } from "@tanstack/react-query";

import { useApiQuery } from "../../data/account-queries";
import { callQuery, useCallQuery } from "../../data/call-query";
import { useMe } from "../../data/me";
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

/** The bell speaks only for the team on screen, so the switcher tells of the others. */
export function useUnreadElsewhere(): Reply<"countUnreadNotices">["teams"] {
  const exceptTeamId = useMembership().team.id;
  const enabled = useMe().memberships.length > 1;
  const { data } = useApiQuery("countUnreadNotices", { query: { exceptTeamId } }, { enabled });
  return enabled && data ? data.teams : [];
}
