import { ClaimScreen } from "../src/features/claims/ClaimScreen";
import { guarded } from "../src/shell/guarded";

export default guarded("member", ClaimScreen);
