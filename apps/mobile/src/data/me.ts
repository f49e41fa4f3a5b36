import type { Reply } from "@fantamates/domain/contract/calls";
import type { Membership } from "@fantamates/domain/contract/teams/team";
import type { UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";
import { useStore } from "zustand";

import { useAccount, useOptionalAccount } from "../state/runtime";
import { useApiQuery } from "./account-queries";

type Me = Reply<"getMe">;

// Every screen asks for it, and the live stream says when it has changed.
const FRESH_FOR_MS = 60_000;

export const MeContext = createContext<Me | null>(null);

export function useMeQuery(): UseQueryResult<Me> {
  const enabled = useOptionalAccount() !== null;
  return useApiQuery("getMe", {}, { enabled, staleTime: FRESH_FOR_MS });
}

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error("This component must be rendered under a guard.");
  return me;
}

/** Undefined for someone who is in no team. */
export function useChosenMembership(): Membership | undefined {
  const { memberships } = useMe();
  const { teamId } = useStore(useAccount().chosenTeam);
  return memberships.find(({ team }) => team.id === teamId) ?? memberships[0];
}
