import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { Row } from "@fantamates/ui";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Shirt from "lucide-react-native/icons/shirt";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/format";
import { AdminLinks } from "../../events/AdminLinks";
import { shirtName } from "../../lineups/people";
import { managersOf } from "./match-people";

export function MatchLinks({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, status, callups } = match;
  const managers = managersOf(match);

  return (
    <AdminLinks event={{ id, type: "match", status }} calledUpCount={callups.length}>
      <Row
        icon={Pencil}
        title={t("events.links.editMatch")}
        chevron
        onPress={() => router.push(`/event/${id}/edit`)}
      />
      {status === "scheduled" && (
        <Row
          icon={Shirt}
          title={t("matches.lineupsSaved", { count: managers.length })}
          subtitle={format.list(managers.map((person) => shirtName(person, match.people)).sort())}
        />
      )}
    </AdminLinks>
  );
}
