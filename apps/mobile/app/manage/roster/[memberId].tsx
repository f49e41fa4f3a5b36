import { MemberScreen } from "../../../src/features/roster/member/MemberScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("admin", MemberScreen);
