import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "../../../shell/NotFoundScreen";
import { useSession } from "../../../state/session";
import { ConfirmSignedIn } from "./ConfirmSignedIn";
import { ConfirmWithPassword } from "./ConfirmWithPassword";

/** The link alone is not enough: it may have gone to someone who never registered. */
export function ConfirmScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const { isSignedIn } = useSession();
  if (!token) return <NotFoundScreen />;
  return isSignedIn ? <ConfirmSignedIn token={token} /> : <ConfirmWithPassword token={token} />;
}
