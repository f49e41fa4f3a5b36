// Browsers have no keychain. The content security policy keeps other scripts off this origin.
export { default as secretStorage } from "@react-native-async-storage/async-storage";
