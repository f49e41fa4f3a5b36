import { startAfresh } from "../../shell/navigation";
import { useChooseTeam } from "../../state/team-choice";

/** Puts a team on screen, starting from its Matches. */
export function useOpenTeam(): (teamId: string) => void {
  const chooseTeam = useChooseTeam();
  return (teamId) => {
    chooseTeam(teamId);
    startAfresh("/");
  };
}
