import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { EmptyState } from "@fantamates/ui";
import Megaphone from "lucide-react-native/icons/megaphone";
import Shirt from "lucide-react-native/icons/shirt";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../../data/team-queries";
import { peopleNamed } from "../../lineups/people";
import { MemberAvatar } from "../../roster/MemberAvatar";
import { ScoreRow } from "../../scoring/ScoreRow";
import { noLineupText } from "../match-words";
import { CallupRow } from "./CallupRow";
import { CountedLineup } from "./CountedLineup";
import { ManagerRow } from "./ManagerRow";
import { calledUpPeople, managersOf } from "./match-people";
import { bestFirst, scoresIn } from "./scores";

export type MatchTab = "mine" | "everyone" | "players";

interface TabContent {
  people: MatchPerson[];
  row: (person: MatchPerson) => ReactNode;
  /** What stands there when the tab lists nobody. */
  otherwise?: ReactNode;
}

export function useMatchTab(match: MatchDetail, tab: MatchTab): TabContent {
  const { t } = useTranslation();
  const lineups = useTeamQuery(
    "listLineups",
    { matchId: match.id },
    { enabled: tab === "everyone" },
  );

  if (tab === "mine") {
    const message = t(match.lineupVoided ? "matches.noLineup.voided" : "matches.noLineup.missed");
    return {
      people: [],
      row: () => null,
      otherwise: match.myLineup ? (
        <CountedLineup match={match} lineup={match.myLineup} />
      ) : (
        <EmptyState
          icon={Shirt}
          tone="neutral"
          title={noLineupText(t, match)}
          message={match.joinedLater ? undefined : message}
        />
      ),
    };
  }
  if (tab === "everyone") {
    return {
      people: managersOf(match),
      row: (person) => (
        <ManagerRow key={person.id} match={match} person={person} lineups={lineups} />
      ),
      otherwise: <EmptyState icon={Shirt} tone="neutral" title={t("matches.nobodyPicked")} />,
    };
  }
  if (match.status !== "scored") {
    return {
      people: calledUpPeople(match),
      row: (person) => <CallupRow person={person} />,
      otherwise: <EmptyState icon={Megaphone} tone="neutral" title={t("matches.callup.none")} />,
    };
  }
  const scoreOf = scoresIn(match);
  return {
    people: bestFirst(
      peopleNamed(
        match.ratings.map(({ memberId }) => memberId),
        match.people,
      ),
      scoreOf,
    ),
    row: (person) => (
      <ScoreRow
        name={person.name}
        leading={<MemberAvatar member={person} />}
        score={scoreOf(person.id)}
      />
    ),
  };
}
