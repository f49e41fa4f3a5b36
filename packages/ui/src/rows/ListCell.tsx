import { type ReactNode, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * On web a layout is reported a tick late, to the handler of an earlier render. If the list has
 * lost rows meanwhile, FlashList's handler throws on its old index, so only the current one runs.
 */
export function ListCell({ onLayout, ...view }: ViewProps): ReactNode {
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => {
      handler.current = undefined;
    };
  }, [onLayout]);
  return <View {...view} onLayout={(event) => handler.current?.(event)} />;
}
