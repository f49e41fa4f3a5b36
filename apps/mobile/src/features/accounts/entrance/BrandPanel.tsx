import { CONFINED_TEXT_SCALE, radius, space, Text, YStack } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CentreCircle } from "./CentreCircle";

const STRIPES = 5;
const TAGLINE_WIDTH = 340;

export function BrandPanel({ compact }: { compact?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <YStack
      position="relative"
      borderRadius={radius.feature}
      backgroundColor="$grass"
      overflow="hidden"
    >
      <YStack aria-hidden position="absolute" inset={0}>
        {Array.from({ length: STRIPES }, (_, index) => (
          <YStack key={index} flex={1} backgroundColor={index % 2 ? "$grassStripe" : "$grass"} />
        ))}
      </YStack>
      <YStack
        position="relative"
        paddingTop={compact ? space.md : space.page}
        paddingBottom={space.page}
      >
        <CentreCircle height={compact ? 76 : 124} />
        <YStack
          alignItems="center"
          gap={space.xs}
          paddingTop={space.sm}
          paddingHorizontal={space.page}
        >
          <Text variant={compact ? "title" : "display"} color="$onNavy" maxFontSizeMultiplier={1.1}>
            Fantamates
          </Text>
          <Text
            variant={compact ? "label" : "strong"}
            color="$onNavy"
            textAlign="center"
            maxWidth={TAGLINE_WIDTH}
            maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
          >
            {t("accounts.tagline")}
          </Text>
        </YStack>
      </YStack>
    </YStack>
  );
}
