import { RatingsScreen } from "../../../src/features/ratings/RatingsScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("admin", RatingsScreen);
