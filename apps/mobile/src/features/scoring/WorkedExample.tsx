import { modifierEffect } from "@fantamates/domain/rules/modifiers";
import { DID_NOT_PLAY, scorePlayer } from "@fantamates/domain/rules/player-score";
import { sumPoints } from "@fantamates/domain/rules/points";
import { RowGroup, Section, Text } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useFormat } from "../../i18n/format";
import { shortName } from "../lineups/people";
import { MemberAvatar } from "../roster/MemberAvatar";
import { ModifierEffectRow } from "./ModifierEffectRow";
import { ScoreRow } from "./ScoreRow";
import { TotalRow } from "./TotalRow";

const GOOD_DAY = { ...DID_NOT_PLAY, played: true, vote: 6.5, goals: 1, assists: 1, yellow: true };

export function WorkedExample(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { team, member } = useMembership();
  const score = scorePlayer(GOOD_DAY, member.role, team.scoring);
  const target = { ...score, name: shortName(member), cost: member.cost };
  const effect = modifierEffect("captain", target, team.modifiers);

  return (
    <Section title={t("scoring.example.title")}>
      <Text color="$muted">
        {t("scoring.example.story", { vote: format.number(GOOD_DAY.vote) })}
      </Text>
      <RowGroup>
        <ScoreRow name={member.name} leading={<MemberAvatar member={member} />} score={score} />
        <ModifierEffectRow
          modifier="captain"
          target={target}
          settings={team.modifiers}
          effect={effect}
        />
        <TotalRow points={sumPoints([score.fantaScore, effect])} />
      </RowGroup>
    </Section>
  );
}
