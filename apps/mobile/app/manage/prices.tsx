import { PricesScreen } from "../../src/features/roster/prices/PricesScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("admin", PricesScreen);
