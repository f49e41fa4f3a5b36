import { PlayerScreen } from "../../src/features/standings/profile/PlayerScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("member", PlayerScreen);
