import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useSession } from "../../state/session";
import { Onward } from "../Onward";

export function AuthLayout(): ReactNode {
  const { isSignedIn } = useSession();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      {isSignedIn && <Onward />}
    </>
  );
}
