import { LINES } from "@fantamates/domain/rules/formation-shapes";
import { Pitch, type PitchSpot } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServerUrl } from "../../data/api";
import { shirtName } from "../lineups/people";
import type { PlacedPlayer } from "./placed-players";

interface FormationPitchProps {
  players: readonly PlacedPlayer[];
  onChoose: (memberId: string) => void;
}

export function FormationPitch({ players, onChoose }: FormationPitchProps): ReactNode {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();

  function spotOf({ id, name, avatarUrl, position }: PlacedPlayer): PitchSpot {
    return {
      key: id,
      label: shirtName({ name }, players),
      accessibilityLabel: t("formations.placed", {
        name,
        position: t(`formations.positions.${position}`),
      }),
      player: { id, name, uri: serverUrl(avatarUrl) },
      onPress: () => onChoose(id),
    };
  }

  const rows = LINES.map((line) => players.filter(({ position }) => position === line).map(spotOf));
  return <Pitch label={t("formations.pitch")} rows={rows.reverse()} />;
}
