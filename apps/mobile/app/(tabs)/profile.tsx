import { OwnProfileScreen } from "../../src/features/standings/profile/OwnProfileScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("member", OwnProfileScreen);
