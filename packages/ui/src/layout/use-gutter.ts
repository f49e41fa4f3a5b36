import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

import { COLUMN_WIDTH, space } from "../theme/measures";

/** True inside something that is already no wider than the column. */
export const InColumnContext = createContext(false);

/** Side padding that centres the column, so that a wide window still scrolls from its edges. */
export function useGutter(): number {
  const spare = useWindowDimensions().width - COLUMN_WIDTH;
  return use(InColumnContext) ? space.page : Math.max(space.page, spare / 2);
}
