import type { Reply } from "@fantamates/domain/contract/calls";
import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { Figure, Row, Sheet, Text } from "@fantamates/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/format";
import { dotted } from "../../../i18n/phrases";
import { QueryStatus } from "../../../shell/QueryView";
import { shirtName } from "../../lineups/people";
import { CountedLineup } from "./CountedLineup";
import { usePersonRow } from "./person-row";

interface ManagerRowProps {
  match: MatchDetail;
  person: MatchPerson;
  lineups: UseQueryResult<Reply<"listLineups">>;
}

export function ManagerRow({ match, person, lineups }: ManagerRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const row = usePersonRow(person);
  const [isOpen, setOpen] = useState(false);
  const { rank = null, points = null } =
    match.managers.find(({ memberId }) => memberId === person.id) ?? {};
  const lineup = lineups.data?.lineups.find(({ memberId }) => memberId === person.id);
  const target = match.people.find(({ id }) => id === lineup?.modifierTarget);

  return (
    <>
      <Row
        {...row}
        leading={
          <>
            {rank !== null && (
              <Text variant="strong" fontFamily="$bold" minWidth={20} textAlign="center">
                {rank}
              </Text>
            )}
            {row.leading}
          </>
        }
        subtitle={dotted(
          lineup &&
            target &&
            `${t(`scoring.modifiers.${lineup.modifier}`)}: ${shirtName(target, match.people)}`,
          lineup?.carriedOver && t("lineups.carriedOver.title"),
        )}
        trailing={points !== null && <Figure value={format.points(points)} />}
        chevron
        onPress={() => setOpen(true)}
      />
      <Sheet open={isOpen} title={person.name} onClose={() => setOpen(false)}>
        {lineup ? <CountedLineup match={match} lineup={lineup} /> : <QueryStatus query={lineups} />}
      </Sheet>
    </>
  );
}
