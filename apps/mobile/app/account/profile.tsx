import { EditProfileScreen } from "../../src/features/accounts/EditProfileScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("user", EditProfileScreen);
