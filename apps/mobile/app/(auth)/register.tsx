export { RegisterScreen as default } from "../../src/features/accounts/entrance/RegisterScreen";
