import { isTemporary } from "@fantamates/client";
import { Skeleton } from "@fantamates/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { QueryStatus } from "./QueryView";
import { StackScreen } from "./StackScreen";

interface QueryScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** For a screen whose header and footer, and not only its body, are made from its data. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined && isTemporary(query.error)) return children(query.data);
  return (
    <StackScreen title={title}>
      <QueryStatus query={query} loading={<Skeleton feature />} />
    </StackScreen>
  );
}
