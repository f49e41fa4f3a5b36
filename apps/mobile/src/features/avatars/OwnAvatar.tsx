import { Avatar } from "@fantamates/ui";
import type { ReactNode } from "react";

import { useServerUrl } from "../../data/api";
import { useChosenMembership, useMe } from "../../data/me";

export function OwnAvatar({ size }: { size: number }): ReactNode {
  const { user } = useMe();
  const serverUrl = useServerUrl();
  // The id picks the colour, which should be the one that the team's screens show.
  const id = useChosenMembership()?.member.id ?? user.id;
  return <Avatar id={id} name={user.displayName} uri={serverUrl(user.avatarUrl)} size={size} />;
}
