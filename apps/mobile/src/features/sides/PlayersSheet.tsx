import type { SidesPlayer } from "@fantamates/domain/contract/sides/schemas";
import { CheckRow, GroupedList, MainAction, Sheet } from "@fantamates/ui";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { RoleBadge } from "../roster/RoleBadge";

interface PlayersSheetProps {
  players: SidesPlayer[];
  playing: SidesPlayer[];
  onChoose: (players: SidesPlayer[]) => void;
  onClose: () => void;
}

export function PlayersSheet({
  players,
  playing,
  onChoose,
  onClose,
}: PlayersSheetProps): ReactNode {
  const { t } = useTranslation();
  const [chosenIds, setChosenIds] = useState(playing.map(({ id }) => id));

  const footer = (
    <MainAction
      label={t("sides.split", { count: chosenIds.length })}
      blockedBy={chosenIds.length < 2 ? t("sides.chooseTwo") : null}
      onPress={() => {
        onChoose(players.filter(({ id }) => chosenIds.includes(id)));
        onClose();
      }}
    />
  );
  return (
    <Sheet open scroll={false} title={t("sides.whoPlays")} onClose={onClose} footer={footer}>
      <GroupedList
        sections={[{ key: "players", data: players }]}
        keyOf={({ id }) => id}
        renderItem={({ id, name, role }) => (
          <CheckRow
            title={name}
            subtitle={<RoleBadge role={role} />}
            value={chosenIds.includes(id)}
            onChange={(plays) =>
              setChosenIds((ids) => (plays ? [...ids, id] : ids.filter((other) => other !== id)))
            }
          />
        )}
      />
    </Sheet>
  );
}
