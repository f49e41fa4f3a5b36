import type { MatchHeader } from "@fantamates/domain/contract/matches/match";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { dotted } from "../../../i18n/phrases";
import { StackScreen } from "../../../shell/StackScreen";
import { Countdown } from "../../matches/Countdown";
import { matchTitle } from "../../matches/match-words";

interface BuilderFrameProps extends Omit<ComponentProps<typeof StackScreen>, "title"> {
  match: MatchHeader;
}

export function BuilderFrame({ match, ...screen }: BuilderFrameProps): ReactNode {
  const { t } = useTranslation();
  const name = matchTitle(t, match);
  const countdown = (
    <Countdown to={match.startsAt}>
      {(time) => dotted(t("matches.locksIn", { time }), name)}
    </Countdown>
  );
  return (
    <StackScreen
      title={t("lineups.title")}
      subtitle={match.status === "scheduled" ? countdown : name}
      backTo={`/match/${match.id}`}
      {...screen}
    />
  );
}
