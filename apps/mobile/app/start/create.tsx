import { CreateTeamScreen } from "../../src/features/teams/choice/CreateTeamScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("user", CreateTeamScreen);
