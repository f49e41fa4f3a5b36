export { PrivacyScreen as default } from "../src/features/accounts/own-data/PrivacyScreen";
