import { AddPlayersScreen } from "../../../src/features/roster/AddPlayersScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("admin", AddPlayersScreen);
