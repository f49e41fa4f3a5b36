import { DID_NOT_PLAY, scorePlayer } from "@fantamates/domain/rules/player-score";
import { Banner, Button, Row, RowGroup, Section } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useWatched } from "../../state/watchable";
import { resultText } from "../matches/match-words";
import { MemberAvatar } from "../roster/MemberAvatar";
import { ScoreRow } from "../scoring/ScoreRow";
import { linesByRole } from "./ratings-draft";
import type { RatingsEntry } from "./use-ratings-entry";

/** The draft beside what someone else has published, wherever the two differ. */
export function RatingsConflict({ entry }: { entry: RatingsEntry }): ReactNode {
  const { t } = useTranslation();
  const { sheet } = entry;
  const draft = useWatched(entry.draft);
  const published = new Map(sheet.ratings.map((rating) => [rating.memberId, rating]));
  const results = { mine: draft.result, theirs: sheet.result };
  const differences = linesByRole(draft, sheet)
    .map(({ player, performance }) => ({
      player,
      mine: scorePlayer(performance, player.role, sheet.scoring),
      theirs: scorePlayer(published.get(player.id) ?? DID_NOT_PLAY, player.role, sheet.scoring),
    }))
    .filter(
      ({ player, mine, theirs }) =>
        draft.entered[player.id] && JSON.stringify(mine) !== JSON.stringify(theirs),
    );

  return (
    <>
      <Banner
        tone="warning"
        title={t("ratings.conflict.title")}
        message={t("ratings.conflict.message")}
      />
      {(["mine", "theirs"] as const).map((side) => (
        <Section key={side} title={t(`ratings.conflict.${side}`)}>
          <RowGroup>
            <Row
              title={
                resultText(t, { ...sheet.match, result: results[side] }) ?? t("ratings.result.none")
              }
            />
            {differences.map(({ player, [side]: score }) => (
              <ScoreRow
                key={player.id}
                name={player.name}
                leading={<MemberAvatar member={player} />}
                score={score}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

export function ConflictChoice({ entry }: { entry: RatingsEntry }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button label={t("ratings.conflict.keepMine")} onPress={entry.keepChanges} />
      <Button
        variant="secondary"
        label={t("ratings.conflict.keepTheirs")}
        onPress={entry.discardChanges}
      />
    </>
  );
}
