import { type Money, sumByCurrency } from "@fantamates/domain/rules/money";
import { FeatureCard, space, Text, XStack } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../i18n/format";
import { Eyebrow } from "../matches/Eyebrow";
import { sumsText } from "./fee-text";

interface BalanceCardProps {
  currency: string;
  figures: readonly { label: string; amount: string }[];
  arrears: readonly Money[];
  children?: ReactNode;
}

export function BalanceCard({ currency, figures, arrears, children }: BalanceCardProps): ReactNode {
  const { t } = useTranslation();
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
      {arrears.length > 0 && (
        <Text color="$onNavy">
          {t("fees.plusArrears", { amount: sumsText(sumByCurrency(arrears), format) })}
        </Text>
      )}
    </FeatureCard>
  );
}
