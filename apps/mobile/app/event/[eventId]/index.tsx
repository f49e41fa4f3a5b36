import { EventScreen } from "../../../src/features/events/detail/EventScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("member", EventScreen);
