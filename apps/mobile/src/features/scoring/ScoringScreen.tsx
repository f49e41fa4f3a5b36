import { LIMITS } from "@fantamates/domain/rules/limits";
import { BONUS_KINDS } from "@fantamates/domain/rules/player-score";
import { ROLES } from "@fantamates/domain/rules/roles";
import {
  Badge,
  FeatureCard,
  roleTones,
  RowGroup,
  Section,
  StatGrid,
  Text,
  Wrap,
} from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useFormat } from "../../i18n/format";
import { StackScreen } from "../../shell/StackScreen";
import { HouseRulesInPlay } from "./HouseRulesInPlay";
import { ACTIVE_MODIFIERS, useModifierWords } from "./modifier-words";
import { ModifierRow } from "./ModifierRow";
import { WorkedExample } from "./WorkedExample";

function LineupRules(): ReactNode {
  const { t } = useTranslation();
  const { lineupSize, budget, roleSlots, houseRules } = useMembership().team;
  return (
    <FeatureCard>
      <Text variant="heading" color="$onNavy">
        {t("scoring.pick", { count: lineupSize, budget })}
      </Text>
      {!houseRules.anyRole && (
        <Wrap>
          {ROLES.filter((role) => roleSlots[role] > 0).map((role) => (
            <Badge
              key={role}
              tone={roleTones[role]}
              label={`${roleSlots[role]} ${t(`common.roles.${role}`)}`}
            />
          ))}
        </Wrap>
      )}
      <Text color="$onNavy">{t("scoring.summary")}</Text>
    </FeatureCard>
  );
}

export function ScoringScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { team } = useMembership();
  const words = useModifierWords(team.modifiers);
  const table = BONUS_KINDS.filter((kind) => team.scoring[kind] !== 0).map((kind) => ({
    label: t(`scoring.bonuses.${kind}`, { count: 1 }),
    value: format.signed(team.scoring[kind]),
  }));

  return (
    <StackScreen title={t("scoring.title")} subtitle={team.name}>
      <LineupRules />
      <Section title={t("scoring.playerScore.title")}>
        <Text color="$muted">{t("scoring.playerScore.rule", LIMITS.vote)}</Text>
        <StatGrid stats={table} />
      </Section>
      <Section title={t("scoring.oneModifier")}>
        <RowGroup>
          {ACTIVE_MODIFIERS.map((modifier) => (
            <ModifierRow key={modifier} modifier={modifier} subtitle={words.rule(modifier)} />
          ))}
        </RowGroup>
      </Section>
      <WorkedExample />
      <HouseRulesInPlay />
      <Section title={t("common.tabs.leaderboard")}>
        <Text color="$muted">{t("scoring.leaderboard")}</Text>
      </Section>
    </StackScreen>
  );
}
