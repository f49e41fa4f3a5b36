import { SeasonsScreen } from "../../src/features/seasons/SeasonsScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("member", SeasonsScreen);
