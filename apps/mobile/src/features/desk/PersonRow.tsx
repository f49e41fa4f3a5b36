import type { Person } from "@fantamates/domain/contract/desk/person";
import { Row } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { MemberAvatar } from "../roster/MemberAvatar";
import { PersonTag } from "./PersonTag";

interface PersonRowProps {
  person: Person & { exempt?: boolean };
  detail: ReactNode;
  status?: ReactNode;
  href: string;
}

/** Someone in one of the desk's lists, who opens to their own record. */
export function PersonRow({ person, detail, status, href }: PersonRowProps): ReactNode {
  return (
    <Row
      leading={<MemberAvatar member={person} />}
      title={person.name}
      subtitle={
        <>
          <PersonTag person={person} />
          {detail}
        </>
      }
      trailing={status}
      chevron={!status}
      onPress={() => router.push(href)}
    />
  );
}
