import { averageForm, averageStrength } from "@fantamates/domain/rules/fair-sides";
import { FeatureCard, space, Text, XStack, YStack } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";
import { SIDE_NAMES, type SidesState } from "./use-sides";

export function SidesBalance({ sides }: Pick<SidesState, "sides">): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const everyone = [...sides.bibs, ...sides.shirts];
  const measure = t(averageForm(everyone) === null ? "sides.averageCost" : "sides.averageForm");

  return (
    <FeatureCard>
      <XStack gap={space.md} aria-live="polite">
        {SIDE_NAMES.map((side) => (
          <YStack key={side} flex={1} flexBasis={0} alignItems="center">
            <Text variant="strong" color="$onNavy" textAlign="center">
              {t(`sides.${side}`)} · {sides[side].length}
            </Text>
            <Text variant="display" color="$onNavy">
              {format.average(averageStrength(sides[side], everyone))}
            </Text>
            <Text variant="caption" color="$onNavy" textAlign="center">
              {measure}
            </Text>
          </YStack>
        ))}
      </XStack>
    </FeatureCard>
  );
}
