import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

import { COLUMN_WIDTH, space } from "../theme/measures";

const ROOMY_WIDTH = 375;

/** True inside something that is already no wider than the column. */
export const InColumnContext = createContext(false);

/** Side padding that centres the column, so that a wide window still scrolls from its edges. */
export function useGutter(): number {
  const { width } = useWindowDimensions();
  if (use(InColumnContext)) return space.page;
  return width < ROOMY_WIDTH ? space.md : Math.max(space.page, (width - COLUMN_WIDTH) / 2);
}
