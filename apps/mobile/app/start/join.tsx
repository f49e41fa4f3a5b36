import { JoinWithCodeScreen } from "../../src/features/teams/choice/JoinWithCodeScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("user", JoinWithCodeScreen);
