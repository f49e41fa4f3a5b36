import type { CallupSheet, Candidate } from "@fantamates/domain/contract/callups/schemas";
import { Banner, Chip, EmptyState, GroupedList, space, TimeField, XStack } from "@fantamates/ui";
import { router, useLocalSearchParams } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../data/team-queries";
import { useFormat } from "../../i18n/format";
import { QueryScreen } from "../../shell/QueryScreen";
import { StackScreen } from "../../shell/StackScreen";
import { useLatestAnswers } from "../availability/use-answer";
import { eventTitle } from "../events/event-title";
import { CallupActions } from "./CallupActions";
import { CandidateRow } from "./CandidateRow";
import { useChecklist } from "./use-checklist";

const wasCalledUp = ({ calledUpLast }: Candidate): boolean => calledUpLast;

function Callups({ sheet }: { sheet: CallupSheet }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { match } = sheet;
  const candidates = useLatestAnswers(match.id, sheet.candidates);
  const checklist = useChecklist(sheet);
  const { ticked, tickOnly } = checklist;
  const squad = candidates.filter(({ id }) => ticked.has(id));
  // From the stored call-up, so that ticking never moves the list under the thumb.
  const dropouts = candidates
    .filter(({ id, answer }) => answer === "out" && sheet.calledUp.includes(id))
    .map(({ name }) => name);

  function shortcut(label: string, isChosen: (candidate: Candidate) => boolean): ReactNode {
    const ids = candidates.filter(isChosen).map(({ id }) => id);
    return ids.length > 0 && <Chip grow label={label} onPress={() => tickOnly(ids)} />;
  }

  return (
    <StackScreen
      title={t("callups.title")}
      subtitle={`${eventTitle(t, match)} · ${format.dayAndTime(match.startsAt)}`}
      backTo={`/match/${match.id}`}
      scroll={false}
      footer={<CallupActions match={match} squad={squad} checklist={checklist} />}
    >
      <GroupedList
        above={
          <>
            {dropouts.length > 0 && (
              <Banner
                tone="warning"
                title={t("callups.warnings.out")}
                message={format.list(dropouts)}
              />
            )}
            <TimeField
              optional
              label={t("events.fields.meetTime")}
              value={checklist.meetTime}
              error={checklist.meetingProblem}
              onChange={checklist.setMeetTime}
            />
            <XStack gap={space.sm}>
              {shortcut(t("callups.everyoneIn"), ({ answer }) => answer === "in")}
              {candidates.some(wasCalledUp)
                ? shortcut(t("callups.sameAsLast"), wasCalledUp)
                : shortcut(t("callups.wholeRoster"), () => true)}
            </XStack>
          </>
        }
        sections={[{ key: "candidates", data: candidates }]}
        keyOf={({ id }) => id}
        renderItem={(candidate) => (
          <CandidateRow
            candidate={candidate}
            value={ticked.has(candidate.id)}
            onChange={(isTicked) => checklist.tick(candidate.id, isTicked)}
          />
        )}
        empty={
          <EmptyState
            icon={Users}
            title={t("callups.noPlayers")}
            action={{
              label: t("callups.addPlayers"),
              onPress: () => router.push("/manage/roster"),
            }}
          />
        }
      />
    </StackScreen>
  );
}

function CancelledMatch({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation();
  const edit = {
    label: t("events.editor.editTitle"),
    onPress: () => router.push(`/event/${matchId}/edit`),
  };
  return (
    <StackScreen title={t("callups.title")} backTo={`/match/${matchId}`}>
      <EmptyState
        icon={Ban}
        title={t("errors.match_cancelled")}
        message={t("callups.restoreFirst")}
        action={edit}
      />
    </StackScreen>
  );
}

export function CallupsScreen(): ReactNode {
  const { t } = useTranslation();
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return (
    <QueryScreen title={t("callups.title")} query={useTeamQuery("getCallupSheet", { matchId })}>
      {(sheet) =>
        sheet.match.status === "cancelled" ? (
          <CancelledMatch matchId={matchId} />
        ) : (
          <Callups key={matchId} sheet={sheet} />
        )
      }
    </QueryScreen>
  );
}
