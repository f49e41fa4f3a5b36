import { DeleteAccountScreen } from "../../src/features/accounts/own-data/DeleteAccountScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("user", DeleteAccountScreen);
