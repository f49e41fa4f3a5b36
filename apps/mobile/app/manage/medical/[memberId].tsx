import { MemberMedicalScreen } from "../../../src/features/medical/MemberMedicalScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("member", MemberMedicalScreen);
