export { EmailLinkScreen as default } from "../../src/features/accounts/magic-link/EmailLinkScreen";
