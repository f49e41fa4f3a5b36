import { InvitationScreen } from "../../src/features/teams/invites/InvitationScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("user", InvitationScreen, { entrance: "/register" });
