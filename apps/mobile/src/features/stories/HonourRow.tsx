import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import { Figure, Row } from "@fantamates/ui";
import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";

import { MemberAvatar } from "../roster/MemberAvatar";
import { Emblem } from "./Emblem";
import { useHolderNames } from "./holders";

interface HonourRowProps {
  honour: string;
  holders: MatchPerson[];
  value: string;
  unit?: string;
}

export function HonourRow({ honour, holders, value, unit }: HonourRowProps): ReactNode {
  const holderNames = useHolderNames();
  const sole = holders.length === 1 ? holders[0] : undefined;
  return (
    <Row
      leading={sole ? <MemberAvatar member={sole} /> : <Emblem icon={Users} />}
      title={holderNames(holders)}
      subtitle={honour}
      trailing={<Figure value={value} unit={unit} />}
      onPress={sole && (() => router.push(`/player/${sole.id}`))}
    />
  );
}
