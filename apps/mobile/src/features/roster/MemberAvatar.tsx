import type { Member } from "@fantamates/domain/contract/roster/member";
import { Avatar } from "@fantamates/ui";
import type { ReactNode } from "react";

import { useServerUrl } from "../../data/api";

interface MemberAvatarProps {
  member: Pick<Member, "id" | "name" | "avatarUrl">;
  size?: number;
}

export function MemberAvatar({ member, size }: MemberAvatarProps): ReactNode {
  const serverUrl = useServerUrl();
  return <Avatar id={member.id} name={member.name} uri={serverUrl(member.avatarUrl)} size={size} />;
}
