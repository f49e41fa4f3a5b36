import { PendingClaimsScreen } from "../../src/features/claims/PendingClaimsScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("admin", PendingClaimsScreen);
