import { startCrashlytics } from "@fantamates/mobile/src/device/crashlytics";
import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import { screen } from "@testing-library/react-native";

import { openApp } from "./support/open-app";
import { tap } from "./support/tap";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

function expectNothingPersonal(reported: Error) {
  expect(reported.name).toBe("RangeError");
  expect(reported.stack).toContain("crashlytics.test");
  expect(`${reported.message} ${reported.stack}`).not.toContain("anna@example.com");
}

test("an error is reported by its kind and stack, without what its message quotes", () => {
  startCrashlytics()?.recordError(new RangeError("no account for anna@example.com"));
  expectNothingPersonal(jest.mocked(recordError).mock.calls[0]![1]);
});

test("so is a crash", () => {
  const reportCrash = jest.fn();
  ErrorUtils.setGlobalHandler(reportCrash);
  startCrashlytics();
  ErrorUtils.getGlobalHandler()(new RangeError("no account for anna@example.com"), true);
  expectNothingPersonal(reportCrash.mock.calls[0][0]);
  expect(reportCrash.mock.calls[0][1]).toBe(true);
});

test("so is a fault outside every screen, which the app survives", async () => {
  const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
  jest.mocked(recordError).mockClear();
  const onNotification = jest
    .fn(() => () => {})
    .mockImplementationOnce(() => {
      throw new RangeError("no account for anna@example.com");
    });
  const pushGateway = { register: async () => {}, onNotification };
  await openApp("/account", { services: { pushGateway, crashReporter: startCrashlytics() } });

  await tap("Go to Matches");
  expect(await screen.findByRole("tab", { name: "Matches" })).toBeSelected();
  expectNothingPersonal(jest.mocked(recordError).mock.calls[0]![1]);
  quiet.mockRestore();
});

test("without Firebase's files there is no reporter, and nothing throws", () => {
  jest.mocked(getCrashlytics).mockImplementationOnce(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });
  expect(startCrashlytics()).toBeUndefined();
});
