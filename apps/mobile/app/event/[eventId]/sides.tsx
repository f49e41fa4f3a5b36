import { SidesScreen } from "../../../src/features/sides/SidesScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("admin", SidesScreen);
