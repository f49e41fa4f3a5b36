import { PasswordScreen } from "../../src/features/accounts/password/PasswordScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("user", PasswordScreen);
