export { UnsubscribeScreen as default } from "../src/features/notifications/UnsubscribeScreen";
