import { ExportScreen } from "../../src/features/exports/ExportScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("admin", ExportScreen);
