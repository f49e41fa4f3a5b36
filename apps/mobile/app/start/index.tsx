import { TeamChoiceScreen } from "../../src/features/teams/choice/TeamChoiceScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("user", TeamChoiceScreen);
