import { FeatureCard, space, Text, XStack } from "@fantamates/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useFormat } from "../../i18n/format";
import { Eyebrow } from "../matches/Eyebrow";

interface BalanceCardProps {
  currency: string;
  figures: readonly { label: string; amount: string }[];
  children?: ReactNode;
}

export function BalanceCard({ currency, figures, children }: BalanceCardProps): ReactNode {
  const format = useFormat();
  return (
    <FeatureCard>
      <XStack flexWrap="wrap" gap={space.lg}>
        {figures.map(({ label, amount }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${format.money(amount, currency)}`}
            style={{ flexGrow: 1 }}
          >
            <Eyebrow>{label}</Eyebrow>
            <Text variant="title" color="$onNavy">
              {format.money(amount, currency)}
            </Text>
          </View>
        ))}
      </XStack>
      {children}
    </FeatureCard>
  );
}
