import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import type { Lineup } from "@fantamates/domain/rules/lineup";
import type { ModifierSettings } from "@fantamates/domain/rules/settings";
import { IconDisc, Row, RowGroup } from "@fantamates/ui";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { dotted } from "../../i18n/phrases";
import { useModifierWords } from "../scoring/modifier-words";
import { ModifierRow } from "../scoring/ModifierRow";
import { LineupPitch } from "./LineupPitch";
import { peopleNamed, shirtName } from "./people";

interface LineupSummaryProps {
  lineup: Lineup;
  people: readonly MatchPerson[];
  modifiers: ModifierSettings;
}

/** A lineup to read, before it has any points. */
export function LineupSummary({ lineup, people, modifiers }: LineupSummaryProps): ReactNode {
  const { t } = useTranslation();
  const words = useModifierWords(modifiers);
  const { modifier } = lineup;
  const target = people.find(({ id }) => id === lineup.modifierTarget);
  const reserves = peopleNamed(lineup.reserves, people);

  return (
    <>
      <LineupPitch lineup={lineup} people={people} />
      {(modifier !== "none" || reserves.length > 0) && (
        <RowGroup>
          {modifier !== "none" && (
            <ModifierRow
              modifier={modifier}
              subtitle={words.rule(modifier, target && shirtName(target, people))}
            />
          )}
          {reserves.length > 0 && (
            <Row
              leading={<IconDisc icon={ArrowLeftRight} variant="outlined" size={18} />}
              title={t("lineups.reserves.title")}
              subtitle={dotted(
                ...reserves.map((reserve, index) => `${index + 1}. ${shirtName(reserve, people)}`),
              )}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
