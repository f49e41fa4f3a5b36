import { act, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter, Platform } from "react-native";

import { addressOf, SCREEN_FILES } from "../support/route-files";
import { PLAYER, USER, uuid } from "./support/fixtures";
import { openApp } from "./support/open-app";

const PARAMS = { eventId: uuid(1), matchId: uuid(1), memberId: PLAYER.id, code: "B4RSP7" };
const MOST_STEPS = 5;

const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();
const onAndroid = Platform.OS === "android";

async function expectBackToLeaveFrom(firstScreen: string | RegExp) {
  exitApp.mockClear();
  for (let step = 0; step < MOST_STEPS && exitApp.mock.calls.length === 0; step += 1)
    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  expect(exitApp).toHaveBeenCalledTimes(1);
  expect(screen.getByRole("heading", { name: firstScreen })).toBeOnTheScreen();
}

test.each(SCREEN_FILES)("%s opens by its link with no signal, and leads back", async (file) => {
  const isEntrance = file.includes("(auth)");
  await openApp(
    `${addressOf(file, PARAMS)}?token=mailed&key=mailed`,
    isEntrance ? { as: null } : {},
  );
  expect(await screen.findAllByRole("heading")).not.toEqual([]);
  expect(screen.queryByText("This screen stopped working")).toBeNull();
  if (onAndroid) await expectBackToLeaveFrom(isEntrance ? "Sign in" : "Matches");
});

test.each([
  ["/manage/fees", "a player", "For admins only", "Matches", { as: PLAYER }],
  ["/continue?token=mailed", "a stranger", "Finish signing in", "Sign in", { as: null }],
  ["/confirm?token=mailed", "a stranger", "Confirm your address", "Sign in", { as: null }],
  [
    "/nowhere",
    "a newcomer",
    "Page not found",
    "Find your team",
    { script: { getMe: { user: USER, memberships: [] } } },
  ],
])("%s leads %s back too", async (link, _who, shown, firstScreen, scene) => {
  await openApp(link, scene);
  expect(await screen.findByText(shown)).toBeOnTheScreen();
  if (onAndroid) await expectBackToLeaveFrom(firstScreen);
});
