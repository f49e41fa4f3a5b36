import { Avatar, radius, space, Text, XStack, YStack } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/format";
import { Eyebrow } from "../../matches/Eyebrow";

export interface PosterProps {
  overline: string;
  title: string;
  subtitle: string;
  places: { id: string; name: string; rank: number | null; points: number | null }[];
  honours?: { honour: string; holder: string }[];
}

/** More would be too small to read in a chat. */
const MOST_PLACES = 25;
/** The picture is for others, whatever text size its sender reads at. */
const UNSCALED = { maxFontSizeMultiplier: 1 };

/** Initials stand in for photos, which members gave to the team and not to a chat. */
export function Poster({
  overline,
  title,
  subtitle,
  places,
  honours = [],
}: PosterProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <YStack backgroundColor="$navy" padding={space.page} gap={space.lg}>
      <YStack gap={space.xs}>
        <Eyebrow {...UNSCALED}>{overline}</Eyebrow>
        <Text {...UNSCALED} variant="title" color="$onNavy">
          {title}
        </Text>
        <Text {...UNSCALED} color="$onNavy">
          {subtitle}
        </Text>
      </YStack>
      {honours.map(({ honour, holder }) => (
        <YStack key={honour}>
          <Text {...UNSCALED} variant="caption" color="$onNavy">
            {honour}
          </Text>
          <Text {...UNSCALED} variant="heading" color="$onNavy">
            {holder}
          </Text>
        </YStack>
      ))}
      {places.length > 0 && (
        <YStack
          backgroundColor="$card"
          borderRadius={radius.card}
          padding={space.md}
          gap={space.sm}
        >
          {places.slice(0, MOST_PLACES).map(({ id, name, rank, points }) => (
            <XStack key={id} alignItems="center" gap={space.sm}>
              <Text {...UNSCALED} variant="strong" minWidth={20} textAlign="center">
                {rank}
              </Text>
              <Avatar id={id} name={name} size={30} ring={rank === 1 ? "gold" : undefined} />
              <Text {...UNSCALED} variant="control" flex={1}>
                {name}
              </Text>
              <Text {...UNSCALED} variant="strong" fontFamily="$bold" flexShrink={0}>
                {format.points(points)}
              </Text>
            </XStack>
          ))}
        </YStack>
      )}
      <Text {...UNSCALED} variant="label" color="$onNavy" textAlign="center">
        {t("stories.share.signature")}
      </Text>
    </YStack>
  );
}
