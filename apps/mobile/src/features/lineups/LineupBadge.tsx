import type { MatchSummary } from "@fantamates/domain/contract/matches/schemas";
import { Badge } from "@fantamates/ui";
import Check from "lucide-react-native/icons/check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Pencil from "lucide-react-native/icons/pencil";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLineupState } from "./lineup-state";

const BADGES = {
  none: { text: "lineups.status.none", tone: "warning" },
  draft: { text: "lineups.status.draft", tone: "warning", icon: Pencil },
  unsent: { text: "offline.notSentYet", tone: "warning", icon: CloudOff },
  invalid: { text: "lineups.status.invalid", tone: "bad", icon: TriangleAlert },
  saved: { text: "lineups.status.saved", tone: "good", icon: Check },
} as const;

export function LineupBadge({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation();
  const { text, ...look } = BADGES[useLineupState(match)];
  return <Badge label={t(text)} {...look} />;
}
