import { SettingsScreen } from "../../src/features/teams/settings/SettingsScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("admin", SettingsScreen);
