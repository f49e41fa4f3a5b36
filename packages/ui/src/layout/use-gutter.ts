import { useWindowDimensions } from "react-native";

import { COLUMN_WIDTH, space } from "../theme/measures";

/** Side padding that centres the column, so that a wide window still scrolls from its edges. */
export function useGutter(): number {
  return Math.max(space.page, (useWindowDimensions().width - COLUMN_WIDTH) / 2);
}
