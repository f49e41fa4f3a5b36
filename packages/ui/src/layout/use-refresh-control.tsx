import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useColors } from "../theme/ui-context";

export type Refresh = () => Promise<unknown>;

/** Spins for a pull only, never for a refetch in the background. */
export function useRefreshControl(
  refresh?: Refresh,
): ReactElement<RefreshControlProps> | undefined {
  const [pulled, setPulled] = useState(false);
  const { action } = useColors();
  if (!refresh) return undefined;

  const onPull = (): void => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  return (
    <RefreshControl refreshing={pulled} onRefresh={onPull} tintColor={action} colors={[action]} />
  );
}
