import type { ReactNode } from "react";

import { useMe } from "../../../data/me";
import { ChangeAddressScreen } from "./ChangeAddressScreen";
import { UnconfirmedAddressScreen } from "./UnconfirmedAddressScreen";

export function AddressScreen(): ReactNode {
  return useMe().user.emailConfirmed ? <ChangeAddressScreen /> : <UnconfirmedAddressScreen />;
}
