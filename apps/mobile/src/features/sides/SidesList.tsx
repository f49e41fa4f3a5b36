import { Banner, GroupedList, Text } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SidesBalance } from "./SidesBalance";
import { SidesLine } from "./SidesLine";
import { type SidesState } from "./use-sides";

export function SidesList({ sides, moveAcross, isOutdated, followAnswers }: SidesState): ReactNode {
  const { t } = useTranslation();
  const { bibs, shirts } = sides;
  const surplus = Math.abs(bibs.length - shirts.length);
  const places = Array.from({ length: Math.max(bibs.length, shirts.length) }, (_, place) => place);
  const above = (
    <>
      <SidesBalance sides={sides} />
      {isOutdated && (
        <Banner
          tone="info"
          message={t("sides.outdated")}
          action={{ label: t("sides.startAgain"), onPress: followAnswers }}
        />
      )}
      <Text variant="caption" textAlign="center" color={surplus > 1 ? "$warning" : "$muted"}>
        {surplus > 1 ? t("sides.uneven", { surplus }) : t("sides.hint")}
      </Text>
    </>
  );
  return (
    <GroupedList
      layout="cards"
      above={above}
      sections={[{ key: "sides", data: places }]}
      keyOf={String}
      renderItem={(place) => <SidesLine place={place} sides={sides} moveAcross={moveAcross} />}
    />
  );
}
