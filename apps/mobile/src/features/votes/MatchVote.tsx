import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { Button, ChoiceSheet, Row, RowGroup, useToast } from "@fantamates/ui";
import Star from "lucide-react-native/icons/star";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamAction, useTeamQuery } from "../../data/team-queries";
import { useFormat } from "../../i18n/format";

/** The ballot for the player of the match, for as long as the vote is open. */
export function MatchVote({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const vote = useTeamQuery("getMatchStories", { matchId: match.id }).data?.vote;
  const cast = useTeamAction("castVote");
  const [isChoosing, setChoosing] = useState(false);
  if (vote?.phase !== "open" || vote.candidates.length === 0) return null;

  const chosen = match.people.find(({ id }) => id === vote.myVote);
  const options = match.people
    .filter(({ id }) => vote.candidates.includes(id))
    .map(({ id, name, role }) => ({ value: id, label: name, hint: t(`common.roleNames.${role}`) }));

  async function voteFor(memberId: string): Promise<void> {
    if (await cast.run({ matchId: match.id, body: { memberId } })) toast(t("votes.saved"));
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={Star}
          title={chosen ? t("votes.youVoted", { name: chosen.name }) : t("votes.title")}
          subtitle={t("votes.closes", { when: format.dayAndTime(vote.closesAt) })}
          control={
            <Button
              compact
              variant={chosen ? "quiet" : "primary"}
              label={t(chosen ? "votes.change" : "votes.vote")}
              busy={cast.isPending}
              onPress={() => setChoosing(true)}
            />
          }
        />
      </RowGroup>
      <ChoiceSheet
        open={isChoosing}
        title={t("votes.title")}
        message={t("votes.rules")}
        options={options}
        value={vote.myVote}
        onChoose={voteFor}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
