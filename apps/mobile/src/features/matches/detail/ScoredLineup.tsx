import type { SavedLineup } from "@fantamates/domain/contract/lineups/lineup";
import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { fieldedPicks } from "@fantamates/domain/rules/lineup-score";
import { sumPoints } from "@fantamates/domain/rules/points";
import { RowGroup } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/format";
import { LineupPitch } from "../../lineups/LineupPitch";
import { peopleNamed, shirtName } from "../../lineups/people";
import { MemberAvatar } from "../../roster/MemberAvatar";
import { ModifierEffectRow } from "../../scoring/ModifierEffectRow";
import { ScoreRow } from "../../scoring/ScoreRow";
import { TotalRow } from "../../scoring/TotalRow";
import { bestFirst, scoresIn } from "./scores";

/** A lineup on the pitch, and under it every line of the sum that makes its points. */
export function ScoredLineup({
  match,
  lineup,
}: {
  match: MatchDetail;
  lineup: SavedLineup;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { picks, substitutions, modifier, modifierTarget } = lineup;
  const scoreOf = scoresIn(match);
  const effect = lineup.modifierEffect ?? 0;
  const fielded = fieldedPicks(picks, substitutions);
  const involved = peopleNamed(
    [...picks, ...substitutions.map((change) => change.in)],
    match.people,
  );

  function pointsOf({ id }: MatchPerson): string {
    return format.points(sumPoints([scoreOf(id).fantaScore, id === modifierTarget ? effect : 0]));
  }

  function substitutionOf({ id }: MatchPerson): string | undefined {
    const change = substitutions.find((one) => one.in === id || one.out === id);
    const cameOn = change?.in === id;
    const other = involved.find((person) => person.id === (cameOn ? change?.out : change?.in));
    return (
      other &&
      t(cameOn ? "scoring.cameOn" : "scoring.replaced", { name: shirtName(other, match.people) })
    );
  }

  return (
    <>
      <LineupPitch
        lineup={{ ...lineup, picks: fielded }}
        people={match.people}
        describe={(person) => ({ value: pointsOf(person) })}
      />
      <RowGroup>
        {bestFirst(involved, scoreOf).flatMap((person) => [
          <ScoreRow
            key={person.id}
            name={person.name}
            leading={<MemberAvatar member={person} />}
            score={scoreOf(person.id)}
            note={substitutionOf(person)}
          />,
          person.id === modifierTarget && modifier !== "none" && (
            <ModifierEffectRow
              key={modifier}
              modifier={modifier}
              target={{
                ...scoreOf(person.id),
                name: shirtName(person, match.people),
                cost: lineup.targetCost ?? 0,
              }}
              settings={match.modifiers}
              effect={effect}
            />
          ),
        ])}
        <TotalRow points={lineup.points} />
      </RowGroup>
    </>
  );
}
