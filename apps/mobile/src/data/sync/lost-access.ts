import { useEffect } from "react";

import { useAccount, useRuntime } from "../../state/runtime";
import { useMeQuery } from "../me";
import { callKeyOf, standingOf } from "../query-keys";

/** Wipes what the device stored for a team that the person has left, or no longer runs. */
export function useLostAccessWipe(): void {
  const { queryClient } = useRuntime();
  const { drafts, outbox } = useAccount();
  const { data: me, isFetchedAfterMount, isSuccess } = useMeQuery();
  // A stored reply may be older than a team that was joined in another tab.
  const memberships = isFetchedAfterMount && isSuccess ? me.memberships : undefined;

  useEffect(() => {
    if (!memberships) return;
    const standings = memberships.map(standingOf);
    const teamIds = memberships.map(({ team }) => team.id);
    queryClient.removeQueries({
      predicate(query) {
        const { standing } = callKeyOf(query);
        return standing !== undefined && !standings.includes(standing);
      },
    });
    drafts.keepTeams(teamIds);
    void outbox.update((entries) =>
      entries.filter(({ params }) => teamIds.includes(params.teamId)),
    );
  }, [memberships, drafts, outbox, queryClient]);
}
