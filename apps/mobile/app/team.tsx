import { MyTeamsScreen } from "../src/features/teams/MyTeamsScreen";
import { guarded } from "../src/shell/guarded";

export default guarded("member", MyTeamsScreen);
