import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import type { Lineup, LineupRules } from "@fantamates/domain/rules/lineup";
import type { Role } from "@fantamates/domain/rules/roles";
import { Pitch, type PitchSpot } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServerUrl } from "../../data/api";
import { peopleNamed, shirtName } from "./people";
import { pitchRows } from "./pitch-rows";

interface LineupPitchProps<Person> {
  lineup: Lineup;
  people: readonly Person[];
  describe?: (person: Person) => Pick<PitchSpot, "value" | "onPress"> & { warning?: string };
  /** Draws the slots still to fill. `onFill` gets null where any role will do. */
  slots?: { rules: LineupRules; onFill: (role: Role | null) => void };
}

export function LineupPitch<Person extends MatchPerson>({
  lineup,
  people,
  describe,
  slots,
}: LineupPitchProps<Person>): ReactNode {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();

  function playerSpot(person: Person): PitchSpot {
    const { id, name, avatarUrl } = person;
    const { value, warning, onPress } = describe?.(person) ?? {};
    const modifier =
      id === lineup.modifierTarget && lineup.modifier !== "none" ? lineup.modifier : undefined;
    return {
      key: id,
      player: { id, name, uri: serverUrl(avatarUrl) },
      label: shirtName(person, people),
      accessibilityLabel: [name, value, modifier && t(`scoring.modifiers.${modifier}`), warning]
        .filter(Boolean)
        .join(", "),
      mark: modifier && t(`scoring.marks.${modifier}`),
      alert: warning !== undefined,
      value,
      onPress,
    };
  }

  function emptySpot(line: Role, index: number): PitchSpot {
    const role = slots?.rules.houseRules.anyRole ? null : line;
    return {
      key: `${line}${index}`,
      label: role ? t(`common.roles.${role}`) : t("lineups.slot.anyone"),
      accessibilityLabel: t(`lineups.slot.${role ?? "any"}`),
      onPress: () => slots?.onFill(role),
    };
  }

  const rows = pitchRows(peopleNamed(lineup.picks, people), slots?.rules).map(
    ({ role, players, emptySlots }) => [
      ...players.map(playerSpot),
      ...Array.from({ length: emptySlots }, (_, index) => emptySpot(role, index)),
    ],
  );
  return <Pitch label={t("lineups.pitch")} rows={rows} />;
}
