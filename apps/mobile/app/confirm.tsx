export { ConfirmScreen as default } from "../src/features/accounts/address/ConfirmScreen";
