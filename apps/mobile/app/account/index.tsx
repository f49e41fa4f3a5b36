import { AccountScreen } from "../../src/features/accounts/AccountScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("user", AccountScreen);
