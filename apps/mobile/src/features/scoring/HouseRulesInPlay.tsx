import { LIMITS } from "@fantamates/domain/rules/limits";
import { LARGEST_PRICE_MOVE } from "@fantamates/domain/rules/moving-prices";
import { Row, RowGroup, Section } from "@fantamates/ui";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Repeat from "lucide-react-native/icons/repeat";
import Shuffle from "lucide-react-native/icons/shuffle";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";

const HOUSE_RULES = [
  { name: "carryOver", icon: Repeat },
  { name: "reserves", icon: ArrowLeftRight },
  { name: "movingPrices", icon: TrendingUp },
  { name: "anyRole", icon: Shuffle },
] as const;

export function HouseRulesInPlay(): ReactNode {
  const { t } = useTranslation();
  const { houseRules } = useMembership().team;
  const inPlay = HOUSE_RULES.filter(({ name }) => houseRules[name]);
  if (inPlay.length === 0) return null;
  return (
    <Section title={t("scoring.houseRules.title")}>
      <RowGroup>
        {inPlay.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`settings.fields.houseRules.${name}.title`)}
            subtitle={t(`scoring.houseRules.${name}`, {
              reserves: LIMITS.reserves,
              move: LARGEST_PRICE_MOVE,
            })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
