import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import { type Formation, movePlayer } from "@fantamates/domain/rules/formation";
import { fillShape, shapeName, shapeOf, SHAPES } from "@fantamates/domain/rules/formation-shapes";
import { Badge, Segmented, Text, Wrap } from "@fantamates/ui";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { DragList } from "./DragList";
import { FormationPitch } from "./FormationPitch";
import { MoveSheet } from "./MoveSheet";
import { placedPlayers } from "./placed-players";
import { PlayerLine } from "./PlayerLine";

interface ArrangementProps {
  formation: Formation;
  calledUp: readonly MatchPerson[];
  onChange: (formation: Formation) => void;
}

export function Arrangement({ formation, calledUp, onChange }: ArrangementProps): ReactNode {
  const { t } = useTranslation();
  const size = useMembership().team.format;
  const [chosenId, setChosenId] = useState<string>();
  const players = placedPlayers(formation, calledUp);
  const chosen = players.find(({ id }) => id === chosenId);
  const placed = players.filter(({ position }) => position !== "SUB").length;

  function takeShape(name: string): void {
    const shape = SHAPES[size].find((candidate) => shapeName(candidate) === name);
    if (shape) onChange(fillShape(shape, players));
  }

  return (
    <>
      <Segmented
        label={t("formations.shape")}
        options={SHAPES[size].map(shapeName).map((name) => ({ value: name, label: name }))}
        value={shapeName(shapeOf(formation))}
        onChange={takeShape}
      />
      <FormationPitch players={players} onChoose={setChosenId} />
      <Wrap justifyContent="space-between">
        <Text variant="strong">{t("formations.onPitch", { placed, size })}</Text>
        {placed > size && (
          <Badge tone="warning" label={t("formations.tooMany", { extra: placed - size })} />
        )}
      </Wrap>
      <Text variant="caption">{t("formations.hint")}</Text>
      <DragList
        label={t("formations.order")}
        items={players}
        handleLabel={({ name }) => t("formations.drag", { name })}
        renderItem={(player) => (
          <PlayerLine player={player} onPress={() => setChosenId(player.id)} />
        )}
        onMove={(from, to) => onChange(movePlayer(formation, from, to))}
      />
      {chosen && (
        <MoveSheet
          player={chosen}
          {...{ players, formation, onChange }}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </>
  );
}
