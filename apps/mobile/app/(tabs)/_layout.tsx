import { guarded } from "../../src/shell/guarded";
import { TabsLayout } from "../../src/shell/layouts/TabsLayout";

// Each tab guards itself, so that switching team restarts the screens and keeps the tab.
export default guarded("user", TabsLayout);
