import { TeamDetailsScreen } from "../../src/features/teams/details/TeamDetailsScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("admin", TeamDetailsScreen);
