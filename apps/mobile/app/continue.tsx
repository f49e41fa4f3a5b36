export { ContinueScreen as default } from "../src/features/accounts/magic-link/ContinueScreen";
