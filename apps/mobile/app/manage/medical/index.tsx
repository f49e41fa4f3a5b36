import { MedicalScreen } from "../../../src/features/medical/MedicalScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("admin", MedicalScreen);
