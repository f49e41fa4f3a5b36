import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter, Platform } from "react-native";

import { USER } from "./support/fixtures";
import { openApp } from "./support/open-app";
import { slowReply } from "./support/slow-reply";
import { tap } from "./support/tap";

const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();
const isAndroid = Platform.OS === "android";

/** An iPhone has only the arrow in the header. */
const goBack = () =>
  isAndroid ? act(async () => DeviceEventEmitter.emit("hardwareBackPress")) : tap("Back");

test("Back leads from a linked screen up to the tabs, and asks before typing is lost", async () => {
  await openApp("/account/profile");
  fireEvent.changeText(await screen.findByLabelText("Your name"), "Carlotta");
  await goBack();
  await tap(/^Discard/);
  expect(await screen.findByRole("heading", { name: "Account" })).toBeOnTheScreen();

  await goBack();
  expect(await screen.findByRole("tab", { name: "Profile" })).toBeSelected();
  expect(exitApp).not.toHaveBeenCalled();
});

test("Back waits for a save that is on its way, so that its failure is seen", async () => {
  const saving = slowReply(USER);
  await openApp("/account/profile", { script: { updateProfile: saving.call } });
  fireEvent.changeText(await screen.findByLabelText("Your name"), "Carlotta");
  await tap("Save");
  await goBack();
  await saving.timeOut();

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Carlotta")).toBeOnTheScreen();
});
