import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import {
  Banner,
  EmptyState,
  FeatureCard,
  GroupedList,
  MainAction,
  Section,
  Text,
  YStack,
} from "@fantamates/ui";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useRefresh } from "../../../data/refresh";
import { useFormat } from "../../../i18n/format";
import { StackScreen } from "../../../shell/StackScreen";
import { EventNote } from "../../events/EventNote";
import { useOpenBuilder } from "../../lineups/lineup-state";
import { lineupOf, useLineupWrite } from "../../lineups/lineup-write";
import { LineupNotes } from "../../lineups/LineupNotes";
import { LineupSummary } from "../../lineups/LineupSummary";
import { Countdown } from "../Countdown";
import { Eyebrow } from "../Eyebrow";
import { matchTitle } from "../match-words";
import { OwnAvailability } from "../OwnAvailability";
import { ReadinessBadges } from "../ReadinessBadges";
import { WhenAndWhere } from "../WhenAndWhere";
import { CallupRow } from "./CallupRow";
import { calledUpPeople } from "./match-people";
import { MatchLinks } from "./MatchLinks";
import { OwnReason } from "./OwnReason";

function CountdownCard({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <FeatureCard>
      <YStack gap={2}>
        <Eyebrow>{t("matches.lineupsLockIn")}</Eyebrow>
        <Text variant="display" color="$onNavy" role="timer">
          <Countdown to={match.startsAt}>{(time) => time}</Countdown>
        </Text>
        <WhenAndWhere match={match} />
      </YStack>
      <ReadinessBadges match={match} />
    </FeatureCard>
  );
}

function OwnLineup({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const { carryOver } = useMembership().team.houseRules;
  const { body } = useLineupWrite(match);
  const lineup = body ? lineupOf(body) : match.myLineup;
  if (!lineup && match.status === "cancelled") return null;
  return (
    <Section title={t("lineups.title")}>
      <LineupNotes match={match} saved={match.myLineup} />
      {lineup ? (
        <LineupSummary lineup={lineup} people={match.people} modifiers={match.modifiers} />
      ) : (
        <Banner
          tone="neutral"
          message={t(carryOver ? "matches.noLineup.carries" : "matches.noLineup.ahead")}
        />
      )}
    </Section>
  );
}

/** A match that is still to come, or was called off. */
export function UnplayedMatch({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const refresh = useRefresh();
  const openBuilder = useOpenBuilder(match);
  const isOn = match.status === "scheduled";
  const called = calledUpPeople(match);

  return (
    <StackScreen
      title={matchTitle(t, match)}
      subtitle={format.dayAndTime(match.startsAt)}
      footer={isOn && <MainAction {...openBuilder} />}
      scroll={false}
    >
      <GroupedList
        onRefresh={refresh}
        above={
          <>
            {isOn ? (
              <CountdownCard match={match} />
            ) : (
              <EmptyState
                icon={CalendarX}
                tone="bad"
                title={t("matches.cancelled.title")}
                message={t("matches.cancelled.message")}
              />
            )}
            <EventNote note={match.note} />
            {isOn && <OwnAvailability match={match} />}
            {isOn && <OwnReason match={match} />}
            <OwnLineup match={match} />
            <MatchLinks match={match} />
          </>
        }
        sections={[
          {
            key: "callup",
            title: t("matches.callup.count", { total: called.length }),
            data: called,
          },
        ]}
        keyOf={(person) => person.id}
        renderItem={(person) => <CallupRow person={person} />}
        empty={
          isOn && (
            <Section title={t("matches.tabs.callup")}>
              <Banner tone="neutral" message={t("matches.callup.notYet")} />
            </Section>
          )
        }
      />
    </StackScreen>
  );
}
