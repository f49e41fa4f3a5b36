import type { Member } from "@fantamates/domain/contract/roster/member";
import { Figure, Icon, Row, Text, XStack, YStack } from "@fantamates/ui";
import { router } from "expo-router";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useFormat } from "../../i18n/format";
import { MemberAvatar } from "../roster/MemberAvatar";

interface RankedRowProps {
  person: Pick<Member, "id" | "name" | "avatarUrl">;
  rank: number;
  /** Places gained, in a table that tracks them. */
  movement?: number;
  value: string;
  detail: string;
}

function Movement({ places }: { places: number }): ReactNode {
  if (places === 0) return <Text variant="micro">–</Text>;
  const color = places > 0 ? "good" : "bad";
  return (
    <XStack alignItems="center">
      <Icon icon={places > 0 ? ArrowUp : ArrowDown} size={11} color={color} />
      <Text variant="tag" color={`$${color}`}>
        {Math.abs(places)}
      </Text>
    </XStack>
  );
}

/** A place in a table, which opens that member's profile. */
export function RankedRow({ person, rank, movement, value, detail }: RankedRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwn = useMembership().member.id === person.id;
  const title = isOwn ? t("matches.you", { name: person.name }) : person.name;
  const moved =
    movement && t(movement > 0 ? "standings.up" : "standings.down", { count: Math.abs(movement) });

  return (
    <Row
      title={title}
      subtitle={detail}
      label={[format.ordinal(rank), title, value, detail, moved].filter(Boolean).join(", ")}
      highlight={isOwn}
      leading={
        <>
          <YStack alignItems="center" minWidth={22}>
            <Text variant="strong" fontFamily="$bold">
              {rank}
            </Text>
            {movement !== undefined && <Movement places={movement} />}
          </YStack>
          <MemberAvatar member={person} />
        </>
      }
      trailing={<Figure value={value} />}
      onPress={() => router.push(`/player/${person.id}`)}
    />
  );
}
