import { AnswersScreen } from "../../../src/features/availability/AnswersScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("member", AnswersScreen);
