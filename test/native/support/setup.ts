import "react-native-gesture-handler/jestSetup";
import "@testing-library/react-native/dont-cleanup-after-each";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanupAsync, configure, screen } from "@testing-library/react-native";

import { looseText } from "./loose-text";
import { keychain } from "./phone";

configure({ asyncUtilTimeout: 10_000 });

// The library's own clean-up waits a turn first, in which the app's timers would render outside act.
afterEach(async () => {
  const loose = screen.isDetached ? [] : looseText(screen.toJSON());
  await cleanupAsync();
  if (loose.length > 0) throw new Error(`Text outside a Text: ${JSON.stringify(loose)}`);
});

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("expo-secure-store", () => {
  const stored = require("./phone").keychain;
  return {
    getItemAsync: async (key: string) => stored.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void stored.set(key, value),
    deleteItemAsync: async (key: string) => void stored.delete(key),
  };
});

jest.mock("expo-network", () => ({
  addNetworkStateListener(listener: () => void) {
    const { networkListeners } = require("./phone");
    networkListeners.add(listener);
    return { remove: () => networkListeners.delete(listener) };
  },
}));

jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes: Uint8Array) => require("node:crypto").randomFillSync(bytes),
}));

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB" }],
  getCalendars: () => [{ timeZone: "Europe/London" }],
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Nothing is laid out here, and FlashList draws no rows until it has a size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 58 }),
}));

beforeEach(async () => {
  keychain.clear();
  await AsyncStorage.clear();
});
