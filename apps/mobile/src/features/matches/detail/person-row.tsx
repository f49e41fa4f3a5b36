import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import type { RowProps } from "@fantamates/ui";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { MemberAvatar } from "../../roster/MemberAvatar";

/** A person's face and name for a row, marked when it is the reader's own. */
export function usePersonRow(person: MatchPerson): RowProps {
  const { t } = useTranslation();
  const isOwn = useMembership().member.id === person.id;
  return {
    leading: <MemberAvatar member={person} />,
    title: isOwn ? t("matches.you", { name: person.name }) : person.name,
    highlight: isOwn,
  };
}
