import { ImportFixturesScreen } from "../../src/features/imports/fixtures/ImportFixturesScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("admin", ImportFixturesScreen);
