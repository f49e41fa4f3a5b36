import { InviteScreen } from "../../src/features/teams/invites/InviteScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("admin", InviteScreen);
