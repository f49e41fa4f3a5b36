import type { ListedPlayer } from "@fantamates/domain/contract/roster/schemas";
import { LIMITS } from "@fantamates/domain/rules/limits";
import { GroupedList, MainAction, Text, useIsCramped } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../../data/team-queries";
import { NumberRow } from "../../../forms/NumberRow";
import { useFormat } from "../../../i18n/format";
import { dotted } from "../../../i18n/phrases";
import { QueryView } from "../../../shell/QueryView";
import { StackScreen } from "../../../shell/StackScreen";
import { LockNotice } from "../../teams/lock/LockNotice";
import { NoPlayers } from "../NoPlayers";
import { usePlayerEdits } from "../player-edits";
import { RoleBadge } from "../RoleBadge";
import { BudgetSummary } from "./BudgetSummary";
import { SuggestPrices } from "./SuggestPrices";

interface PriceRowProps {
  player: ListedPlayer;
  storedCost: number | undefined;
  onChange: (cost: number) => void;
}

function PriceRow({ player, storedCost, onChange }: PriceRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const notes = dotted(
    player.average !== null &&
      t("roster.prices.average", { average: format.average(player.average) }),
    player.cost !== storedCost && t("roster.prices.was", { cost: storedCost }),
  );
  return (
    <NumberRow
      title={player.name}
      subtitle={
        <>
          <RoleBadge role={player.role} />
          <Text variant="caption">{notes}</Text>
        </>
      }
      value={player.cost}
      onChange={onChange}
      range={LIMITS.cost}
      disabled={player.costLocked}
    />
  );
}

export function PricesScreen(): ReactNode {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const query = useTeamQuery("getPriceList");
  const stored = query.data?.players ?? [];
  const storedCosts = new Map(stored.map(({ id, cost }) => [id, cost]));
  const { players, edit, save, isSaving } = usePlayerEdits(stored, "cost");
  const locked = players.filter((player) => player.costLocked);
  const open = players.filter((player) => !player.costLocked);
  const canEdit = open.length > 0;
  const sections =
    canEdit && locked.length > 0
      ? [
          { key: "open", title: t("roster.prices.newcomers"), data: open },
          { key: "locked", title: t("roster.prices.locked"), data: locked },
        ]
      : [{ key: "players", data: players }];
  const summary = <BudgetSummary players={players} />;
  const tools = (
    <>
      {isCramped && summary}
      {locked.length > 0 && <LockNotice />}
      {canEdit && <SuggestPrices players={players} onSuggest={edit} />}
    </>
  );

  return (
    <StackScreen
      title={t("roster.prices.title")}
      subtitle={t("roster.prices.subtitle")}
      backTo="/manage"
      scroll={false}
      top={players.length > 0 && !isCramped && summary}
      footer={
        canEdit && <MainAction label={t("roster.prices.save")} onPress={save} busy={isSaving} />
      }
    >
      <QueryView query={query}>
        {() => (
          <GroupedList
            above={players.length > 0 && tools}
            sections={sections}
            keyOf={(player) => player.id}
            empty={<NoPlayers />}
            renderItem={(player) => (
              <PriceRow
                player={player}
                storedCost={storedCosts.get(player.id)}
                onChange={(cost) => edit({ [player.id]: cost })}
              />
            )}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
