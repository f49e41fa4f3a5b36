import { useMembership } from "../../data/membership";
import { dotted } from "../../i18n/phrases";
import { useViewedSeason } from "../../state/team-choice";

/** The team and the season on screen: ASD Aurora · 2026/27 */
export function useSeasonTitle(): string {
  const { team } = useMembership();
  return dotted(team.name, useViewedSeason().season?.label ?? team.season);
}
