import { NewSeasonScreen } from "../../src/features/seasons/NewSeasonScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("admin", NewSeasonScreen);
