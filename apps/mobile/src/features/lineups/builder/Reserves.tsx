import { LIMITS } from "@fantamates/domain/rules/limits";
import { Chip, ChoiceSheet, Wrap } from "@fantamates/ui";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { dotted } from "../../../i18n/phrases";
import { peopleNamed, shortName } from "../people";
import { doubtAbout } from "./builder-words";
import type { Builder } from "./use-builder";
import { useLineup } from "./use-lineup";

export function Reserves({ builder }: { builder: Builder }): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const { players, edit } = builder;
  const { picks, reserves } = useLineup(builder).lineup;
  const free = players.filter(
    ({ id, pickable }) => pickable && !picks.includes(id) && !reserves.includes(id),
  );
  const setReserves = (ids: string[]): void => edit((current) => ({ ...current, reserves: ids }));

  return (
    <Wrap role="group" aria-label={t("lineups.reserves.title")}>
      {peopleNamed(reserves, players).map((reserve, index) => (
        <Chip
          key={reserve.id}
          icon={X}
          label={dotted(
            `${index + 1}. ${shortName(reserve)}`,
            doubtAbout(t, reserve) ?? t(`common.roles.${reserve.role}`),
          )}
          accessibilityLabel={t("lineups.reserves.remove", { name: reserve.name })}
          onPress={() => setReserves(reserves.filter((id) => id !== reserve.id))}
        />
      ))}
      {reserves.length < LIMITS.reserves && free.length > 0 && (
        <Chip icon={Plus} label={t("lineups.reserves.add")} onPress={() => setChoosing(true)} />
      )}
      {isChoosing && (
        <ChoiceSheet
          open
          title={t("lineups.reserves.choose", { place: reserves.length + 1 })}
          message={t("lineups.reserves.rule")}
          options={free.map((player) => ({
            value: player.id,
            label: player.name,
            hint: dotted(
              t(`common.roles.${player.role}`),
              t("roster.cost", { count: player.cost }),
              doubtAbout(t, player),
            ),
          }))}
          onChoose={(id) => setReserves([...reserves, id])}
          onClose={() => setChoosing(false)}
        />
      )}
    </Wrap>
  );
}
