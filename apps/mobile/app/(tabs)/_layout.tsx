import { guarded } from "../../src/shell/guarded";
import { TabsLayout } from "../../src/shell/layouts/TabsLayout";

export default guarded("member", TabsLayout);
