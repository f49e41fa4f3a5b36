import { MemberFeeScreen } from "../../../src/features/fees/MemberFeeScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("member", MemberFeeScreen);
