import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import type { BestLineup } from "@fantamates/domain/rules/best-lineup";
import { FieldRow, Figure, Row, Sheet, Text } from "@fantamates/ui";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";
import { Emblem } from "./Emblem";
import { LineupColumn } from "./LineupColumn";

export function BestLineupRow({
  match,
  best,
}: {
  match: MatchDetail;
  best: BestLineup;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const mine = match.myLineup;
  const inCommon = best.picks.filter((id) => mine?.picks.includes(id)).length;

  return (
    <>
      <Row
        leading={<Emblem icon={Sparkles} />}
        title={t("stories.best.title")}
        subtitle={
          mine ? t("stories.best.youHad", { had: inCommon, size: best.picks.length }) : undefined
        }
        trailing={<Figure value={format.points(best.points)} unit={t("matches.pointsUnit")} />}
        chevron
        onPress={() => setOpen(true)}
      />
      <Sheet open={isOpen} title={t("stories.best.title")} onClose={() => setOpen(false)}>
        <Text color="$muted">{t("stories.best.about", { count: best.totalCost })}</Text>
        <FieldRow>
          <LineupColumn match={match} lineup={best} label={t("stories.best.possible")} />
          {mine && <LineupColumn match={match} lineup={mine} label={t("matches.yourPoints")} />}
        </FieldRow>
      </Sheet>
    </>
  );
}
