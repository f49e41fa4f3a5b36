import { totalCost } from "@fantamates/domain/rules/lineup";
import { Banner } from "@fantamates/ui";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { peopleNamed } from "../people";
import type { Builder } from "./use-builder";

/** Moving prices can take a saved lineup over the budget without making it invalid. */
export function MovedPricesNote({
  builder: { myLineup, players, settings },
}: {
  builder: Builder;
}): ReactNode {
  const { t } = useTranslation();
  if (!myLineup || myLineup.needsResave) return null;
  if (totalCost(peopleNamed(myLineup.picks, players)) <= settings.budget) return null;
  return (
    <Banner
      icon={TrendingUp}
      title={t("lineups.pricesMoved.title")}
      message={t("lineups.pricesMoved.message")}
    />
  );
}
