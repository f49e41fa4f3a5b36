import { DeleteTeamScreen } from "../../src/features/teams/details/DeleteTeamScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("admin", DeleteTeamScreen);
