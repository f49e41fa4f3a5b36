import { AddressScreen } from "../../src/features/accounts/address/AddressScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("user", AddressScreen);
